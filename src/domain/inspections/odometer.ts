import type { Locale } from '../../api/generated/endpoints';
import { convertFromKm, convertToKm, type DistanceUnit } from '../distance';
import { parseTypedNumber } from '../typedNumber';

const MAX_ODOMETER_KM = 3_000_000;

/** Odometers show tenths at most, so three digits after a mark can only be a group. */
const MAX_FRACTION_DIGITS = 1;

export type OdometerEntry =
  { odometerKm: number } | { error: 'required' | 'invalid' | 'ambiguous' | 'range' };

/** Returns the largest whole reading in `unit` that `parseOdometer` accepts. */
export function getMaxOdometer(unit: DistanceUnit): number {
  return Math.floor(convertFromKm(MAX_ODOMETER_KM, unit));
}

/** Converts a reading that is typed in `unit` to whole kilometers. */
export function parseOdometer(text: string, locale: Locale, unit: DistanceUnit): OdometerEntry {
  const entry = parseTypedNumber(text, locale, MAX_FRACTION_DIGITS);
  if ('error' in entry) {
    return entry;
  }
  if (entry.value < 0 || entry.value > getMaxOdometer(unit)) {
    return { error: 'range' };
  }
  return { odometerKm: Math.round(convertToKm(entry.value, unit)) };
}
