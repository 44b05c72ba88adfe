import type { LogDate } from '../../domain/logDay';
import type { DocumentFile } from '../../native/types/pdf';
import { selectFleet } from '../../store/logbookSelectors';
import { readFileAsDataUri } from '../files/fileActions';
import type { UserServices } from '../types';
import type { ReportDay } from './describeReportDay';
import { renderReportHtml, type ReportPage } from './renderReportHtml';

const SIGNATURE_BATCH_SIZE = 8;

/** A weak signal must not hold up the report, which then says that the signature is on file. */
const SIGNATURE_TIMEOUT_MS = 4000;

async function readSignature(services: UserServices, day: ReportDay): Promise<string | undefined> {
  const fileId = day.log.signing.certification?.payload.signatureFileId;
  if (!fileId) {
    return undefined;
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<undefined>(resolve => {
    timer = setTimeout(() => resolve(undefined), SIGNATURE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([readFileAsDataUri(services, fileId), timeout]);
  } catch (error) {
    console.warn(`Failed to read signature file ${fileId}`, error);
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** Prints `days` in the given order, with their signatures, into a file that is named after `range`. */
export async function printReport(
  services: UserServices,
  days: ReportDay[],
  range: { from: LogDate; to: LogDate },
): Promise<DocumentFile> {
  const pages: ReportPage[] = [];
  for (let index = 0; index < days.length; index += SIGNATURE_BATCH_SIZE) {
    const batch = days
      .slice(index, index + SIGNATURE_BATCH_SIZE)
      .map(async day => ({ ...day, signatureDataUri: await readSignature(services, day) }));
    pages.push(...(await Promise.all(batch)));
  }
  const { timezone } = selectFleet(services.store.getState());
  const html = renderReportHtml(
    `Records of duty status, ${range.from} to ${range.to}`,
    pages,
    timezone,
  );
  return services.native.createPdf(html, `duty-log-${range.from}-to-${range.to}`);
}
