import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';

/** Sits on the top right corner of its parent, and renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.alarm, borderColor: colors.card }]}>
      <AppText
        variant="small"
        color="onHero"
        align="center"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
