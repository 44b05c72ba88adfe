import { createApiError } from '../api/apiError';
import type { DeletionReceipt, DeletionRequest } from '../api/generated/endpoints';
import { selectUnsentCount } from '../store/unsentSelectors';
import { deleteLocalFiles } from './files/fileActions';
import { removePin } from './pin';
import type { UserServices } from './types';
import { deleteUserStorage } from './UserStorage';

async function requireEverythingSent({ outbox, store }: UserServices): Promise<void> {
  await outbox.flush();
  const unsentCount = selectUnsentCount(store.getState());
  if (unsentCount > 0) {
    throw createApiError(
      'unsent_records',
      `${unsentCount} records and files are not on the server`,
    );
  }
}

/** Sends what is queued, asks the server to delete the account, signs out and wipes the user's data from the phone. */
export async function deleteAccount(
  services: UserServices,
  request: DeletionRequest,
): Promise<DeletionReceipt> {
  const { http, native, session, userId } = services;
  await requireEverythingSent(services);
  const { data: receipt } = await http.post<DeletionReceipt>('/me/deletion', request);
  // Signing out first stops the background services, so that none writes after the wipe.
  await session.signOut();
  await Promise.all([
    deleteLocalFiles(services),
    removePin(services),
    deleteUserStorage(native.storage, userId),
  ]);
  return receipt;
}
