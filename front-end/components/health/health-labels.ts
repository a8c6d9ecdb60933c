import { Platform } from 'react-native';

import type { IconName } from '@/components/base/icon';
import type { HealthSignal } from '@/types/health';

export const HEALTH_APP_NAME = Platform.OS === 'android' ? 'Health Connect' : 'Apple Health';

export const SIGNAL_LABELS: Record<HealthSignal, string> = {
  sleepMinutes: 'Sleep',
  steps: 'Steps',
  mindfulMinutes: 'Mindful',
  daylightMinutes: 'Daylight',
};

export const SIGNAL_ICONS: Record<HealthSignal, IconName> = {
  sleepMinutes: 'moon',
  steps: 'activity',
  mindfulMinutes: 'wind',
  daylightMinutes: 'sun',
};
