import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Card, RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { getDistanceKm } from '../../../domain/geo/position';
import { listRoutesUnderWay } from '../../../domain/routes/progress';
import { buildLegs, findLongestRestKind, type Leg } from '../../../domain/routes/timeline';
import { joinDetails } from '../../../domain/text';
import { MINUTE_SECONDS, toUnixSeconds } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { selectOpenRoutes } from '../../../store/routeSelectors';
import { selectPosition } from '../../../store/trackingSelectors';

/** An ETA further in the past than this was calculated before the signal was lost, and is hidden. */
const ETA_EXPIRY_SECONDS = 5 * MINUTE_SECONDS;

type CardProps = { route: Route; leg: Leg; eta?: string };

function HomeCard({ route, leg, eta }: CardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restKind = findLongestRestKind([leg]);
  return (
    <RowGroup>
      <ListRow
        icon="navigate"
        tone="cyan"
        title={t('routes.nextStop.title', { name: leg.stop.name })}
        subtitle={eta ? t(`routes.nextStop.${restKind ?? 'eta'}`, { time: eta }) : route.name}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      />
    </RowGroup>
  );
}

function DrivingCard({ route, leg, eta }: CardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const position = useAppSelector(selectPosition);
  const distanceKm =
    position && route.schedule
      ? getDistanceKm(position, leg.stop) * route.schedule.roadFactor
      : undefined;
  const details = joinDetails(
    distanceKm !== undefined && format.distance(distanceKm),
    eta && t('routes.nextStop.eta', { time: eta }),
  );
  return (
    <Card>
      <Row>
        <Icon name="navigate" size={28} color="accent" />
        <Column gap="none" fill>
          <AppText variant="heading" numberOfLines={1}>
            {leg.stop.name}
          </AppText>
          <AppText color="muted" isNumeric>
            {details || route.name}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** The next stop of the driver's first unfinished route. The `driving` variant is not pressable. */
export function NextStopCard({ variant = 'home' }: { variant?: 'home' | 'driving' }): ReactNode {
  const format = useFormat();
  const now = useNow(60);
  const [route] = useAppSelector(selectOpenRoutes);
  const leg = route && buildLegs(route.stops, route.schedule).find(({ stop }) => !stop.arrivedAt);
  if (!route || !leg) {
    return null;
  }
  const arrivesAt = leg.estimate && toUnixSeconds(leg.estimate.start);
  const eta =
    arrivesAt && arrivesAt > now - ETA_EXPIRY_SECONDS
      ? format.nearbyTime(arrivesAt, now)
      : undefined;
  if (variant === 'home') {
    return <HomeCard route={route} leg={leg} eta={eta} />;
  }
  const isUnderWay = listRoutesUnderWay([route], now).length > 0;
  return isUnderWay ? <DrivingCard route={route} leg={leg} eta={eta} /> : null;
}
