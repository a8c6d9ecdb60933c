import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export const MISSING_VENV_MESSAGE =
  "The server's packages are not installed. Run: python3 -m venv back-end/.venv && " +
  'back-end/.venv/bin/pip install -r back-end/requirements-dev.lock';

export function isVenvInstalled(): boolean {
  return existsSync(PYTHON_PATH);
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Starts a process that is terminated when this one exits. */
function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  process.once('exit', () => child.kill());
  return child;
}

// The default action of these signals ends the process without an `exit` event.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit(1));
}

export function startNode(args: string[], options: SpawnOptions = {}): ChildProcess {
  return startProcess(process.execPath, args, { cwd: ROOT_DIRECTORY, ...options });
}

/** Starts the Python of the server's virtual environment, in back-end/. */
export function startPython(args: string[], options: SpawnOptions = {}): ChildProcess {
  if (!isVenvInstalled()) exitWithError(MISSING_VENV_MESSAGE);
  return startProcess(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, ...options });
}

/** Waits for `child`, and exits this process with the same code if it fails. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}
