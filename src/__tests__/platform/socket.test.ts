// Not imported: tests are type-checked with the DOM's WebSocket, which takes no headers.
const { openSocket } = jest.requireActual('../../platform/native/socket');

it('closes a socket that opens after it was closed during the handshake', () => {
  const nativeSocket = { close: jest.fn(), onopen() {} };
  Object.assign(globalThis, { WebSocket: jest.fn(() => nativeSocket) });
  openSocket({ url: 'ws://api.test', accessToken: 'token', onMessage() {}, onClose() {} }).close();
  nativeSocket.close.mockClear();

  nativeSocket.onopen();

  expect(nativeSocket.close).toHaveBeenCalled();
});
