import { AxiosError, type AxiosAdapter } from 'axios';
import type {
  DeviceServices,
  Keychain,
  KeyValueStorage,
  Permissions,
} from '../../src/native/types/device';
import type { Simulator } from '../Simulator';
import { DateTimePicker } from './DateTimePicker';

export type FakeEnvironment = {
  simulator: Simulator;
  storage: KeyValueStorage;
  sendRequest: AxiosAdapter;
  /** Without it, sockets never connect. */
  createWebSocket?(url: string, protocols: string[]): WebSocket;
};

function createKeychain(simulator: Simulator): Keychain {
  return {
    getSecret: async name => simulator.state.secrets[name],
    setSecret: async (name, value) =>
      simulator.update({ secrets: { ...simulator.state.secrets, [name]: value } }),
    async removeSecret(name) {
      const secrets = { ...simulator.state.secrets };
      delete secrets[name];
      simulator.update({ secrets });
    },
    removeAllSecrets: async () => simulator.update({ secrets: {} }),
  };
}

function createPermissions(simulator: Simulator): Permissions {
  return {
    getStatus: async name => simulator.state.permissions[name],
    async request(name) {
      if (simulator.state.permissions[name] === 'requestable') {
        simulator.setPermission(name, 'granted');
      }
      return simulator.state.permissions[name];
    },
    openSettings: async name =>
      simulator.recordAction({ type: 'link', detail: `Phone settings: ${name}` }),
  };
}

export function createFakeDevice({
  simulator,
  storage,
  sendRequest,
}: FakeEnvironment): DeviceServices {
  return {
    storage,
    keychain: createKeychain(simulator),
    permissions: createPermissions(simulator),
    httpAdapter: request =>
      simulator.state.isOnline
        ? sendRequest(request)
        : Promise.reject(
            new AxiosError('The simulated network is off', AxiosError.ERR_NETWORK, request),
          ),
    connectivity: {
      subscribe(listener) {
        listener(simulator.state.isOnline);
        return simulator.observe('isOnline', listener);
      },
    },
    lifecycle: {
      isForeground: () => simulator.state.isForeground,
      subscribe: listener => simulator.observe('isForeground', listener),
    },
    device: {
      getDeviceId: async () => 'simulated-phone',
      getAppVersion: () => '1.1.0',
      getLanguageCode: () => Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2),
      getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    sharing: {
      shareText: async text => simulator.recordAction({ type: 'share', detail: text }),
      shareFile: async ({ name, uri }) =>
        simulator.recordAction({ type: 'share', detail: name, uri }),
    },
    links: {
      platform: 'android',
      openUrl: async url => simulator.recordAction({ type: 'link', detail: url }),
    },
    playHaptic: pattern => simulator.recordAction({ type: 'haptic', detail: pattern }),
    keepDisplayOn() {
      simulator.update({ isDisplayKeptOn: true });
      return () => simulator.update({ isDisplayKeptOn: false });
    },
    DateTimePicker,
  };
}
