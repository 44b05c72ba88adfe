import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { SosHeaderButton } from '../../components/sos/SosHeaderButton';
import { SosSheetHost } from '../../components/sos/SosSheetHost';
import { SosStatusBanner } from '../../components/sos/SosStatusBanner';
import { ErrorState, Skeleton } from '../../components/States';
import { useUserServices } from '../../hooks/useServices';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../store/hooks';

/** Holds back the clocks on a new phone until the driver's logs have been downloaded. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const signOut = useSignOut();
  const error = useAppSelector(state => state.records.syncError);
  return (
    <Screen
      header={
        <TabHeader
          title={t('sync.restoreTitle')}
          subtitle={t('sync.restoreSubtitle')}
          action={<SosHeaderButton />}
        />
      }
      footer={
        error && <Button variant="secondary" label={t('settings.signOut')} onPress={signOut} />
      }
    >
      <SosStatusBanner />
      {error ? <ErrorState error={error} onRetry={() => outbox.flush()} /> : <Skeleton />}
      <SosSheetHost />
    </Screen>
  );
}
