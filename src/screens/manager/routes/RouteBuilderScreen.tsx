import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  usePreviewRouteMutation,
  type RouteRequest,
  type RouteSchedule,
  type StopRequest,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { toTimestamp, toUnixSeconds } from '../../../domain/time';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRuntime } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';
import { ReviewSheet } from './components/ReviewSheet';
import { StopsField } from './components/StopsField';

export type RouteBuilderParams = { driverId?: string; name?: string; stops?: StopRequest[] };

export function RouteBuilderScreen({
  route: { params },
}: StaticScreenProps<RouteBuilderParams>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const [previewRoute] = usePreviewRouteMutation();
  const [preview, setPreview] = useState<{ request: RouteRequest; schedule: RouteSchedule }>();
  const [defaultValues] = useState<RouteRequest>(() => ({
    name: params.name ?? '',
    driverId: params.driverId ?? '',
    startsAt: toTimestamp(clock.getNow()),
    stops: params.stops ?? [],
  }));
  const form = useForm<RouteRequest>({ defaultValues });
  const { control } = form;
  const driver = useController({ control, name: 'driverId', rules: { required: true } });
  const start = useController({ control, name: 'startsAt' });
  const stops = useController({
    control,
    name: 'stops',
    rules: { validate: value => value.length > 0 },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async request =>
    setPreview({ request, schedule: await previewRoute(request).unwrap() }),
  );
  return (
    <FormScreen
      title={t('routes.builder.title')}
      submitLabel={t('routes.builder.review')}
      submission={submission}
    >
      <FormTextField
        control={control}
        name="name"
        rule={fieldRules.RouteRequest.name}
        label={t('routes.builder.name')}
      />
      <DriverPickerField
        label={t('common.roles.driver')}
        driverIds={driver.field.value ? [driver.field.value] : []}
        onChange={([driverId]) => driver.field.onChange(driverId)}
        errorText={driver.fieldState.error && t('common.drivers.required')}
      />
      <DateTimeField
        mode="dateTime"
        label={t('routes.builder.start')}
        value={toUnixSeconds(start.field.value)}
        onChange={value => start.field.onChange(toTimestamp(value))}
        errorText={start.fieldState.error && t('routes.errorCodes.route_start_out_of_range')}
      />
      <StopsField
        stops={stops.field.value}
        onChange={stops.field.onChange}
        errorText={stops.fieldState.error && t('routes.builder.stopsRequired')}
      />
      {preview && (
        <ReviewSheet {...preview} onClose={() => setPreview(undefined)} onAssigned={leaveScreen} />
      )}
    </FormScreen>
  );
}
