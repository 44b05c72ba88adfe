import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShortenStopOrderMutation, type StopRequest } from '../../../../api/generated/endpoints';
import { Button } from '../../../../components/Button';
import { useToast } from '../../../../components/ToastProvider';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';

type Props = { stops: StopRequest[]; onChange(stops: StopRequest[]): void };

export function ShortenOrderButton({ stops, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const action = useAction();
  const [shortenStopOrder] = useShortenStopOrderMutation();
  // An edit to the stops while the request is in flight makes its answer obsolete.
  const isAnswerCurrentRef = useRef(false);
  useEffect(
    () => () => {
      isAnswerCurrentRef.current = false;
    },
    [stops],
  );

  const applyShorterOrder = async (): Promise<void> => {
    isAnswerCurrentRef.current = true;
    const order = await shortenStopOrder({ stops }).unwrap();
    if (isAnswerCurrentRef.current) {
      onChange(order.stops);
      const message =
        order.savedKm > 0
          ? t('routes.builder.shortened', { distance: format.distance(order.savedKm) })
          : t('routes.builder.notShortened');
      showToast({ tone: 'success', message });
    }
  };
  return (
    <Button
      variant="text"
      icon="shuffle"
      label={t('routes.builder.shorten')}
      isLoading={action.isRunning}
      onPress={() => action.run(applyShorterOrder)}
    />
  );
}
