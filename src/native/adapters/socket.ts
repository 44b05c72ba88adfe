import type { SocketServices } from '../types/socket';

/** React Native's constructor takes headers, which the DOM's type of `WebSocket` lacks. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createSocketServices(): SocketServices {
  return {
    openSocket({ url, token, onMessage, onClose }) {
      const socket = new (WebSocket as unknown as NativeWebSocket)(url, null, {
        headers: { Authorization: `Bearer ${token}` },
      });
      socket.onmessage = event => onMessage(event.data);
      socket.onclose = () => onClose();
      return socket;
    },
  };
}
