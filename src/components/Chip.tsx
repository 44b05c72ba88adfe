import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export type ChipProps = { label: string; tone?: Tone; icon?: IconName; trailingIcon?: IconName };

/** A short state, such as a duty status. Wrap it in `Touchable` to make it a control. */
export function Chip({ label, tone = 'neutral', icon, trailingIcon }: ChipProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
