import { isAxiosError, type AxiosInstance } from 'axios';
import { toApiError } from '../api/apiError';
import type { Session } from '../api/generated/endpoints';
import type { NativeServices } from '../native/NativeServices';
import type { AppStore } from '../store';
import { preferencesChanged } from '../store/preferencesSlice';
import {
  accountChanged,
  selectAccount,
  sessionLoadFailed,
  type Account,
} from '../store/sessionSlice';
import type { Clock } from './Clock';
import { runInBackground } from './runInBackground';
import { FORMAT_VERSION } from './UserStorage';

const SESSION_SECRET = 'session';
const INSTALLATION_KEY = 'installation';

type StoredSession = { formatVersion: number; token?: string; account: Account };

type SessionDependencies = {
  native: NativeServices;
  store: AppStore;
  http: AxiosInstance;
  clock: Clock;
};

/** Owns the token and the account, in the keychain, and reacts when the server refuses them. */
export class SessionManager {
  private token?: string;

  constructor(private readonly dependencies: SessionDependencies) {
    const { interceptors } = dependencies.http;
    interceptors.request.use(
      request => {
        request.headers.setAuthorization(this.token ? `Bearer ${this.token}` : false);
        return request;
      },
      undefined,
      // The token is read in the caller's turn, before another user can sign in.
      { synchronous: true },
    );
    interceptors.response.use(undefined, (error: unknown) => {
      this.handleRefusal(error);
      throw error;
    });
  }

  getToken(): string | undefined {
    return this.token;
  }

  async load(): Promise<void> {
    const { native, store } = this.dependencies;
    try {
      // iOS keeps keychain items after an uninstall.
      if ((await native.storage.getItem(INSTALLATION_KEY)) === null) {
        await native.keychain.removeAllSecrets();
        await native.storage.setItem(INSTALLATION_KEY, String(FORMAT_VERSION));
      }
      const text = await native.keychain.getSecret(SESSION_SECRET);
      const stored: StoredSession | undefined = text && JSON.parse(text);
      this.token = stored?.token;
      store.dispatch(accountChanged(stored?.account));
    } catch {
      store.dispatch(sessionLoadFailed());
    }
  }

  /** Adopts a session from sign-in, registration, or a password change. */
  async start({ token, user, fleet }: Session): Promise<void> {
    const { store } = this.dependencies;
    await this.save(token, { user, fleet, status: 'active' });
    if (!store.getState().preferences.locale) {
      store.dispatch(preferencesChanged({ locale: user.locale }));
    }
  }

  /** Renews the token, and picks up changes to the user and the fleet. */
  async refresh(): Promise<void> {
    const { http, clock } = this.dependencies;
    const tokenAtRequest = this.token;
    if (!tokenAtRequest) {
      return;
    }
    const requestStartMs = Date.now();
    const { data } = await http.post<Session>('/auth/refresh');
    if (this.token === tokenAtRequest) {
      clock.synchronize(data.serverTime, requestStartMs);
      await this.start(data);
    }
  }

  async updateAccount(changes: Partial<Account>): Promise<void> {
    const account = selectAccount(this.dependencies.store.getState());
    if (account) {
      const token = changes.status === 'expired' ? undefined : this.token;
      await this.save(token, { ...account, ...changes });
    }
  }

  /** Ends the session. The user's records stay on the phone for their next sign-in. */
  async signOut(): Promise<void> {
    const previousToken = this.token;
    this.token = undefined;
    try {
      await this.dependencies.native.keychain.removeSecret(SESSION_SECRET);
    } catch (error) {
      this.token = previousToken;
      throw error;
    }
    this.dependencies.store.dispatch(accountChanged(undefined));
  }

  private async save(token: string | undefined, account: Account): Promise<void> {
    const stored: StoredSession = { formatVersion: FORMAT_VERSION, token, account };
    await this.dependencies.native.keychain.setSecret(SESSION_SECRET, JSON.stringify(stored));
    this.token = token;
    this.dependencies.store.dispatch(accountChanged(account));
  }

  private handleRefusal(error: unknown): void {
    if (!isAxiosError(error) || error.config?.headers.Authorization !== `Bearer ${this.token}`) {
      return;
    }
    const { code } = toApiError(error);
    if (code === 'unauthenticated') {
      runInBackground('mark the session expired', this.updateAccount({ status: 'expired' }));
    } else if (code === 'account_deactivated') {
      runInBackground(
        'mark the account deactivated',
        this.updateAccount({ status: 'deactivated' }),
      );
    } else if (code === 'forbidden') {
      runInBackground('read the changed role', this.refresh());
    }
  }
}
