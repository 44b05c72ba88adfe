import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The space kept before the selected pill, so that its neighbour stays in view. */
const LEADING_MARGIN = 120;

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
  const stripRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[selectedValue] ?? 0;
  useEffect(() => {
    stripRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_MARGIN) });
  }, [selectedOffset]);
  return (
    <ScrollView
      ref={stripRef}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets(known => ({ ...known, [value]: layout.x }))
            }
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
