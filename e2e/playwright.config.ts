import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL } from './support/servers';

const ROOT_DIRECTORY = path.join(__dirname, '..');

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'artifacts/test-results'),
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', workers: 1, timeout: 900_000 },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev.serve --port ${SERVER_PORT} --database-name morrow_e2e --reset`,
      cwd: path.join(ROOT_DIRECTORY, 'back-end'),
      url: `${SERVER_URL}/health`,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start front-end/dev --port ${APP_PORT} --no-dev --minify`,
      cwd: ROOT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_SERVER_PORT: String(SERVER_PORT) },
      url: APP_URL,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
