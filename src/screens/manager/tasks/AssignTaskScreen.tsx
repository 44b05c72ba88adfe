import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignTaskMutation, useListFormsQuery } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { RowGroup } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { SelectField } from '../../../components/form/SelectField';
import { SwitchRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';
import { useToast } from '../../../components/ToastProvider';
import { HOUR_SECONDS, toTimestamp, type UnixSeconds } from '../../../domain/time';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRuntime } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';

const DEFAULT_DUE_OFFSET_SECONDS = 4 * HOUR_SECONDS;
const MAX_DUE_OFFSET_SECONDS = 365 * 24 * HOUR_SECONDS;

type Values = {
  formId: string;
  title: string;
  driverIds: string[];
  hasDueTime: boolean;
  dueAt: UnixSeconds;
};

function DueTimeFields({ control }: { control: Control<Values> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const validate = (dueAt: UnixSeconds, values: Values): true | string => {
    const offsetSeconds = dueAt - clock.getNow();
    return (
      !values.hasDueTime ||
      (offsetSeconds > 0 && offsetSeconds <= MAX_DUE_OFFSET_SECONDS) ||
      t('tasks.assign.dueRange')
    );
  };
  const { field: hasDueTime } = useController({ control, name: 'hasDueTime' });
  const { field, fieldState } = useController({ control, name: 'dueAt', rules: { validate } });
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="alarm-outline"
          title={t('tasks.assign.hasDueTime')}
          isOn={hasDueTime.value}
          onChange={hasDueTime.onChange}
        />
      </RowGroup>
      {hasDueTime.value && (
        <DateTimeField
          mode="dateTime"
          label={t('tasks.assign.dueAt')}
          value={field.value}
          onChange={field.onChange}
          errorText={fieldState.error?.message}
        />
      )}
    </>
  );
}

export function AssignTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useRuntime();
  const showToast = useToast();
  const formsQuery = useListFormsQuery();
  const [assignTask] = useAssignTaskMutation();
  const nextHour = Math.ceil(clock.getNow() / HOUR_SECONDS) * HOUR_SECONDS;
  const form = useForm<Values>({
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
      dueAt: hasDueTime ? toTimestamp(dueAt) : undefined,
    }).unwrap();
    showToast({ tone: 'success', message: t('tasks.assign.done', { count: tasks.length }) });
    leaveScreen();
  });

  /** The title follows the form's name until the manager types one. */
  const chooseForm = (formId: string): void => {
    const getName = (id: string): string =>
      formsQuery.data?.find(candidate => candidate.id === id)?.name ?? '';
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
      <QueryView query={formsQuery}>
        {forms =>
          forms.length === 0 ? (
            <EmptyState
              icon="list-outline"
              title={t('tasks.forms.emptyTitle')}
              action={{
                label: t('tasks.forms.add'),
                onPress: () => navigation.navigate('FormEditor', {}),
              }}
            />
          ) : (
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
          )
        }
      </QueryView>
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
