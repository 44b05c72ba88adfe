import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListUsersQuery,
  type RouteRequest,
  type RouteSchedule,
} from '../../../../api/generated/endpoints';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { REST_APPEARANCES } from '../../../../components/routes/appearance';
import { RouteTimeline } from '../../../../components/routes/RouteTimeline';
import { Sheet } from '../../../../components/Sheet';
import { buildLegs, findLongestRestKind, numberStops } from '../../../../domain/routes/timeline';
import { useAction } from '../../../../hooks/useAction';
import { useAccount } from '../../../../hooks/useServices';

const NO_REST_APPEARANCE = { icon: 'checkmark-circle', tone: 'success' } as const;

type Props = {
  request: RouteRequest;
  schedule: RouteSchedule;
  saveLabel: string;
  onSave(request: RouteRequest): Promise<void>;
  onClose(): void;
};

/** The timeline that the chosen driver's hours give a route, before it is assigned. */
export function ReviewSheet({ request, schedule, saveLabel, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useAccount().fleet;
  const action = useAction();
  const driverName = useListUsersQuery().data?.find(
    ({ id }) => id === request.driverId,
  )?.displayName;
  const stops = numberStops(request.stops);
  const restKind = findLongestRestKind(buildLegs(stops, schedule));
  return (
    <Sheet title={request.name} onClose={onClose}>
      <Banner
        {...(restKind ? REST_APPEARANCES[restKind] : NO_REST_APPEARANCE)}
        title={t(`routes.review.${restKind ?? 'noRest'}`)}
        message={driverName && t('routes.review.basis', { name: driverName })}
      />
      <RouteTimeline stops={stops} schedule={schedule} timezone={timezone} />
      <Button
        label={saveLabel}
        isLoading={action.isRunning}
        onPress={() => action.run(() => onSave(request))}
      />
    </Sheet>
  );
}
