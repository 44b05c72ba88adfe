import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineSegment } from '../../domain/logbook/timeline';
import { joinDetails } from '../../domain/text';
import { formatDuration } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { dutyColors, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

type Props = { segment: TimelineSegment; timezone: string; onPress?(): void };

export function SegmentRow({ segment, timezone, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat(timezone);
  const { locationName, note, origin } = segment.event.payload;
  return (
    <ListRow
      title={t(`common.statuses.${segment.status}`)}
      subtitle={joinDetails(
        format.time(segment.start),
        locationName,
        note,
        origin !== 'driver' && t(`hours.origins.${origin}`),
      )}
      leading={
        <View style={[styles.marker, { backgroundColor: dutyColors[segment.status].line }]} />
      }
      trailing={
        <AppText variant="strong" isNumeric>
          {formatDuration(segment.end - segment.start)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  marker: { width: 5, alignSelf: 'stretch', borderRadius: radii.pill },
});
