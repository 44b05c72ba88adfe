import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { Composer } from './components/Composer';
import { MessageThread } from './components/MessageThread';

export function DriverMessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, fleet } = useAccount();
  const header = (
    <TabHeader
      title={t('common.tabs.Messages')}
      subtitle={t('messages.dispatchTitle', { fleetName: fleet.name })}
    />
  );
  const footer = (
    <View style={styles.aboveSosButton}>
      <Composer driverId={user.id} />
    </View>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <MessageThread driverId={user.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ aboveSosButton: { paddingBottom: spacing.lg } });
