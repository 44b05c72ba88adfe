import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useJoinFleetMutation, type JoinFleetRequest } from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { FormCodeInput } from '../../components/form/CodeInput';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { AccountFields, EMPTY_ACCOUNT_FIELDS } from './components/AccountFields';

const rules = fieldRules.JoinFleetRequest;

export function JoinFleetScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [joinFleet] = useJoinFleetMutation();
  const form = useForm<JoinFleetRequest>({
    defaultValues: { ...EMPTY_ACCOUNT_FIELDS, inviteCode: '', licenceNo: '', locale: useLocale() },
  });
  const submission = useSubmit(form, async values =>
    session.start(await joinFleet(values).unwrap()),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <FormScreen
      title={t('auth.joinFleet')}
      submitLabel={t('auth.joinSubmit')}
      submission={submission}
    >
      <FormCodeInput
        control={form.control}
        name="inviteCode"
        rule={rules.inviteCode}
        length={rules.inviteCode.minLength}
        label={t('auth.inviteCode')}
        hint={t('auth.inviteCodeHint')}
      />
      <FormProvider {...form}>
        <AccountFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="licenceNo"
        rule={rules.licenceNo}
        kind="identifier"
        label={t('auth.licenceNo')}
        hint={t('auth.licenceNoHint')}
      />
    </FormScreen>
  );
}
