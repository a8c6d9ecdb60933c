import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'front-end');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'back-end');

export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const JEST_CLI_PATH = require.resolve('jest/bin/jest');
