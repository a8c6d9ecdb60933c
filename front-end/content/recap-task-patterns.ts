export interface TaskPatternText {
  /** Short enough for a list preview, and complete without the example. */
  headlines: string[];
  /** Each names one done task: its `{action}` in the past tense, its `{area}` and its `{day}`. */
  examples: string[];
  suggestions: string[];
}

/** `{period}` is "week" or "month". A sentence reports what happened and never why. */
export const TASK_PATTERN_TEXTS = {
  leadingArea: {
    headlines: [
      'You made the most room for {area} this {period}.',
      'This {period} leaned towards {area}, with {count} things done there.',
      'More of your small things went to {area} than anywhere else.',
    ],
    examples: ['On {day}, for instance, you {action}.', 'That included {day}, when you {action}.'],
    suggestions: ['{areaIdea}'],
  },
  lowMood: {
    headlines: [
      'Something got done even when the day began hard.',
      'A hard start still left room for something small.',
      "You didn't wait to feel better before doing something.",
    ],
    examples: [
      'You felt {mood} on {day} and still made time for {area}: you {action}.',
      '{day} began {mood}, yet {area} got a moment when you {action}.',
    ],
    suggestions: [
      'Next time a day starts hard, try {task} again. You have done it on such a day before.',
      'If a day begins {mood} again, choose the smallest of the three and let that be the plan.',
    ],
  },
  shortTasks: {
    headlines: [
      'The short things fitted most easily into your days.',
      'Five minutes or less was your size this {period}.',
      'Quick things went best, and you did {count} of them.',
    ],
    examples: [
      'A few minutes went to {area} on {day}, when you {action}.',
      'On {day} you {action}, a quick one for {area}.',
    ],
    suggestions: [
      'Do the shortest task straight after you check in, before the day has other ideas.',
      'When a task looks long, give it five minutes and call that done.',
      'Tie one quick task to something you already do, like waiting for the kettle.',
    ],
  },
  completeArea: {
    headlines: [
      'Everything you planned for {area} happened.',
      'Whenever the plan had something for {area}, you did it.',
      'All {count} of the small things for {area} got done.',
    ],
    examples: ['That included {day}, when you {action}.', 'On {day}, for instance, you {action}.'],
    suggestions: ['{areaIdea}'],
  },
  swappedTasks: {
    headlines: [
      'You changed the plan to suit you, and then did it.',
      'The second choice was sometimes the right one.',
      'A swapped task turned into a done one.',
    ],
    examples: [
      'After a swap on {day} you {action}, and {area} got the time.',
      'On {day} you chose your own way to make time for {area}, and {action}.',
    ],
    suggestions: [
      "If a task doesn't fit, swap it early, while there's still plenty of day for the new one.",
      'Look at the other options even when a task seems fine. One of them may be more like you.',
    ],
  },
  fullDay: {
    headlines: [
      'All three small things happened on {dayCount}.',
      'On {dayCount}, the whole plan found its place.',
    ],
    examples: [
      '{day} was one, with time for {area} when you {action}.',
      'Part of {day} went to {area}, when you {action}.',
    ],
    suggestions: [
      'Reread {day} in your journal. If something about it can be repeated, borrow it for one day next {period}.',
      'Think back to when you fitted things in on {day}, and try the same times again.',
    ],
  },
  longTasks: {
    headlines: [
      'You found room for the longer things this {period}.',
      'You took to the longer tasks more than the quick ones.',
    ],
    examples: [
      'On {day} you set time aside for {area} and {action}.',
      'A proper stretch of {day} went to {area}, when you {action}.',
    ],
    suggestions: [
      'Pick a quarter of an hour that is usually free, and keep it for the longest task of the day.',
      'Choose one of the longer things you enjoyed and give it a regular day.',
    ],
  },
  repeatedTask: {
    headlines: [
      'One small thing became a regular this {period}.',
      'You found something worth doing more than once.',
    ],
    examples: [
      '{times} you made time for {area} in the same way: you {action}.',
      'On {dayCount} you {action}, each a little time for {area}.',
    ],
    suggestions: [
      "Try {task} on a day when it isn't in the plan, and see if it has become yours.",
      'Give {task} a fixed moment in the day, so that it needs no deciding.',
    ],
  },
  firstTask: {
    headlines: [
      'The first thing on the list happened every time.',
      'Whatever came first in the plan got done, every day you checked in.',
    ],
    examples: [
      'On {day} that meant time for {area}: you {action}.',
      '{day} led with {area}, and you {action}.',
    ],
    suggestions: [
      'Name what matters most when you check in, and keep treating the other two tasks as extras.',
      'Try doing the second task straight after the first, while you are already moving.',
    ],
  },
  everyDay: {
    headlines: [
      'Every day you checked in, something got done.',
      'Each check-in turned into at least one real thing.',
    ],
    examples: [
      'On {day} you made time for {area} and {action}.',
      'A little of {day} went to {area}, when you {action}.',
    ],
    suggestions: [
      'Keep one thing a day as the measure. Anything after that is extra.',
      '{areaIdea}',
    ],
  },
  manyAreas: {
    headlines: [
      'You spread your time across {areas}.',
      'The {period} had something in it for {areas}.',
    ],
    examples: ['On {day} you {action}.'],
    suggestions: [
      'Try one day with a single area, and see how it feels to stay in one place.',
      '{areaIdea}',
    ],
  },
  anyTask: {
    headlines: [
      'You made some time for {area} this {period}.',
      'A little of this {period} went to {area}.',
    ],
    examples: ['On {day} you {action}.'],
    suggestions: [
      '{areaIdea}',
      'Choose just one of the three each day, and decide when it will happen.',
    ],
  },
} satisfies Record<string, TaskPatternText>;

export type TaskPatternKind = keyof typeof TASK_PATTERN_TEXTS;

/** For a period that has no task to quote. */
export const CHECK_IN_TEXT = {
  headlines: [
    'You stopped on {dayCount} to say how things really were.',
    'You checked in on {dayCount}, and that is its own small thing.',
    'On {dayCount} this {period}, you took a moment to ask how you were.',
  ],
  suggestions: [
    'Pick only the shortest of the three tasks, and do it before you put the phone down.',
    "Try choosing a single area for a few days, and swap any task that doesn't sound like you.",
    'Let the first minute of a task count as doing it.',
  ],
};

/** A second done task of a week, from another area and day than the first. */
export const SECOND_EXAMPLES = [
  '{day} had room for {area} too: you {action}.',
  'You also {action} on {day}.',
  'On {day} you turned to {area} and {action}.',
];
