import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetSafetyEventQuery,
  useSetSafetyEventMediaMutation,
  useVoidSafetyEventMutation,
  type SafetyEvent,
} from '../../../api/generated/endpoints';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { StackHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { UploadField, type UploadedFile } from '../../../components/media/UploadField';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';
import { EventCard } from '../../safety/components/EventCard';
import { useIsActiveDriver } from '../drivers/useIsActiveDriver';
import { toSafetyMedia } from './toSafetyMedia';

export type SafetyEventReviewParams = { safetyEventId: string };

function EventControls({ event }: { event: SafetyEvent }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const action = useAction();
  const [setSafetyEventMedia] = useSetSafetyEventMediaMutation();
  const [voidSafetyEvent] = useVoidSafetyEventMutation();
  const attachFile = (file: UploadedFile | undefined): void => {
    if (file) {
      action.run(
        () =>
          setSafetyEventMedia({
            safetyEventId: event.id,
            safetyMedia: toSafetyMedia(file),
          }).unwrap(),
        t('common.saved'),
      );
    }
  };
  const voidEvent = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('safety.manager.voidTitle'),
      message: t('safety.manager.voidMessage', { name: event.driverName }),
      confirmLabel: t('safety.manager.void'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.run(() => voidSafetyEvent(event.id).unwrap(), t('safety.manager.voidedToast'));
    }
  };
  return (
    <>
      <UploadField
        label={t(event.media ? 'safety.manager.replaceMedia' : 'safety.form.media')}
        accept={['video', 'image']}
        onChange={attachFile}
      />
      <RowGroup>
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          title={t('safety.manager.void')}
          subtitle={t('safety.manager.voidHint')}
          onPress={voidEvent}
        />
      </RowGroup>
    </>
  );
}

function EventStatusBanner({ event }: { event: SafetyEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat(useAccount().fleet.timezone);
  if (event.voidedAt) {
    return (
      <Banner
        tone="neutral"
        icon="close-circle-outline"
        title={t('safety.manager.voided')}
        message={format.dateTime(event.voidedAt)}
      />
    );
  }
  return event.acknowledgedAt ? (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      title={t('safety.event.acknowledged')}
      message={format.dateTime(event.acknowledgedAt)}
    />
  ) : (
    <Banner tone="info" icon="time-outline" title={t('safety.manager.notAcknowledged')} />
  );
}

export function SafetyEventReviewScreen({
  route,
}: StaticScreenProps<SafetyEventReviewParams>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetSafetyEventQuery(route.params.safetyEventId);
  const loadedEvent = query.currentData;
  const isActiveDriver = useIsActiveDriver(loadedEvent?.driverId);
  const footer = isActiveDriver && loadedEvent && !loadedEvent.voidedAt && (
    <Button
      label={t('safety.manager.assignCoaching')}
      onPress={() =>
        navigation.navigate('CoachingForm', {
          driverId: loadedEvent.driverId,
          eventId: loadedEvent.id,
        })
      }
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('safety.event.title')} subtitle={loadedEvent?.driverName} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {event => (
          <>
            <EventStatusBanner event={event} />
            <EventCard event={event} />
            {!event.voidedAt && <EventControls event={event} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
