import { createServerConnection } from '../server-connection';

it.each([
  ['http://localhost:8000', 'ws://localhost:8000/sync/live'],
  ['https://example.com/', 'wss://example.com/sync/live'],
  ['https://example.com/api', 'wss://example.com/api/sync/live'],
])('opens the WebSocket of %s at %s', (baseUrl, expectedUrl) => {
  globalThis.WebSocket = jest.fn();

  createServerConnection(baseUrl).openWebSocket('/sync/live');

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});
