import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DeletionRequest } from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { FormTextField } from '../../components/form/FormTextField';
import { StackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ErrorBanner } from '../../components/States';
import { useToast } from '../../components/ToastProvider';
import { useFormat } from '../../hooks/useFormat';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { deleteAccount } from '../../services/deleteAccount';

export function DataDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const { user, fleet } = useAccount();
  const format = useFormat(fleet.timezone);
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useForm<DeletionRequest>({ defaultValues: { password: '' } });
  const submission = useSubmit(form, async request => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { email: user.email }),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { purgeAt } = await deleteAccount(services, request);
      showToast({
        tone: 'success',
        message: t('settings.deletion.done', { date: format.date(purgeAt) }),
      });
    }
  });
  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        variant="danger"
        label={t('settings.deletion.title')}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('settings.deletion.title')} />} footer={footer}>
      <Banner
        tone="warning"
        icon="warning-outline"
        title={t('settings.deletion.warningTitle')}
        message={t('settings.deletion.warningMessage', { fleetName: fleet.name })}
      />
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deletion.nowTitle')}
          subtitle={t('settings.deletion.nowMessage')}
        />
        <ListRow
          icon="time-outline"
          tone="info"
          title={t('settings.deletion.laterTitle')}
          subtitle={t('settings.deletion.laterMessage')}
        />
        {user.role === 'driver' && (
          <ListRow
            icon="construct-outline"
            title={t('settings.deletion.defectsTitle')}
            subtitle={t('settings.deletion.defectsMessage')}
          />
        )}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="password"
        rule={fieldRules.DeletionRequest.password}
        kind="password"
        label={t('auth.password')}
      />
    </Screen>
  );
}
