import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BACKGROUND_COLOR = '#08102a';
const ACCENT_COLOR = '#1f6bf2';

const HEALTH_PERMISSIONS = [
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_MINDFULNESS',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
];

// Expo's template and the libraries declare these for features that Morrow does not use.
// DETECT_SCREEN_CAPTURE must stay: without it, expo-screen-capture throws at launch on Android 14.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages, the install referrer and launcher badges, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

interface AppVariant {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  identifier: string;
  /** Relative to the Expo project that uses the config. */
  assetDirectory: string;
}

export function createAppConfig({ name, identifier, assetDirectory }: AppVariant): ExpoConfig {
  return withoutPushEntitlement({
    name,
    slug: 'morrow',
    version: '1.0.0',
    scheme: 'morrow',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: identifier,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: identifier,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
      },
      // A signed-out journal stays on the phone, so it must not be uploaded to Google Drive.
      allowBackup: false,
      // react-native-keyboard-controller expects `adjustResize`.
      softwareKeyboardLayoutMode: 'resize',
      permissions: HEALTH_PERMISSIONS,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      // Health Connect needs API level 26.
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Morrow uses Face ID to unlock your journal.' },
      ],
      'expo-secure-store',
      'expo-localization',
      'react-native-health-connect',
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthShareUsageDescription:
            'Morrow shows your sleep, steps, mindful minutes and daylight beside each day. They stay on this phone.',
          // App Store validation requires this text even from an app that writes nothing.
          NSHealthUpdateUsageDescription:
            'Morrow only reads your health data and never changes it.',
        },
      ],
    ],
  });
}

/** Reminders are local, but the expo-notifications plugin always adds the push entitlement. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

export default function getAppConfig(): ExpoConfig {
  return createAppConfig({
    name: 'Morrow',
    identifier: 'app.morrow.journal',
    assetDirectory: './assets',
  });
}
