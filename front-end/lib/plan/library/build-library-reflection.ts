import { AREA_NOUNS } from '@/content/area-nouns';
import {
  CARRY_REFLECTIONS,
  HIGHER_MOOD_REFLECTIONS,
  QUIET_REFLECTIONS,
  REFLECTIONS,
  SINGLE_AREA_REFLECTIONS,
} from '@/content/reflections';
import { addDays } from '@/lib/day/dates';
import type { Day } from '@/types/journal';

import { isQuietDay } from './is-quiet-day';
import { getMoodLevel } from './mood-level';
import { fillTemplate, getMoodValues } from './template';
import { getCyclicItem, pickUnusedText } from './variation';

function hasHigherMoodThanYesterday(day: Day, previousDay: Day | undefined): boolean {
  return (
    previousDay?.date === addDays(day.date, -1) &&
    !previousDay.safetyFlag &&
    getMoodLevel(previousDay.mood) === 'low' &&
    previousDay.mood < day.mood
  );
}

function listReflections(day: Day, previousDay: Day | undefined): string[] {
  const doneAreas = day.tasks.filter((task) => task.outcome === 'done').map((task) => task.area);
  const [firstArea] = doneAreas;
  const templates = [...getCyclicItem(REFLECTIONS[getMoodLevel(day.mood)], doneAreas.length)];
  if (new Set(doneAreas).size === 1) templates.push(...SINGLE_AREA_REFLECTIONS);
  if (firstArea && hasHigherMoodThanYesterday(day, previousDay))
    templates.push(...HIGHER_MOOD_REFLECTIONS);
  if (day.eveningCarry !== '') templates.push(...CARRY_REFLECTIONS);

  const values = { ...getMoodValues(day.mood), area: firstArea ? AREA_NOUNS[firstArea] : '' };
  return templates.map((template) => fillTemplate(template, values));
}

/** Returns one sentence that is true of `day`. `recentDays` are earlier days, newest first. */
export function buildLibraryReflection(day: Day, recentDays: Day[]): string {
  const reflections = isQuietDay(day) ? QUIET_REFLECTIONS : listReflections(day, recentDays[0]);
  const recentReflections = recentDays.map((recentDay) => recentDay.reflection);
  return pickUnusedText(reflections, recentReflections, day.date);
}
