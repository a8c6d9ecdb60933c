import type { Mood } from '@/types/journal';

import type { Topic } from './topics';

const HEAVY_LINES = [
  'Getting through is enough for today.',
  'The next hour is enough to think about.',
  'You can do today sitting down.',
  'Ask very little of yourself.',
  'Heavy things are carried slowly.',
  'Food, water, air. The rest can wait.',
  'Kindness first. Everything else after.',
  'Let today be as small as it needs to be.',
  'The big questions can wait for another day.',
  'Put down whatever can be put down.',
  'Some days the work is just being here.',
  'Take the softest way through.',
  'A hard day is still only one day.',
  'Lean on whatever holds.',
  'There is no pace you have to keep.',
  'Half of a small thing is plenty.',
];

const LOW_LINES = [
  'Begin small and let it be enough.',
  'Go at the speed you actually have.',
  'Low tide is still the sea.',
  'Do the easy version.',
  "You don't have to feel ready.",
  'Lower the bar, then step over it.',
  'Be on your own side today.',
  'A grey day can still be a gentle one.',
  'Start with what is within reach.',
  'Slow is a fine way to get there.',
  'Save some kindness for yourself.',
  'The day can be plain and still count.',
  'Carry less, and stop more often.',
  'Look for one warm thing.',
  "The mood can come along. It needn't drive.",
  'How it starts is not how it has to end.',
];

const OKAY_LINES = [
  'One thing at a time is still moving.',
  'Leave some of today empty.',
  'An ordinary day has room in it.',
  'Do the next thing, then look up.',
  'Steady gets a long way.',
  'Pick what matters and let the rest wait.',
  'Start anywhere. It all joins up.',
  'Let good enough be good enough.',
  'Keep one small thing just for you.',
  "Notice one thing you'd usually pass.",
  'Middling days make most of a life.',
  'Give the day a little shape.',
  'Finish one thing before you start the next.',
  'There is time to do it unhurried.',
  'A small turn changes where you end up.',
  'Take today as it comes, in pieces.',
];

const GOOD_LINES = [
  'Put the good mood somewhere it will last.',
  'Do the thing that tomorrow will thank you for.',
  'Go with the day while it goes with you.',
  "Notice what's working.",
  "A good day needn't be a full one.",
  'Start with the part you care about.',
  'Leave one thing better than you found it.',
  'Keep the pace that feels like this.',
  'There is room today for something new.',
  'Stop while you still have some left.',
  'Let the easy things be easy.',
  'Say yes to one small detour.',
  'Good ground is for planting.',
  'Take your time over the nice parts.',
  'Pass a little of this along.',
  'Make one thing simpler for a harder day.',
];

const BRIGHT_LINES = [
  'Spend the light on something you love.',
  'Let a bright day be just that.',
  'Open the windows on this one.',
  'Remember what this feels like.',
  'Follow the thing that pulls at you.',
  "You don't have to earn a day like this.",
  'Point all this at one thing.',
  'Share some. It goes further that way.',
  'Try the door you usually walk past.',
  'Leave space for a happy accident.',
  'Enjoy it first, use it second.',
  'The wind is behind you. Pick a direction.',
  'Keep a little of today for the evening.',
  'Begin something just because.',
  'Be all the way here for it.',
  'Make today easy to look back on.',
];

/** Each list is longer than the 14 recent days, so an unused line always exists. */
export const DAY_LINES_BY_MOOD: Record<Mood, string[]> = {
  1: HEAVY_LINES,
  2: LOW_LINES,
  3: OKAY_LINES,
  4: GOOD_LINES,
  5: BRIGHT_LINES,
};

/** Each line must suit moods 2 to 5 and every term of its topic. */
export const DAY_LINES_BY_TOPIC: Partial<Record<Topic, string[]>> = {
  tiredness: [
    'Spend the energy you have, and no more.',
    'Tired is a reason to go gently.',
    'Rest can come before it is earned.',
  ],
  sleep: ['After a night like that, go easy.', 'Let today be simple and tonight be early.'],
  worry: [
    'You only have to meet what actually comes.',
    'Come back to the room you are in.',
    'A worry is not a forecast.',
  ],
  distraction: ['One thing in your hands at a time.', 'Drift off, come back. That is the skill.'],
  overload: [
    'Not all of it belongs to today.',
    'A full day still goes one hour at a time.',
    'Leave a gap between things.',
  ],
  loneliness: ['A small hello goes a long way.', 'Wanting company is a good instinct.'],
  sadness: ['The feeling can stay. Go gently with it.', "You don't have to cheer up first."],
  irritation: ['Leave a breath before the answer.', 'Not everything needs a reply today.'],
  procrastination: [
    'Start badly. It still counts as starting.',
    'The first two minutes are the steep part.',
  ],
  boredom: ['Do one usual thing an unusual way.'],
  illness: ['Let your body set the timetable.', 'Today, looking after yourself is the job.'],
  soreness: ['Move kindly, and only as far as is easy.'],
  energy: ['Give your best hour to what matters.', 'Use the energy, and keep some for later.'],
  hope: ['Let that feeling choose one thing today.'],
  calm: ['Take the calm with you.', 'Nothing needs to speed up.'],
  deadline: [
    'Make the big thing a little smaller.',
    'A rough draft is a real thing.',
    'You are more than what is due.',
  ],
  meetings: ['Keep a few minutes that are only yours.'],
  study: ['One page, then the next.', 'Ten minutes with it still counts.'],
  jobSearch: ['You bring more than fits on a page.'],
  decision: ['You can think it over without settling it.'],
  clutter: ['One clear corner changes a room.'],
  money: ['A number is only a number.'],
  bills: ['One envelope at a time.'],
  conflict: ['You can be honest and gentle at once.'],
  freeTime: ['Free time needs no results.'],
};

export const QUIET_DAY_LINES = [
  'Just the next few minutes, for now.',
  "You don't have to carry this alone.",
  'Nothing has to be decided today.',
  'Go gently, and stay near someone if you can.',
  'One breath, and then the next one.',
  'Today can be very small.',
  'It is all right to ask for company.',
  'You matter more than any list.',
];
