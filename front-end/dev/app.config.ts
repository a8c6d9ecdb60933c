// Lets Node load the TypeScript config that this file extends.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function getAppConfig(): ExpoConfig {
  return {
    // A separate identifier installs it beside the release build, with a journal of its own.
    ...createAppConfig({
      name: 'Morrow Dev',
      identifier: 'app.morrow.journal.dev',
      assetDirectory: '../assets',
    }),
    platforms: ['ios', 'android', 'web'],
  };
}
