import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../api/apiError';
import { describeError } from '../i18n/describeError';
import { useTheme } from '../theme/ThemeContext';
import { radii, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { TintedIcon } from './TintedIcon';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" padding="xl">
      <TintedIcon icon={icon} tone={tone} size="large" />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} />}
    </Column>
  );
}

/** A failed load: the cause and Retry. With no connection it is the offline state. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={describeError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** A failed save, shown beside the form. It renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? (
    <Banner tone="danger" icon="alert-circle-outline" title={describeError(t, error)} />
  ) : null;
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().tones.neutral.background };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card gap="xl">
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index}>
            <View style={[styles.square, fill]} />
            <Column gap="sm" fill>
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </Column>
          </Row>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 40, height: 40, borderRadius: radii.input },
  line: { width: '70%', height: 12, borderRadius: radii.pill },
  shortLine: { width: '40%' },
});
