export type SocketOptions = {
  url: string;
  token: string;
  onMessage(text: string): void;
  /** Also reports a failed handshake, whose status a WebSocket does not expose. */
  onClose(): void;
};

export type Socket = { send(text: string): void; close(): void };

export type SocketServices = { openSocket(options: SocketOptions): Socket };
