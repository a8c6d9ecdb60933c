import { Platform } from 'react-native';

import { createHealthReader } from '@/lib/health/samples/create-health-reader';

import { systemClock } from '../system-clock';
import { healthConnectSource } from './health-connect-source';
import { healthKitSource } from './healthkit-source';

export const nativeHealthReader = createHealthReader(
  Platform.OS === 'ios' ? healthKitSource : healthConnectSource,
  systemClock,
);
