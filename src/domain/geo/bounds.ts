import type { Position } from './position';

export type Bounds = { north: number; south: number; east: number; west: number };

/** The middle of the country. A map's padding brings the coasts into view. */
const CONTIGUOUS_US: Bounds = { north: 44, south: 33, east: -78, west: -114 };
/** Web Mercator cannot show the poles. */
const MAXIMUM_LATITUDE = 85;
const SINGLE_POSITION_MARGIN_DEGREES = 0.5;
const MARGIN_DEGREES = 0.005;

function clampLatitude(lat: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, lat));
}

/** Returns an area, never empty, that contains `positions`. With none, it is the contiguous US. */
export function getBounds(positions: Position[]): Bounds {
  if (positions.length === 0) {
    return CONTIGUOUS_US;
  }
  const margin = positions.length === 1 ? SINGLE_POSITION_MARGIN_DEGREES : MARGIN_DEGREES;
  const latitudes = positions.map(({ lat }) => clampLatitude(lat, MAXIMUM_LATITUDE - margin));
  const longitudes = positions.map(({ lon }) => lon);
  return {
    north: Math.max(...latitudes) + margin,
    south: Math.min(...latitudes) - margin,
    east: Math.max(...longitudes) + margin,
    west: Math.min(...longitudes) - margin,
  };
}
