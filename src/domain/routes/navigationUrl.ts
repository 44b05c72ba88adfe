import type { Position } from '../geo/position';

/** On Android, `geo:` lets the driver choose among the installed apps, truck navigation included. */
export function buildNavigationUrl(
  platform: 'android' | 'ios',
  stop: Position & { name: string },
): string {
  const coordinates = `${stop.lat.toFixed(6)},${stop.lon.toFixed(6)}`;
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`;
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(stop.name.replace(/[()]/g, ''));
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}
