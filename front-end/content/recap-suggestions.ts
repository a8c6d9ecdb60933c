import type { Area } from '@/types/journal';

/** Values for `{areaIdea}`. Each follows a period in which a task of that area was done. */
export const AREA_IDEAS: Record<Area, string[]> = {
  Body: [
    'Make the next thing for your body easy to start: leave your shoes by the door, or a glass by the tap.',
    'Choose one day to look after your body first, before any screen.',
    'Take the Body task you liked most and invite someone to do it with you.',
  ],
  Mind: [
    'Keep a pen and paper where you usually sit, so your mind has somewhere to put things.',
    'Give your mind the same five quiet minutes on three different days.',
    'Try a Mind task just before the busiest part of the day instead of after it.',
  ],
  Work: [
    "End each day's work by writing down the first step for the next.",
    'Choose one piece of work that matters and give it your first 15 minutes on two days.',
    'Do the Work task before you open any messages, just once, and see how it sits.',
  ],
  Home: [
    'Choose one surface at home to keep clear, and let the others be.',
    'Put on one song each evening and look after your home until it ends.',
    'Stay with one room at home for a while, so that the small things add up where you can see them.',
  ],
  People: [
    'Think of one person you would like to see more, and offer them a day and a time.',
    'When someone crosses your mind, send the line right then. People like the unplanned ones.',
    'Turn one message into a call or a walk, with one of the people you find easiest.',
  ],
  Money: [
    'Give money ten minutes on the same day each week, with a warm drink beside you.',
    'Choose one money job that would stay done, like a reminder or a cancellation, and do only that.',
    'Keep one note for money questions, so they can wait there instead of in your head.',
  ],
  Creativity: [
    'Leave whatever you make things with out on the table, so creativity takes no setting up.',
    'Pick one idea you liked and give your creativity ten more minutes with it.',
    'Keep what your creativity turns out in one place, however rough, and look through it on Sunday.',
  ],
  Rest: [
    'Put one rest in the diary before the days fill up, and treat it as taken.',
    'Try resting once before you are tired, instead of after.',
    'Choose one evening to wind down half an hour early and rest.',
  ],
};

/** `{carry}` is a quoted carry line, whose meaning is unknown here. */
export const CARRY_SUGGESTIONS = [
  'On {day} you wanted to carry this: {carry} See if it still fits next {period}.',
  'You left yourself a note on {day}: {carry} Read it again as the new {period} begins.',
];

/** For a period in which most moods were 1 or 2. */
export const LOW_PERIOD_SUGGESTIONS = [
  'Most of these mornings were hard. Let one small thing a day be plenty, and tell someone how it has been.',
  'Make next {period} a lighter one. Choose one thing to drop and one person to lean on.',
  'Low mornings are a lot to carry. Put rest first for a few days, and let someone you trust know how you are.',
];

/** For a period that has a flagged day. */
export const QUIET_SUGGESTIONS = [
  'Keep next {period} as light as you can, and think of one person you could talk to.',
  'Go gently into next {period}. If a day gets hard, Get support in Settings has people you can call.',
];

export const AREA_SUMMARIES = [
  'Across the month, your small things went to {areas}.',
  'In all, the month made room for {areas}.',
];

/** For when `{areas}` lists only the areas with the most done tasks. */
export const PARTIAL_AREA_SUMMARIES = [
  'Much of what you did went to {areas}.',
  'You often made room for {areas}.',
];
