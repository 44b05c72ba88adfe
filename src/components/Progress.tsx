import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { radii, type ColorName } from '../theme/tokens';

type ProgressProps = { fraction: number; color?: ColorName; trackColor?: ColorName };
type RingProps = PropsWithChildren<ProgressProps & { size: number; strokeWidth: number }>;

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

/** A decorative ring around `children`, which state its value. */
export function ProgressRing(props: RingProps): ReactNode {
  const { size, strokeWidth, color = 'accent', trackColor = 'border' } = props;
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {props.fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampFraction(props.fraction), circumference]}
            />
          )}
        </Svg>
      </View>
      {props.children}
    </View>
  );
}

/** A decorative bar. The text beside it states its value. */
export function ProgressBar({
  fraction,
  color = 'accent',
  trackColor = 'border',
}: ProgressProps): ReactNode {
  const { colors } = useTheme();
  const width = `${clampFraction(fraction) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 6, borderRadius: radii.pill },
});
