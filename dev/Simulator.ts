import type { PermissionName, PermissionStatus, Unsubscribe } from '../src/native/types/device';
import type { OngoingNotification } from '../src/native/types/location';
import type { LocalNotification } from '../src/native/types/notifications';

/** Something that the app handed to the phone: a shared file, an opened link, a haptic. */
export type PhoneAction = { type: 'share' | 'link' | 'haptic'; detail: string; uri?: string };

export type SimulatorState = {
  isOnline: boolean;
  isForeground: boolean;
  isDisplayKeptOn: boolean;
  isCameraWorking: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  gps: { hasSignal: boolean; speedKmh: number; lat: number; lon: number; accuracyMeters: number };
  ongoingNotification?: OngoingNotification;
  secrets: Record<string, string>;
  scheduledNotifications: (LocalNotification & { deviceTimeMs: number })[];
  displayedNotifications: LocalNotification[];
  actions: PhoneAction[];
};

const INITIAL_STATE: SimulatorState = {
  isOnline: true,
  isForeground: true,
  isDisplayKeptOn: false,
  isCameraWorking: true,
  permissions: {
    location: 'granted',
    notifications: 'granted',
    exactAlarms: 'granted',
    batteryExemption: 'granted',
    camera: 'granted',
  },
  gps: { hasSignal: true, speedKmh: 0, lat: 35.412, lon: -99.475, accuracyMeters: 8 },
  secrets: {},
  scheduledNotifications: [],
  displayedNotifications: [],
  actions: [],
};

const MAXIMUM_ACTION_COUNT = 20;

/** The state of the simulated phone, which the stand-ins read and the panel and tests change. */
export class Simulator {
  state: SimulatorState;
  readonly notificationPressListeners = new Set<(data: Record<string, string>) => void>();
  private readonly listeners = new Set<() => void>();

  constructor(state: Partial<SimulatorState> = {}) {
    this.state = { ...INITIAL_STATE, ...state };
  }

  update(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `listener` after each change of one part of the state. */
  observe<Key extends keyof SimulatorState>(
    key: Key,
    listener: (value: SimulatorState[Key]) => void,
  ): Unsubscribe {
    let value = this.state[key];
    return this.subscribe(() => {
      if (this.state[key] !== value) {
        value = this.state[key];
        listener(value);
      }
    });
  }

  /** Changes a permission as a user does: in the phone's settings, then back in the app. */
  setPermission(name: PermissionName, status: PermissionStatus): void {
    this.update({
      isForeground: false,
      permissions: { ...this.state.permissions, [name]: status },
    });
    this.update({ isForeground: true });
  }

  setGps(changes: Partial<SimulatorState['gps']>): void {
    this.update({ gps: { ...this.state.gps, ...changes } });
  }

  recordAction(action: PhoneAction): void {
    this.update({ actions: [...this.state.actions, action].slice(-MAXIMUM_ACTION_COUNT) });
  }

  pressNotification(notificationId: string): void {
    const { displayedNotifications } = this.state;
    const data = displayedNotifications.find(({ id }) => id === notificationId)?.data ?? {};
    this.update({
      displayedNotifications: displayedNotifications.filter(({ id }) => id !== notificationId),
    });
    this.notificationPressListeners.forEach(listener => listener(data));
  }
}
