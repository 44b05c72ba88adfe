/**
 * `draft` belongs to a form that is not submitted yet, `queued` waits for its upload, `rejected`
 * was refused by the server, and `synced` is a copy of a file on the server.
 */
export type LocalFileState = 'draft' | 'queued' | 'rejected' | 'synced';

export type LocalFile = {
  id: string;
  mimeType: string;
  state: LocalFileState;
  storedAtMs: number;
  /** A document's copy stays for as long as the fleet shares it. */
  isDocument?: boolean;
  /** Why the server refused the upload. */
  errorCode?: string;
};

const MEBIBYTE = 1024 * 1024;
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** The name has an extension because the iOS viewer and player read the type from it. */
export function getFileName({ id, mimeType }: Pick<LocalFile, 'id' | 'mimeType'>): string {
  return `${id}.${EXTENSIONS[mimeType] ?? 'bin'}`;
}

/** Returns the server's limit, so that a file above it is refused before it is sent. */
export function getSizeLimitBytes(mimeType: string): number {
  return (mimeType.startsWith('video/') ? 100 : 25) * MEBIBYTE;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEBIBYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${(sizeBytes / MEBIBYTE).toFixed(1)} MB`;
}

/** Reports whether a file may be deleted from the phone once no draft or record refers to it. */
export function isFileExpired(file: LocalFile, nowMs: number): boolean {
  const isUnsent = file.state === 'queued' || file.state === 'rejected';
  return !isUnsent && !file.isDocument && nowMs - file.storedAtMs > RETENTION_MS;
}

/** Turns `cab_card.pdf` into `Cab card`. */
export function suggestTitle(fileName: string): string {
  const words = fileName
    .replace(/\.\w+$/, '')
    .replace(/_+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
