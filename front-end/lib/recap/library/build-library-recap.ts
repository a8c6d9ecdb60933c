import { TextLimits } from '@/constants/limits';
import { MOOD_PATTERN_TEXTS } from '@/content/recap-mood-patterns';
import {
  CARRY_SUGGESTIONS,
  LOW_PERIOD_SUGGESTIONS,
  QUIET_SUGGESTIONS,
} from '@/content/recap-suggestions';
import { getMoodLevel } from '@/lib/plan/library/mood-level';
import { getCyclicItem } from '@/lib/plan/library/variation';
import { countCodePoints } from '@/lib/text/text-length';
import type { Day, Recap, RecapKind } from '@/types/journal';

import { describeTasks, type TaskDescription } from './describe-tasks';
import { findMoodPatterns, summarizeMoods, type MoodPattern } from './find-mood-patterns';
import { fillVariant, formatDay, quoteSentence } from './format-values';
import { buildPeriod, type Period } from './period';

const MAX_SENTENCE_COUNT = { week: 3, month: 5 };
const QUOTABLE_CARRY_LINE = /^.{12,100}$/u;
// Seven entries, so that a source does not always coincide with the same pattern or variant.
const SUGGESTION_SOURCES = ['task', 'mood', 'task', 'carry', 'task', 'mood', 'mood'] as const;

function hasQuietDay({ days, quotableDays }: Period): boolean {
  return quotableDays.length < days.length;
}

function selectMoodPattern(
  period: Period,
  { sentences, namedDate }: TaskDescription,
): MoodPattern | undefined {
  // Any account of these moods would either mention the flagged day or gloss over it.
  if (hasQuietDay(period)) return undefined;
  // The mood sentence is last, so its date must be after `namedDate` to keep chronological order.
  const pattern = findMoodPatterns(period).find(
    ({ date }) => !date || !namedDate || date > namedDate,
  );
  const needsSummary = sentences.length < MAX_SENTENCE_COUNT[period.kind];
  return pattern ?? (needsSummary ? summarizeMoods(period) : undefined);
}

function buildMoodSuggestion(pattern: MoodPattern | undefined, period: Period): string | null {
  if (!pattern) return null;
  const { suggestions } = MOOD_PATTERN_TEXTS[pattern.kind];
  return suggestions.length > 0 ? fillVariant(suggestions, period, pattern.values) : null;
}

function buildCarrySuggestion(period: Period): string | null {
  const day = period.quotableDays
    .filter(({ eveningCarry }) => QUOTABLE_CARRY_LINE.test(eveningCarry))
    .at(-1);
  if (!day) return null;
  return fillVariant(CARRY_SUGGESTIONS, period, {
    carry: quoteSentence(day.eveningCarry),
    day: formatDay(day.date, period.kind),
  });
}

function selectSuggestion(
  period: Period,
  taskSuggestion: string,
  moodPattern: MoodPattern | undefined,
): string {
  if (hasQuietDay(period)) return fillVariant(QUIET_SUGGESTIONS, period);
  const lowDays = period.days.filter(({ mood }) => getMoodLevel(mood) === 'low');
  if (lowDays.length > period.days.length / 2) return fillVariant(LOW_PERIOD_SUGGESTIONS, period);

  const source = getCyclicItem(SUGGESTION_SOURCES, period.index);
  if (source === 'mood') return buildMoodSuggestion(moodPattern, period) ?? taskSuggestion;
  return source === 'carry' ? (buildCarrySuggestion(period) ?? taskSuggestion) : taskSuggestion;
}

/** Joins the sentences in order, omitting any that would exceed `TextLimits.recapWorked`. */
function joinWithinLimit(sentences: string[]): string {
  return sentences.reduce((text, sentence) => {
    const extendedText = `${text} ${sentence}`;
    return countCodePoints(extendedText) <= TextLimits.recapWorked ? extendedText : text;
  });
}

/** `days` are the period's check-ins in ascending date order, with lapse applied. */
export function buildLibraryRecap({
  kind,
  days,
}: {
  kind: RecapKind;
  days: Day[];
}): Pick<Recap, 'worked' | 'suggestion'> {
  const period = buildPeriod(kind, days);
  const description = describeTasks(period);
  const moodPattern = selectMoodPattern(period, description);
  const moodSentences = moodPattern
    ? [fillVariant(MOOD_PATTERN_TEXTS[moodPattern.kind].statements, period, moodPattern.values)]
    : [];
  const taskSentences = description.sentences.slice(
    0,
    MAX_SENTENCE_COUNT[kind] - moodSentences.length,
  );
  return {
    worked: joinWithinLimit([...taskSentences, ...moodSentences]),
    suggestion: selectSuggestion(period, description.suggestion, moodPattern),
  };
}
