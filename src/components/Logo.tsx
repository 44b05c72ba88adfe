import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

/** The Dutyline mark: the stepped line of a log grid. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={12} fill={colors.onHero} />
        <Path
          d="M8 15h8v14h10v-9h7"
          fill="none"
          stroke={colors.heroEnd}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={34} cy={20} r={3.5} fill={colors.heroStart} />
      </Svg>
    </View>
  );
}
