import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStop } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import type { StopActions } from '../useStopActions';

type Props = { stop: RouteStop; actions: StopActions; onBeforeAction?(): void };

export function StopButtons({ stop, actions, onBeforeAction }: Props): ReactNode {
  const { t } = useTranslation();
  const runAction = (action: (stop: RouteStop) => void): void => {
    onBeforeAction?.();
    action(stop);
  };
  const arrivalAction = stop.arrivedAt ? 'undoArrival' : 'markArrival';
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t(`routes.${arrivalAction}`)}
        isDisabled={actions.isArrivalDisabled}
        onPress={() => runAction(actions[arrivalAction])}
      />
      <Button
        fill
        icon="navigate"
        label={t('routes.navigate')}
        onPress={() => runAction(actions.navigateToStop)}
      />
    </Row>
  );
}
