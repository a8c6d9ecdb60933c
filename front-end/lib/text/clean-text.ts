// With the `u` flag, the surrogate range matches only a surrogate that has no pair.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Trims `text` and removes the characters that SQLite or PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}
