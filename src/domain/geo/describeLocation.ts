import type { Position } from './position';

/** Names the nearest town, as in "4 mi W Elk City, OK". */
export function describeLocation(_position: Position): string | undefined {
  return undefined; // UNIMPLEMENTED
}
