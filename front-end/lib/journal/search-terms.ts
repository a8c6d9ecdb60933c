import { normalizeSearchText } from '@/db/search-text';
import { cleanText } from '@/lib/text/clean-text';

export const MAX_SEARCH_LENGTH = 100;

/** Splits `query` at whitespace into distinct normalized terms. No character is an operator. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(cleanText(query)).split(/\s+/).filter(Boolean);
  return [...new Set(terms)];
}

export function containsTerm(text: string, term: string): boolean {
  return normalizeSearchText(text).includes(term);
}
