import type { LibraryTask } from './library-task';

export const CREATIVITY_TASKS: LibraryTask[] = [
  {
    text: 'Doodle until a corner of a page is full',
    durationMinutes: 4,
    effort: 'minimal',
    topics: ['worry', 'distraction', 'meetings'],
    shortReason: "It's creativity that lets {aMood} mood wander.",
    reasons: ["It needn't look like anything. Creativity on {aMood} day can be loops and boxes."],
    lowMoodReasons: [
      'You feel {mood}, so let the pen do the creativity. Your hand knows some shapes.',
      'Creativity can be very small on {aMood} day. Lines and loops keep the hands company.',
    ],
  },
  {
    text: 'Photograph one colour wherever you find it',
    durationMinutes: 5,
    effort: 'gentle',
    topics: ['boredom', 'distraction'],
    shortReason: 'On {aMood} day, creativity can be just looking.',
    reasons: ['Pick a colour to match feeling {mood}. Creativity is mostly noticing.'],
    lowMoodReasons: [
      '{aMood} day can look grey. This is creativity that only asks you to check.',
      "You feel {mood}, so give your eyes an easy errand. That's creativity enough.",
    ],
  },
  {
    text: 'Write one sentence about where you are',
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['writing', 'sadness', 'procrastination'],
    shortReason: 'One plain line is real creativity on {aMood} day.',
    reasons: [
      "You feel {mood}, and this moment won't come again. Creativity can keep it in a line.",
    ],
    lowMoodReasons: [
      "Creativity needn't be cheerful. A sentence from {aMood} day can be a true one.",
      'You feel {mood}, so describe the room instead. Creativity can start with a chair.',
    ],
  },
  {
    text: 'Hum or tap along to a song you know well',
    durationMinutes: 3,
    effort: 'minimal',
    topics: ['music', 'tiredness', 'irritation'],
    shortReason: "It's creativity that needs no ideas on {aMood} day.",
    reasons: ["You already know how it goes. It's creativity that fits inside {aMood} day."],
    lowMoodReasons: [
      "When you feel {mood}, borrow someone else's creativity. Nobody needs to hear.",
      'A tune can carry itself when you feel {mood}. It still counts as creativity.',
    ],
  },
  {
    text: 'Save one picture or phrase that you like',
    durationMinutes: 3,
    effort: 'minimal',
    topics: ['tiredness', 'screens', 'illness'],
    shortReason: 'Collecting feeds creativity, and suits {aMood} mood.',
    reasons: ['See what catches your eye when you feel {mood}. Creativity will find a use for it.'],
    lowMoodReasons: [
      "You needn't make anything on {aMood} day. Creativity can just take something in.",
      'Liking one thing is enough creativity for {aMood} day.',
    ],
  },
  {
    text: "Lay out what you'd need to make something",
    durationMinutes: 4,
    effort: 'gentle',
    topics: ['making', 'procrastination', 'overload'],
    shortReason: 'On {aMood} day, creativity only needs to be in reach.',
    reasons: ['Things left out get picked up. You feel {mood}, so leave creativity an invitation.'],
    lowMoodReasons: [
      'Starting can wait while you feel {mood}. This just keeps a seat for creativity.',
      'You feel {mood}, so just find the pen or the needles. Creativity can sit with them.',
    ],
  },
  {
    text: 'Draw your cup without looking at the page',
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['drawing', 'worry', 'sleep'],
    shortReason: "It's creativity meant to go wonky, fit for {aMood} mood.",
    reasons: [
      'Nobody can do this well, which frees up creativity and adds a laugh to {aMood} day.',
    ],
    lowMoodReasons: [
      "You feel {mood}, so here is creativity that can't be got wrong.",
      'Three minutes of looking is creativity, and a short break from feeling {mood}.',
    ],
  },
  {
    text: 'Give today a title, as if it were a chapter',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['writing', 'overload', 'loneliness'],
    shortReason: 'A little creativity lets you stand back from {aMood} day.',
    reasons: ['“{mood}” is the working title. See what your creativity can do with it.'],
    lowMoodReasons: [
      '{aMood} chapter is not the whole book. A few words of creativity can say so.',
      'Naming {aMood} day takes a little creativity, and puts you just outside it.',
    ],
  },
  {
    text: 'Pick three songs that sound like today',
    durationMinutes: 6,
    effort: 'minimal',
    topics: ['music', 'sadness', 'loneliness'],
    shortReason: 'Choosing is creativity too. What does {mood} sound like?',
    reasons: ['{aMood} day has a soundtrack somewhere, and finding it counts as creativity.'],
    lowMoodReasons: [
      'Songs can say {mood} for you. The only creativity needed is in the choosing.',
      'You feel {mood}, and someone has sung about it. Let their creativity keep you company.',
    ],
  },
  {
    text: 'Spend 15 minutes on something you left unfinished',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['making', 'energy', 'drawing', 'music'],
    shortReason: 'Creativity has kept your place for {aMood} day like this.',
    reasons: [
      'The blank page is already gone, so creativity has a head start on {aMood} day.',
      'Old ideas look different in {aMood} mood. Let your creativity have another go.',
    ],
  },
  {
    text: 'Write for ten minutes without crossing out',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['writing', 'procrastination', 'irritation'],
    shortReason: 'Creativity runs freer on {aMood} day with no editor.',
    reasons: [
      'You feel {mood}, so keep the pen going. Creativity tends to arrive around line three.',
      "Nobody will read it. It's only to see what creativity does with {aMood} mood.",
    ],
  },
  {
    text: 'List ten ideas, bad ones included',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['decision', 'energy', 'hope'],
    shortReason: '{aMood} mood is all that creativity needs for a list.',
    reasons: [
      'Creativity hides its best ones behind the bad ones, and {aMood} day has time to dig.',
      'You feel {mood}, so aim for silly. Creativity warms up at about number seven.',
    ],
  },
  {
    text: 'Sketch the view from a window',
    durationMinutes: 10,
    effort: 'moderate',
    needsDaylight: true,
    topics: ['drawing', 'outdoors', 'calm'],
    shortReason: 'On {aMood} day, creativity has a subject right there.',
    reasons: [
      "You've seen it a hundred times. On {aMood} day, creativity lets you see it once more.",
      "The view keeps still, so creativity can take its time. It's a calm use of {aMood} mood.",
    ],
  },
  {
    text: 'Make one familiar dish a slightly new way',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['food', 'boredom', 'freeTime'],
    shortReason: "It's creativity you can eat at the end of {aMood} day.",
    reasons: [
      'One swap makes it an experiment. You feel {mood}, so let creativity into the kitchen.',
      "You'd be eating anyway. {aMood} mood can turn that into creativity.",
    ],
  },
  {
    text: 'Show someone a thing you made, finished or not',
    durationMinutes: 5,
    effort: 'moderate',
    topics: ['making', 'friends', 'hope'],
    shortReason: 'Creativity is easier to share when you feel {mood}.',
    reasons: [
      "Creativity grows when it's seen, and {aMood} day is a safe one to try.",
      'Rough things are more fun to talk about. Let {aMood} mood speak up for your creativity.',
    ],
  },
];
