export type DistanceUnit = 'mi' | 'km';

const KM_PER_UNIT: Record<DistanceUnit, number> = { mi: 1.609344, km: 1 };

export function convertFromKm(distanceKm: number, unit: DistanceUnit): number {
  return distanceKm / KM_PER_UNIT[unit];
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return distance * KM_PER_UNIT[unit];
}
