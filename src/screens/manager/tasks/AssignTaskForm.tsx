import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useAssignTaskMutation, type Form } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { SelectField } from '../../../components/form/SelectField';
import { useToast } from '../../../components/ToastProvider';
import { HOUR_SECONDS, toTimestamp, type UnixSeconds } from '../../../domain/time';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRuntime } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';
import { DueTimeFields } from './DueTimeFields';

const DEFAULT_DUE_OFFSET_SECONDS = 4 * HOUR_SECONDS;

export type AssignmentValues = {
  formId: string;
  title: string;
  driverIds: string[];
  hasDueTime: boolean;
  dueAt: UnixSeconds;
};

export function AssignTaskForm({ forms }: { forms: Form[] }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const showToast = useToast();
  const [assignTask] = useAssignTaskMutation();
  const [requestId] = useState(() => createUuid());
  const nextHour = Math.ceil(clock.getNow() / HOUR_SECONDS) * HOUR_SECONDS;
  const form = useForm<AssignmentValues>({
    defaultValues: {
      formId: '',
      title: '',
      driverIds: [],
      hasDueTime: true,
      dueAt: nextHour + DEFAULT_DUE_OFFSET_SECONDS,
    },
  });
  const { control } = form;
  const formChoice = useController({
    control,
    name: 'formId',
    rules: { required: t('tasks.assign.formRequired') },
  });
  const drivers = useController({
    control,
    name: 'driverIds',
    rules: { required: t('common.drivers.required') },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ hasDueTime, dueAt, ...request }) => {
    const tasks = await assignTask({
      ...request,
      requestId,
      dueAt: hasDueTime ? toTimestamp(dueAt) : undefined,
    }).unwrap();
    showToast({ tone: 'success', message: t('tasks.assign.done', { count: tasks.length }) });
    leaveScreen();
  });

  /** The title follows the form's name until the manager types one. */
  const chooseForm = (formId: string): void => {
    const getName = (id: string): string =>
      forms.find(candidate => candidate.id === id)?.name ?? '';
    if (form.getValues('title') === getName(formChoice.field.value)) {
      form.setValue('title', getName(formId), { shouldValidate: true });
    }
    formChoice.field.onChange(formId);
  };
  return (
    <FormScreen
      title={t('tasks.assign.open')}
      submitLabel={t('tasks.assign.submit')}
      submission={submission}
    >
      <SelectField
        label={t('tasks.assign.form')}
        choices={forms.map(({ id, name, tiles }) => ({
          value: id,
          label: name,
          description: t('tasks.stepCount', { count: tiles.length }),
        }))}
        value={formChoice.field.value}
        onChange={chooseForm}
        errorText={formChoice.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="title"
        rule={fieldRules.TaskAssignmentRequest.title}
        label={t('tasks.assign.taskTitle')}
        hint={t('tasks.assign.titleHint')}
      />
      <DriverPickerField
        isMultiple
        label={t('tasks.assign.drivers')}
        driverIds={drivers.field.value}
        onChange={drivers.field.onChange}
        errorText={drivers.fieldState.error?.message}
      />
      <DueTimeFields control={control} />
    </FormScreen>
  );
}
