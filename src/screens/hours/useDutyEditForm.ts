import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import {
  findEditViolation,
  type DutyEdit,
  type EditViolation,
} from '../../domain/logbook/editRules';
import { hasGpsDriving } from '../../domain/logbook/logEntries';
import { getDayRange, getLogDate, type LogDate } from '../../domain/logDay';
import { trimToUndefined } from '../../domain/text';
import { HOUR_SECONDS, MINUTE_SECONDS, type TimeRange, type UnixSeconds } from '../../domain/time';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { useSubmit, type Submission } from '../../hooks/useSubmit';
import { recordEdit } from '../../services/logbookActions';
import { selectDutyStatus } from '../../store/logbookSelectors';
import { selectLogRecords } from '../../store/logDaySelectors';
import { selectCurrentVehicle } from '../../store/vehicleSelectors';
import type { RemarkValues } from './components/RemarkFields';

/** `period` is the event from which the driver opened the form. */
export type DutyEditParams = { date: LogDate; period?: DutyEdit & { isCurrent: boolean } };

type Values = DutyEdit & RemarkValues & { reachesPresent: boolean };

type DutyEditForm = {
  form: UseFormReturn<Values>;
  submission: Submission;
  isToday: boolean;
  violation?: EditViolation;
};

/** Returns the last whole hour before `now`, or the first hour of a past day. */
function getDefaultRange(day: TimeRange, now: UnixSeconds): TimeRange {
  const end = now < day.end ? now - (now % MINUTE_SECONDS) : day.start + HOUR_SECONDS;
  return { start: Math.max(day.start, end - HOUR_SECONDS), end };
}

export function useDutyEditForm({ date, period }: DutyEditParams): DutyEditForm {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const services = useUserServices();
  const { timezone } = useAccount().fleet;
  const now = useNow();
  const isToday = date === getLogDate(now, timezone);
  const { start, end } = period ?? getDefaultRange(getDayRange(date, timezone), now);
  const form = useForm<Values>({
    defaultValues: {
      status: (isToday && period?.status) || 'OFF',
      start,
      end,
      reachesPresent: period?.isCurrent ?? false,
      editReason: '',
      locationName: '',
      note: '',
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const values = form.watch();
  const reachesPresent = isToday && values.reachesPresent;
  const buildEdit = (instant: UnixSeconds): DutyEdit => ({
    status: isToday ? values.status : 'OFF',
    start: values.start,
    end: reachesPresent ? instant : values.end,
  });
  const violation = findEditViolation(buildEdit(now), now);

  const confirmEdit = async (edit: DutyEdit): Promise<boolean> => {
    const state = services.store.getState();
    const vehicle = selectCurrentVehicle(state);
    const startsDriving = reachesPresent && edit.status === 'D' && selectDutyStatus(state) !== 'D';
    if (startsDriving && vehicle?.outOfService) {
      showToast({
        tone: 'danger',
        message: t('hours.vehicle.drivingRefused', { unitNo: vehicle.unitNo }),
      });
      return false;
    }
    if (edit.status === 'D' || !hasGpsDriving(selectLogRecords(state), edit)) {
      return true;
    }
    return confirm({
      title: t('logbook.edit.gpsTitle'),
      message: t('logbook.edit.gpsMessage'),
      confirmLabel: t('logbook.edit.gpsConfirm'),
      isDestructive: true,
    });
  };
  const submission = useSubmit(form, async ({ editReason, locationName, note }) => {
    if (violation || !(await confirmEdit(buildEdit(services.clock.getNow())))) {
      return;
    }
    await recordEdit(services, {
      ...buildEdit(services.clock.getNow()),
      reachesPresent,
      editReason: editReason.trim(),
      locationName: trimToUndefined(locationName),
      note: trimToUndefined(note),
    });
    leaveScreen();
  });
  return { form, submission, isToday, violation };
}
