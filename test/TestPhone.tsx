import { act, render } from '@testing-library/react-native';
import { createFakeServices } from '../dev/fakes';
import { Simulator } from '../dev/Simulator';
import { App } from '../src/App';
import { startRuntime } from '../src/services/startRuntime';
import { buildSession } from './builders';
import { FakeServer } from './FakeServer';
import { createMemoryStorage } from './memoryStorage';
import { startedRuntimes } from './startedRuntimes';

/** Runs the timers that are due within `durationMs`, and the promises that follow from them. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The whole app on simulated hardware, against a `FakeServer`. */
export class TestPhone {
  simulator = new Simulator();
  storage = createMemoryStorage();
  runtime;

  constructor(public server = new FakeServer()) {}

  get services() {
    return this.runtime.userScope.services;
  }

  getState() {
    return this.runtime.store.getState();
  }

  /** Starts the app, or restarts it with the same storage. */
  async launch() {
    this.runtime?.stop();
    const { simulator, storage, server } = this;
    const nativeServices = createFakeServices({
      simulator,
      storage,
      sendRequest: server.sendRequest,
    });
    this.runtime = startRuntime(nativeServices, { apiUrl: 'http://server.test' });
    startedRuntimes.push(this.runtime);
    await advanceTime();
  }

  /** Signs in as a user whose records on the server are `items`. */
  async signIn({ session = buildSession(), items = [] } = {}) {
    if (!this.runtime) {
      await this.launch();
    }
    this.server.sessions.push(session);
    this.server
      .listItems(session.user.id)
      .push(...items.map(item => ({ ...item, userId: session.user.id })));
    await act(() => this.runtime.session.start(session));
    await advanceTime();
    return session;
  }

  async setOnline(isOnline) {
    act(() => this.simulator.update({ isOnline }));
    await advanceTime();
  }

  async render() {
    render(<App runtime={this.runtime} />);
    await advanceTime();
  }
}
