import { createApiError } from '../api/apiError';
import type { DeletionReceipt, DeletionRequest, SignInRequest } from '../api/generated/endpoints';
import type { RootState } from '../store';
import { observeStore } from '../store/observeStore';
import { deletionConfirmed, selectAccount } from '../store/sessionSlice';
import { selectQueuedCount, selectUnsentCount } from '../store/unsentSelectors';
import { getUserDirectory } from './files/localFiles';
import { removePin } from './pin';
import { runInBackground } from './runInBackground';
import type { AppServices, BackgroundService, UserServices } from './types';
import { deleteUserStorage } from './UserStorage';

/** Counts the records and files that the server could still get. */
function selectDeliverableCount(state: RootState): number {
  if (selectAccount(state)?.status !== 'deactivated') {
    return selectUnsentCount(state);
  }
  // A deactivated user cannot resend a rejected record, and after 14 days cannot upload at all.
  return state.records.syncError?.code === 'account_deactivated' ? 0 : selectQueuedCount(state);
}

async function requireEverythingSent({ outbox, store }: UserServices): Promise<void> {
  await outbox.flush();
  const unsentCount = selectDeliverableCount(store.getState());
  if (unsentCount > 0) {
    throw createApiError(
      'unsent_records',
      `${unsentCount} records and files are not on the server`,
    );
  }
}

async function wipeUser(services: AppServices, userId: string): Promise<void> {
  const { native, store, session } = services;
  // Signing out first stops the background services, so that none writes after the wipe.
  if (selectAccount(store.getState())?.user.id === userId) {
    await session.signOut();
  }
  await Promise.all([
    native.fileSystem.remove(getUserDirectory({ userId })),
    removePin({ ...services, userId }),
    deleteUserStorage(native.storage, userId),
  ]);
  store.dispatch(deletionConfirmed());
}

/** Deletes an account that cannot sign in, and wipes its data from the phone. */
export async function deleteAccountWithCredentials(
  services: AppServices,
  credentials: SignInRequest,
): Promise<void> {
  const { data } = await services.http.post<DeletionReceipt>('/deletion-requests', credentials);
  await wipeUser(services, data.userId);
}

/** Sends what is queued, deletes the signed-in account, signs out and wipes its data from the phone. */
export async function deleteAccount(
  services: UserServices,
  request: DeletionRequest,
): Promise<void> {
  const { http, store, session, userId } = services;
  await requireEverythingSent(services);
  const account = selectAccount(store.getState());
  try {
    if (account?.status === 'deactivated') {
      await deleteAccountWithCredentials(services, { ...request, email: account.user.email });
    } else {
      await http.post('/me/deletion', request);
      await wipeUser(services, userId);
    }
  } catch (error) {
    // If only the response was lost, the refusal of this request starts `startDeletionCleanup`'s wipe.
    session.refresh().catch(() => undefined);
    throw error;
  }
}

/** Wipes the phone after a deletion whose response was lost, or that another phone requested. */
export const startDeletionCleanup: BackgroundService = services =>
  observeStore(
    services.store,
    state => selectAccount(state)?.isDeleted && selectDeliverableCount(state) === 0,
    isDue => isDue && runInBackground('wipe a deleted user', wipeUser(services, services.userId)),
  );
