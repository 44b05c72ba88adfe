import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useGetFleetDetailsQuery,
  useUpdateFleetDetailsMutation,
  type FleetDetails,
} from '../../api/generated/endpoints';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { FleetFields, type FleetValues } from '../../components/FleetFields';
import { FormScreen } from '../../components/form/FormScreen';
import { StackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { describeTimezone } from '../../i18n/timezones';

function FleetDetailsForm({ fleet, hasLogs }: FleetDetails): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [updateFleetDetails] = useUpdateFleetDetailsMutation();
  const { name: fleetName, officeAddress, usdotNumber, timezone, cycleRule } = fleet;
  const form = useForm<FleetValues>({
    values: { fleetName, officeAddress, usdotNumber, timezone, cycleRule },
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    const request = hasLogs ? { ...values, timezone, cycleRule } : values;
    await session.updateAccount({ fleet: await updateFleetDetails(request).unwrap() });
    leaveScreen();
  });
  return (
    <FormScreen
      title={t('settings.fleetDetails')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <FormProvider {...form}>
        <FleetFields hasFixedLogRules={hasLogs} />
      </FormProvider>
      {hasLogs && (
        <>
          <RowGroup>
            <ListRow
              icon="lock-closed-outline"
              title={describeTimezone(t, timezone)}
              subtitle={t('auth.timezone')}
            />
            <ListRow
              icon="lock-closed-outline"
              title={t(`common.cycleRules.${cycleRule}`)}
              subtitle={t('auth.cycleRule')}
            />
          </RowGroup>
          <AppText variant="caption" color="muted">
            {t('settings.logRulesFixed')}
          </AppText>
        </>
      )}
    </FormScreen>
  );
}

export function FleetDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetFleetDetailsQuery();
  if (query.data) {
    return <FleetDetailsForm {...query.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('settings.fleetDetails')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
