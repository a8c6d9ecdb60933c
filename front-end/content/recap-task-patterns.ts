import type { Area } from '@/types/journal';

export interface TaskPatternText {
  /** One sentence each, short enough for a list preview and complete without the example. */
  headlines: string[];
  /**
   * One sentence each. `{action}` is one done task in the past tense, and `{actions}` is up to two
   * from the same area. The headline or the example names that area.
   */
  examples: string[];
  suggestions: string[];
}

/** Values for `{areaIntro}`. */
export const AREA_INTROS: Record<Area, string> = {
  Body: 'for your body',
  Mind: 'for your mind',
  Work: 'on the work side',
  Home: 'at home',
  People: 'when it came to people',
  Money: 'on the money side',
  Creativity: 'on the creative side',
  Rest: 'to get some rest',
};

const AREA_EXAMPLES = ['{areaIntro}, you {actions}.'];

/** `{period}` is "week" or "month". A sentence reports what happened and never why. */
export const TASK_PATTERN_TEXTS = {
  leadingArea: {
    headlines: [
      'You gave {area} the most attention this {period}.',
      'You did {count} {areaName} tasks, more than any other kind.',
      'You kept making time for {area} this {period}.',
    ],
    examples: ['Among other things, you {actions}.', 'Along the way, you {actions}.'],
    suggestions: ['{areaIdea}'],
  },
  lowMood: {
    headlines: [
      'You made time for {area}, even after a hard start.',
      'Even on a hard day, you found time for {area}.',
    ],
    examples: [
      'You felt {mood} on {day}, and you still {action}.',
      '{day} started {mood}, but you still {action}.',
    ],
    suggestions: [
      'Next time you wake up {mood}, pick the smallest task and do only that.',
      'On the next hard morning, start with {task}.',
    ],
  },
  lowMoodDays: {
    headlines: [
      'You got things done even on days that started hard.',
      'You had some hard mornings, and you still got things done.',
      'Even after hard mornings, you did some of what you planned.',
    ],
    examples: AREA_EXAMPLES,
    suggestions: [
      'On the next hard morning, pick the smallest task and do only that.',
      'On the next hard morning, start with {task}.',
    ],
  },
  shortTasks: {
    headlines: [
      'Quick tasks suited you this {period}.',
      'You did {count} things that needed five minutes or less.',
      'The quick tasks went best this {period}.',
    ],
    examples: AREA_EXAMPLES,
    suggestions: [
      'Try doing the shortest task straight after you check in.',
      'When a task looks long, set a timer for five minutes and stop when it rings.',
      'Try doing one quick task while the kettle boils.',
    ],
  },
  completeArea: {
    headlines: [
      'You did every {areaName} task you planned.',
      'Whenever a {areaName} task came up, you did it.',
      'You did all {count} of your {areaName} tasks.',
    ],
    examples: ['Along the way, you {actions}.', 'Among other things, you {actions}.'],
    suggestions: ['{areaIdea}'],
  },
  swappedTasks: {
    headlines: [
      'You swapped in a {areaName} task and got it done.',
      'You changed the plan and made time for {area}.',
    ],
    examples: ['That was {day}, when you {action}.'],
    suggestions: [
      "If a task doesn't appeal, swap it as soon as you see it.",
      "Each morning, swap the task you're least likely to do.",
    ],
  },
  fullDay: {
    headlines: [
      'You did all three things on {dayCount}.',
      'On {dayCount}, you did everything you planned.',
    ],
    examples: AREA_EXAMPLES,
    suggestions: ['When you read your plan, pick a time of day for each task.', '{areaIdea}'],
  },
  longTasks: {
    headlines: [
      'You made time for the longer tasks this {period}.',
      'The longer tasks suited you this {period}.',
    ],
    examples: AREA_EXAMPLES,
    suggestions: [
      'Try keeping 15 minutes free after lunch for the longest task.',
      'Try starting the day with the longest of your three tasks.',
    ],
  },
  repeatedTask: {
    headlines: [
      'You came back to the same {areaName} task this {period}.',
      'One {areaName} task got done more than once.',
    ],
    examples: ['On {dayCount}, you {action}.'],
    suggestions: [
      "Try {task} on a day when it isn't in your plan.",
      'Pick a regular time of day for {task}.',
    ],
  },
  firstTask: {
    headlines: [
      'You did the first task on your list every time.',
      'Whatever was top of your list, you did it.',
    ],
    examples: AREA_EXAMPLES,
    suggestions: [
      'When you check in, name the one thing you most want to get done.',
      "Try doing the second task straight after the first, while you're already going.",
    ],
  },
  everyDay: {
    headlines: [
      'You got something done every day you checked in.',
      'Every day you made a plan, you did something on it.',
    ],
    examples: AREA_EXAMPLES,
    suggestions: ['Each morning, pick one task to do before lunch.', '{areaIdea}'],
  },
  manyAreas: {
    headlines: ['You made time for {areas}.', 'This {period} you found time for {areas}.'],
    examples: ['On {day} you {action}.'],
    suggestions: ['Pick one day next {period} and give it to a single area.', '{areaIdea}'],
  },
  anyTask: {
    headlines: [
      'You made some time for {area} this {period}.',
      'You found a little time for {area} this {period}.',
    ],
    examples: ['On {day} you {action}.'],
    suggestions: ['{areaIdea}', "Each morning, pick just one task and decide when you'll do it."],
  },
} satisfies Record<string, TaskPatternText>;

export type TaskPatternKind = keyof typeof TASK_PATTERN_TEXTS;

/** For a period that has no task to quote. */
export const CHECK_IN_TEXT = {
  headlines: [
    'You took a moment to check in on {dayCount}.',
    'You checked in with yourself on {dayCount} this {period}.',
    'On {dayCount} this {period}, you stopped to ask how you were.',
  ],
  suggestions: [
    'Try doing the shortest task before you put your phone down.',
    'For a few days, choose just the one area you care about most.',
    'Pick one task and give it just one minute.',
  ],
};

/** A done task from another area than the first example. */
export const SECOND_EXAMPLES = ['And {areaIntro}, you {action}.', '{areaIntro}, you {action}.'];
