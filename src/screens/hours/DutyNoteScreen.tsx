import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DutyNote } from '../../api/generated/endpoints';
import { FormScreen } from '../../components/form/FormScreen';
import { needsNoteReason } from '../../domain/logbook/editRules';
import { getLogDate } from '../../domain/logDay';
import { trimToUndefined } from '../../domain/text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { EditReasonField, RemarkFields } from './components/RemarkFields';
import { SignedDayNotice } from './components/SignedDayNotice';

/** The event, with the location and the note that it shows now. */
export type DutyNoteParams = Omit<DutyNote, 'editReason'>;

export function DutyNoteScreen({ route }: StaticScreenProps<DutyNoteParams>): ReactNode {
  const { date, eventId, ...previous } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().fleet;
  const { outbox, clock } = useUserServices();
  const form = useForm({
    defaultValues: {
      locationName: previous.locationName ?? '',
      note: previous.note ?? '',
      editReason: '',
    },
  });
  const next = {
    locationName: trimToUndefined(form.watch('locationName')),
    note: trimToUndefined(form.watch('note')),
  };
  const isChanged = next.locationName !== previous.locationName || next.note !== previous.note;
  const needsReason =
    isChanged && needsNoteReason(previous, next, date === getLogDate(clock.getNow(), timezone));
  const leaveScreen = useDiscardGuard(isChanged);
  const submission = useSubmit(form, async ({ editReason }) => {
    if (isChanged) {
      await outbox.enqueue('dutyNote', {
        date,
        eventId,
        ...next,
        editReason: needsReason ? editReason.trim() : undefined,
      });
    }
    leaveScreen();
  });
  return (
    <FormScreen
      title={t('logbook.note.title')}
      subtitle={format.logDate(date)}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <SignedDayNotice date={date} />
      <RemarkFields control={form.control} />
      {needsReason && <EditReasonField control={form.control} />}
    </FormScreen>
  );
}
