import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetNotificationPreferencesQuery } from '../../api/generated/endpoints';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useAccount, useRuntime } from '../../hooks/useServices';
import { requestPermission } from '../../services/permissions';
import { useAppSelector } from '../../store/hooks';
import { CategoryRows } from './components/CategoryRows';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { role } = useAccount().user;
  const { run } = useAction();
  const query = useGetNotificationPreferencesQuery();
  const isPermitted = useAppSelector(state => state.device.permissions.notifications === 'granted');
  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      {!isPermitted && (
        <RowGroup>
          <ListRow
            icon="notifications-off-outline"
            tone="warning"
            title={t('notifications.enable')}
            subtitle={t('notifications.disabledMessage')}
            onPress={() => run(() => requestPermission(runtime, 'notifications'))}
          />
        </RowGroup>
      )}
      <QueryView query={query}>
        {preferences => (
          <>
            <CategoryRows savedPreferences={preferences} />
            <AppText variant="caption" color="muted">
              {t('notifications.choicesHint')}
            </AppText>
            <AppText variant="caption" color="muted">
              {t(`notifications.${role}Hint`)}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
