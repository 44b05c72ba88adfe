import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DeletionRequest } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ErrorBanner } from '../../../components/States';
import { useSubmit } from '../../../hooks/useSubmit';

type Props = {
  email: string;
  /** Only a driver can have reported defects. */
  showsDefects: boolean;
  onDelete(request: DeletionRequest): Promise<void>;
};

/** Says what a deletion removes and keeps, and asks for the password and a confirmation. */
export function DeletionForm({ email, showsDefects, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const form = useForm<DeletionRequest>({ defaultValues: { password: '' } });
  const submission = useSubmit(form, async request => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { email }),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete(request);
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
    <Screen
      header={<StackHeader title={t('settings.deletion.title')} subtitle={email} />}
      footer={footer}
    >
      <Banner
        tone="warning"
        icon="warning-outline"
        title={t('settings.deletion.warningTitle')}
        message={t('settings.deletion.warningMessage')}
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
        {showsDefects && (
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
