import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Violation } from '../../domain/hos/types';
import { getSigning } from '../../domain/logbook/certification';
import type { LogRecords } from '../../domain/logbook/logRecords';
import { getDayRange, type LogDate } from '../../domain/logDay';
import { clipRanges } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

const MARKS = {
  signed: { name: 'checkmark-circle', color: 'success', size: 14 },
  unsigned: { name: 'create', color: 'warning', size: 14 },
  changed: { name: 'create', color: 'warning', size: 14 },
  noRecord: { name: 'remove', color: 'muted', size: 14 },
  today: { name: 'ellipse', color: 'accent', size: 8 },
} as const;

type Props = {
  dates: LogDate[];
  today: LogDate;
  records: LogRecords;
  violations: Violation[];
  selectedDate: LogDate;
  onSelect(date: LogDate): void;
};

/** A row of log days, each marked as signed or not, and for a violation. */
export function DayStrip({
  dates,
  today,
  records,
  violations,
  selectedDate,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timezone } = useAccount().fleet;
  const format = useFormat();
  return (
    <Row gap="none" role="tablist" style={styles.strip}>
      {dates.map(date => {
        const isSelected = date === selectedDate;
        const { state } = getSigning(records, date, timezone);
        const markName = date === today && state !== 'signed' ? 'today' : state;
        const mark = MARKS[markName];
        const hasViolation = clipRanges(violations, getDayRange(date, timezone)).length > 0;
        const labels = [
          format.logDate(date),
          t(`logbook.marks.${markName}`),
          hasViolation && t('logbook.marks.violation'),
        ];
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={labels.filter(Boolean).join(', ')}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant="small"
              color={isSelected ? 'onPrimary' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {format.logDate(date, 'weekdayInitial')}
            </AppText>
            <AppText
              variant="strong"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {format.logDate(date, 'day')}
            </AppText>
            <Row gap="none" style={styles.marks}>
              <Icon {...mark} color={isSelected ? 'onPrimary' : mark.color} />
              {hasViolation && (
                <Icon name="warning" size={14} color={isSelected ? 'onPrimary' : 'danger'} />
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // It reaches into the card's padding, so that all eight days stay in view and wide enough to press.
  strip: { marginHorizontal: -9 },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  marks: { height: 16 },
});
