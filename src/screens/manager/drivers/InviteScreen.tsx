import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useGetInviteCodeQuery,
  useSendInvitationMutation,
  type EmailRequest,
} from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { QueryView } from '../../../components/QueryView';
import { useToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { InviteCodeCard } from './InviteCodeCard';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useGetInviteCodeQuery();
  const [sendInvitation] = useSendInvitationMutation();
  const form = useForm<EmailRequest>({ defaultValues: { email: '' } });
  useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    await sendInvitation(values).unwrap();
    showToast({
      tone: 'success',
      message: t('console.invite.sent', { email: values.email.trim() }),
    });
    form.resetField('email');
  });
  return (
    <FormScreen
      title={t('console.invite.title')}
      submitLabel={t('console.invite.send')}
      submission={submission}
    >
      <QueryView query={query}>
        {({ inviteCode }) => <InviteCodeCard inviteCode={inviteCode} />}
      </QueryView>
      <FormTextField
        control={form.control}
        name="email"
        rule={fieldRules.EmailRequest.email}
        kind="email"
        autoComplete="off"
        icon="mail-outline"
        label={t('console.invite.email')}
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
