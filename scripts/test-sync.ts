// Runs the app's sync tests against the real server. Arguments are passed to Jest.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { exitWithError, startNode, startPython, waitForSuccess } from './lib/commands';
import { JEST_CLI_PATH } from './lib/paths';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(server: ChildProcess, serverUrl: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    if (server.exitCode !== null) exitWithError(`The server exited with code ${server.exitCode}.`);
    const response = await fetch(`${serverUrl}/health`, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  exitWithError(`${serverUrl}/health did not return 200 within ${STARTUP_TIMEOUT_MS} ms.`);
}

const port = await findFreePort();
const serverUrl = `http://${HOST}:${port}`;
const server = startPython([
  ...['-m', 'dev.serve', '--host', HOST, '--port', String(port)],
  ...['--database-name', 'morrow_sync_test', '--reset', '--workers', '2'],
]);

await waitUntilHealthy(server, serverUrl);
await waitForSuccess(
  startNode(
    [JEST_CLI_PATH, '--config', 'front-end/test/sync/jest.config.js', ...process.argv.slice(2)],
    { env: { ...process.env, SYNC_SERVER_URL: serverUrl } },
  ),
);
server.kill();
