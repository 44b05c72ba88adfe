import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};

export function Banner({ tone, icon, title, message, action, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isUrgent = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={isUrgent ? 'alert' : undefined}
      gap="sm"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} tone={tone} />
      <Column gap="none" fill>
        <AppText variant="strong" tone={tone} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button size="compact" {...action} />}
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 56, padding: spacing.sm, paddingLeft: spacing.md, borderRadius: radii.card },
});
