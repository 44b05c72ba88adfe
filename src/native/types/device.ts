import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. Every method rejects when the disk fails. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type Keychain = {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
  removeAllSecrets(): Promise<void>;
};

export type Connectivity = {
  /** Calls `listener` with the current state, and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type AppLifecycle = {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type DeviceInformation = {
  getDeviceId(): Promise<string>;
  getAppVersion(): string;
  getLanguageCode(): string;
  getTimezone(): string;
};

export type HapticPattern = 'selection' | 'success' | 'warning';

export type Sharing = {
  shareText(text: string): Promise<void>;
  shareFile(file: { uri: string; mimeType: string; name: string }): Promise<void>;
};

export type Links = {
  platform: 'android' | 'ios';
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
};

export type PermissionName =
  'location' | 'notifications' | 'exactAlarms' | 'batteryExemption' | 'camera';

/** `requestable` can show a system prompt; `blocked` can change only in the phone's settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type Permissions = {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  /** The picker shows and returns wall-clock values of this zone. */
  timezone: string;
  locale: string;
  isDark: boolean;
  accessibilityLabel: string;
  /** The formatted value, for platforms whose picker opens from a button. */
  valueLabel: string;
  onChange(value: Date): void;
};

export type DeviceServices = {
  storage: KeyValueStorage;
  keychain: Keychain;
  httpAdapter: AxiosRequestConfig['adapter'];
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  device: DeviceInformation;
  permissions: Permissions;
  sharing: Sharing;
  links: Links;
  playHaptic(pattern: HapticPattern): void;
  /** Stops the display from sleeping while the app is in front, until the result is called. */
  keepDisplayOn(): Unsubscribe;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
