import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDriverLogQuery } from '../../../api/driverLog';
import { useListVehiclesQuery } from '../../../api/generated/endpoints';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { ROADSIDE_DAY_COUNT } from '../../../domain/logbook/certification';
import { addDays, getLogDate, listDatesEndingAt, type LogDate } from '../../../domain/logDay';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAccount } from '../../../hooks/useServices';
import { usePollingOptions } from '../polling';
import { DriverLogDays } from './DriverLogDays';

/** The violations of a day depend on the 13 days before it. */
const LOOKBACK_DAY_COUNT = 13;

type Props = { driverId: string; initialDate?: LogDate };

/** A driver's log for any retained day, with its edits and violations. */
export function DriverLogSection({ driverId, initialDate }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(60);
  const today = getLogDate(now, useAccount().fleet.timezone);
  const [date, setDate] = useState(initialDate ?? today);
  const [lastDate, setLastDate] = useState(
    date > addDays(today, -ROADSIDE_DAY_COUNT) ? today : date,
  );
  const dates = listDatesEndingAt(lastDate, ROADSIDE_DAY_COUNT);
  // A split sleeper pair that is completed the next day can cancel a violation.
  const loadedDates = { from: addDays(dates[0], -LOOKBACK_DAY_COUNT), to: addDays(lastDate, 1) };
  const pollingOptions = usePollingOptions();
  const query = useGetDriverLogQuery(
    { driverId, ...loadedDates },
    lastDate === today ? pollingOptions : undefined,
  );
  useListVehiclesQuery();

  const shiftDates = (dayCount: number): void => {
    const shiftedDate = addDays(lastDate, dayCount);
    const nextDate = shiftedDate < today ? shiftedDate : today;
    setLastDate(nextDate);
    setDate(nextDate);
  };
  const range = [dates[0], lastDate].map(bound => format.logDate(bound, 'monthDay')).join(' – ');
  return (
    <Column>
      <Row gap="sm">
        <Column fill>
          <SectionTitle>{t('logbook.manager.title', { range })}</SectionTitle>
        </Column>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('logbook.manager.earlier')}
          onPress={() => shiftDates(-ROADSIDE_DAY_COUNT)}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('logbook.manager.later')}
          isDisabled={lastDate >= today}
          onPress={() => shiftDates(ROADSIDE_DAY_COUNT)}
        />
      </Row>
      <QueryView query={query}>
        {log => (
          <DriverLogDays
            log={log}
            loadedDates={loadedDates}
            dates={dates}
            date={date}
            now={now}
            isInitiallyExpanded={initialDate !== undefined}
            onSelectDate={setDate}
          />
        )}
      </QueryView>
    </Column>
  );
}
