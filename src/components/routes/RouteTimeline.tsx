import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteSchedule, RouteStop } from '../../api/generated/endpoints';
import { findNextStop } from '../../domain/routes/progress';
import { buildLegs, type Leg, type RestKind } from '../../domain/routes/timeline';
import { joinDetails } from '../../domain/text';
import { toUnixSeconds } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { REST_APPEARANCES } from './appearance';
import { STOP_MARKER_SIZE, StopMarker } from './StopMarker';
import { TimelineRow } from './TimelineRow';

type Props = {
  stops: RouteStop[];
  schedule?: RouteSchedule;
  /** The default is the phone's zone. */
  timezone?: string;
  onStopPress?(stop: RouteStop): void;
};

function RestMarker({ kind }: { kind: RestKind }): ReactNode {
  const { icon, tone } = REST_APPEARANCES[kind];
  return (
    <View style={[styles.restMarker, { backgroundColor: useTheme().tones[tone].background }]}>
      <Icon name={icon} size={16} tone={tone} />
    </View>
  );
}

/** The stops with their arrivals or ETAs, the rests between them, and what the estimate assumes. */
export function RouteTimeline({ stops, schedule, timezone, onStopPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat(timezone);
  const now = useNow(60);
  const nextStop = findNextStop(stops);

  const describeTime = (timestamp?: string): { time?: string; date?: string } => {
    const date = timestamp && format.date(timestamp);
    return {
      time: timestamp && format.time(timestamp),
      date: date === format.date(now) ? undefined : date,
    };
  };
  const describeLeg = ({ stop, estimate }: Leg): string =>
    stop.arrivedAt
      ? t('routes.timeline.arrived')
      : joinDetails(
          Boolean(estimate?.distanceKm) && format.distance(estimate?.distanceKm ?? 0),
          t('routes.dwell', { minutes: stop.dwellMinutes }),
        );

  return (
    <Column gap="lg">
      <Column gap="none">
        {buildLegs(stops, schedule).map(leg => (
          <Fragment key={leg.stop.sequence}>
            {leg.rests.map(rest => (
              <TimelineRow
                key={rest.start}
                marker={<RestMarker kind={rest.kind} />}
                tone={REST_APPEARANCES[rest.kind].tone}
                title={t(`routes.rests.${rest.kind}`)}
                subtitle={t('routes.timeline.until', {
                  time: format.nearbyTime(rest.end, toUnixSeconds(rest.start)),
                })}
                {...describeTime(rest.start)}
              />
            ))}
            <TimelineRow
              marker={
                <StopMarker
                  sequence={leg.stop.sequence}
                  isArrived={Boolean(leg.stop.arrivedAt)}
                  isNext={leg.stop === nextStop}
                />
              }
              title={leg.stop.name}
              subtitle={describeLeg(leg)}
              {...describeTime(leg.stop.arrivedAt ?? leg.estimate?.start)}
              isLast={leg.stop.sequence === stops.length}
              onPress={onStopPress && (() => onStopPress(leg.stop))}
            />
          </Fragment>
        ))}
      </Column>
      {schedule && nextStop && (
        <AppText variant="caption" color="muted">
          {t('routes.timeline.assumptions', {
            time: format.nearbyTime(schedule.calculatedAt, now),
            roadFactor: format.number(schedule.roadFactor),
            distance: format.distance(schedule.speedKmh),
          })}
          {schedule.hasOrigin ? '' : ` ${t('routes.timeline.noOrigin')}`}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  restMarker: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
