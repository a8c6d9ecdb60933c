import type { MoodLevel } from '@/content/reflections';
import type { Mood } from '@/types/journal';

export function getMoodLevel(mood: Mood): MoodLevel {
  if (mood <= 2) return 'low';
  return mood === 3 ? 'okay' : 'high';
}
