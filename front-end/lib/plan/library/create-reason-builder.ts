import {
  AREA_PHRASES,
  FEELING_TEMPLATES,
  MOOD_TEMPLATES,
  QUIET_TEMPLATES,
  SHORT_TEMPLATES,
  SUBJECT_TEMPLATES,
} from '@/content/reasons';
import { TOPIC_TERMS } from '@/content/topics';
import type { Mood } from '@/types/journal';

import type { Mention } from './find-mentions';
import { getMoodLevel } from './mood-level';
import type { SelectedTask } from './select-tasks';
import { fillTemplate, getMoodValues } from './template';
import { getCyclicItem, rotateItems } from './variation';

/** Two lines on a task card. */
export const MAX_REASON_LENGTH = 95;

interface ReasonContext {
  mood: Mood;
  isQuiet: boolean;
  epochDay: number;
}

function formatTopic({ kind, label, topic }: Mention, mood: Mood): string {
  if (kind === 'subject') return label;
  const isPositiveMood = getMoodLevel(mood) !== 'low';
  const isPositiveFeeling = TOPIC_TERMS[topic].isPositive ?? false;
  return `${getMoodValues(mood).mood} ${isPositiveMood === isPositiveFeeling ? 'and' : 'but'} ${label}`;
}

function getTemplates({ mood, isQuiet }: ReasonContext, mention: Mention | undefined): string[] {
  if (isQuiet) return QUIET_TEMPLATES;
  if (!mention) return MOOD_TEMPLATES[mood];
  return mention.kind === 'feeling' ? FEELING_TEMPLATES : SUBJECT_TEMPLATES;
}

function hasRepeatedWord(text: string): boolean {
  const words = text.toLowerCase().match(/\b(?:[a-z]{4,}|day|one)\b/g) ?? [];
  return new Set(words).size < words.length;
}

function moveUsedToEnd(items: string[], usedItems: Set<string>): string[] {
  return [
    ...items.filter((item) => !usedItems.has(item)),
    ...items.filter((item) => usedItems.has(item)),
  ];
}

/** Returns a function that builds one plan's reasons, preferring wording that it has not used. */
export function createReasonBuilder(context: ReasonContext): (selected: SelectedTask) => string {
  const { mood, epochDay } = context;
  const moodValues = getMoodValues(mood);
  const usedWording = new Set<string>();

  return function buildReason({ task, area, mention }) {
    // Three reasons are visible per day, so the next day starts three templates later.
    const templates = moveUsedToEnd(
      rotateItems(getTemplates(context, mention), epochDay * 3),
      usedWording,
    );
    const phrases = moveUsedToEnd(
      rotateItems(AREA_PHRASES[area], epochDay + task.text.length),
      usedWording,
    );
    const benefits = rotateItems(task.benefits, epochDay);
    const values = { ...moodValues, topic: mention ? formatTopic(mention, mood) : '' };

    for (const template of templates) {
      for (const phrase of phrases) {
        for (const benefit of benefits) {
          const reason = fillTemplate(template, { ...values, area: phrase, benefit });
          if (reason.length > MAX_REASON_LENGTH || hasRepeatedWord(reason)) continue;
          usedWording.add(template).add(phrase);
          return reason;
        }
      }
    }
    return fillTemplate(SHORT_TEMPLATES[mention?.kind ?? 'mood'], {
      ...values,
      area: getCyclicItem(phrases, 0),
    });
  };
}
