import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { RouteStop } from '../../api/generated/endpoints';
import { getBounds } from '../../domain/geo/bounds';
import type { Position } from '../../domain/geo/position';
import { findNextStop } from '../../domain/routes/progress';
import { useRuntime } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { StopMarker } from './StopMarker';

const MAP_PADDING = 52;

type Props = {
  stops: RouteStop[];
  driverPosition?: Position;
  /** Text under the map, shown only while there is a map. */
  hint?: string;
  style: StyleProp<ViewStyle>;
  onPress?(position: Position): void;
};

/** Numbered stops on a map. It draws nothing without a token, and a notice when tiles fail. */
export function RouteMap({ stops, driverPosition, hint, style, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { StopsMap } = useRuntime().native;
  const [hasFailed, setHasFailed] = useState(false);
  if (!StopsMap) {
    return null;
  }
  if (hasFailed) {
    const action = { label: t('common.retry'), onPress: () => setHasFailed(false) };
    return (
      <Banner tone="neutral" icon="map-outline" title={t('routes.map.failed')} action={action} />
    );
  }

  const nextStop = findNextStop(stops);
  const laterStops = stops.filter(stop => stop !== nextStop).reverse();
  const stopMarkers = (nextStop ? [...laterStops, nextStop] : laterStops).map(stop => ({
    key: String(stop.sequence),
    position: stop,
    element: (
      <StopMarker
        sequence={stop.sequence}
        isArrived={Boolean(stop.arrivedAt)}
        isNext={stop === nextStop}
      />
    ),
  }));
  const driverDot = (
    <View style={[styles.driverDot, { backgroundColor: colors.text, borderColor: colors.card }]} />
  );
  const driverMarkers = driverPosition
    ? [{ key: 'driver', position: driverPosition, element: driverDot }]
    : [];
  return (
    <>
      <View role="group" aria-label={t('routes.map.label')} style={[styles.frame, style]}>
        <StopsMap
          bounds={getBounds(stops)}
          padding={MAP_PADDING}
          markers={[...driverMarkers, ...stopMarkers]}
          path={stops}
          pathColor={colors.accent}
          isDark={isDark}
          onPress={onPress}
          onLoadError={() => setHasFailed(true)}
        />
      </View>
      {hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  driverDot: { width: 18, height: 18, borderWidth: 3, borderRadius: radii.pill },
});
