import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { useField } from '../../../components/form/useField';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  onChange?(): void;
};

/** A required choice of one driver. */
export function FormDriverField<Values extends FieldValues>({
  control,
  name,
  onChange,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, errorText } = useField({
    control,
    name,
    validate: driverId => (driverId ? undefined : t('common.drivers.required')),
  });
  return (
    <DriverPickerField
      label={t('common.roles.driver')}
      driverIds={field.value ? [field.value] : []}
      onChange={([driverId]) => {
        field.onChange(driverId);
        onChange?.();
      }}
      errorText={errorText}
    />
  );
}
