import type { Unsubscribe } from './device';

export type LocationReading = {
  lat: number;
  lon: number;
  accuracyMeters: number;
  /** Undefined when the receiver does not know it. */
  speedKmh?: number;
  deviceTimeMs: number;
};

export type Location = {
  /** Reports about every 2 seconds, also while the phone stands still. It is silent without a signal. */
  watch(listener: (reading: LocationReading) => void): Unsubscribe;
  /** Resolves to a cached or new reading, or to undefined. It shows no dialog. */
  getReading(limits: {
    maximumAgeMs: number;
    timeoutMs: number;
  }): Promise<LocationReading | undefined>;
};

export type OngoingNotification = {
  channelName: string;
  title: string;
  body: string;
  /** The system counts down to this time, with no updates from the app. */
  countdownDeviceTimeMs?: number;
};

/** Keeps the app running in the background on Android. iOS needs none, and there it does nothing. */
export type ForegroundService = {
  /** Starts the service, which Android allows only in the foreground, or updates its notification. */
  show(notification: OngoingNotification): Promise<void>;
  stop(): Promise<void>;
};

export type LocationServices = { location: Location; foregroundService: ForegroundService };
