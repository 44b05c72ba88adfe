import type { Position } from './position';

const MAXIMUM_TEXT_LENGTH = 4000;

const DECIMAL = String.raw`\d{1,3}(?:\.\d+)?`;
const SIGNED_DECIMAL = `[-+]?${DECIMAL}`;
/** Degrees, with optional minutes and seconds: 35.2, 35.2° or 35°12'00.0". */
const ANGLE = `(${DECIMAL})(?: ?°(?: ?(${DECIMAL}) ?'(?: ?(${DECIMAL}) ?")?)?)?`;

const SIGNED_PAIR = new RegExp(`^(${SIGNED_DECIMAL})°?(?: ?[,;] ?| )(${SIGNED_DECIMAL})°?$`);
const SUFFIXED_PAIR = new RegExp(`^${ANGLE} ?([NS])[ ,;]*${ANGLE} ?([EWO])$`, 'i');
const HEMISPHERE_PREFIXES = /^([NS]) ?([^A-Z,;]+)[,;]? ?([EWO]) ?([^A-Z]+)$/i;

const LINK = /(?:https?:\/\/|geo:|maps:|(?:www\.|maps\.)?(?:google|apple)\.[a-z.]+\/)\S*/i;
const GOOGLE_PINS = new RegExp(`!3d(${SIGNED_DECIMAL})!4d(${SIGNED_DECIMAL})`, 'g');
const GOOGLE_VIEWPORT = new RegExp(`/@(${SIGNED_DECIMAL},${SIGNED_DECIMAL})`);
const GEO_URI = /^geo:([^?;]+)/i;
const DESTINATION_PARAMETERS = ['destination', 'daddr'];
const LOCATION_PARAMETERS = ['coordinate', 'q', 'query', 'll', 'center'];

function toPosition(lat: number, lon: number): Position | undefined {
  // Adding 0 turns -0 into 0.
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat: lat + 0, lon: lon + 0 } : undefined;
}

/** Returns NaN when minutes or seconds are 60 or more. O is Spanish for west. */
function toDegrees([degrees, minutes = '0', seconds = '0', hemisphere = '']: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SWO]/i.test(hemisphere) ? -angle : angle;
}

function parsePair(text: string): Position | undefined {
  const pair = text
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[()[\]\s]+/g, ' ')
    .trim();
  const signed = SIGNED_PAIR.exec(pair);
  if (signed) {
    return toPosition(Number(signed[1]), Number(signed[2]));
  }
  const suffixed = SUFFIXED_PAIR.exec(pair.replace(HEMISPHERE_PREFIXES, '$2$1 $4$3'));
  return suffixed
    ? toPosition(toDegrees(suffixed.slice(1, 5)), toDegrees(suffixed.slice(5, 9)))
    : undefined;
}

/** Parses a percent-encoded pair. It may have Google's `loc:` prefix or a `(label)` suffix. */
function parseLinkPart(encoded: string = ''): Position | undefined {
  try {
    const decoded = decodeURIComponent(encoded.replace(/\+/g, ' '));
    return parsePair(decoded.replace(/^loc:/, '').replace(/(\d) ?\(.*\)$/, '$1'));
  } catch {
    // decodeURIComponent throws on a malformed escape sequence.
    return undefined;
  }
}

function listParameterValues(link: string, names: string[]): string[] {
  return names.flatMap(name => new RegExp(`[?&]${name}=([^&#]+)`).exec(link)?.[1] ?? []);
}

/** Lists the parts of a link that can hold its location, most exact first. */
function listLinkCandidates(link: string): (string | undefined)[] {
  const destinations = listParameterValues(link, DESTINATION_PARAMETERS);
  if (destinations.length > 0) {
    return destinations;
  }
  const lastPathSegment = link
    .split(/[?#]/)[0]
    ?.split('/')
    .filter(segment => segment && !/^(@|data=)/.test(segment))
    .at(-1);
  // The viewport of a directions link is the middle of the trip, not its destination.
  if (link.includes('/dir/')) {
    return [lastPathSegment];
  }
  return [
    [...link.matchAll(GOOGLE_PINS)].at(-1)?.slice(1).join(','),
    ...listParameterValues(link, LOCATION_PARAMETERS),
    lastPathSegment,
    GOOGLE_VIEWPORT.exec(link)?.[1],
    // geo:0,0 is the placeholder before a search query.
    GEO_URI.exec(link)?.[1]?.replace(/^0,0$/, ''),
  ];
}

/**
 * Reads a latitude and a longitude from typed text, or from a Google Maps, Apple Maps or `geo:`
 * link. A shortened link has no coordinates, so it gives undefined.
 */
export function parseCoordinates(text: string): Position | undefined {
  if (text.length > MAXIMUM_TEXT_LENGTH) {
    return undefined;
  }
  const link = LINK.exec(text)?.[0];
  return link ? listLinkCandidates(link).map(parseLinkPart).find(Boolean) : parsePair(text);
}

/** Five decimals resolve about one meter. */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${Number(lat.toFixed(5))}, ${Number(lon.toFixed(5))}`;
}
