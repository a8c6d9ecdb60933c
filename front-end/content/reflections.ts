export type MoodLevel = 'low' | 'okay' | 'high';

/**
 * Indexed by mood level, then by the number of done tasks (0 to 3).
 * A reflection may state only the morning's mood and the number of done tasks, since nothing else
 * is known about the day. `{mood}` is the mood word; `{aMood}` adds its article.
 */
export const REFLECTIONS: Record<MoodLevel, string[][]> = {
  low: [
    [
      'The day felt {mood}, and you still came back to close it.',
      '{aMood} day asks enough without a list.',
      'You felt {mood} and said so, and that is enough.',
      'Nothing more is needed from {aMood} day.',
      'The small things can wait, and you can rest.',
    ],
    [
      'You felt {mood} and still did one small thing.',
      'One thing on {aMood} day weighs more than it looks.',
      '{aMood} start, and one thing done all the same.',
      'You found room for one thing, even feeling {mood}.',
      'One small thing was the right size for today.',
    ],
    [
      'You felt {mood} and still did two small things.',
      'Two things happened, even from {aMood} start.',
      'The day began {mood}, and two things still got done.',
      'Two small things is a lot to lift on {aMood} day.',
      '{aMood} start was not the whole story.',
    ],
    [
      'You felt {mood} and did all three anyway.',
      'Three small things on {aMood} day, and now rest.',
      'The day began {mood}, and you met it piece by piece.',
      'All three happened without waiting for a better mood.',
      'It was {aMood} start, and all three still happened.',
    ],
  ],
  okay: [
    [
      'The day went its own way, and days are allowed to.',
      'The list can wait, and the day still counts.',
      'You opened the day and closed it, and that will do.',
      'Not every day fits the plan made for it.',
      'Today is written down, and nothing is owed.',
    ],
    [
      'One small thing found its place in the day.',
      'An okay start, one thing done, and a place to stop.',
      'You picked one thing and it happened.',
      'One thing is different because you did it.',
      'The day had room for one, and you used it.',
    ],
    [
      'Two small things gave an okay day some shape.',
      'You started okay and moved two things along.',
      'Two things done, and the rest of the day was yours.',
      'A middling start turned into two things done.',
      'Two small things are done, and the day can be too.',
    ],
    [
      'Okay turned out to be enough for all three.',
      'Three small things, one after another, made a day.',
      'Today, the three things you planned all happened.',
      'An ordinary start, and all three found a place.',
      'All three are done, with nothing left to hold.',
    ],
  ],
  high: [
    [
      '{aMood} start needs nothing to show for it.',
      'You felt {mood}, and the day took its own route.',
      'The list can wait, and the {mood} start still counts.',
      'Feeling {mood} was worth writing down by itself.',
      'Some {mood} days are not for lists.',
    ],
    [
      '{aMood} start, and one small thing to keep from it.',
      'You felt {mood} and made time for one thing.',
      'One thing done left room for the rest of the day.',
      'The day began {mood}, and one small thing got done.',
      'One small thing came out of {aMood} start.',
    ],
    [
      'You turned {aMood} start into two small things.',
      'You felt {mood} and made time for two things.',
      'The day began {mood}, and two things came of it.',
      '{aMood} start and two things done is a day to keep.',
      'You felt {mood}, and two things are further along.',
    ],
    [
      '{aMood} start, three small things, and a day to put down.',
      'You felt {mood} and saw all three through.',
      'The mood and the plan went the same way today.',
      '{aMood} start carried through to all three.',
      'Keep this one: {aMood} start and all three done.',
    ],
  ],
};

/** For a day whose done tasks all belong to one area. `{area}` is the area's name. */
export const SINGLE_AREA_REFLECTIONS = [
  'You felt {mood} and made some time for {area}.',
  '{aMood} start, and a little of the day went to {area}.',
];

/** For a day that has a done task and a higher mood than a low-mood previous date. */
export const HIGHER_MOOD_REFLECTIONS = [
  'Today began lighter than yesterday, and you used it.',
  'A better start than yesterday, with something done too.',
];

/** For a day that has a carry line. */
export const CARRY_REFLECTIONS = [
  "You've chosen what to carry, so the rest can stay here.",
  'Tomorrow has its note, and today can be put down.',
];

export const QUIET_REFLECTIONS = [
  'Nothing more is asked of you tonight.',
  "You don't have to hold all of this alone tonight.",
  'Be as gentle with yourself as you can tonight.',
  'You came back to check in, and that matters.',
  'If tonight is hard, let someone be there with you.',
  'Go gently tonight, and reach for someone if you need to.',
];
