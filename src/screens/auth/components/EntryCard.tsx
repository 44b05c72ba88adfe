import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { TintedIcon } from '../../../components/TintedIcon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing, type Tone } from '../../../theme/tokens';

type Props = { title: string; subtitle: string; icon: IconName; tone: Tone; onPress(): void };

export function EntryCard({ title, subtitle, icon, tone, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, { borderColor: colors.border }]}
    >
      <TintedIcon icon={icon} tone={tone} />
      <Column gap="none">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
