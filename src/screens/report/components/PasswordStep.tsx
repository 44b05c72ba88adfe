import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignInMutation } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { ErrorBanner } from '../../../components/States';
import { useAccount } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';

/** Checks the account password with the server, before a forgotten PIN is replaced. */
export function PasswordStep({ onVerified }: { onVerified(): void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const [signIn] = useSignInMutation();
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ password }) => {
    await signIn({ email, password }).unwrap();
    onVerified();
  });
  return (
    <>
      <AppText color="muted">{t('report.pin.passwordExplanation')}</AppText>
      <FormTextField
        control={form.control}
        name="password"
        rule={fieldRules.SignInRequest.password}
        kind="password"
        icon="lock-closed-outline"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label={t('common.next')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
