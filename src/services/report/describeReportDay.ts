import type { i18n as I18n } from 'i18next';
import type { DutyStatus, Fleet, User, Vehicle } from '../../api/generated/endpoints';
import { convertFromKm } from '../../domain/distance';
import { listTruckNames, type DayLog } from '../../domain/logbook/dayLog';
import type { LogEntry } from '../../domain/logbook/logEntries';
import { joinDetails } from '../../domain/text';
import { formatDuration, HOUR_SECONDS, MINUTE_SECONDS } from '../../domain/time';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import { describeTimezone } from '../../i18n/timezones';

// The report is read by US officers, so its text is English and its unit is the mile in every locale.
export const REPORT_TITLE = 'Inspection report';
export const NOT_ELD_NOTICE =
  'Dutyline is logging software under 49 CFR 395.8. It is not a registered electronic logging device (ELD).';
export const CERTIFICATION_STATEMENT = 'I certify that these entries are true and correct.';
const CATEGORY_NAMES = { personalConveyance: 'Personal conveyance', yardMove: 'Yard move' };
const BLANK = 'None';

export type ReportContext = { i18n: I18n; driver: User; fleet: Fleet; vehicles: Vehicle[] };

export type ReportField = { label: string; value: string };

export type ReportRow = {
  time: string;
  status: DutyStatus;
  duration: string;
  location: string;
  remarks: string;
  replacedRemarks: string;
  isReplaced: boolean;
};

/** The text of one log day, shared by the roadside screen and the PDF. */
export type ReportDay = {
  log: DayLog;
  dateLabel: string;
  /** What an officer checks first. */
  mainFields: ReportField[];
  otherFields: ReportField[];
  rows: ReportRow[];
  certificationText: string;
};

export function createReportFormatters({
  i18n,
  fleet,
}: Pick<ReportContext, 'i18n' | 'fleet'>): Formatters {
  return createFormatters({
    t: i18n.getFixedT('en'),
    language: 'en',
    timezone: fleet.timezone,
    distanceUnit: 'mi',
  });
}

function describeEntry(entry: LogEntry, format: Formatters): ReportRow {
  const { specialCategory, origin } = entry.event.payload;
  return {
    time: format.time(entry.start),
    status: entry.status,
    duration: formatDuration(entry.end - entry.start),
    location: entry.locationName ?? '',
    remarks: joinDetails(
      specialCategory && CATEGORY_NAMES[specialCategory],
      entry.note,
      entry.isReplaced && origin === 'auto' && 'Recorded automatically',
      ...entry.editReasons.map(reason => `Edited: ${reason}`),
      entry.overridesGpsDriving && 'Changes Driving that GPS recorded',
    ),
    replacedRemarks: joinDetails(...entry.replacedRemarks),
    isReplaced: entry.isReplaced,
  };
}

function describeCertification({ signing }: DayLog, format: Formatters): string {
  if (signing.certification) {
    return `Certified ${format.dateTime(signing.certification.occurredAt)}`;
  }
  return signing.state === 'changed'
    ? 'Not certified: changed after it was signed'
    : 'Not certified';
}

export function describeReportDay(log: DayLog, context: ReportContext): ReportDay {
  const { driver, fleet, vehicles } = context;
  const t = context.i18n.getFixedT('en');
  const format = createReportFormatters(context);
  const { trailer, coDriver, shippingDocument } = log.details;
  const recordedSeconds = Object.values(log.totals).reduce((sum, seconds) => sum + seconds);
  const priorFields =
    log.priorOnDutyMinutes === undefined
      ? []
      : [
          {
            label: 'On duty before joining',
            value: formatDuration(log.priorOnDutyMinutes * MINUTE_SECONDS),
          },
        ];
  return {
    log,
    dateLabel: `${format.logDate(log.date)}, ${log.date.slice(0, 4)}`,
    mainFields: [
      { label: 'Driver', value: driver.displayName },
      { label: 'License', value: driver.licenceNo || BLANK },
      { label: 'Carrier', value: fleet.name },
      { label: 'USDOT', value: fleet.usdotNumber || BLANK },
      {
        label: 'Truck · trailer',
        value: joinDetails(
          listTruckNames(log, vehicles).join(', ') || 'No truck',
          trailer ?? 'no trailer',
        ),
      },
      {
        label: 'Miles driven',
        value: format.number(Math.round(convertFromKm(log.distanceKm, 'mi'))),
      },
    ],
    otherFields: [
      { label: 'Co-driver', value: coDriver ?? BLANK },
      { label: 'Shipping document', value: shippingDocument ?? BLANK },
      { label: 'Main office', value: fleet.officeAddress },
      { label: 'Day starts', value: `Midnight, ${describeTimezone(t, fleet.timezone)}` },
      { label: 'Cycle', value: t(`common.cycleRules.${fleet.cycleRule}`) },
      {
        label: 'Total hours',
        value: `${formatDuration(recordedSeconds)} of ${(log.range.end - log.range.start) / HOUR_SECONDS}`,
      },
      ...priorFields,
    ],
    rows: log.entries.map(entry => describeEntry(entry, format)),
    certificationText: describeCertification(log, format),
  };
}
