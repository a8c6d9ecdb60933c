// Runs the unit tests of date logic again in two process time zones. No result may depend on them.
import { startNode, waitForSuccess } from './lib/commands';
import { APP_DIRECTORY, JEST_CLI_PATH } from './lib/paths';

/** UTC+14, and a zone behind UTC that has daylight saving time. */
const TIME_ZONES = ['Pacific/Kiritimati', 'America/Los_Angeles'];
const DATE_TEST_PATTERN = 'lib/(day|export|health|patterns|recap|reminders)/';

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  await waitForSuccess(
    startNode([JEST_CLI_PATH, DATE_TEST_PATTERN, '--selectProjects', 'unit'], {
      cwd: APP_DIRECTORY,
      env: { ...process.env, TZ: timeZone },
    }),
  );
}
