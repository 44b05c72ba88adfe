import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName, Tone } from '../theme/tokens';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName; tone?: Tone };

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text', tone }: Props): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}
