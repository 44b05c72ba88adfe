import { v7 as createUuid } from 'uuid';
import { createApiError } from '../../api/apiError';
import { getFileName, type LocalFile } from '../../domain/files';
import type { TemporaryFile } from '../../native/types/media';
import { FILE_KEY_PREFIX } from '../../store/fileSelectors';
import type { LocalValueKey } from '../LocalValues';
import type { UserServices } from '../types';

/** Keeps the text of a photographed page readable, at a few hundred kilobytes. */
const PHOTO_SIDE_PIXELS = 1920;

export function getFileKey(fileId: string): LocalValueKey<LocalFile> {
  return { name: FILE_KEY_PREFIX + fileId };
}

export function getUserDirectory({ userId }: Pick<UserServices, 'userId'>): string {
  return `users/${userId}`;
}

export function getFilePath(
  services: UserServices,
  file: Pick<LocalFile, 'id' | 'mimeType'>,
): string {
  return `${getUserDirectory(services)}/${getFileName(file)}`;
}

/** Returns the phone's copy of a file, if its content is still on the disk. */
export async function findLocalFile(
  services: UserServices,
  fileId: string,
): Promise<LocalFile | undefined> {
  const file = services.localValues.get(getFileKey(fileId));
  return file && (await services.native.fileSystem.exists(getFilePath(services, file)))
    ? file
    : undefined;
}

export async function getFileSource(
  services: UserServices,
  file: LocalFile,
): Promise<TemporaryFile> {
  return {
    uri: await services.native.fileSystem.getUri(getFilePath(services, file)),
    mimeType: file.mimeType,
  };
}

/** Writes the content before its description, so that no description refers to missing content. */
export async function storeFile(
  services: UserServices,
  description: Omit<LocalFile, 'storedAtMs'>,
  writeContent: (path: string) => Promise<void>,
): Promise<LocalFile> {
  const file = { ...description, storedAtMs: services.clock.getNowMs() };
  try {
    await writeContent(getFilePath(services, file));
  } catch (error) {
    throw createApiError('storage_failed', `Failed to write file ${file.id}: ${error}`);
  }
  await updateFile(services, file);
  return file;
}

export function updateFile(services: UserServices, file: LocalFile): Promise<void> {
  return services.localValues.set(getFileKey(file.id), file);
}

export async function removeFile(services: UserServices, file: LocalFile): Promise<void> {
  await services.native.fileSystem.remove(getFilePath(services, file));
  await services.localValues.remove(getFileKey(file.id));
}

/** Converts a photo, HEIC included, to a smaller JPEG. */
export function resizePhoto(
  { native }: UserServices,
  photo: TemporaryFile,
): Promise<TemporaryFile> {
  return native.resizeImage(photo, PHOTO_SIDE_PIXELS).catch((error: unknown) => {
    throw createApiError('unreadable_image', `Failed to decode ${photo.mimeType}: ${error}`);
  });
}

/** Resizes a photo, stores it as a draft and returns its file ID. */
export async function storePhoto(services: UserServices, photo: TemporaryFile): Promise<string> {
  const resized = await resizePhoto(services, photo);
  const id = createUuid();
  await storeFile(services, { id, mimeType: resized.mimeType, state: 'draft' }, path =>
    services.native.fileSystem.importFile(resized, path),
  );
  return id;
}

/** Stores a signature as a draft and returns its file ID. */
export async function storeSignature(services: UserServices, pngBase64: string): Promise<string> {
  const description = { id: createUuid(), mimeType: 'image/png', state: 'draft' } as const;
  await storeFile(services, description, path =>
    services.native.fileSystem.writeBase64(path, pngBase64, description.mimeType),
  );
  return description.id;
}
