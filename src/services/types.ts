import type { UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { AppConfig } from '../config';
import type { NativeServices } from '../native/NativeServices';
import type { Unsubscribe } from '../native/types/device';
import type { AppStore, RootState } from '../store';
import type { Clock } from './Clock';
import type { LocalValues } from './LocalValues';
import type { Outbox } from './outbox/Outbox';
import type { SessionManager } from './SessionManager';

/** The services that last as long as the process. */
export type AppServices = {
  native: NativeServices;
  config: AppConfig;
  store: AppStore;
  http: AxiosInstance;
  clock: Clock;
  i18n: I18n;
  session: SessionManager;
};

/** The services of one signed-in user. They stop when that user signs out. */
export type UserServices = AppServices & {
  userId: string;
  deviceId: string;
  outbox: Outbox;
  localValues: LocalValues;
};

/** Starts long-running work once a user's records are loaded, and returns how to stop it. */
export type BackgroundService = (services: UserServices) => Unsubscribe;

/** The store as one user's services see it: after sign-out, late results are not dispatched. */
export type UserStore = {
  getState(): RootState;
  dispatch(action: UnknownAction): void;
};
