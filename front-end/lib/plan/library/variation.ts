import { parseDate } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days between 1970-01-01 and `date`. */
export function getEpochDay(date: DateString): number {
  return parseDate(date).valueOf() / MILLISECONDS_PER_DAY;
}

/** Maps `seed` to an evenly distributed number in [0, 1): FNV-1a with MurmurHash3's finalizer. */
export function hashToFraction(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns `items` starting at `offset` modulo their length, wrapping around. */
export function rotateItems<Item>(items: readonly Item[], offset: number): Item[] {
  return items.map((_, index) => getCyclicItem(items, offset + index));
}

export function pickItem<Item>(items: readonly Item[], seed: string): Item {
  return getCyclicItem(items, Math.floor(hashToFraction(seed) * items.length));
}

/** Returns the first of the items that have the highest score. */
export function findMaxItem<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return getCyclicItem(items, scores.indexOf(Math.max(...scores)));
}

/** Picks a text that is not in `recentTexts` (newest first), or else the least recently used. */
export function pickUnusedText(texts: string[], recentTexts: string[], seed: string): string {
  const unusedTexts = texts.filter((text) => !recentTexts.includes(text));
  return unusedTexts.length > 0
    ? pickItem(unusedTexts, seed)
    : findMaxItem(texts, (text) => recentTexts.indexOf(text));
}
