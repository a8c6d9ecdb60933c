import type { Area, Mood } from '@/types/journal';

/** Values for `{area}`. Each names its area and is true of every task in that area. */
export const AREA_PHRASES: Record<Area, string[]> = {
  Body: [
    'care for your body',
    'a nod to your body',
    'a favour to your body',
    'time for your body',
    'a bit of body care',
  ],
  Mind: [
    'room for your mind',
    'a pause for your mind',
    'care for your mind',
    'a moment for your mind',
    'a favour to your mind',
  ],
  Work: [
    'a way into work',
    'one step at work',
    'a foothold in work',
    'a hand with work',
    'a nudge for work',
  ],
  Home: [
    'one thing at home',
    'a bit of home care',
    'a small job at home',
    'a favour to your home',
    'some care for home',
  ],
  People: [
    'time for people',
    'a link to people',
    'a step towards people',
    'a nod to your people',
    'room for other people',
  ],
  Money: [
    'one money step',
    'a calm money moment',
    'a bit of money care',
    'a small money job',
    'a nod to money',
  ],
  Creativity: [
    'a little creativity',
    'some easy creativity',
    'a dab of creativity',
    'room for creativity',
    'time for creativity',
  ],
  Rest: [
    'a little rest',
    'a pocket of rest',
    'room for rest',
    'some real rest',
    'a step towards rest',
  ],
};

const ANY_MOOD_TEMPLATES = [
  '{area} on {aMood} day. {benefit}.',
  '{benefit}. {area}, to suit {aMood} day.',
  "You're feeling {mood}, so here's {area}. {benefit}.",
  '{benefit}, and {aMood} day can use {area}.',
  'For {aMood} day, {area}: {benefit}.',
];

const LOW_MOOD_TEMPLATES = [
  ...ANY_MOOD_TEMPLATES,
  '{benefit}. When you feel {mood}, {area} is plenty.',
  'Today feels {mood}, so just {area}. {benefit}.',
  "{benefit}. It's {area} at {aMood} day's pace.",
  '{area} is enough on {aMood} day. {benefit}.',
  '{benefit}. Only {area}, since you feel {mood}.',
  '{mood} days call for less. Try {area}: {benefit}.',
  '{benefit}. Even {aMood} day can hold {area}.',
  '{area}, kept light while you feel {mood}. {benefit}.',
];

const OKAY_MOOD_TEMPLATES = [
  ...ANY_MOOD_TEMPLATES,
  '{benefit}. Feeling {mood} is enough for {area}.',
  '{mood} is a fair place to start. Try {area}: {benefit}.',
  "{benefit}. That's {area} at {aMood} day's pace.",
  '{area} sits well in {aMood} day. {benefit}.',
  '{benefit}. {area} could tip {aMood} day your way.',
  'Today feels {mood}, so nothing grand: {area}. {benefit}.',
  '{benefit}. {mood} days are made for {area}.',
  '{area} gives {aMood} day some shape. {benefit}.',
];

const HIGH_MOOD_TEMPLATES = [
  ...ANY_MOOD_TEMPLATES,
  '{benefit}. {area} comes easier when you feel {mood}.',
  'While you feel {mood}, try {area}. {benefit}.',
  '{benefit}. Spend some of {aMood} day on {area}.',
  '{aMood} day has space for {area}. {benefit}.',
  '{benefit}. {area} goes well with {aMood} mood.',
  'Today feels {mood}, so why not {area}? {benefit}.',
  "{benefit}. It's {area} while the day feels {mood}.",
  '{area} to round out {aMood} day. {benefit}.',
];

/** For a task that matches no topic. `{aMood}` is the mood with its article: "an okay". */
export const MOOD_TEMPLATES: Record<Mood, string[]> = {
  1: LOW_MOOD_TEMPLATES,
  2: LOW_MOOD_TEMPLATES,
  3: OKAY_MOOD_TEMPLATES,
  4: HIGH_MOOD_TEMPLATES,
  5: HIGH_MOOD_TEMPLATES,
};

/** `{topic}` is the mood joined to the user's own adjective: "low and tired", "good but busy". */
export const FEELING_TEMPLATES = [
  "You're {topic}, so here's {area}. {benefit}.",
  '{topic} calls for {area}. {benefit}.',
  '{benefit}. {area}, as you feel {topic}.',
  "You said you're {topic}. Try {area}: {benefit}.",
  '{area} for feeling {topic}. {benefit}.',
  "{benefit}. When you're {topic}, {area} can help.",
  '{topic} today, so {area}. {benefit}.',
  "Since you're {topic}, {area}. {benefit}.",
];

/** `{topic}` is a singular or plural noun phrase, so no verb may agree with it. */
export const SUBJECT_TEMPLATES = [
  'You mentioned {topic}. {area} for {aMood} day: {benefit}.',
  '{area} on {aMood} day, with {topic} in mind. {benefit}.',
  'You feel {mood} and wrote of {topic}, so {area}. {benefit}.',
  '{benefit}. {area}, given {topic} and {aMood} day.',
  'With {topic} in mind, {area} for {aMood} day. {benefit}.',
  '{topic} came up, so {area} on {aMood} day. {benefit}.',
];

/** For when no template above fits on two lines. These omit `{benefit}`. */
export const SHORT_TEMPLATES = {
  mood: '{area}, to suit {aMood} day.',
  feeling: "You're {topic}, so here's {area}.",
  subject: "You mentioned {topic}, so here's {area} on {aMood} day.",
};

/** For a flagged morning. The mood is reported as the user's choice, since it may not be true. */
export const QUIET_TEMPLATES = [
  'You marked today {mood}. This is only {area}, and it can wait.',
  '{area}, if you want it. Nothing is owed on a day marked {mood}.',
  'Just {area}. You chose {mood}, and you can still go slowly.',
  'A day marked {mood} can be a quiet one. Here is {area}, no more.',
  '{area}, with no hurry. You said {mood}, and any pace is fine.',
  'You chose {mood} today. Try {area}, or leave it for now.',
  'Only {area} on a day marked {mood}. Part of it is enough.',
];
