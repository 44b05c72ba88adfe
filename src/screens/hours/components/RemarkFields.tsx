import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldRules } from '../../../api/generated/fieldRules';
import { FormTextField } from '../../../components/form/FormTextField';

const rules = fieldRules.DutyEvent;

export type RemarkValues = { locationName: string; note: string; editReason: string };

type Props<Values extends RemarkValues> = { control: Control<Values> };

export function RemarkFields<Values extends RemarkValues>({ control }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={'locationName' as FieldPath<Values>}
        rule={rules.locationName}
        icon="location-outline"
        label={t('logbook.note.location')}
        hint={t('logbook.note.locationHint')}
      />
      <FormTextField
        control={control}
        name={'note' as FieldPath<Values>}
        rule={rules.note}
        kind="multiline"
        label={t('logbook.note.note')}
      />
    </>
  );
}

export function EditReasonField<Values extends RemarkValues>({
  control,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={'editReason' as FieldPath<Values>}
      rule={{ ...rules.editReason, required: true }}
      label={t('logbook.edit.reason')}
      hint={t('logbook.edit.originalKept')}
    />
  );
}
