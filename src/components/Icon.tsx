import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName, Tone } from '../theme/tokens';
import { TruckIcon } from './TruckIcon';

export type IconName = IoniconsIconName | 'truck-outline';

type Props = { name: IconName; size?: number; color?: ColorName; tone?: Tone };

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text', tone }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const appearance = { size, color: tone ? tones[tone].foreground : colors[color] };
  return name === 'truck-outline' ? (
    <TruckIcon {...appearance} />
  ) : (
    <Ionicons aria-hidden name={name} {...appearance} />
  );
}
