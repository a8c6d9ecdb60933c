import type { RecapKind } from '@/types/journal';

export const NOT_ENOUGH_DAYS = 'Not enough days yet';

export const THRESHOLD_NOTES: Record<RecapKind, string> = {
  week: 'Any week with two check-ins gets a recap.',
  month: 'Any month with four check-ins gets a look back.',
};

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
