import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import type { LogDate } from '../../../domain/logDay';
import { needsPostTrip } from '../../../domain/safety/postTrip';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useUserServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectDutyEvents } from '../../../store/logbookSelectors';
import { selectUnsignedDates } from '../../../store/logDaySelectors';
import { createItemsSelector } from '../../../store/recordSelectors';
import { selectCurrentVehicle } from '../../../store/vehicleSelectors';

const selectDvirItems = createItemsSelector('dvir');

/** What remains of the shift: the post-trip inspection, unsigned logs, and leaving the vehicle. */
export function ShiftChecklist({ today }: { today: LogDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { outbox } = useUserServices();
  const action = useAction();
  const vehicle = useAppSelector(selectCurrentVehicle);
  const unsignedDates = useAppSelector(state => selectUnsignedDates(state, today));
  const isPostTripDue = useAppSelector(state =>
    needsPostTrip(selectDutyEvents(state), selectDvirItems(state), vehicle?.id),
  );
  const leaveVehicle = (): Promise<boolean> =>
    action.run(() => outbox.enqueue('vehicleSelection', {}), t('rewards.recap.leftVehicle'));
  return (
    <>
      <SectionTitle>{t('rewards.recap.beforeYouGo')}</SectionTitle>
      <RowGroup>
        {isPostTripDue && (
          <ListRow
            icon="construct-outline"
            tone="warning"
            title={t('rewards.recap.postTrip')}
            subtitle={t('rewards.recap.postTripHint')}
            onPress={() => navigation.navigate('Inspect', { type: 'post' })}
          />
        )}
        {unsignedDates.length > 0 && (
          <ListRow
            icon="create-outline"
            tone="info"
            title={t('rewards.recap.certify', { date: format.logDate(unsignedDates[0]) })}
            subtitle={t('drivers.unsignedLogs', { count: unsignedDates.length })}
            onPress={() => navigation.navigate('Certify', { date: unsignedDates[0] })}
          />
        )}
        {vehicle && (
          <ListRow
            icon="log-out-outline"
            tone="violet"
            title={t('rewards.recap.leaveVehicle', { unitNo: vehicle.unitNo })}
            subtitle={t('rewards.recap.leaveVehicleHint')}
            onPress={leaveVehicle}
          />
        )}
        {!vehicle && unsignedDates.length === 0 && (
          <ListRow icon="checkmark-done" tone="success" title={t('rewards.recap.nothingLeft')} />
        )}
      </RowGroup>
    </>
  );
}
