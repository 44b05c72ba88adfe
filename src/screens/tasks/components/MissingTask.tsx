import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/States';

/** Replaces a task that was cancelled while its screen was open. */
export function MissingTask({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clipboard-outline"
      tone="neutral"
      title={title}
      action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
    />
  );
}
