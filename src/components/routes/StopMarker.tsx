import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const STOP_MARKER_SIZE = 32;

const PALETTES = {
  arrived: { background: 'success', foreground: 'onPrimary', border: 'card' },
  next: { background: 'accent', foreground: 'onPrimary', border: 'card' },
  later: { background: 'card', foreground: 'primary', border: 'primary' },
} as const;

type Props = { sequence: number; isArrived?: boolean; isNext?: boolean };

/** A stop's number, on the map and in lists. */
export function StopMarker({ sequence, isArrived, isNext }: Props): ReactNode {
  const { colors } = useTheme();
  const pendingPalette = isNext ? PALETTES.next : PALETTES.later;
  const palette = isArrived ? PALETTES.arrived : pendingPalette;
  return (
    <View
      aria-hidden
      style={[
        styles.marker,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
      ]}
    >
      {isArrived ? (
        <Icon name="checkmark" size={17} color={palette.foreground} />
      ) : (
        <AppText variant="label" color={palette.foreground} allowFontScaling={false}>
          {sequence}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
