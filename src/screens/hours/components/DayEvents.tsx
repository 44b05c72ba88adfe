import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { LogEntryList } from '../../../components/duty/LogEntryList';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import type { DayLog } from '../../../domain/logbook/dayLog';
import type { LogEntry } from '../../../domain/logbook/logEntries';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';

type Props = { day: DayLog; isToday: boolean };

/** The day's events. Pressing one offers the ways to amend it. */
export function DayEvents({ day, isToday }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(useAccount().fleet.timezone);
  const [selectedEntry, setSelectedEntry] = useState<LogEntry>();
  const { date, entries } = day;
  const latestEntry = entries.filter(entry => !entry.isReplaced).at(-1);
  if (!latestEntry) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('hours.noRecord')}
        message={t(isToday ? 'hours.noRecordToday' : 'hours.noRecordPast')}
      />
    );
  }

  const openNoteForm = ({ event, locationName, note }: LogEntry): void => {
    setSelectedEntry(undefined);
    navigation.navigate('DutyNote', { date, eventId: event.id, locationName, note });
  };
  const openEditForm = (entry: LogEntry): void => {
    setSelectedEntry(undefined);
    const { start, end, status } = entry;
    const isCurrent = isToday && start === latestEntry.start;
    navigation.navigate('DutyEdit', { date, period: { start, end, status, isCurrent } });
  };
  return (
    <>
      {isToday && !latestEntry.locationName && (
        <Button
          variant="secondary"
          size="compact"
          icon="location-outline"
          label={t('logbook.note.typeLocation')}
          onPress={() => openNoteForm(latestEntry)}
        />
      )}
      <LogEntryList entries={entries} onSelect={setSelectedEntry} />
      {selectedEntry && (
        <Sheet
          title={joinDetails(
            t(`common.statuses.${selectedEntry.status}`),
            format.time(selectedEntry.start),
          )}
          onClose={() => setSelectedEntry(undefined)}
        >
          <Column gap="none">
            <ListRow
              icon="chatbox-ellipses-outline"
              tone="info"
              title={t('logbook.note.title')}
              onPress={() => openNoteForm(selectedEntry)}
            />
            <ListRow
              icon="create-outline"
              tone="warning"
              title={t(isToday ? 'logbook.edit.correctPeriod' : 'logbook.edit.addOffDuty')}
              subtitle={t('logbook.edit.originalKept')}
              onPress={() => openEditForm(selectedEntry)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
