export interface MoodPatternText {
  /** One sentence each. */
  statements: string[];
  suggestions: string[];
}

/** `{period}` is "week" or "month". A sentence reports the recorded moods and never a cause. */
export const MOOD_PATTERN_TEXTS = {
  lowWeekday: {
    statements: [
      '{weekday}s tended to be your hardest mornings.',
      'You tended to feel lowest on {weekday}s.',
    ],
    suggestions: [
      'Make {weekday}s easier by getting your things ready the night before.',
      'Plan a breakfast you really like for {weekday}s.',
    ],
  },
  rising: {
    statements: [
      'Your mornings got better later in the {period}.',
      'You ended the {period} feeling better than you started it.',
      'Your mood picked up later in the {period}.',
    ],
    suggestions: [
      'The start of the {period} was the harder part. Try keeping next Monday evening free.',
      'The {period} started harder than it ended. Plan something you enjoy for next Monday.',
    ],
  },
  falling: {
    statements: [
      'You felt best early in the {period}.',
      'Mornings were easier at the start of the {period} than at the end.',
    ],
    suggestions: [
      'Keep one evening free towards the end of next {period}.',
      'Plan an early night for the middle of next {period}.',
    ],
  },
  rebound: {
    statements: [
      'You felt {mood} on {day}, but {nextMood} by the next morning.',
      '{day} started {mood}, but the next morning you felt {nextMood}.',
    ],
    suggestions: [
      'Next time a morning feels {mood}, save any big decision for the day after.',
      'When a day starts {mood}, move one job to tomorrow.',
    ],
  },
  weekend: {
    statements: [
      'Your mornings were better at the weekend.',
      'You tended to feel better at the weekend.',
    ],
    suggestions: [
      'Pick one thing you like about weekend mornings and do it on a Wednesday.',
      'Try a slow, weekend-style breakfast on one weekday.',
    ],
  },
  bestDay: {
    statements: ['Your best morning was {day}.', 'You felt your best on {day}.'],
    suggestions: [
      'Think back to the evening before your best morning, and try one like it next {period}.',
    ],
  },
  constant: {
    statements: ['You felt {mood} each time you checked in.', 'You felt {mood} at every check-in.'],
    suggestions: [],
  },
  usual: {
    statements: ['Most mornings, you felt {mood}.', 'You usually started the day feeling {mood}.'],
    suggestions: [],
  },
  range: {
    statements: [
      'Your mornings ranged from {mood} to {highestMood}.',
      'You felt anywhere from {mood} to {highestMood}.',
    ],
    suggestions: [],
  },
} satisfies Record<string, MoodPatternText>;

export type MoodPatternKind = keyof typeof MOOD_PATTERN_TEXTS;
