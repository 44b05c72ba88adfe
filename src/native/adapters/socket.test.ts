import { createSocketServices } from './socket';

function openTestSocket() {
  const nativeSocket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => nativeSocket);
  const options = {
    url: 'wss://server.test/socket',
    token: 'secret',
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  createSocketServices().openSocket(options);
  return { nativeSocket, ...options };
}

test('sends the token in a header, and not in the URL', () => {
  openTestSocket();

  expect(WebSocket).toHaveBeenCalledWith('wss://server.test/socket', null, {
    headers: { Authorization: 'Bearer secret' },
  });
});

test('passes on the text of a message', () => {
  const { nativeSocket, onMessage } = openTestSocket();

  nativeSocket.onmessage({ data: '{"type":"ready"}' });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test('reports a closed socket', () => {
  const { nativeSocket, onClose } = openTestSocket();

  nativeSocket.onclose({ code: 1006 });

  expect(onClose).toHaveBeenCalledTimes(1);
});
