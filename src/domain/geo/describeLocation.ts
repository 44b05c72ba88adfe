import { convertFromKm } from '../distance';
import townTable from './generated/towns.json';
import { getDistanceKm, toRadians, type Position } from './position';

type Town = Position & { label: string };

const TOWNS_BY_CELL: Record<string, string | undefined> = townTable;
const CELL_OFFSETS = [-1, 0, 1];
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Parses one cell of the table that scripts/generateTowns.mjs writes. */
function listCellTowns(cellLat: number, cellLon: number): Town[] {
  const rows = TOWNS_BY_CELL[`${cellLat},${cellLon}`]?.split(';') ?? [];
  return rows.map(row => {
    const [label, latOffset, lonOffset] = row.split('|');
    return {
      label,
      lat: cellLat + Number(latOffset) / 1000,
      lon: cellLon + Number(lonOffset) / 1000,
    };
  });
}

function findNearestTown(position: Position): Town | undefined {
  const towns = CELL_OFFSETS.flatMap(latOffset =>
    CELL_OFFSETS.flatMap(lonOffset =>
      listCellTowns(Math.floor(position.lat) + latOffset, Math.floor(position.lon) + lonOffset),
    ),
  );
  const distancesKm = towns.map(town => getDistanceKm(town, position));
  return towns[distancesKm.indexOf(Math.min(...distancesKm))];
}

function getCompassPoint(from: Position, to: Position): string {
  const eastward = (to.lon - from.lon) * Math.cos(toRadians(from.lat));
  const bearingTurns = Math.atan2(eastward, to.lat - from.lat) / (2 * Math.PI);
  const pointCount = COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round((bearingTurns + 1) * pointCount) % pointCount];
}

/**
 * Names the nearest town, as in "4 mi W Elk City, OK". The text is part of the legal record
 * (49 CFR 395.8(c)), so it is in English and miles. Undefined with no US town within about a degree.
 */
export function describeLocation(position: Position): string | undefined {
  const town = findNearestTown(position);
  if (!town) {
    return undefined;
  }
  const distanceMiles = Math.round(convertFromKm(getDistanceKm(town, position), 'mi'));
  return distanceMiles <= 1
    ? town.label
    : `${distanceMiles} mi ${getCompassPoint(town, position)} ${town.label}`;
}
