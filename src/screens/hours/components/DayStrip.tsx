import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import type { LogDate } from '../../../domain/logDay';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

type Props = { dates: LogDate[]; selectedDate: LogDate; onSelect(date: LogDate): void };

export function DayStrip({ dates, selectedDate, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <Row gap="none" role="tablist">
      {dates.map(date => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={format.logDate(date)}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText variant="small" color={isSelected ? 'onPrimary' : 'muted'}>
              {format.logDate(date, 'weekdayInitial')}
            </AppText>
            <AppText
              variant="strong"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {format.logDate(date, 'day')}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});
