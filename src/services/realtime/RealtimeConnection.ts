import type { RealtimeEvent } from '../../api/generated/endpoints';
import type { Socket, SocketServices } from '../../native/types/socket';
import { getBackoffDelayMs } from '../backoff';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

type Dependencies = SocketServices & {
  url: string;
  getToken(): string | undefined;
  onEvent(event: RealtimeEvent): void;
  /** Called before the first retry after an established connection was lost. */
  onInterruption(): void;
};

/** Keeps one socket open, with a heartbeat and jittered backoff, from `connect` until `disconnect`. */
export class RealtimeConnection {
  private socket?: Socket;
  private isEstablished = false;
  private failureCount = 0;
  /** The one pending step: a heartbeat, a response timeout or a retry. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: Dependencies) {}

  /** Replaces the current socket, if there is one. */
  connect(): void {
    this.disconnect();
    const { openSocket, url, getToken } = this.dependencies;
    const token = getToken();
    if (!token) {
      return;
    }
    const socket: Socket = openSocket({
      url,
      token,
      onMessage: text => this.socket === socket && this.handleMessage(text),
      onClose: () => this.socket === socket && this.handleFailure(),
    });
    this.socket = socket;
    this.scheduleStep(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
  }

  /** Tests the socket now, or opens one without waiting for the backoff. */
  checkConnection(): void {
    if (this.isEstablished) {
      this.socket?.send('ping');
      this.scheduleStep(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    } else {
      this.connect();
    }
  }

  disconnect(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = undefined;
    this.isEstablished = false;
    socket?.close();
  }

  private handleMessage(text: string): void {
    this.isEstablished = true;
    this.failureCount = 0;
    this.scheduleStep(() => this.checkConnection(), HEARTBEAT_INTERVAL_MS);
    this.dependencies.onEvent(JSON.parse(text));
  }

  private handleFailure(): void {
    const wasEstablished = this.isEstablished;
    this.disconnect();
    this.failureCount += 1;
    this.scheduleStep(() => {
      if (wasEstablished) {
        this.dependencies.onInterruption();
      }
      this.connect();
    }, getBackoffDelayMs(this.failureCount));
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
