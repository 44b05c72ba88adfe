import type { SocketServices } from '../types/socket';

export function createSocketServices(): SocketServices {
  return {
    openSocket({ url, token, onMessage, onClose }) {
      const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
      socket.onmessage = event => onMessage(event.data);
      socket.onclose = () => onClose();
      return socket;
    },
  };
}
