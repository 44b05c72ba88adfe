import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateVehicleMutation,
  useUpdateVehicleMutation,
  type Vehicle,
  type VehicleRequest,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { RowGroup } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { SwitchRow } from '../../../components/ListRow';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';

const rules = fieldRules.VehicleRequest;

export type VehicleFormParams = { vehicle?: Vehicle };

export function VehicleFormScreen({ route }: StaticScreenProps<VehicleFormParams>): ReactNode {
  const { vehicle } = route.params;
  const { t } = useTranslation();
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const form = useForm<VehicleRequest>({
    defaultValues: {
      unitNo: vehicle?.unitNo ?? '',
      plate: vehicle?.plate ?? '',
      retired: vehicle?.retired ?? false,
    },
  });
  const { field: retired } = useController({ control: form.control, name: 'retired' });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    await (
      vehicle
        ? updateVehicle({ vehicleId: vehicle.id, vehicleRequest: values })
        : createVehicle(values)
    ).unwrap();
    leaveScreen();
  });
  return (
    <FormScreen
      title={t(vehicle ? 'console.vehicles.edit' : 'console.vehicles.add')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="unitNo"
        rule={rules.unitNo}
        kind="identifier"
        label={t('console.vehicles.unitNo')}
      />
      <FormTextField
        control={form.control}
        name="plate"
        rule={rules.plate}
        kind="identifier"
        label={t('console.vehicles.plate')}
      />
      {vehicle && (
        <RowGroup>
          <SwitchRow
            icon="archive-outline"
            title={t('console.vehicles.retired')}
            subtitle={t('console.vehicles.retiredHint')}
            isOn={retired.value}
            onChange={retired.onChange}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
