import type { Bounds } from '../../../src/domain/geo/bounds';
import { toRadians, type Position } from '../../../src/domain/geo/position';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Projection = { toPoint(position: Position): Point; toPosition(point: Point): Position };

function toMercator({ lat, lon }: Position): Point {
  return { x: toRadians(lon), y: -Math.asinh(Math.tan(toRadians(lat))) };
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Fits `bounds` into `size` in Web Mercator, as Mapbox does. */
export function createProjection(
  bounds: Bounds,
  { width, height }: Size,
  padding: number,
): Projection {
  const topLeft = toMercator({ lat: bounds.north, lon: bounds.west });
  const bottomRight = toMercator({ lat: bounds.south, lon: bounds.east });
  const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  const scale = Math.min(
    (width - 2 * padding) / (bottomRight.x - topLeft.x),
    (height - 2 * padding) / (bottomRight.y - topLeft.y),
  );
  return {
    toPoint(position) {
      const { x, y } = toMercator(position);
      return { x: width / 2 + (x - center.x) * scale, y: height / 2 + (y - center.y) * scale };
    },
    toPosition: ({ x, y }) => ({
      lat: toDegrees(Math.atan(Math.sinh(-center.y - (y - height / 2) / scale))),
      lon: toDegrees(center.x + (x - width / 2) / scale),
    }),
  };
}
