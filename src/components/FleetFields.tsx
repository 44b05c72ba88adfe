import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CreateFleetRequest, CycleRule } from '../api/generated/endpoints';
import { fieldRules } from '../api/generated/fieldRules';
import { describeTimezone, US_TIMEZONES } from '../i18n/timezones';
import { FormTextField } from './form/FormTextField';
import { FormSelectField } from './form/SelectField';

const rules = fieldRules.CreateFleetRequest;
const CYCLE_RULES: CycleRule[] = ['US70_8', 'US60_7'];

export type FleetValues = Pick<
  CreateFleetRequest,
  'fleetName' | 'officeAddress' | 'usdotNumber' | 'timezone' | 'cycleRule'
>;

export const FLEET_FIELD_DEFAULTS: FleetValues = {
  fleetName: '',
  officeAddress: '',
  usdotNumber: '',
  timezone: '',
  cycleRule: 'US70_8',
};

/** A fleet's details, inside a `FormProvider`. The log rules are left out once they are fixed. */
export function FleetFields({
  hasFixedLogRules = false,
}: {
  hasFixedLogRules?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<FleetValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="fleetName"
        rule={rules.fleetName}
        autoCapitalize="words"
        label={t('auth.fleetName')}
      />
      <FormTextField
        control={control}
        name="officeAddress"
        rule={rules.officeAddress}
        autoComplete="street-address"
        label={t('auth.officeAddress')}
      />
      <FormTextField
        control={control}
        name="usdotNumber"
        rule={rules.usdotNumber}
        kind="integer"
        label={t('auth.usdotNumber')}
      />
      {!hasFixedLogRules && (
        <>
          <FormSelectField
            control={control}
            name="timezone"
            rule={rules.timezone}
            label={t('auth.timezone')}
            choices={US_TIMEZONES.map(value => ({ value, label: describeTimezone(t, value) }))}
          />
          <FormSelectField
            control={control}
            name="cycleRule"
            label={t('auth.cycleRule')}
            hint={t('auth.logRulesHint')}
            choices={CYCLE_RULES.map(value => ({
              value,
              label: t(`common.cycleRules.${value}`),
              description: t(`auth.cycleRuleHints.${value}`),
            }))}
          />
        </>
      )}
    </>
  );
}
