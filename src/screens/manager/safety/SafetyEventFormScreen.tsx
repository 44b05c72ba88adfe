import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  useCreateSafetyEventMutation,
  type SafetyEventType,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Field } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSelectField } from '../../../components/form/SelectField';
import { useField } from '../../../components/form/useField';
import { UploadField, type UploadedFile } from '../../../components/media/UploadField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../components/ToastProvider';
import { parseEventLocation } from '../../../domain/safety/eventLocation';
import { joinDetails } from '../../../domain/text';
import { toTimestamp, toUnixSeconds } from '../../../domain/time';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRuntime } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';
import { EVENT_TYPE_ICONS, EVENT_TYPES, SEVERITY_NAMES } from '../../safety/eventTypes';
import { FormDriverField } from './FormDriverField';
import { toSafetyMedia } from './toSafetyMedia';

export type SafetyEventFormParams = { driverId?: string };

type Values = {
  driverId: string;
  type: SafetyEventType;
  severity: (typeof SEVERITY_NAMES)[number];
  occurredAt: string;
  locationName: string;
  file?: UploadedFile | null;
};

export function SafetyEventFormScreen({
  route,
}: StaticScreenProps<SafetyEventFormParams>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clock } = useRuntime();
  const [createSafetyEvent] = useCreateSafetyEventMutation();
  // One ID for every attempt, so that a retry after a timeout cannot log the event twice.
  const [id] = useState(() => createUuid());
  const form = useForm<Values>({
    defaultValues: {
      driverId: route.params.driverId ?? '',
      severity: 'low',
      occurredAt: toTimestamp(clock.getNow()),
      locationName: '',
      file: null,
    },
  });
  const { control } = form;
  const { field: severity } = useController({ control, name: 'severity' });
  const [isUploading, setIsUploading] = useState(false);
  const file = useController({ control, name: 'file', rules: { validate: () => !isUploading } });
  const occurredAt = useField({
    control,
    name: 'occurredAt',
    validate: timestamp =>
      toUnixSeconds(timestamp) > clock.getNow() ? t('safety.fieldErrors.eventInFuture') : undefined,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    const event = await createSafetyEvent({
      id,
      driverId: values.driverId,
      type: values.type,
      severity: SEVERITY_NAMES.indexOf(values.severity) + 1,
      occurredAt: values.occurredAt,
      media: values.file ? toSafetyMedia(values.file) : undefined,
      ...parseEventLocation(values.locationName),
    }).unwrap();
    showToast({
      tone: 'success',
      message: t('safety.form.eventSaved', { name: event.driverName }),
    });
    leaveScreen();
  });
  return (
    <FormScreen
      title={t('safety.form.eventTitle')}
      submitLabel={t('safety.form.saveEvent')}
      submission={submission}
    >
      <FormDriverField control={control} name="driverId" />
      <FormSelectField
        control={control}
        name="type"
        label={t('safety.form.type')}
        validate={value => (value ? undefined : t('safety.form.typeRequired'))}
        choices={EVENT_TYPES.map(value => ({
          value,
          label: t(`safety.types.${value}`),
          icon: EVENT_TYPE_ICONS[value],
          tone: 'danger',
        }))}
      />
      <Field label={t('safety.form.severity')}>
        <SegmentedControl
          segments={SEVERITY_NAMES.map((value, index) => ({
            value,
            label: joinDetails(String(index + 1), t(`safety.severities.${value}`)),
          }))}
          selectedValue={severity.value}
          onSelect={severity.onChange}
        />
      </Field>
      <DateTimeField
        mode="dateTime"
        label={t('safety.form.occurredAt')}
        hint={t('safety.form.occurredAtHint')}
        errorText={occurredAt.errorText}
        value={toUnixSeconds(form.watch('occurredAt'))}
        onChange={instant => occurredAt.field.onChange(toTimestamp(instant))}
      />
      <FormTextField
        control={control}
        name="locationName"
        rule={fieldRules.SafetyEventRequest.locationName}
        label={t('safety.form.location')}
        hint={t('safety.form.locationHint')}
      />
      <UploadField
        label={t('safety.form.media')}
        accept={['video', 'image']}
        file={file.field.value ?? undefined}
        errorText={isUploading && file.fieldState.invalid ? t('media.upload.wait') : undefined}
        onChange={uploadedFile => file.field.onChange(uploadedFile ?? null)}
        onUploadingChange={setIsUploading}
      />
    </FormScreen>
  );
}
