import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../../components/Card';
import { DayFieldsCard } from '../../../components/duty/DayFieldsCard';
import { DayGrid } from '../../../components/duty/DayGrid';
import { DayStrip } from '../../../components/duty/DayStrip';
import { ViolationBanners } from '../../../components/duty/ViolationBanners';
import { ListRow } from '../../../components/ListRow';
import { ROADSIDE_DAY_COUNT } from '../../../domain/logbook/certification';
import { getLogDate, listDatesEndingAt, type LogDate } from '../../../domain/logDay';
import { formatDuration } from '../../../domain/time';
import { useDayLog } from '../../../hooks/useDayLog';
import { useHours } from '../../../hooks/useHours';
import { useAccount } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectLogRecords } from '../../../store/logDaySelectors';
import { CertifyBanner } from './CertifyBanner';
import { DayEvents } from './DayEvents';

export function DayLogView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useAccount().fleet;
  const records = useAppSelector(selectLogRecords);
  const { now, violations, remaining } = useHours();
  const [chosenDate, setChosenDate] = useState<LogDate>();
  const today = getLogDate(now, timezone);
  const date = chosenDate ?? today;
  const day = useDayLog(date);
  const isToday = date === today;
  return (
    <>
      <Card padding="md" gap="sm">
        <DayStrip
          dates={listDatesEndingAt(today, ROADSIDE_DAY_COUNT)}
          today={today}
          records={records}
          violations={violations}
          selectedDate={date}
          onSelect={selected => setChosenDate(selected === today ? undefined : selected)}
        />
        <DayGrid day={day} violations={violations} />
      </Card>
      <CertifyBanner day={day} today={today} />
      <ViolationBanners violations={violations} day={day.range} />
      <DayEvents day={day} isToday={isToday} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          tone="warning"
          title={t(isToday ? 'logbook.edit.correctToday' : 'logbook.edit.addOffDuty')}
          subtitle={t('logbook.edit.originalKept')}
          onPress={() => navigation.navigate('DutyEdit', { date })}
        />
        <ListRow
          icon="calendar-outline"
          tone="violet"
          title={t('logbook.cycle.title')}
          subtitle={t('logbook.cycle.left', { duration: formatDuration(remaining.cycle) })}
          onPress={() => navigation.navigate('Cycle')}
        />
      </RowGroup>
      <DayFieldsCard day={day} onEdit={() => navigation.navigate('LogDayFields', { date })} />
    </>
  );
}
