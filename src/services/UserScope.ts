import { baseApi } from '../api/baseApi';
import type { LocalRecord } from '../domain/records';
import type { Unsubscribe } from '../native/types/device';
import { userChanged } from '../store/actions';
import { observeStore } from '../store/observeStore';
import { loadStatusChanged } from '../store/recordsSlice';
import { BACKGROUND_SERVICES } from './backgroundServices';
import { LocalValues } from './LocalValues';
import { Outbox } from './outbox/Outbox';
import type { AppServices, UserServices, UserStore } from './types';
import { UserStorage } from './UserStorage';

/** Opens the signed-in user's stored data and background services, and closes them on sign-out. */
export class UserScope {
  /** Set before the records leave the `loading` status. */
  services?: UserServices;
  private stopCallbacks: Unsubscribe[] = [];

  constructor(private readonly appServices: AppServices) {}

  start(): Unsubscribe {
    const { store } = this.appServices;
    let isFirstCall = true;
    const unsubscribe = observeStore(
      store,
      // A change of role restarts the services too, because each role has its own.
      ({ session: { account } }) => account && `${account.user.id} ${account.user.role}`,
      () => {
        this.close();
        // The cache that was restored at launch belongs to the stored user.
        if (!isFirstCall) {
          store.dispatch(baseApi.util.resetApiState());
        }
        isFirstCall = false;
        this.open();
      },
    );
    return () => {
      unsubscribe();
      this.close();
    };
  }

  /** Loads the current user's data. Call it again to retry after a failed read. */
  async open(): Promise<void> {
    const { store } = this.appServices;
    this.close();
    store.dispatch(userChanged());
    const user = store.getState().session.account?.user;
    if (!user) {
      return;
    }
    let isOpen = true;
    this.stopCallbacks.push(() => (isOpen = false));
    const userStore: UserStore = {
      getState: store.getState,
      dispatch: action => isOpen && store.dispatch(action),
    };
    try {
      const services = await this.createServices(user.id, userStore);
      if (isOpen) {
        this.services = services;
        this.stopCallbacks.push(() => services.outbox.stop());
        await services.localValues.load();
        await services.outbox.load();
      }
      if (isOpen) {
        this.stopCallbacks.push(...BACKGROUND_SERVICES[user.role].map(start => start(services)));
      }
    } catch (error) {
      console.warn(`Failed to open the data of user ${user.id}`, error);
      userStore.dispatch(loadStatusChanged('failed'));
    }
  }

  private close(): void {
    this.stopCallbacks.splice(0).forEach(stop => stop());
    this.services = undefined;
  }

  private async createServices(userId: string, store: UserStore): Promise<UserServices> {
    const { native, http, clock } = this.appServices;
    const deviceId = await native.device.getDeviceId();
    const localValues = new LocalValues(new UserStorage(native.storage, userId, 'values'), store);
    const storage = new UserStorage<LocalRecord>(native.storage, userId, 'records');
    const outbox = new Outbox({ userId, deviceId, storage, localValues, store, http, clock });
    return { ...this.appServices, userId, deviceId, localValues, outbox };
  }
}
