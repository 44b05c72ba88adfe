import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import { Column } from './Layout';

/** Fills its parent with the brand gradient. */
export function HeroGradient(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The gradient card at the top of a screen. Its text uses the `onHero` colours. */
export function HeroCard({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.heroEnd }]}>
      <HeroGradient />
      <Column padding="lg">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card, overflow: 'hidden' } });
