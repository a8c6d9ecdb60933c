import type { SkyPhase } from '@/constants/theme';
import type { DateString } from '@/types/journal';

import { formatWeekday, getDayDifference, parseDate } from './dates';
import { DAY_START_HOUR } from './journal-date';
import type { MorningContext } from './today-overview';

export function getSkyPhase(hour: number): SkyPhase {
  if (hour < DAY_START_HOUR || hour >= 21) return 'night';
  if (hour < 9) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}

export function getSalutation(hour: number, visit: MorningContext['visit']): string {
  if (hour < DAY_START_HOUR) return "It's late.";
  if (visit === 'after_time_away') return 'Welcome back.';
  if (hour < 12) return 'Good morning.';
  return hour < 17 ? 'Good afternoon.' : 'Good evening.';
}

/** The line below the salutation on a Today that has not started. */
export function getInvitation(hour: number, visit: MorningContext['visit']): string {
  if (hour < DAY_START_HOUR) return 'Rest if you can.';
  if (visit === 'after_time_away') return 'Start from here.';
  return hour < 17 ? 'Today is unwritten.' : "There's still time.";
}

/** Names a past date: `Monday` within a week, then `4 January`, with the year if it differs. */
export function formatPastDate(date: DateString, journalDate: DateString): string {
  if (getDayDifference(journalDate, date) < 7) return formatWeekday(date);
  const isSameYear = parseDate(date).isSame(parseDate(journalDate), 'year');
  return parseDate(date).format(isSameYear ? 'D MMMM' : 'D MMMM YYYY');
}

/** The first message of the morning conversation. */
export function buildMorningGreeting(
  { visit, carryLine }: MorningContext,
  journalDate: DateString,
  hour: number,
): string {
  const salutation = getSalutation(hour, visit);
  if (carryLine) {
    return `${salutation} On ${formatPastDate(carryLine.date, journalDate)} you wrote: “${carryLine.text}”`;
  }
  return visit === 'first'
    ? `${salutation} Two questions, and no wrong answers.`
    : `${salutation} Take a breath, and start wherever you are.`;
}
