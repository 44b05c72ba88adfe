import type {
  Defect,
  Dvir,
  DvirReport,
  FleetCondition,
  OdometerReading,
} from '../../api/generated/endpoints';
import type { ItemOfKind, LocalRecord } from '../records';

/** A report from the server or from this phone. Only the latter has the added fields. */
export type Inspection = Dvir &
  Pick<DvirReport, 'openDefectIds'> & { syncState?: LocalRecord['state'] };

type ConversionContext = {
  driverName: string;
  unitNo: string;
  resolutions: FleetCondition['ownResolutions'];
};

/** Gives a report on this phone the shape of the server's. A defect is open unless `resolutions` has it. */
export function convertDvirRecord(
  { item, state }: LocalRecord<ItemOfKind<'dvir'>>,
  { driverName, unitNo, resolutions }: ConversionContext,
): Inspection {
  const { items, ...report } = item.payload;
  const source = {
    dvirId: item.id,
    vehicleId: report.vehicleId,
    unitNo,
    reportedAt: item.occurredAt,
    reporterName: driverName,
  };
  const defects = items.flatMap(({ code, defect }) =>
    defect ? { ...defect, ...source, code, resolution: resolutions[defect.id] } : [],
  );
  return {
    ...report,
    id: item.id,
    driverId: item.userId,
    driverName,
    unitNo,
    unsafe: defects.some(defect => defect.unsafe),
    signedAt: item.occurredAt,
    defects,
    syncState: state,
  };
}

export function isBlockingDefect(defect: Defect): boolean {
  return defect.unsafe && !defect.resolution;
}

function appendMissing<Entry extends { id: string }>(
  entries: Entry[],
  candidates: Entry[],
): Entry[] {
  const ids = new Set(entries.map(({ id }) => id));
  return [...entries, ...candidates.filter(({ id }) => !ids.has(id))];
}

/** Adds the phone's reports that the server's lack, and orders all of them newest first. */
export function mergeInspections(
  serverReports: Inspection[],
  localReports: Inspection[],
): Inspection[] {
  return appendMissing(serverReports, localReports).sort(
    (a, b) => Date.parse(b.signedAt) - Date.parse(a.signedAt),
  );
}

/** Lists what a pre-trip inspection shows: open defects, and resolutions that are not yet acknowledged (49 CFR 396.13). */
export function listEarlierDefects(
  vehicleId: string,
  serverDefects: Defect[],
  localReports: Inspection[],
): Defect[] {
  const openLocalDefects = localReports
    .flatMap(report => report.defects)
    .filter(defect => !defect.resolution);
  const isReviewed = ({ id, resolution }: Defect): boolean =>
    resolution !== undefined &&
    localReports.some(
      report =>
        report.acknowledgedDefectIds.includes(id) &&
        !report.openDefectIds?.includes(id) &&
        Date.parse(report.signedAt) >= Date.parse(resolution.resolvedAt),
    );
  return appendMissing(serverDefects, openLocalDefects).filter(
    defect => defect.vehicleId === vehicleId && !isReviewed(defect),
  );
}

export function findLastReading(
  vehicleId: string,
  readings: OdometerReading[],
): OdometerReading | undefined {
  return readings
    .filter(reading => reading.vehicleId === vehicleId)
    .sort((a, b) => Date.parse(b.signedAt) - Date.parse(a.signedAt))[0];
}
