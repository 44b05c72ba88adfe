import type { ComponentType, ReactElement } from 'react';
import type { Bounds } from '../../domain/geo/bounds';
import type { Position } from '../../domain/geo/position';

export type MapMarker = { key: string; position: Position; element: ReactElement };

export type StopsMapProps = {
  /** The area to show. The map moves again only when these values change. */
  bounds: Bounds;
  /** The points to keep clear between `bounds` and each edge of the map. */
  padding: number;
  /** Later markers are drawn over earlier ones. */
  markers: MapMarker[];
  /** Positions to join with straight lines. */
  path: Position[];
  pathColor: string;
  isDark: boolean;
  onPress?(position: Position): void;
  /** Called when the style or a tile fails to load. */
  onLoadError(): void;
};

export type MapServices = {
  /** Fills its parent. It is absent when the build has no Mapbox token. */
  StopsMap?: ComponentType<StopsMapProps>;
};
