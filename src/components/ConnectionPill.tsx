import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../domain/text';
import { useAppSelector } from '../store/hooks';
import { selectQueuedCount, selectRejectedCount } from '../store/unsentSelectors';
import { spacing } from '../theme/tokens';
import { Chip } from './Chip';
import { Touchable } from './Touchable';

/** Appears while records or files cannot be sent or were rejected, and opens the sync screen. */
export function ConnectionPill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasSyncFailed = useAppSelector(state => state.records.syncError !== undefined);
  const queuedCount = useAppSelector(selectQueuedCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const isDisconnected = !isOnline || hasSyncFailed;
  if (!isDisconnected && rejectedCount === 0) {
    return null;
  }
  const label = joinDetails(
    isDisconnected && t(isOnline ? 'sync.reconnecting' : 'sync.offline'),
    isDisconnected && queuedCount > 0 && t('sync.unsentCount', { count: queuedCount }),
    rejectedCount > 0 && t('sync.rejectedCount', { count: rejectedCount }),
  );
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Chip
        label={label}
        tone={rejectedCount > 0 ? 'danger' : 'warning'}
        icon={isDisconnected ? 'cloud-offline-outline' : 'alert-circle-outline'}
        trailingIcon="chevron-forward"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', maxWidth: '100%', marginVertical: -spacing.sm },
});
