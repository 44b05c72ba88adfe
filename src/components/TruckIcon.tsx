import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** Ionicons has no truck, so this one follows its grid and stroke. */
export function TruckIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 512 512"
        fill="none"
        stroke={color}
        strokeWidth={32}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M84 368H32V112h272v256H188M304 184h100l76 100v84h-44M304 368h28" />
        <Circle cx={136} cy={372} r={48} />
        <Circle cx={384} cy={372} r={48} />
      </Svg>
    </View>
  );
}
