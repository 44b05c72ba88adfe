import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export const THUMBNAIL_SIZE = 76;

type Props = {
  icon: IconName;
  label: string;
  hint?: string;
  /** A `thumbnail` shows only its icon. */
  size: 'thumbnail' | 'regular' | 'large';
  hasError: boolean;
  onPress(): void;
};

/** The empty state of a photo, a signature or a file. */
export function DashedButton({ icon, label, hint, size, hasError, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.background,
    borderColor: hasError ? colors.danger : colors.accent,
  };
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={[styles.button, styles[size], surface]}
    >
      <Icon name={icon} size={size === 'large' ? 38 : 26} tone="info" />
      {size !== 'thumbnail' && (
        <AppText variant="strong" tone="info" align="center">
          {label}
        </AppText>
      )}
      {hint ? (
        <AppText variant="caption" color="muted" align="center">
          {hint}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.input,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  regular: { minHeight: 104 },
  large: { minHeight: 184 },
});
