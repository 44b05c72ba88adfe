import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types/device';

export function createConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo probes a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'GET' });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
