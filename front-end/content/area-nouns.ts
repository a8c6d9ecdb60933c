import type { Area } from '@/types/journal';

/** An area as the object of a preposition: "time for your body". */
export const AREA_NOUNS: Record<Area, string> = {
  Body: 'your body',
  Mind: 'your mind',
  Work: 'work',
  Home: 'your home',
  People: 'other people',
  Money: 'money matters',
  Creativity: 'creativity',
  Rest: 'rest',
};
