import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  type OptionalNotificationCategory,
} from '../../api/generated/endpoints';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StackHeader } from '../../components/Headers';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useAccount, useRuntime } from '../../hooks/useServices';
import { requestPermission } from '../../services/permissions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CATEGORY_STYLES } from './categoryStyles';

const OPTIONAL_CATEGORIES: OptionalNotificationCategory[] = [
  'message',
  'work',
  'safety',
  'reward',
  'fleet',
];

function CategoryRows({
  mutedCategories,
}: {
  mutedCategories: OptionalNotificationCategory[];
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const saveChoice = async (
    category: OptionalNotificationCategory,
    isOn: boolean,
  ): Promise<void> => {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    const preferences = {
      mutedCategories: isOn ? otherCategories : [...otherCategories, category],
    };
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getNotificationPreferences', undefined, () => preferences),
    );
    if (!(await run(() => updatePreferences(preferences).unwrap()))) {
      optimisticUpdate.undo();
    }
  };
  return (
    <RowGroup>
      <ListRow
        {...CATEGORY_STYLES.sos}
        title={t('notifications.categories.sos')}
        subtitle={t('notifications.categoryHints.sos')}
        trailing={<Chip icon="lock-closed" label={t('notifications.alwaysOn')} />}
      />
      {OPTIONAL_CATEGORIES.map(category => (
        <SwitchRow
          key={category}
          {...CATEGORY_STYLES[category]}
          title={t(`notifications.categories.${category}`)}
          subtitle={t(`notifications.categoryHints.${category}`)}
          isOn={!mutedCategories.includes(category)}
          onChange={isOn => saveChoice(category, isOn)}
        />
      ))}
    </RowGroup>
  );
}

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
      <QueryView query={query}>{preferences => <CategoryRows {...preferences} />}</QueryView>
      <AppText variant="caption" color="muted">
        {t('notifications.choicesHint')}
      </AppText>
      <AppText variant="caption" color="muted">
        {t(`notifications.${role}Hint`)}
      </AppText>
    </Screen>
  );
}
