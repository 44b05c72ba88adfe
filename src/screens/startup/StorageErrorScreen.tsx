import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { useTheme } from '../../theme/ThemeContext';

export function StorageErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column fill justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="phone-portrait-outline"
        tone="danger"
        title={t('sync.storageErrorTitle')}
        message={t('sync.storageErrorMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Column>
  );
}
