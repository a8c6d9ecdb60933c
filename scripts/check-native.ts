// Runs `expo prebuild` on a copy of the app, and checks the native projects that it generates.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { startNode, waitForSuccess } from './lib/commands';
import { APP_DIRECTORY, EXPO_CLI_PATH, ROOT_DIRECTORY } from './lib/paths';
import { createTemporaryDirectory } from './lib/temporary-directory';

const APP_IDENTIFIER = 'app.morrow.journal';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Morrow/Info.plist';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // Offline detection.
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture throws without it.
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // Restores the reminders after a restart.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT', // The app lock on Android 8.
  'VIBRATE', // Haptics.
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_MINDFULNESS',
  'health.READ_SLEEP',
  'health.READ_STEPS',
].map((name) => `android.permission.${name}`);

const EXPECTED_IMAGES = [
  'ios/Morrow/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Morrow/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_background.webp',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
];

const projectDirectory = createTemporaryDirectory();
for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(
  path.join(ROOT_DIRECTORY, 'node_modules'),
  path.join(projectDirectory, 'node_modules'),
  'junction',
);
await waitForSuccess(
  startNode([EXPO_CLI_PATH, 'prebuild', '--no-install'], { cwd: projectDirectory }),
);

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match.slice(1));
}

/** Gradle merges these into the app's manifest, so prebuild's output alone is incomplete. */
function readLibraryManifests(): string[] {
  const lockFile = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.keys(lockFile.packages)
    .map((name) => path.join(ROOT_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

test('both projects use the app identifier', () => {
  assert.ok(
    readProjectFile('android/app/build.gradle').includes(`applicationId '${APP_IDENTIFIER}'`),
  );
  assert.ok(
    readProjectFile('ios/Morrow.xcodeproj/project.pbxproj').includes(`"${APP_IDENTIFIER}"`),
  );
});

test('both projects have their icons and splash image', () => {
  const missingImages = EXPECTED_IMAGES.filter(
    (imagePath) => !existsSync(path.join(projectDirectory, imagePath)),
  );

  assert.deepEqual(missingImages, []);
});

test('Android requests only the permissions in use, and no health write permission', () => {
  const appManifest = readProjectFile(MANIFEST_PATH);
  const blockedPermissions = listCaptures(appManifest, /name="([^"]+)"[^>]*tools:node="remove"/g);

  const requestedPermissions = [appManifest, ...readLibraryManifests()]
    .flatMap((manifest) => listCaptures(manifest, /<uses-permission[^>]*android:name="([^"]+)"/g))
    .filter((permission) => !blockedPermissions.includes(permission));

  assert.deepEqual(new Set(requestedPermissions), new Set(EXPECTED_ANDROID_PERMISSIONS));
});

test('Android keeps the journal out of cloud backups', () => {
  assert.match(readProjectFile(MANIFEST_PATH), /android:allowBackup="false"/);
});

test('Android meets the requirements of Health Connect', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(readProjectFile(MANIFEST_PATH), /ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(readProjectFile(MANIFEST_PATH), /VIEW_PERMISSION_USAGE/);
});

test('iOS declares only the permissions in use', () => {
  const keys = listCaptures(readProjectFile(INFO_PLIST_PATH), /<key>NS(\w+)UsageDescription</g);

  // LocalNetwork belongs to expo-dev-launcher, which removes it from a release build.
  assert.deepEqual(keys, ['FaceID', 'HealthShare', 'HealthUpdate', 'LocalNetwork']);
});

test('iOS permission texts are not the defaults of their plugins', () => {
  const texts = listCaptures(
    readProjectFile(INFO_PLIST_PATH),
    /<key>NS(?:FaceID|Health\w+)UsageDescription<\/key>\s*<string>([^<]*)/g,
  );

  assert.equal(texts.length, 3);
  for (const text of texts) assert.match(text, /^Morrow (uses|shows|only reads) /);
});

test('iOS has only the HealthKit entitlement', () => {
  const keys = listCaptures(readProjectFile('ios/Morrow/Morrow.entitlements'), /<key>([^<]+)/g);

  assert.deepEqual(keys, ['com.apple.developer.healthkit']);
});
