import type { SocketServices } from '../../src/native/types/socket';
import type { FakeEnvironment } from './device';

const UNREACHABLE_SOCKET = { send: () => undefined, close: () => undefined };

/** A browser cannot set handshake headers, so the token travels as a subprotocol. */
export function createFakeSocketServices({
  simulator,
  createWebSocket,
}: FakeEnvironment): SocketServices {
  return {
    openSocket({ url, token, onMessage, onClose }) {
      if (!createWebSocket || !simulator.state.isOnline) {
        return UNREACHABLE_SOCKET;
      }
      const socket = createWebSocket(url, ['bearer', token]);
      const stopObserving = simulator.observe('isOnline', () => socket.close());
      socket.onmessage = event => onMessage(event.data);
      socket.onclose = () => {
        stopObserving();
        onClose();
      };
      return socket;
    },
  };
}
