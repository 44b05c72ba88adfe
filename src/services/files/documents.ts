import { createApiError, isConnectionError } from '../../api/apiError';
import type { FleetDocument } from '../../api/generated/endpoints';
import type { LocalFile } from '../../domain/files';
import { selectLocalFiles } from '../../store/fileSelectors';
import type { UserServices } from '../types';
import { getFileSource, removeFile, updateFile } from './localFiles';
import { loadFile } from './transfers';

/** Keeps a document on the phone. A driver's copy stays until the fleet deletes the document. */
export async function saveDocument(
  services: UserServices,
  { fileId }: FleetDocument,
): Promise<LocalFile> {
  const file = await loadFile(services, fileId);
  if (!file.isDocument && services.store.getState().session.account?.user.role === 'driver') {
    await updateFile(services, { ...file, isDocument: true });
  }
  return file;
}

export async function openDocument(services: UserServices, document: FleetDocument): Promise<void> {
  const file = await saveDocument(services, document).catch((error: unknown) => {
    throw isConnectionError(error)
      ? createApiError('document_not_downloaded', `File ${document.fileId} is not on the phone`)
      : error;
  });
  const source = await getFileSource(services, file);
  await services.native
    .viewDocument({ ...source, title: document.title })
    .catch((error: unknown) => {
      throw createApiError('no_document_viewer', `Failed to show ${source.mimeType}: ${error}`);
    });
}

/** Deletes the copies of documents that are not in `sharedDocuments`. */
export async function removeWithdrawnDocuments(
  services: UserServices,
  sharedDocuments: FleetDocument[],
): Promise<void> {
  const sharedFileIds = new Set(sharedDocuments.map(document => document.fileId));
  for (const file of selectLocalFiles(services.store.getState())) {
    if (file.isDocument && !sharedFileIds.has(file.id)) {
      await removeFile(services, file);
    }
  }
}
