import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useChangePasswordMutation,
  type ChangePasswordRequest,
} from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useToast } from '../../components/ToastProvider';
import { useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';

const rules = fieldRules.ChangePasswordRequest;

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useRuntime();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm<ChangePasswordRequest>({
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useSubmit(form, async values => {
    await session.start(await changePassword(values).unwrap());
    showToast({ tone: 'success', message: t('settings.password.changed') });
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('settings.password.title')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        rule={rules.currentPassword}
        kind="password"
        label={t('settings.password.current')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rule={rules.password}
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', rules.password)}
      />
      <Banner tone="info" icon="phone-portrait-outline" title={t('settings.password.notice')} />
    </FormScreen>
  );
}
