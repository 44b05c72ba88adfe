import type { Position } from '../../domain/geo/position';
import type { UserServices } from '../types';

/** Resolves to a recent position within a second, or to undefined. It never rejects. */
export async function getCurrentPosition(_services: UserServices): Promise<Position | undefined> {
  return undefined; // UNIMPLEMENTED
}
