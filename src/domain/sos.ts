import type { SosFlag } from '../api/generated/endpoints';
import type { Position } from './geo/position';
import type { ItemOfKind, LocalRecord } from './records';

const CANCELLATION_PERIOD_MS = 10_000;
/** After this long with no answer, the driver is told to call. */
const SENDING_PERIOD_MS = 3000;

export type SosStage =
  'sending' | 'queued' | 'failed' | 'delivered' | 'acknowledged' | 'cancelling' | 'cancelled';

export type SosProgress = {
  flag: LocalRecord<ItemOfKind<'sosFlag'>>;
  cancellation?: LocalRecord<ItemOfKind<'sosCancellation'>>;
  serverFlag?: SosFlag;
};

export function getSosStage(
  { flag, cancellation, serverFlag }: SosProgress,
  isOnline: boolean,
  nowMs: number,
): SosStage {
  if (cancellation && cancellation.state !== 'rejected') {
    return cancellation.state === 'queued' ? 'cancelling' : 'cancelled';
  }
  if (serverFlag) {
    return serverFlag.status === 'sent' ? 'delivered' : serverFlag.status;
  }
  if (flag.state !== 'queued') {
    return flag.state === 'synced' ? 'delivered' : 'failed';
  }
  const isRecent = nowMs - Date.parse(flag.item.occurredAt) < SENDING_PERIOD_MS;
  return isOnline && isRecent ? 'sending' : 'queued';
}

/** Returns the whole seconds that remain to cancel, or 0 once that is no longer possible. */
export function getCancellationSeconds({ flag, cancellation }: SosProgress, nowMs: number): number {
  if (cancellation || flag.state === 'rejected') {
    return 0;
  }
  const remainingMs = Date.parse(flag.item.occurredAt) + CANCELLATION_PERIOD_MS - nowMs;
  return Math.max(0, Math.ceil(remainingMs / 1000));
}

export function formatCoordinates({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Both links open the platform's maps app, or a web page without it. */
export function buildMapUrl({ lat, lon }: Position, platform: 'android' | 'ios'): string {
  const query = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${query}&q=SOS`
    : `https://www.google.com/maps/search/?api=1&query=${query}`;
}
