import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LogEntry } from '../../domain/logbook/logEntries';
import { joinDetails } from '../../domain/text';
import { formatDuration } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { dutyColors, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';

type RowProps = { entry: LogEntry; onSelect?(entry: LogEntry): void };

function LogEntryRow({ entry, onSelect }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(useAccount().fleet.timezone);
  const { isReplaced } = entry;
  const { origin, specialCategory } = entry.event.payload;
  const title = specialCategory
    ? t(`logbook.categories.${specialCategory}.name`)
    : t(`common.statuses.${entry.status}`);
  const details = joinDetails(
    format.time(entry.start),
    entry.locationName,
    entry.note,
    origin === 'auto' && t('hours.origins.auto'),
  );
  const duration = formatDuration(entry.end - entry.start);
  const editText = joinDetails(
    ...entry.editReasons.map(reason => t('logbook.entry.edited', { reason })),
    entry.overridesGpsDriving && t('logbook.entry.overridesGps'),
  );
  const textStyle = isReplaced && styles.struck;
  const content = (
    <Row padding="md">
      <View
        style={[
          styles.marker,
          { backgroundColor: isReplaced ? colors.border : dutyColors[entry.status].line },
        ]}
      />
      <Column gap="none" fill>
        <AppText variant="strong" color={isReplaced ? 'muted' : 'text'} style={textStyle}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted" style={textStyle}>
          {details}
        </AppText>
        {entry.replacedRemarks.length > 0 && (
          <AppText variant="caption" color="muted" style={styles.struck}>
            {joinDetails(...entry.replacedRemarks)}
          </AppText>
        )}
        {editText ? (
          <AppText variant="caption" tone="warning" style={textStyle}>
            {editText}
          </AppText>
        ) : null}
        {isReplaced && (
          <AppText variant="small" color="muted">
            {t('logbook.entry.original')}
          </AppText>
        )}
      </Column>
      <AppText variant="strong" color={isReplaced ? 'muted' : 'text'} isNumeric style={textStyle}>
        {duration}
      </AppText>
    </Row>
  );
  if (!onSelect || isReplaced) {
    return content;
  }
  return (
    <Touchable
      accessibilityLabel={[title, details, duration, editText].filter(Boolean).join(', ')}
      onPress={() => onSelect(entry)}
    >
      {content}
    </Touchable>
  );
}

type Props = { entries: LogEntry[] } & Pick<RowProps, 'onSelect'>;

/** A log day's events, newest first. What an edit replaced is struck through. */
export function LogEntryList({ entries, onSelect }: Props): ReactNode {
  return (
    <RowGroup>
      {[...entries].reverse().map((entry, index) => (
        <LogEntryRow key={index} entry={entry} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  marker: { width: 5, alignSelf: 'stretch', borderRadius: radii.pill },
  struck: { textDecorationLine: 'line-through' },
});
