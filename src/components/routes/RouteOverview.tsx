import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Route, RouteStop } from '../../api/generated/endpoints';
import type { Position } from '../../domain/geo/position';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Column } from '../Layout';
import { RouteMap } from './RouteMap';
import { RouteSummary } from './RouteSummary';
import { RouteTimeline } from './RouteTimeline';

type Props = PropsWithChildren<{
  route: Route;
  timezone?: string;
  driverPosition?: Position;
  onStopPress?(stop: RouteStop): void;
}>;

/** A map above a sheet of stops, to the edges of a scrolling `Screen`. `children` precede the stops. */
export function RouteOverview({
  route,
  driverPosition,
  children,
  ...timelineProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <RouteMap stops={route.stops} driverPosition={driverPosition} style={styles.map} />
      <Column gap="lg" style={[styles.sheet, { backgroundColor: colors.card }]}>
        <RouteSummary route={route} />
        {children}
        <RouteTimeline stops={route.stops} schedule={route.schedule} {...timelineProps} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 230, marginHorizontal: -spacing.lg, marginBottom: -(spacing.md + radii.sheet) },
  sheet: {
    flexGrow: 1,
    marginHorizontal: -spacing.lg,
    marginBottom: -(spacing.xl + spacing.sm),
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
