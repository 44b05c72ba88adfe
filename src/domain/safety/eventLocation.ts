import type { SafetyEventRequest } from '../../api/generated/endpoints';
import { describeLocation } from '../geo/describeLocation';
import { parseCoordinates } from '../geo/parseCoordinates';
import { trimToUndefined } from '../text';

/** Reads an event's location as a manager typed it: coordinates are kept and named, and other text is the name. */
export function parseEventLocation(
  text: string,
): Pick<SafetyEventRequest, 'lat' | 'lon' | 'locationName'> {
  const position = parseCoordinates(text);
  if (!position) {
    return { locationName: trimToUndefined(text) };
  }
  return {
    ...position,
    locationName: describeLocation(position) ?? `${position.lat}, ${position.lon}`,
  };
}
