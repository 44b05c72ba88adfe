import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import townTable from '../../../src/domain/geo/generated/towns.json';
import type { Position } from '../../../src/domain/geo/position';
import type { Projection, Size } from './projection';

/** Towns closer than this many points share a dot. */
const DOT_SPACING = 4;
const TOWNS_BY_CELL: Record<string, string | undefined> = townTable;

type Props = { projection: Projection; size: Size; color: string };

/** Reads one cell of the table that scripts/generateTowns.mjs writes. */
function listTownPositions(cellLat: number, cellLon: number): Position[] {
  return (TOWNS_BY_CELL[`${cellLat},${cellLon}`]?.split(';') ?? []).map(row => {
    const [, latOffset, lonOffset] = row.split('|').map(Number);
    return { lat: cellLat + latOffset / 1000, lon: cellLon + lonOffset / 1000 };
  });
}

/** Draws a dot for each town of the app's table, which outlines the country and its cities. */
export function Towns({ projection, size, color }: Props): ReactNode {
  const northWest = projection.toPosition({ x: 0, y: 0 });
  const southEast = projection.toPosition({ x: size.width, y: size.height });
  const snapToGrid = (value: number): number => Math.round(value / DOT_SPACING) * DOT_SPACING;
  const dots = new Set<string>();
  for (let lat = Math.floor(southEast.lat); lat < northWest.lat; lat += 1) {
    for (let lon = Math.floor(northWest.lon); lon < southEast.lon; lon += 1) {
      for (const { x, y } of listTownPositions(lat, lon).map(projection.toPoint)) {
        dots.add(`M${snapToGrid(x)} ${snapToGrid(y)}h0`);
      }
    }
  }
  return <Path d={[...dots].join('')} stroke={color} strokeWidth={2.6} strokeLinecap="round" />;
}
