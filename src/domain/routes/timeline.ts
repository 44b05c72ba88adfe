import type {
  RouteSchedule,
  RouteStop,
  ScheduleEntry,
  ScheduleEntryKind,
  StopRequest,
} from '../../api/generated/endpoints';

export type RestKind = Exclude<ScheduleEntryKind, 'stop'>;
export type RestEntry = ScheduleEntry & { kind: RestKind };

/** The way to one stop. `estimate` is absent for a stop that is reached or that the schedule lacks. */
export type Leg = { stop: RouteStop; rests: RestEntry[]; estimate?: ScheduleEntry };

const REST_KINDS_LONGEST_FIRST: RestKind[] = ['restart', 'rest', 'break'];

/** `schedule` can be older than the arrivals in `stops`, so entries for reached stops are dropped. */
export function buildLegs(stops: RouteStop[], schedule?: RouteSchedule): Leg[] {
  return stops.map(stop => {
    const entries = (schedule?.entries ?? []).filter(
      entry => entry.sequence === stop.sequence && !stop.arrivedAt,
    );
    return {
      stop,
      rests: entries.filter((entry): entry is RestEntry => entry.kind !== 'stop'),
      estimate: entries.find(entry => entry.kind === 'stop'),
    };
  });
}

export function findLongestRestKind(legs: Leg[]): RestKind | undefined {
  const kinds = legs.flatMap(leg => leg.rests.map(rest => rest.kind));
  return REST_KINDS_LONGEST_FIRST.find(kind => kinds.includes(kind));
}

export function toStopRequest({ name, lat, lon, dwellMinutes }: StopRequest): StopRequest {
  return { name, lat, lon, dwellMinutes };
}

export function numberStops(stops: StopRequest[]): RouteStop[] {
  return stops.map((stop, index) => ({ ...stop, sequence: index + 1 }));
}
