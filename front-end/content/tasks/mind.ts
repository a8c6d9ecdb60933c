import type { LibraryTask } from './library-task';

export const MIND_TASKS: LibraryTask[] = [
  {
    text: "Write down what's circling, then put it aside",
    durationMinutes: 5,
    effort: 'gentle',
    topics: ['worry', 'sleep', 'decision'],
    shortReason: 'Paper can hold it for your mind through {aMood} day.',
    reasons: ["Even when you feel {mood}, the mind repeats whatever it's afraid to forget."],
    lowMoodReasons: [
      'Feeling {mood} is enough to carry. Let a page take some of it off your mind.',
      'Thoughts loop more when you feel {mood}. Written down, they can leave your mind be.',
    ],
  },
  {
    text: 'Breathe in for four and out for six, ten times',
    durationMinutes: 2,
    effort: 'minimal',
    topics: ['worry', 'irritation', 'meetings'],
    shortReason: 'A long breath out steadies the mind on {aMood} day.',
    reasons: ['Counting gives your mind one plain job, which sets an easy pace for {aMood} day.'],
    lowMoodReasons: [
      'You feel {mood}, so this needs no thinking. Your mind can just follow the numbers.',
      "You don't have to argue with {aMood} mood. Slow the breath and the mind often follows.",
    ],
  },
  {
    text: 'Name five things you can see from where you are',
    durationMinutes: 2,
    effort: 'minimal',
    topics: ['distraction', 'worry'],
    shortReason: 'It brings your mind back to the room on {aMood} day.',
    reasons: ['The mind runs ahead, even on {aMood} day. Looking around calls it back.'],
    lowMoodReasons: [
      '{aMood} mood pulls the mind inward. Five plain things give it somewhere else to be.',
      'When you feel {mood}, the room is steadier than the mind. Borrow from it.',
    ],
  },
  {
    text: "Put today's feeling into three words",
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['sadness', 'irritation', 'loneliness'],
    shortReason: "There's more to it than “{mood}”, and your mind knows what.",
    reasons: [
      '“{mood}” is the first word. Finding three more helps your mind see the shape of it.',
    ],
    lowMoodReasons: [
      '{aMood} feeling is easier for the mind to hold once it has a name.',
      "You needn't explain feeling {mood}. Three words are enough for your mind to set it down.",
    ],
  },
  {
    text: 'Listen to one song and do nothing else',
    durationMinutes: 4,
    effort: 'minimal',
    topics: ['distraction', 'tiredness', 'sadness'],
    shortReason: 'One song is a place for your mind to sit on {aMood} day.',
    reasons: [
      'Your mind rarely gets just one thing at once. Pick a song that goes with feeling {mood}.',
    ],
    lowMoodReasons: [
      'When you feel {mood}, listening is enough. The song can lead your mind for a bit.',
      '{aMood} mood needs no fixing for the length of a song. Your mind can just ride along.',
    ],
  },
  {
    text: "Tell yourself what you'd tell a friend today",
    durationMinutes: 3,
    effort: 'minimal',
    topics: ['sadness', 'loneliness', 'procrastination'],
    shortReason: 'Your mind could use a friendly voice on {aMood} day.',
    reasons: ['Kind words come easily when you feel {mood}. Let your own mind hear some.'],
    lowMoodReasons: [
      "The mind can be harsh when you feel {mood}. You'd never talk to a friend that way.",
      "You feel {mood}, and that calls for kindness. Give your mind the words you'd give away.",
    ],
  },
  {
    text: 'Choose one thing not to think about until tomorrow',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['overload', 'tiredness', 'bills'],
    shortReason: "Your mind needn't hold it all, even feeling {mood}.",
    reasons: [
      'Something on your mind will keep overnight. That leaves more of {aMood} day for you.',
    ],
    lowMoodReasons: [
      '{aMood} day is no time to solve everything. Let your mind off one thing.',
      "Everything seems urgent to the mind when you feel {mood}. At least one thing isn't.",
    ],
  },
  {
    text: 'Count the sounds you can hear for one minute',
    durationMinutes: 1,
    effort: 'gentle',
    topics: ['distraction', 'calm', 'illness'],
    shortReason: 'Listening gives your mind a still point in {aMood} day.',
    reasons: [
      "There are more than you'd guess, and {aMood} mood leaves your mind free to find them.",
    ],
    lowMoodReasons: [
      'You feel {mood}, so stay just where you are. Your mind only has to listen.',
      "It's hard to stop thinking on {aMood} day, and easier to give the mind a sound.",
    ],
  },
  {
    text: 'Watch the sky for three minutes',
    durationMinutes: 3,
    effort: 'gentle',
    needsDaylight: true,
    topics: ['outdoors', 'tiredness', 'screens'],
    shortReason: 'A wide view gives the mind space on {aMood} day.',
    reasons: ['Clouds are in no hurry. While you feel {mood}, let your mind go at their speed.'],
    lowMoodReasons: [
      'Feeling {mood} makes the world seem small. The sky gives your mind a bit more of it.',
      'The sky asks nothing of {aMood} mood. Let your mind sit out there for a bit.',
    ],
  },
  {
    text: 'List everything on your plate, then circle one',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['overload', 'distraction', 'deadline', 'errands'],
    shortReason: 'On {aMood} day, a full page beats a full mind.',
    reasons: [
      'Things look endless in the mind and shorter on paper. One is plenty for {aMood} day.',
      'Sort it while you feel {mood}, and your mind can stop keeping count.',
    ],
  },
  {
    text: 'Read five pages of anything you like',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['boredom', 'screens', 'freeTime'],
    shortReason: 'Pages take your mind somewhere else on {aMood} day.',
    reasons: [
      "A book goes at your mind's own speed, which is a pleasure when you feel {mood}.",
      '{aMood} day has room for a few pages. Your mind may want a sixth.',
    ],
  },
  {
    text: 'Note three things that went right this week',
    durationMinutes: 5,
    effort: 'moderate',
    topics: ['hope', 'calm'],
    shortReason: 'Your mind finds them faster when you feel {mood}.',
    reasons: [
      'The mind files these away too quickly. {aMood} day is the time to get them back.',
      'Save them on {aMood} day, and your mind has them for a harder one.',
    ],
  },
  {
    text: "Look up one thing you've always wondered about",
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['energy', 'boredom', 'study'],
    shortReason: 'Feeling {mood} leaves your mind room to be curious.',
    reasons: [
      "It needn't be useful. {aMood} day can spare your mind ten minutes of wandering.",
      'Your mind has been saving that question, and {aMood} mood is a fine time to ask.',
    ],
  },
  {
    text: 'Give one open question ten minutes and a pen',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['decision', 'procrastination', 'jobSearch'],
    shortReason: 'Options look plainer to the mind on {aMood} day.',
    reasons: [
      "You needn't settle it. Just see what your mind makes of it while you feel {mood}.",
      'The mind goes in circles and a pen goes in lines. {aMood} day is a fair time to try it.',
    ],
  },
  {
    text: 'Turn off alerts from one noisy app',
    durationMinutes: 3,
    effort: 'moderate',
    topics: ['screens', 'distraction', 'inbox'],
    shortReason: 'Do it while you feel {mood}, and your mind stays quieter.',
    reasons: [
      'Each buzz borrows a bit of your mind. Keep more of {aMood} day for yourself.',
      'One switch on {aMood} day leaves your mind quieter on all the ones after.',
    ],
  },
];
