import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  useUpdateNotificationPreferencesMutation,
  type NotificationPreferences,
  type OptionalNotificationCategory,
} from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow, SwitchRow } from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';
import { describeError } from '../../../i18n/describeError';
import { createSerialQueue } from '../../../services/createSerialQueue';
import { useAppDispatch } from '../../../store/hooks';
import { CATEGORY_STYLES } from '../categoryStyles';

const OPTIONAL_CATEGORIES: OptionalNotificationCategory[] = [
  'message',
  'work',
  'safety',
  'reward',
  'fleet',
];

/** The switches move at once, and return to `savedPreferences` if a save fails. */
export function CategoryRows({
  savedPreferences,
}: {
  savedPreferences: NotificationPreferences;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const [unsavedPreferences, setUnsavedPreferences] = useState<NotificationPreferences>();
  // Each request replaces the whole list, so they must arrive in order.
  const [enqueueSave] = useState(() => createSerialQueue('save the notification preferences'));
  const { mutedCategories } = unsavedPreferences ?? savedPreferences;

  const savePreferences = async (preferences: NotificationPreferences): Promise<void> => {
    const { error } = await updatePreferences(preferences);
    if (error) {
      showToast({ tone: 'danger', message: describeError(t, error) });
    } else {
      dispatch(
        api.util.updateQueryData('getNotificationPreferences', undefined, () => preferences),
      );
    }
    setUnsavedPreferences(latest => (latest === preferences ? undefined : latest));
  };
  const changeCategory = (category: OptionalNotificationCategory, isOn: boolean): void => {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    const preferences = {
      mutedCategories: isOn ? otherCategories : [...otherCategories, category],
    };
    setUnsavedPreferences(preferences);
    enqueueSave(() => savePreferences(preferences));
  };

  return (
    <RowGroup>
      <ListRow
        {...CATEGORY_STYLES.sos}
        title={t('notifications.categories.sos')}
        subtitle={t('notifications.categoryHints.sos')}
        chip={{ icon: 'lock-closed', label: t('notifications.alwaysOn') }}
      />
      {OPTIONAL_CATEGORIES.map(category => (
        <SwitchRow
          key={category}
          {...CATEGORY_STYLES[category]}
          title={t(`notifications.categories.${category}`)}
          subtitle={t(`notifications.categoryHints.${category}`)}
          isOn={!mutedCategories.includes(category)}
          onChange={isOn => changeCategory(category, isOn)}
        />
      ))}
    </RowGroup>
  );
}
