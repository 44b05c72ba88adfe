import type { DistanceSyncItem } from '../../api/generated/endpoints';
import type { LogDate } from '../logDay';

/** Returns a log day's GPS distance: the sum of each phone's greatest running total. */
export function sumDistanceKm(items: DistanceSyncItem[], date: LogDate): number {
  const totalKmByDevice = new Map<string, number>();
  for (const { deviceId, payload } of items) {
    if (payload.date === date) {
      totalKmByDevice.set(
        deviceId,
        Math.max(totalKmByDevice.get(deviceId) ?? 0, payload.distanceKm),
      );
    }
  }
  return [...totalKmByDevice.values()].reduce((sum, totalKm) => sum + totalKm, 0);
}
