import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'primary' },
  secondary: { background: 'card', foreground: 'primary', border: 'border' },
  danger: { background: 'alarm', foreground: 'onHero', border: 'alarm' },
  text: { foreground: 'accent' },
  disabled: { background: 'border', foreground: 'muted', border: 'border' },
} as const;

type Palette = { background?: ColorName; foreground: ColorName; border?: ColorName };

type Props = {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
};

export function Button(props: Props): ReactNode {
  const { label, variant = 'primary', size = 'regular', icon, isLoading, isDisabled } = props;
  const { colors } = useTheme();
  const palette: Palette = VARIANTS[isDisabled ? 'disabled' : variant];
  const surface = palette.border && {
    borderWidth: 1,
    borderColor: colors[palette.border],
    backgroundColor: palette.background && colors[palette.background],
  };
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[styles.button, styles[size], props.fill && styles.fill, surface]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[palette.foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={palette.foreground} />}
      <AppText
        variant={size === 'compact' ? 'label' : 'strong'}
        color={palette.foreground}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.input + 2,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  compact: { paddingHorizontal: spacing.md },
  fill: { flex: 1 },
});
