import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { Tone } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const SIZES = { small: 40, regular: 46, large: 72 };

type Props = { icon: IconName; tone: Tone; size?: keyof typeof SIZES; badgeCount?: number };

export function TintedIcon({ icon, tone, size = 'regular', badgeCount = 0 }: Props): ReactNode {
  const { tones } = useTheme();
  const side = SIZES[size];
  const surface = {
    width: side,
    height: side,
    borderRadius: side * 0.3,
    backgroundColor: tones[tone].background,
  };
  return (
    <View style={[styles.square, surface]}>
      <Icon name={icon} tone={tone} size={side / 2} />
      <CountBadge count={badgeCount} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
