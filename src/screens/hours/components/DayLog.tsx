import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card, RowGroup } from '../../../components/Card';
import { DutyGrid } from '../../../components/duty/DutyGrid';
import { SegmentRow } from '../../../components/duty/SegmentRow';
import { EmptyState } from '../../../components/States';
import { getDaySegments } from '../../../domain/logbook/timeline';
import { getDayRange, getLogDate, listDatesEndingAt, type LogDate } from '../../../domain/logDay';
import { joinDetails } from '../../../domain/text';
import { clipRanges } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useHours } from '../../../hooks/useHours';
import { describeTimezone } from '../../../i18n/timezones';
import { useAppSelector } from '../../../store/hooks';
import { selectLogbook } from '../../../store/logbookSelectors';
import { DayStrip } from './DayStrip';

const VISIBLE_DAY_COUNT = 8;

export function DayLog(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeline, fleet } = useAppSelector(selectLogbook);
  const { now, violations } = useHours();
  const [chosenDate, setChosenDate] = useState<LogDate>();
  const today = getLogDate(now, fleet.timezone);
  const date = chosenDate ?? today;
  const day = getDayRange(date, fleet.timezone);
  const segments = getDaySegments(timeline, day, now);
  return (
    <>
      <Card padding="md" gap="sm">
        <DayStrip
          dates={listDatesEndingAt(today, VISIBLE_DAY_COUNT)}
          selectedDate={date}
          onSelect={selected => setChosenDate(selected === today ? undefined : selected)}
        />
        <DutyGrid
          day={day}
          timezone={fleet.timezone}
          segments={segments}
          violations={clipRanges(violations, day)}
        />
        <AppText variant="caption" color="muted" align="center">
          {joinDetails(format.logDate(date), describeTimezone(t, fleet.timezone))}
        </AppText>
      </Card>
      {segments.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t('hours.noRecord')}
          message={t(date === today ? 'hours.noRecordToday' : 'hours.noRecordPast')}
        />
      ) : (
        <RowGroup>
          {[...segments].reverse().map(segment => (
            <SegmentRow key={segment.start} segment={segment} timezone={fleet.timezone} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
