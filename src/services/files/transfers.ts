import type { AxiosRequestConfig } from 'axios';
import { createApiError } from '../../api/apiError';
import type { StoredFile } from '../../api/generated/endpoints';
import type { LocalFile } from '../../domain/files';
import type { RemoteFile, TemporaryFile } from '../../native/types/media';
import type { UserServices } from '../types';
import { findLocalFile, storeFile } from './localFiles';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const ERROR_CODES_BY_STATUS: Record<number, string> = {
  400: 'invalid_request',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
};

const activeDownloadsByUser = new WeakMap<UserServices, Map<string, Promise<LocalFile>>>();

export function getRemoteFile({ config, session }: UserServices, path: string): RemoteFile {
  return { uri: config.apiUrl + path, headers: { Authorization: `Bearer ${session.getToken()}` } };
}

/** Downloads the response of an authorized GET of `path`. */
export async function fetchTemporaryFile(
  services: UserServices,
  path: string,
): Promise<TemporaryFile> {
  const { status, file } = await services.native.fileSystem
    .download(getRemoteFile(services, path))
    .catch((error: unknown) => {
      throw createApiError('network', `GET ${path} failed: ${error}`);
    });
  if (!file) {
    throw createApiError(
      ERROR_CODES_BY_STATUS[status] ?? 'internal_error',
      `GET ${path} returned ${status}`,
    );
  }
  return file;
}

async function findOrDownloadFile(services: UserServices, fileId: string): Promise<LocalFile> {
  const localFile = await findLocalFile(services, fileId);
  if (localFile) {
    return localFile;
  }
  const source = await fetchTemporaryFile(services, `/files/${fileId}`);
  return storeFile(services, { id: fileId, mimeType: source.mimeType, state: 'synced' }, path =>
    services.native.fileSystem.importFile(source, path),
  );
}

/** Returns the phone's copy of a file, downloading it if necessary. Concurrent calls share one download. */
export function loadFile(services: UserServices, fileId: string): Promise<LocalFile> {
  const activeDownloads =
    activeDownloadsByUser.get(services) ?? new Map<string, Promise<LocalFile>>();
  activeDownloadsByUser.set(services, activeDownloads);
  const download =
    activeDownloads.get(fileId) ??
    findOrDownloadFile(services, fileId).finally(() => activeDownloads.delete(fileId));
  activeDownloads.set(fileId, download);
  return download;
}

export async function uploadFile(
  { native, http }: UserServices,
  fileId: string,
  source: TemporaryFile,
  options: Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>,
): Promise<StoredFile> {
  const form = await native.fileSystem.buildUploadForm(source);
  const response = await http.post<StoredFile>('/files', form, {
    params: { fileId },
    // Without this, axios declares a URL-encoded body on the phone.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    ...options,
  });
  return response.data;
}
