import type { UserServices } from '../types';
import { getFileKey, getFilePath, getUserDirectory, updateFile } from './localFiles';
import { fetchTemporaryFile, loadFile } from './transfers';

/** Uploads files from the phone's storage, after the records that are queued, through restarts. */
export async function queueUploads(services: UserServices, fileIds: string[]): Promise<void> {
  for (const fileId of fileIds) {
    const file = services.localValues.get(getFileKey(fileId));
    if (file?.state === 'draft' || file?.state === 'rejected') {
      await updateFile(services, { ...file, state: 'queued', errorCode: undefined });
    }
  }
}

/** Returns a file as a data URI, from the phone or else the server, or undefined if neither has it. */
export async function readFileAsDataUri(
  services: UserServices,
  fileId: string,
): Promise<string | undefined> {
  const file = await loadFile(services, fileId).catch(() => undefined);
  return (
    file &&
    `data:${file.mimeType};base64,${await services.native.fileSystem.readBase64(getFilePath(services, file))}`
  );
}

/** Saves the response of an authorized GET, and returns its local URI. `path` includes the query. It replaces the previous export. */
export async function downloadToFile(
  services: UserServices,
  { path, fileName }: { path: string; fileName: string },
): Promise<string> {
  const { fileSystem } = services.native;
  const source = await fetchTemporaryFile(services, path);
  const exportDirectory = `${getUserDirectory(services)}/exports`;
  const exportPath = `${exportDirectory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await fileSystem.remove(exportDirectory);
  await fileSystem.importFile(source, exportPath);
  return fileSystem.getUri(exportPath);
}
