import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation, type ProfileRequest } from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocale } from '../../hooks/useLocale';
import { useAccount, useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';

const rules = fieldRules.ProfileRequest;

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { user } = useAccount();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm<ProfileRequest>({
    defaultValues: {
      displayName: user.displayName,
      licenceNo: user.licenceNo,
      locale: useLocale(),
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    await session.updateAccount({ user: await updateProfile(values).unwrap() });
    leaveScreen();
  });
  return (
    <FormScreen
      title={t('settings.profile')}
      subtitle={user.email}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        rule={rules.displayName}
        kind="name"
        label={t('auth.fullName')}
      />
      {user.role === 'driver' && (
        <FormTextField
          control={form.control}
          name="licenceNo"
          rule={rules.licenceNo}
          kind="identifier"
          label={t('auth.licenceNo')}
          hint={t('auth.licenceNoHint')}
        />
      )}
    </FormScreen>
  );
}
