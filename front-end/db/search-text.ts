import { ANSWER_FIELDS, type Day } from '@/types/journal';

/** Characters that Unicode decomposition leaves unchanged, with the spelling that people type. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');
const DIACRITICS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|\ufe0f/g;

/** Folds case, accents and typographic quotes. A change here needs a `search_text` migration. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITICS_AND_VARIATION_SELECTORS, '')
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}

export function listSearchableTexts(day: Day): string[] {
  return [
    day.dayLine,
    ...ANSWER_FIELDS.map((field) => day[field]),
    ...day.tasks.map((task) => task.text),
    day.reflection,
  ];
}

export function buildSearchText(day: Day): string {
  return normalizeSearchText(listSearchableTexts(day).join('\n'));
}
