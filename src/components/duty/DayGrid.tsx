import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Violation } from '../../domain/hos/types';
import type { DayLog } from '../../domain/logbook/dayLog';
import { joinDetails } from '../../domain/text';
import { clipRanges, HOUR_SECONDS } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../hooks/useServices';
import { describeTimezone } from '../../i18n/timezones';
import { AppText } from '../AppText';
import { DutyGrid } from './DutyGrid';

type Props = { day: DayLog; violations?: Violation[] };

/** A log day's grid, with its date and time zone below. */
export function DayGrid({ day, violations = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useAccount().fleet;
  const format = useFormat();
  const hourCount = (day.range.end - day.range.start) / HOUR_SECONDS;
  return (
    <>
      <DutyGrid
        day={day.range}
        timezone={timezone}
        segments={day.segments}
        violations={clipRanges(violations, day.range)}
      />
      <AppText variant="caption" color="muted" align="center">
        {joinDetails(
          format.logDate(day.date),
          describeTimezone(t, timezone),
          hourCount !== 24 && t('logbook.dayLength', { hours: hourCount }),
        )}
      </AppText>
    </>
  );
}
