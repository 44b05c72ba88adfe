import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { startRuntime, type Runtime } from '../src/services/startRuntime';
import { createFakeServices } from './fakes';
import { Simulator } from './Simulator';

declare global {
  interface Window {
    /** The handle through which the panel and the browser tests drive this phone. */
    phone: { simulator: Simulator; runtime: Runtime };
  }
}

// The simulated hardware keeps its state through a reload, as a phone does through an app restart.
const SIMULATOR_KEY = 'simulator';
const simulator = new Simulator(JSON.parse(localStorage.getItem(SIMULATOR_KEY) ?? '{}'));
simulator.subscribe(() => localStorage.setItem(SIMULATOR_KEY, JSON.stringify(simulator.state)));

const nativeServices = createFakeServices({
  simulator,
  storage: AsyncStorage,
  sendRequest: axios.getAdapter('xhr'),
  createWebSocket: (url, protocols) => new WebSocket(url, protocols),
});
const runtime = startRuntime(nativeServices, { apiUrl: `${window.location.origin}/api` });
window.phone = { simulator, runtime };

// A browser scrolls a clipped view to reveal a focused input, which displaces an opening sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLElement &&
      target.scrollTop !== 0 &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

createRoot(document.getElementById('app')!).render(<App runtime={runtime} />);
