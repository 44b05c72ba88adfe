import type { User } from '../api/generated/endpoints';
import { buildAuditCsvPath, type AuditSelection } from '../domain/auditExport';
import type { DocumentFile } from '../native/types/pdf';
import { downloadToFile } from './files/fileActions';
import { createLogPdf } from './report/createLogPdf';
import type { UserServices } from './types';

const CSV_BASE_NAMES = { dutyEvents: 'duty-events', violations: 'violations', dvirs: 'dvirs' };

async function createAuditFile(
  services: UserServices,
  selection: AuditSelection,
  users: User[],
): Promise<DocumentFile> {
  const { content, driverIds, from, to } = selection;
  if (content === 'logs') {
    return createLogPdf(services, {
      drivers: users.filter(user => driverIds.includes(user.id)),
      from,
      to,
    });
  }
  const fileName = `${CSV_BASE_NAMES[content]}-${from}-to-${to}.csv`;
  const uri = await downloadToFile(services, { path: buildAuditCsvPath(selection), fileName });
  return { uri, name: fileName, mimeType: 'text/csv' };
}

/** Creates the file for a valid `selection`, and opens the share sheet with it. */
export async function shareAuditExport(
  services: UserServices,
  selection: AuditSelection,
  users: User[],
): Promise<void> {
  await services.native.sharing.shareFile(await createAuditFile(services, selection, users));
}
