import { ANSWER_FIELDS, type Day } from '@/types/journal';

import { mentionsBereavement } from './find-mentions';

/** Whether `day` must get no upbeat wording and never be quoted. */
export function isQuietDay(day: Day): boolean {
  return day.safetyFlag || ANSWER_FIELDS.some((field) => mentionsBereavement(day[field]));
}
