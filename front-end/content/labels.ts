import type { AnswerField, Area, Day, Mood, TaskOutcome } from '@/types/journal';

export const MOOD_LABELS: Record<Mood, string> = {
  1: 'Heavy',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Bright',
};

export const AREA_DESCRIPTIONS: Record<Area, string> = {
  Body: 'Move, eat, breathe',
  Mind: 'A quieter head',
  Work: 'Focus and finish',
  Home: 'Calmer rooms',
  People: 'Stay close',
  Money: 'Less to dread',
  Creativity: 'Make something',
  Rest: 'Slow down',
};

export const QUESTIONS: Record<AnswerField, string> = {
  moodNote: 'How are you, honestly?',
  planInput: "What's on your plate or mind today?",
  eveningHappened: 'What actually happened today?',
  eveningCarry: 'What do you want to carry into tomorrow?',
};

export const OUTCOME_LABELS: Record<TaskOutcome, string> = {
  open: 'Open',
  done: 'Done',
  not_happened: "Didn't happen",
};

export const DAY_STATE_LABELS: Record<Day['state'], string> = {
  morning_done: 'Under way',
  closed: 'Closed',
  lapsed: 'Lapsed',
};

export const MOOD_SUGGESTIONS = [
  'Tired',
  'Scattered',
  'Steady',
  'Busy',
  'Anxious',
  'Rested',
  'Lonely',
  'Hopeful',
];

export const NOT_MEDICAL_NOTICE =
  "Morrow is not medical. It doesn't diagnose, and it doesn't replace therapy or a specialist.";
