import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  useCreateCoachingTaskMutation,
  useGetSafetyEventQuery,
  useGetSafetySummaryQuery,
  useListTrainingModulesQuery,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSelectField } from '../../../components/form/SelectField';
import { useField } from '../../../components/form/useField';
import { useToast } from '../../../components/ToastProvider';
import { addDays, getInstantAt, getLogDate } from '../../../domain/logDay';
import { joinDetails } from '../../../domain/text';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';
import { EventCard } from '../../safety/components/EventCard';
import { FormDriverField } from './FormDriverField';

const DEFAULT_DAYS_UNTIL_DUE = 7;
const NO_CHOICE = 'none';

export type CoachingFormParams = { driverId?: string; eventId?: string };

export function CoachingFormScreen({ route }: StaticScreenProps<CoachingFormParams>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timezone } = useAccount().fleet;
  const format = useFormat(timezone);
  const today = getLogDate(useNow(MINUTE_SECONDS), timezone);
  const [createCoachingTask] = useCreateCoachingTaskMutation();
  // One ID for every attempt, so that a retry after a timeout cannot assign the task twice.
  const [id] = useState(() => createUuid());
  const form = useForm({
    defaultValues: {
      driverId: route.params.driverId ?? '',
      eventId: route.params.eventId ?? NO_CHOICE,
      moduleId: NO_CHOICE,
      note: '',
      dueDate: addDays(today, DEFAULT_DAYS_UNTIL_DUE),
    },
  });
  const { control } = form;
  const dueDate = useField({
    control,
    name: 'dueDate',
    validate: date => (date < today ? t('safety.fieldErrors.coachingDueInPast') : undefined),
  });
  const events =
    useGetSafetySummaryQuery(form.watch('driverId') || skipToken).currentData?.events ?? [];
  const modules = useListTrainingModulesQuery().data ?? [];
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ eventId, moduleId, ...values }) => {
    const task = await createCoachingTask({
      ...values,
      id,
      eventId: eventId === NO_CHOICE ? undefined : eventId,
      moduleId: moduleId === NO_CHOICE ? undefined : moduleId,
    }).unwrap();
    showToast({
      tone: 'success',
      message: t('safety.form.coachingAssigned', { name: task.driverName }),
    });
    leaveScreen();
  });
  const noChoice = { value: NO_CHOICE, label: t('safety.form.none') };
  const eventChoices = events.map(event => ({
    value: event.id,
    label: joinDetails(t(`safety.types.${event.type}`), format.dateTime(event.occurredAt)),
  }));
  const moduleChoices = modules.map(module => ({ value: module.id, label: module.title }));
  const linkedEvent = useGetSafetyEventQuery(route.params.eventId ?? skipToken).currentData;
  return (
    <FormScreen
      title={t('safety.manager.assignCoaching')}
      subtitle={linkedEvent?.driverName}
      submitLabel={t('safety.form.assign')}
      submission={submission}
    >
      {route.params.eventId ? (
        linkedEvent && <EventCard event={{ ...linkedEvent, media: undefined }} />
      ) : (
        <>
          <FormDriverField
            control={control}
            name="driverId"
            onChange={() => form.setValue('eventId', NO_CHOICE)}
          />
          {events.length > 0 && (
            <FormSelectField
              control={control}
              name="eventId"
              label={t('safety.form.event')}
              hint={t('safety.form.eventHint')}
              choices={[noChoice, ...eventChoices]}
            />
          )}
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        rule={fieldRules.CoachingTaskRequest.note}
        kind="multiline"
        label={t('safety.form.note')}
      />
      <FormSelectField
        control={control}
        name="moduleId"
        label={t('safety.form.module')}
        hint={t('safety.form.moduleHint')}
        choices={[noChoice, ...moduleChoices]}
      />
      <DateTimeField
        mode="date"
        label={t('safety.form.dueDate')}
        errorText={dueDate.errorText}
        value={getInstantAt(dueDate.field.value, '12:00', timezone)}
        onChange={instant => dueDate.field.onChange(getLogDate(instant, timezone))}
      />
    </FormScreen>
  );
}
