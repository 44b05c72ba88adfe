import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  type ResetPasswordRequest,
} from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormCodeInput } from '../../components/form/CodeInput';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';

const rules = fieldRules.ResetPasswordRequest;

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [requestResetCode] = useRequestResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm<ResetPasswordRequest>({
    defaultValues: { email: route.params.email, code: '', password: '' },
  });
  const submission = useSubmit(form, async values => {
    if (isCodeSent) {
      await session.start(await resetPassword(values).unwrap());
    } else {
      await requestResetCode({ email: values.email }).unwrap();
      setIsCodeSent(true);
    }
  });
  const restartRequest = (): void => {
    form.unregister(['code', 'password']);
    setIsCodeSent(false);
  };

  return (
    <FormScreen
      title={t('auth.resetTitle')}
      submitLabel={t(isCodeSent ? 'auth.resetSubmit' : 'auth.sendCode')}
      submission={submission}
    >
      <AppText color="muted">
        {isCodeSent
          ? t('auth.codeSent', { email: form.getValues('email').trim() })
          : t('auth.resetIntro')}
      </AppText>
      {!isCodeSent && (
        <FormTextField
          control={form.control}
          name="email"
          rule={rules.email}
          kind="email"
          label={t('auth.email')}
        />
      )}
      {isCodeSent && (
        <>
          <FormCodeInput
            control={form.control}
            name="code"
            rule={rules.code}
            length={rules.code.minLength}
            label={t('auth.resetCode')}
          />
          <FormTextField
            control={form.control}
            name="password"
            rule={rules.password}
            kind="newPassword"
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint', rules.password)}
          />
          <Button variant="text" label={t('auth.resendCode')} onPress={restartRequest} />
        </>
      )}
    </FormScreen>
  );
}
