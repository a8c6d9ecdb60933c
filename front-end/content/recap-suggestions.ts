import type { Area } from '@/types/journal';

/** Values for `{areaIdea}`. Each follows a period in which a task of that area was done. */
export const AREA_IDEAS: Record<Area, string[]> = {
  Body: [
    'Put a glass of water by your bed, ready for the morning.',
    'One morning, have a stretch before you look at your phone.',
    'Ask someone to join you for ten minutes of fresh air.',
  ],
  Mind: [
    'Keep a pen and paper by your bed for whatever is on your mind.',
    'Take five quiet minutes after lunch, with your phone in another room.',
    'Try a few slow breaths just before the busiest part of your day.',
  ],
  Work: [
    "Before you stop work, write down tomorrow's first step.",
    'One morning, give your first 15 minutes to the job that matters most.',
    'Try doing your Work task before you open any messages.',
  ],
  Home: [
    'Pick one surface at home and clear it each evening.',
    'Put on one song in the evening and tidy until it ends.',
    'Pick one room and do your next few Home tasks there.',
  ],
  People: [
    "Think of someone you'd like to see, and suggest a day.",
    'Next time someone crosses your mind, message them right then.',
    "Ring one person you'd usually text.",
  ],
  Money: [
    'Set aside ten minutes on Sunday to look over what you spent.',
    "Set a reminder for the next bill that's due.",
    'Start one note on your phone for money questions as they come up.',
  ],
  Creativity: [
    'Leave a pen and paper out where you usually sit.',
    'Go back to one idea you liked and give it ten more minutes.',
    'Keep whatever you make in one place, however rough it is.',
  ],
  Rest: [
    'Put half an hour of rest in your diary before it fills up.',
    "Take a ten-minute break one afternoon, before you're tired.",
    'Pick one evening to wind down half an hour early.',
  ],
};

/** `{carry}` is a quoted carry line, whose meaning is unknown here. */
export const CARRY_SUGGESTIONS = [
  'On {day} you wrote: {carry} Read that again before you plan next {period}.',
  'You left yourself a note on {day}: {carry} Read it again on Monday morning.',
];

/** For a period in which most moods were 1 or 2. */
export const LOW_PERIOD_SUGGESTIONS = [
  "Mornings have been hard lately. Tell someone you trust how it's been.",
  'This looks like a hard {period}. Ask one person for a hand with something small.',
  "You've had some hard days. Ring someone who's easy to talk to.",
];

/** For a period that has a quiet day. */
export const QUIET_SUGGESTIONS = [
  'Go gently next {period}. Make time to talk to someone you trust.',
  'Go gently next {period}. If a day gets hard, Get support in Settings has people you can call.',
];

export const AREA_SUMMARIES = [
  'Over the month, you made time for {areas}.',
  'All in all, you found time for {areas}.',
];

/** For when `{areas}` lists only the areas with the most done tasks. */
export const PARTIAL_AREA_SUMMARIES = [
  'You gave a lot of your attention to {areas}.',
  'Much of your attention went to {areas}.',
];
