import type { MentionKind } from './topics/topic-terms';

/**
 * The first sentence of a matched task's reason, which names the topic and the mood. `low` is for
 * mood 1 and 2. A template must be true whether its topic is past or future, singular or plural.
 */
export const MENTION_TEMPLATES: Record<MentionKind, { low: string[]; other: string[] }> = {
  feeling: {
    low: [
      '{mood}, and {topic} too.',
      "You're feeling {mood} and {topic}.",
      '{topic}, and feeling {mood} with it.',
    ],
    other: [
      '{mood}, but {topic}.',
      'You can feel {mood} and still be {topic}.',
      '{topic}, though {mood} on the whole.',
    ],
  },
  positiveFeeling: {
    low: ['{mood}, but {topic} too.', 'You feel {mood}, though also {topic}.'],
    other: [
      '{mood}, and {topic} too.',
      "You're feeling {mood} and {topic}.",
      "It's nice to feel {mood} and {topic}.",
    ],
  },
  poorNight: {
    low: ['No wonder you feel {mood} after {topic}.', '{aMood} day is harder after {topic}.'],
    other: ['You feel {mood}, even after {topic}.', 'Even {aMood} day is long after {topic}.'],
  },
  goodNight: {
    low: ['You feel {mood}, even after {topic}.', '{mood} days come, even after {topic}.'],
    other: ["You're feeling {mood} after {topic}.", "It's {aMood} start after {topic}."],
  },
  ailment: {
    low: ['You feel {mood}, and you have {topic} too.', '{aMood} day is harder with {topic}.'],
    other: ['You feel {mood}, even with {topic}.', 'Even {aMood} day is harder with {topic}.'],
  },
  concern: {
    low: [
      '{topic} can be a lot on {aMood} day.',
      'You feel {mood}, with {topic} to think about.',
      'Feeling {mood}, and thinking about {topic}.',
    ],
    other: [
      "{topic} needn't take over {aMood} day.",
      'You feel {mood}, with {topic} to think about.',
      'Even on {aMood} day, {topic} can nag at you.',
      '{mood}, and thinking about {topic}.',
    ],
  },
  person: {
    low: [
      'You feel {mood}, with {topic} in your thoughts.',
      'Feeling {mood}, and thinking of {topic}.',
    ],
    other: [
      '{aMood} day has room for {topic}.',
      'You feel {mood}, with {topic} in your thoughts.',
      'Feeling {mood}, and thinking of {topic}.',
    ],
  },
  dependent: {
    low: [
      '{aMood} day is harder with {topic} to think of.',
      'You feel {mood}, with {topic} to think of.',
    ],
    other: [
      'Even {aMood} day can be a full one with {topic}.',
      'You feel {mood}, with {topic} to think of.',
    ],
  },
  pastime: {
    low: ['You feel {mood}, with {topic} in mind.', 'Even {aMood} day has room for {topic}.'],
    other: [
      '{aMood} day has room for {topic}.',
      'You feel {mood}, with {topic} in mind.',
      'Feeling {mood}, and thinking about {topic}.',
    ],
  },
};

/** For a flagged morning. The mood is reported as the user's answer, since it may not be true. */
export const QUIET_REASONS = [
  'You marked today as {mood}. This is one small thing for {area}, and it can wait.',
  'For {area}, only if you want it. You said {mood}, and nothing is owed today.',
  'You said {mood}, and you can go as slowly as you need. This one is for {area}.',
  "A moment for {area} is plenty, whether today stays {mood} or doesn't.",
  'Something small for {area}, with no hurry. You said {mood}, and any pace is fine.',
  'You put today down as {mood}. Try this for {area}, or leave it for now.',
  'Even part of this is enough for {area}. You said {mood}, and you can take it gently.',
];
