import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

/** A row of filters that scrolls sideways to the edges of the screen. */
export function PillTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
          >
            <View
              style={[styles.pill, { backgroundColor: isSelected ? colors.primary : colors.card }]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'muted'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: 10, borderRadius: radii.pill },
});
