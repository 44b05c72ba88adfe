import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverLog } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DayFieldsCard } from '../../../components/duty/DayFieldsCard';
import { DayGrid } from '../../../components/duty/DayGrid';
import { DayStrip } from '../../../components/duty/DayStrip';
import { LogEntryList } from '../../../components/duty/LogEntryList';
import { ViolationBanners } from '../../../components/duty/ViolationBanners';
import { Row } from '../../../components/Layout';
import { buildDayLog, type DayLog } from '../../../domain/logbook/dayLog';
import { sumDistanceKm } from '../../../domain/logbook/distance';
import { groupLogRecords, listItemsOfKind } from '../../../domain/logbook/logRecords';
import { listViolationsInRange } from '../../../domain/logbook/pastViolations';
import { getDayRange, getLogDate, type LogDate } from '../../../domain/logDay';
import type { UnixSeconds } from '../../../domain/time';
import { useAction } from '../../../hooks/useAction';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import { createLogPdf } from '../../../services/report/createLogPdf';

type Props = {
  log: DriverLog;
  loadedDates: { from: LogDate; to: LogDate };
  dates: LogDate[];
  date: LogDate;
  now: UnixSeconds;
  isInitiallyExpanded: boolean;
  onSelectDate(date: LogDate): void;
};

function DayChips({ day: { signing, entries } }: { day: DayLog }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center" wrap>
      <Chip
        tone={signing.state === 'signed' ? 'success' : 'neutral'}
        label={t(`logbook.marks.${signing.state}`)}
      />
      {entries.some(entry => entry.editReasons.length > 0) && (
        <Chip tone="warning" label={t('hours.origins.edit')} />
      )}
      {entries.some(entry => entry.overridesGpsDriving) && (
        <Chip tone="danger" label={t('logbook.entry.overridesGps')} />
      )}
    </Row>
  );
}

/** The days of a downloaded log, one at a time. Managers read a log and cannot change it. */
export function DriverLogDays({
  log,
  loadedDates,
  dates,
  date,
  now,
  isInitiallyExpanded,
  onSelectDate,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { fleet } = useAccount();
  const { timezone } = fleet;
  const services = useUserServices();
  const { run, isRunning } = useAction();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const records = useMemo(() => groupLogRecords(log.items), [log]);
  const gpsDistanceKm = sumDistanceKm(listItemsOfKind(log.items, 'distance'), date);
  const day = buildDayLog({ records, date, timezone, now, gpsDistanceKm });
  const violations = listViolationsInRange(records, fleet, {
    start: getDayRange(loadedDates.from, timezone).start,
    end: Math.min(now, getDayRange(loadedDates.to, timezone).end),
  });
  const shareLog = async (): Promise<void> => {
    const file = await createLogPdf(services, {
      drivers: [log.driver],
      from: dates[0],
      to: dates[dates.length - 1],
    });
    await services.native.sharing.shareFile(file);
  };
  return (
    <>
      <Card padding="md" gap="sm">
        <DayStrip
          dates={dates}
          today={getLogDate(now, timezone)}
          records={records}
          violations={violations}
          selectedDate={date}
          onSelect={onSelectDate}
        />
        <DayGrid day={day} violations={violations} />
        <DayChips day={day} />
      </Card>
      <ViolationBanners violations={violations} day={day.range} />
      {isExpanded && day.entries.length > 0 && <LogEntryList entries={day.entries} />}
      {isExpanded && <DayFieldsCard day={day} />}
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          size="compact"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'logbook.manager.hideEvents' : 'logbook.manager.showEvents')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <Button
          fill
          variant="secondary"
          size="compact"
          icon="share-outline"
          label={t('logbook.manager.share')}
          isLoading={isRunning}
          onPress={() => run(shareLog)}
        />
      </Row>
    </>
  );
}
