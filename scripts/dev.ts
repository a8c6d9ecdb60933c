// Starts the development server and Expo. Arguments are passed to `expo start`.
import {
  isVenvInstalled,
  MISSING_VENV_MESSAGE,
  startNode,
  startPython,
  waitForSuccess,
} from './lib/commands';
import { EXPO_CLI_PATH } from './lib/paths';

const serverPort = process.env.MORROW_SERVER_PORT ?? '8000';

// The app works signed out without the server, so Expo keeps running if the server does not start.
if (isVenvInstalled()) {
  // Only Expo reads the terminal, for its key commands.
  startPython(['-m', 'dev.serve', '--host', '0.0.0.0', '--port', serverPort], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
} else {
  console.warn(MISSING_VENV_MESSAGE);
}

await waitForSuccess(
  startNode([EXPO_CLI_PATH, 'start', 'front-end/dev', ...process.argv.slice(2)], {
    env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: serverPort },
  }),
);
process.exit();
