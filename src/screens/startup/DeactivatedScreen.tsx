import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useAccount } from '../../hooks/useServices';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedCount } from '../../store/unsentSelectors';

export function DeactivatedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fleet } = useAccount();
  const signOut = useSignOut();
  const queuedCount = useAppSelector(selectQueuedCount);
  const footer = (
    <>
      <Button label={t('settings.signOut')} onPress={signOut} />
      <Button
        variant="text"
        label={t('settings.deletion.open')}
        onPress={() => navigation.navigate('DeactivatedDeletion')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column fill justify="center">
        <EmptyState
          icon="person-remove-outline"
          tone="neutral"
          title={t('auth.deactivatedTitle')}
          message={t('auth.deactivatedMessage', { fleetName: fleet.name })}
        />
        {queuedCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={t('sync.unsentCount', { count: queuedCount })}
            message={t('sync.queuedHint')}
          />
        )}
      </Column>
    </Screen>
  );
}
