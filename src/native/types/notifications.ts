import type { Unsubscribe } from './device';

export type LocalNotification = {
  id: string;
  /** The Android channel, which the user can tune in the phone's settings. */
  channel: { id: string; name: string; isSilent?: boolean };
  title: string;
  body: string;
  /** Passed to the listeners of `subscribeToPresses`. */
  data?: Record<string, string>;
};

export type Notifications = {
  display(notification: LocalNotification): Promise<void>;
  /** `deviceTimeMs` must be in the future. An earlier notification with the same ID is replaced. */
  schedule(notification: LocalNotification, deviceTimeMs: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Cancels notifications, whether scheduled or displayed. */
  cancel(ids: string[]): Promise<void>;
  subscribeToPresses(listener: (data: Record<string, string>) => void): Unsubscribe;
};
