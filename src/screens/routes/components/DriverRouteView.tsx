import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { StackHeader } from '../../../components/Headers';
import { RouteOverview } from '../../../components/routes/RouteOverview';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { describeLocation } from '../../../domain/geo/describeLocation';
import { formatCoordinates } from '../../../domain/geo/parseCoordinates';
import { findNextStop, findRecentArrival } from '../../../domain/routes/progress';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRefreshAll } from '../../../hooks/useRefreshAll';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/trackingSelectors';
import { useStopActions } from '../useStopActions';
import { StopButtons } from './StopButtons';

export function DriverRouteView({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useStopActions(route);
  const position = useAppSelector(selectPosition);
  const [selectedSequence, setSelectedSequence] = useState<number>();
  const selectedStop = route.stops.find(stop => stop.sequence === selectedSequence);
  const nextStop = findNextStop(route.stops);
  const recentStop = findRecentArrival(route.stops, useNow(60));
  const closeSheet = (): void => setSelectedSequence(undefined);

  const footer = nextStop && (
    <>
      <AppText variant="label" color="muted" numberOfLines={2}>
        {t('routes.nextStop.title', { name: nextStop.name })}
      </AppText>
      <StopButtons stop={nextStop} actions={actions} />
    </>
  );
  return (
    <Screen
      header={<StackHeader title={route.name} subtitle={format.dateTime(route.startsAt)} />}
      footer={footer}
      onRefresh={useRefreshAll()}
    >
      <RouteOverview
        route={route}
        driverPosition={nextStop && position}
        onStopPress={stop => setSelectedSequence(stop.sequence)}
      >
        {recentStop && (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title={t('routes.arrivedAt', { name: recentStop.name })}
            action={{ label: t('routes.undo'), onPress: () => actions.undoArrival(recentStop) }}
          />
        )}
      </RouteOverview>
      {selectedStop && (
        <Sheet title={selectedStop.name} onClose={closeSheet}>
          <AppText color="muted" selectable>
            {joinDetails(describeLocation(selectedStop), formatCoordinates(selectedStop))}
          </AppText>
          <StopButtons stop={selectedStop} actions={actions} onBeforeAction={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
