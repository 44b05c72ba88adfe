import { v7 as createUuid } from 'uuid';
import { createApiError } from '../../api/apiError';
import type { StoredFile } from '../../api/generated/endpoints';
import { getSizeLimitBytes } from '../../domain/files';
import type { FileKind, PickedFile, TemporaryFile } from '../../native/types/media';
import type { UserServices } from '../types';
import { resizePhoto } from './localFiles';
import { uploadFile } from './transfers';

const MIME_TYPE_PREFIXES: Record<FileKind, string> = {
  image: 'image/',
  video: 'video/',
  pdf: 'application/pdf',
};

type UploadOptions = { kinds: FileKind[]; signal: AbortSignal; onProgress(fraction: number): void };

/** A PNG is not converted, to keep its transparency. */
async function prepareSource(services: UserServices, file: PickedFile): Promise<TemporaryFile> {
  if (file.mimeType.startsWith('image/') && file.mimeType !== 'image/png') {
    return resizePhoto(services, file);
  }
  if (file.sizeBytes > getSizeLimitBytes(file.mimeType)) {
    throw createApiError('file_too_large', `${file.name} has ${file.sizeBytes} bytes`);
  }
  return file;
}

export async function uploadPickedFile(
  services: UserServices,
  file: PickedFile,
  { kinds, signal, onProgress }: UploadOptions,
): Promise<StoredFile> {
  const storedFile = await uploadFile(services, createUuid(), await prepareSource(services, file), {
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  if (!kinds.some(kind => storedFile.mimeType.startsWith(MIME_TYPE_PREFIXES[kind]))) {
    throw createApiError(
      'unexpected_file_type',
      `${file.name} has type ${storedFile.mimeType}; expected ${kinds}`,
    );
  }
  return storedFile;
}
