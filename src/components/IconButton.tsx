import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'card' | 'plain' | 'primary';
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  variant = 'card',
  badgeCount = 0,
  isDisabled,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = variant === 'plain' ? undefined : colors[variant];
  return (
    <Touchable
      {...props}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
