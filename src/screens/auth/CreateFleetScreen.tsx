import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateFleetMutation, type CreateFleetRequest } from '../../api/generated/endpoints';
import { Banner } from '../../components/Banner';
import { FLEET_FIELD_DEFAULTS, FleetFields } from '../../components/FleetFields';
import { FormScreen } from '../../components/form/FormScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { US_TIMEZONES } from '../../i18n/timezones';
import { AccountFields, EMPTY_ACCOUNT_FIELDS } from './components/AccountFields';

export function CreateFleetScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, native } = useRuntime();
  const [createFleet] = useCreateFleetMutation();
  const form = useForm<CreateFleetRequest>({
    defaultValues: {
      ...FLEET_FIELD_DEFAULTS,
      ...EMPTY_ACCOUNT_FIELDS,
      timezone: US_TIMEZONES.find(timezone => timezone === native.device.getTimezone()) ?? '',
      locale: useLocale(),
    },
  });
  const submission = useSubmit(form, async values =>
    session.start(await createFleet(values).unwrap()),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <FormScreen
      title={t('auth.createFleet')}
      submitLabel={t('auth.createSubmit')}
      submission={submission}
    >
      <FormProvider {...form}>
        <FleetFields />
        <SectionTitle>{t('auth.managerAccount')}</SectionTitle>
        <AccountFields />
      </FormProvider>
      <Banner
        tone="info"
        icon="information-circle-outline"
        title={t('auth.notEldTitle')}
        message={t('auth.notEldMessage')}
      />
    </FormScreen>
  );
}
