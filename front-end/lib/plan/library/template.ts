import { MOOD_LABELS } from '@/content/labels';
import type { Mood } from '@/types/journal';

export type TemplateValues = Record<string, string | number>;

/** Replaces each `{name}` with its value, and capitalizes a value that starts a sentence. */
export function fillTemplate(template: string, values: TemplateValues): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string, offset: number) => {
    const value = values[name]?.toString();
    if (value === undefined) throw new Error(`values has no "${name}" for template "${template}"`);
    const startsSentence = /(^|[.?] )“?$/.test(template.slice(0, offset));
    return startsSentence ? value.charAt(0).toUpperCase() + value.slice(1) : value;
  });
}

/** Returns the values of the `{mood}` and `{aMood}` placeholders: `okay` and `an okay`. */
export function getMoodValues(mood: Mood): { mood: string; aMood: string } {
  const word = MOOD_LABELS[mood].toLowerCase();
  return { mood: word, aMood: `${/^[aeiou]/.test(word) ? 'an' : 'a'} ${word}` };
}
