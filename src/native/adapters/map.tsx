import {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AppConfig } from '../../config';
import type { Position } from '../../domain/geo/position';
import type { MapServices, StopsMapProps } from '../types/map';

// Mapbox's terms require the logo and the attribution, and a sheet covers the bottom edge.
const LOGO_POSITION = { top: 8, left: 8 };
const ATTRIBUTION_POSITION = { top: 8, right: 8 };

function toCoordinates({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

function StopsMap(props: StopsMapProps): ReactNode {
  const { padding, markers, path, pathColor, onPress } = props;
  const { north, south, east, west } = props.bounds;
  // Camera moves whenever it receives a new object, which would undo the user's panning.
  const cameraStop = useMemo(
    () => ({
      bounds: {
        ne: toCoordinates({ lat: north, lon: east }),
        sw: toCoordinates({ lat: south, lon: west }),
      },
      padding: {
        paddingTop: padding,
        paddingBottom: padding,
        paddingLeft: padding,
        paddingRight: padding,
      },
    }),
    [north, south, east, west, padding],
  );
  const pathStyle = { lineColor: pathColor, lineWidth: 3, lineDasharray: [2, 1.5] };
  return (
    <MapView
      style={styles.map}
      styleURL={props.isDark ? StyleURL.Dark : StyleURL.Street}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      requestDisallowInterceptTouchEvent
      onMapLoadingError={props.onLoadError}
      onPress={({ geometry }) => {
        const [lon, lat] = geometry.coordinates as [number, number];
        onPress?.({ lat, lon });
      }}
    >
      <Camera {...cameraStop} defaultSettings={cameraStop} animationDuration={300} />
      {path.length > 1 && (
        <ShapeSource id="path" shape={{ type: 'LineString', coordinates: path.map(toCoordinates) }}>
          <LineLayer id="path-line" style={pathStyle} />
        </ShapeSource>
      )}
      {markers.map(({ key, position, element }) => (
        <MarkerView key={key} coordinate={toCoordinates(position)} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

export function createMapServices({ mapboxAccessToken }: AppConfig): MapServices {
  if (!mapboxAccessToken) {
    return {};
  }
  // On Android, setTelemetryEnabled creates a map view, which needs the token.
  setAccessToken(mapboxAccessToken)
    .then(() => setTelemetryEnabled(false))
    .catch((error: unknown) => console.warn('Failed to configure Mapbox', error));
  return { StopsMap };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
