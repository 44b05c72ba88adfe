import { isAxiosError, type AxiosInstance } from 'axios';
import { toApiError, type ApiError } from '../api/apiError';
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

/** Returns what a refused request reveals about the account, if anything. */
function getAccountChanges({ code, fieldErrors }: ApiError): Partial<Account> | undefined {
  if (code === 'account_deactivated') {
    const isDeleted = fieldErrors.some(fieldError => fieldError.code === 'deletionRequested');
    return { status: 'deactivated', isDeleted };
  }
  return code === 'unauthenticated' ? { status: 'expired' } : undefined;
}

/** Owns the token and the account, in the keychain, and reacts when the server refuses them. */
export class SessionManager {
  private token?: string;
  private previousChange: Promise<void> = Promise.resolve();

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
  start(session: Session): Promise<void> {
    return this.runInOrder(() => this.saveSession(session));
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
    clock.synchronize(data.serverTime, requestStartMs);
    await this.runIfTokenIsCurrent(tokenAtRequest, () => this.saveSession(data));
  }

  updateAccount(changes: Partial<Account>): Promise<void> {
    return this.runInOrder(() => this.saveChanges(changes));
  }

  /** Ends the session. The user's records stay on the phone for their next sign-in. */
  signOut(): Promise<void> {
    const { native, store } = this.dependencies;
    return this.runInOrder(async () => {
      await native.keychain.removeSecret(SESSION_SECRET);
      this.token = undefined;
      store.dispatch(accountChanged(undefined));
    });
  }

  /** Keychain writes are slow, so an overlapping change could restore a session that has ended. */
  private runInOrder(change: () => Promise<void>): Promise<void> {
    const result = this.previousChange.then(change);
    this.previousChange = result.catch(() => undefined);
    return result;
  }

  /** Applies the server's answer about `token`, unless the session has another one by then. */
  private runIfTokenIsCurrent(token: string, change: () => Promise<void>): Promise<void> {
    return this.runInOrder(async () => {
      if (this.token === token) {
        await change();
      }
    });
  }

  private async saveSession({ token, user, fleet }: Session): Promise<void> {
    const { store } = this.dependencies;
    await this.save(token, { user, fleet, status: 'active' });
    if (!store.getState().preferences.locale) {
      store.dispatch(preferencesChanged({ locale: user.locale }));
    }
  }

  private async saveChanges(changes: Partial<Account>): Promise<void> {
    const account = selectAccount(this.dependencies.store.getState());
    if (account) {
      const token = changes.status === 'expired' ? undefined : this.token;
      await this.save(token, { ...account, ...changes });
    }
  }

  private async save(token: string | undefined, account: Account): Promise<void> {
    const stored: StoredSession = { formatVersion: FORMAT_VERSION, token, account };
    await this.dependencies.native.keychain.setSecret(SESSION_SECRET, JSON.stringify(stored));
    this.token = token;
    this.dependencies.store.dispatch(accountChanged(account));
  }

  private handleRefusal(error: unknown): void {
    const { token } = this;
    if (
      !token ||
      !isAxiosError(error) ||
      error.config?.headers.Authorization !== `Bearer ${token}`
    ) {
      return;
    }
    const apiError = toApiError(error);
    const changes = getAccountChanges(apiError);
    if (changes) {
      runInBackground(
        `mark the account ${changes.status}`,
        this.runIfTokenIsCurrent(token, () => this.saveChanges(changes)),
      );
    } else if (apiError.code === 'forbidden') {
      runInBackground('read the changed role', this.refresh());
    }
  }
}
