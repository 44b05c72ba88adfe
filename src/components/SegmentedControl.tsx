import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

type Props<Value> = {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

/** Two to four views of one subject, across the full width. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Row role="tablist" gap="none" style={[styles.track, { backgroundColor: colors.card }]}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              { borderColor: colors.card },
              isSelected && { backgroundColor: tones.info.background },
            ]}
          >
            <AppText
              variant="label"
              align="center"
              color="muted"
              tone={isSelected ? 'info' : undefined}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radii.card,
  },
});
