/** Returns a time zone whose wall clock is now in the given hour of the day. */
export function getTimezoneAtHour(hour) {
  const hoursAheadOfUtc = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // An Etc/GMT name has the opposite sign of its offset.
  return `Etc/GMT${hoursAheadOfUtc > 0 ? '-' : '+'}${Math.abs(hoursAheadOfUtc)}`;
}
