import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useResolveDefectMutation,
  type Defect,
  type DefectOutcome,
  type DefectResolutionRequest,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceList } from '../../../components/ChoiceList';
import { FormTextField } from '../../../components/form/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { ErrorBanner } from '../../../components/States';
import { useToast } from '../../../components/ToastProvider';
import { joinDetails, trimToUndefined } from '../../../domain/text';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';

const OUTCOMES: DefectOutcome[] = ['repaired', 'noRepairNeeded'];

type Props = { defect: Defect; onClose(): void };

export function ResolveDefectSheet({ defect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [resolveDefect] = useResolveDefectMutation();
  const form = useForm<DefectResolutionRequest>({
    defaultValues: { outcome: 'repaired', note: '' },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const hasNote = Boolean(form.formState.dirtyFields.note);
  const confirmDiscard = useConfirmDiscard(hasNote);
  const submission = useSubmit(form, async ({ note }) => {
    await resolveDefect({
      defectId: defect.id,
      defectResolutionRequest: { outcome, note: trimToUndefined(note) },
    }).unwrap();
    showToast({ tone: 'success', message: t('inspections.defects.done') });
    onClose();
  });
  const selectOutcome = (value: DefectOutcome): void => {
    form.setValue('outcome', value);
    form.clearErrors('note');
  };
  const handleClose = async (): Promise<void> => {
    if (await confirmDiscard()) {
      onClose();
    }
  };
  return (
    <Sheet
      title={joinDetails(
        t('common.unit', { unitNo: defect.unitNo }),
        t(`inspections.items.${defect.code}`),
      )}
      hasUnsavedChanges={hasNote}
      onClose={handleClose}
    >
      <AppText color="muted">{defect.note}</AppText>
      <ChoiceList
        choices={OUTCOMES.map(value => ({ value, label: t(`inspections.outcomes.${value}`) }))}
        selectedValue={outcome}
        onSelect={selectOutcome}
      />
      <FormTextField
        control={form.control}
        name="note"
        kind="multiline"
        rule={fieldRules.DefectResolutionRequest.note}
        label={t('inspections.defects.resolveNote')}
        validate={text =>
          outcome === 'noRepairNeeded' && text.trim() === ''
            ? t('inspections.defects.reasonRequired')
            : undefined
        }
      />
      <ErrorBanner error={submission.error} />
      <Button
        label={t('inspections.defects.confirm')}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
