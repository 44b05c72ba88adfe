import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DutyNote } from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { needsNoteReason } from '../../domain/logbook/editRules';
import { getLogDate } from '../../domain/logDay';
import { trimToUndefined } from '../../domain/text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { SignedDayNotice } from './components/SignedDayNotice';

const rules = fieldRules.DutyNote;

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
      <FormTextField
        control={form.control}
        name="locationName"
        rule={rules.locationName}
        icon="location-outline"
        label={t('logbook.note.location')}
        hint={t('logbook.note.locationHint')}
      />
      <FormTextField
        control={form.control}
        name="note"
        rule={rules.note}
        kind="multiline"
        label={t('logbook.note.note')}
      />
      {needsReason && (
        <FormTextField
          control={form.control}
          name="editReason"
          rule={{ ...rules.editReason, required: true }}
          label={t('logbook.edit.reason')}
          hint={t('logbook.edit.originalKept')}
        />
      )}
    </FormScreen>
  );
}
