import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useAssignRouteMutation,
  usePreviewRouteMutation,
  useReplaceRouteMutation,
  type RouteRequest,
  type RouteSchedule,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { useToast } from '../../../components/ToastProvider';
import { toTimestamp, toUnixSeconds } from '../../../domain/time';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRuntime } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';
import { ReviewSheet } from './components/ReviewSheet';
import { StopsField } from './components/StopsField';

export type RouteBuilderParams = Partial<RouteRequest> & {
  /** The route to edit. Saving replaces it with one that has a new ID. */
  editedRouteId?: string;
};

export function RouteBuilderScreen({
  route: { params },
}: StaticScreenProps<RouteBuilderParams>): ReactNode {
  const { editedRouteId } = params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { clock } = useRuntime();
  const [previewRoute] = usePreviewRouteMutation();
  const [assignRoute] = useAssignRouteMutation();
  const [replaceRoute] = useReplaceRouteMutation();
  const [preview, setPreview] = useState<{ request: RouteRequest; schedule: RouteSchedule }>();
  const [defaultValues] = useState<RouteRequest>(() => ({
    name: params.name ?? '',
    driverId: params.driverId ?? '',
    startsAt: params.startsAt ?? toTimestamp(clock.getNow()),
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

  const saveRoute = async (routeRequest: RouteRequest): Promise<void> => {
    const { id } = await (
      editedRouteId
        ? replaceRoute({ routeId: editedRouteId, routeRequest })
        : assignRoute(routeRequest)
    ).unwrap();
    showToast({
      tone: 'success',
      message: t(editedRouteId ? 'common.saved' : 'routes.review.assigned'),
    });
    setPreview(undefined);
    leaveScreen();
    if (editedRouteId) {
      navigation.navigate('RouteProgress', { routeId: id });
    }
  };
  return (
    <FormScreen
      title={t(editedRouteId ? 'routes.edit' : 'routes.builder.title')}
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
        <ReviewSheet
          {...preview}
          saveLabel={t(editedRouteId ? 'routes.review.saveChanges' : 'routes.review.assign')}
          onSave={saveRoute}
          onClose={() => setPreview(undefined)}
        />
      )}
    </FormScreen>
  );
}
