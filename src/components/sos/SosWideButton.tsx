import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { SosDisc } from './SosDisc';
import { SosHoldTarget } from './SosHoldTarget';

/** The SOS button of the driving screen. It takes its parent's width. */
export function SosWideButton(): ReactNode {
  const { colors } = useTheme();
  return (
    <SosHoldTarget style={[styles.button, { backgroundColor: colors.alarm }]}>
      {isHeld => <SosDisc size={56} ringSize={96} isHeld={isHeld} />}
    </SosHoldTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
