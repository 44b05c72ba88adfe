import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { JoinFleetRequest } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { FormTextField } from '../../../components/form/FormTextField';

const rules = fieldRules.JoinFleetRequest;

export const EMPTY_ACCOUNT_FIELDS = { displayName: '', email: '', password: '' };

/** The name, email and password of a new account, inside a `FormProvider`. */
export function AccountFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<JoinFleetRequest, keyof typeof EMPTY_ACCOUNT_FIELDS>>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rule={rules.displayName}
        kind="name"
        label={t('auth.fullName')}
      />
      <FormTextField
        control={control}
        name="email"
        rule={rules.email}
        kind="email"
        label={t('auth.email')}
      />
      <FormTextField
        control={control}
        name="password"
        rule={rules.password}
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint', rules.password)}
      />
    </>
  );
}
