import { DAY_LINES_BY_MOOD, DAY_LINES_BY_TOPIC, QUIET_DAY_LINES } from '@/content/day-lines';
import { TOPIC_TERMS } from '@/content/topics';

import { getMoodLevel } from './mood-level';
import type { SelectionContext } from './select-tasks';
import { pickUnusedText } from './variation';

function listTopicLines({ mood, mentions }: SelectionContext): string[] {
  if (mood === 1) return [];
  return mentions
    .filter(({ topic }) => getMoodLevel(mood) !== 'low' || !TOPIC_TERMS[topic].isPositive)
    .flatMap(({ topic }) => DAY_LINES_BY_TOPIC[topic] ?? []);
}

export function selectDayLine(context: SelectionContext): string {
  const { mood, isQuiet, recentDays, date } = context;
  const recentLines = recentDays.map((day) => day.dayLine);
  if (isQuiet) return pickUnusedText(QUIET_DAY_LINES, recentLines, date);

  const topicLines = listTopicLines(context).filter((line) => !recentLines.includes(line));
  return pickUnusedText(
    topicLines.length > 0 ? topicLines : DAY_LINES_BY_MOOD[mood],
    recentLines,
    date,
  );
}
