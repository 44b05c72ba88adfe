import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useAssignTrainingModuleMutation,
  type TrainingAssignmentRequest,
} from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { Sheet } from '../../../components/Sheet';
import { ErrorBanner } from '../../../components/States';
import { useToast } from '../../../components/ToastProvider';
import { useSubmit } from '../../../hooks/useSubmit';

export function AssignModuleSheet({
  moduleId,
  onClose,
}: {
  moduleId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [assignModule] = useAssignTrainingModuleMutation();
  const form = useForm<TrainingAssignmentRequest>({ defaultValues: { driverIds: [] } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'driverIds',
    rules: { required: t('common.drivers.required') },
  });
  const submission = useSubmit(form, async trainingAssignmentRequest => {
    await assignModule({ moduleId, trainingAssignmentRequest }).unwrap();
    showToast({ tone: 'success', message: t('training.library.assigned') });
    onClose();
  });
  return (
    <Sheet title={t('training.library.assign')} onClose={onClose}>
      <DriverPickerField
        isMultiple
        label={t('training.library.drivers')}
        hint={t('training.library.assignHint')}
        driverIds={field.value}
        onChange={field.onChange}
        errorText={fieldState.error?.message}
      />
      <ErrorBanner error={submission.error} />
      <Button
        label={t('training.library.assignSubmit')}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
