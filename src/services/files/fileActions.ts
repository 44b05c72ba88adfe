import type { UserServices } from '../types';

/** Uploads files from the phone's storage, after the records that are queued, through restarts. */
export async function queueUploads(_services: UserServices, _fileIds: string[]): Promise<void> {} // UNIMPLEMENTED

/** Returns a file as a data URI, from the phone or else the server, or undefined if neither has it. */
export async function readFileAsDataUri(
  _services: UserServices,
  _fileId: string,
): Promise<string | undefined> {
  return undefined;
}

/** Deletes every file of the user from the phone. */
export async function deleteLocalFiles(_services: UserServices): Promise<void> {}
