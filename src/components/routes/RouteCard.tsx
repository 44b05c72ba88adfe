import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../api/generated/endpoints';
import { findNextStop } from '../../domain/routes/progress';
import { buildLegs } from '../../domain/routes/timeline';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { RouteSummary } from './RouteSummary';
import { StopMarker } from './StopMarker';

type Props = { route: Route; driverName?: string; timezone?: string; onPress(): void };

/** A route in a list, with its first, next and last stops. */
export function RouteCard({ route, driverName, timezone, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat(timezone);
  const now = useNow(60);
  const nextStop = findNextStop(route.stops);
  const keyLegs = buildLegs(route.stops, route.schedule).filter(
    ({ stop }) => stop === nextStop || stop.sequence === 1 || stop.sequence === route.stops.length,
  );
  const subtitle = joinDetails(driverName, format.dateTime(route.startsAt));
  return (
    <Touchable
      accessibilityLabel={[route.name, subtitle, t(`routes.statuses.${route.status}`)].join(', ')}
      onPress={() => onPress()}
    >
      <Card>
        <Row>
          <Column gap="none" fill>
            <AppText variant="heading">{route.name}</AppText>
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <Column gap="xs">
          {keyLegs.map(({ stop, estimate }) => {
            const time = stop.arrivedAt ?? estimate?.start;
            return (
              <Row key={stop.sequence}>
                <StopMarker
                  sequence={stop.sequence}
                  isArrived={Boolean(stop.arrivedAt)}
                  isNext={stop === nextStop}
                />
                <Row fill wrap gap="xs" justify="space-between">
                  <AppText variant={stop === nextStop ? 'strong' : 'body'}>{stop.name}</AppText>
                  {time && (
                    <AppText variant="caption" color="muted" isNumeric>
                      {format.nearbyTime(time, now)}
                    </AppText>
                  )}
                </Row>
              </Row>
            );
          })}
        </Column>
        <RouteSummary route={route} />
      </Card>
    </Touchable>
  );
}
