export interface MoodPatternText {
  statements: string[];
  suggestions: string[];
}

/** `{period}` is "week" or "month". A sentence reports the recorded moods and never a cause. */
export const MOOD_PATTERN_TEXTS = {
  lowWeekday: {
    statements: [
      '{weekday}s tended to start lower than other days.',
      'Of all the days, {weekday}s usually began hardest.',
    ],
    suggestions: [
      'Ask less of {weekday}s, and set one thing up the night before so that they start softly.',
      'Give {weekday} mornings something to look forward to, however small.',
    ],
  },
  rising: {
    statements: [
      'Your mornings were lighter in the later part of the {period}.',
      'The {period} ended on better mornings than it began with.',
      'Your mood was higher late in the {period} than early on.',
    ],
    suggestions: [
      'Leave the first days of next {period} a little emptier, in case it starts slowly too.',
      'Note one thing about those later, lighter mornings that you could bring into the next ones.',
    ],
  },
  falling: {
    statements: [
      'Your lighter mornings came early in the {period}.',
      'Mornings were easier at the start of the {period} than towards the end.',
    ],
    suggestions: [
      'Keep an evening free late next {period}, around where this one dipped.',
      'Plan something restful for halfway through next {period}, before you need it.',
    ],
  },
  rebound: {
    statements: [
      '{day} began {mood}, and by the next morning you felt {nextMood}.',
      'After {aMood} start on {day}, you felt {nextMood} just a day later.',
    ],
    suggestions: [
      'When a morning is hard, reread {day} and the day after it. It lifted that time.',
      'Write down anything you remember about the evening of {day}. It may be useful on another hard day.',
    ],
  },
  weekend: {
    statements: [
      'Weekend mornings were lighter than weekday ones.',
      'You tended to feel better at the weekend than in the week.',
    ],
    suggestions: [
      'Borrow one small part of a weekend morning and try it on a weekday.',
      'Think of what you like about weekend mornings, and put ten minutes of it into a Wednesday.',
    ],
  },
  bestDay: {
    statements: [
      '{day} had the lightest start, when you felt {mood}.',
      'Your best morning was {day}, which you marked {mood}.',
    ],
    suggestions: [
      'Reread {day} and the evening before it, and see if there is anything you would like to repeat.',
    ],
  },
  constant: {
    statements: [
      'You felt {mood} at every check-in.',
      'Each time you checked in, the word was {mood}.',
    ],
    suggestions: [],
  },
  usual: {
    statements: [
      'Most of your mornings felt {mood}.',
      'More often than not, you started the day feeling {mood}.',
    ],
    suggestions: [],
  },
  range: {
    statements: [
      'Your mornings ran from {mood} to {highestMood}.',
      'Your mood moved between {mood} and {highestMood}.',
    ],
    suggestions: [],
  },
} satisfies Record<string, MoodPatternText>;

export type MoodPatternKind = keyof typeof MOOD_PATTERN_TEXTS;
