import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { ProgressRing } from '../Progress';
import { HOLD_DURATION_MS } from './SosHoldTarget';

const FRAME_INTERVAL_MS = 33;

/** Fills during the hold, from the moment it mounts. It is centered behind its later siblings. */
export function HoldRing({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    const startMs = Date.now();
    const timer = setInterval(
      () => setFraction((Date.now() - startMs) / HOLD_DURATION_MS),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <View style={[styles.ring, { width: size, height: size, backgroundColor: colors.card }]}>
      <ProgressRing size={size} strokeWidth={7} fraction={fraction} color="danger" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radii.pill, pointerEvents: 'none' },
});
