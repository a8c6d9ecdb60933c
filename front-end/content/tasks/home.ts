import type { LibraryTask } from './library-task';

export const HOME_TASKS: LibraryTask[] = [
  {
    text: 'Put five things back where they live',
    durationMinutes: 4,
    effort: 'gentle',
    topics: ['clutter', 'distraction'],
    shortReason: 'Five is enough to change how home feels on {aMood} day.',
    reasons: ['You feel {mood}, and home only needs a nudge. You can stop at five.'],
    lowMoodReasons: [
      "Home needn't be tidy on {aMood} day. Five things is small enough to finish.",
      'When you feel {mood}, a small change you can see helps. Home has five of those.',
    ],
  },
  {
    text: 'Straighten the bed for tonight',
    durationMinutes: 3,
    effort: 'minimal',
    topics: ['sleep', 'tiredness'],
    shortReason: 'It leaves a kind spot at home for after {aMood} day.',
    reasons: ['A tug at the covers while you feel {mood}, and home is ready for you tonight.'],
    lowMoodReasons: [
      "You feel {mood}, so it needn't be neat. It's just one soft place at home for later.",
      'Leave one kind thing waiting at home for the evening of {aMood} day.',
    ],
  },
  {
    text: 'Carry the stray cups and plates to the sink',
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['dishes', 'clutter'],
    shortReason: 'One trip makes home calmer, and suits {aMood} mood.',
    reasons: ['They gather quietly all over a home. One round gives {aMood} day a clearer view.'],
    lowMoodReasons: [
      'Washing them can wait while you feel {mood}. Home looks better for the trip alone.',
      'Cups gather at home when you feel {mood}. Moving them is the whole job.',
    ],
  },
  {
    text: 'Let fresh air through one room',
    durationMinutes: 2,
    effort: 'minimal',
    topics: ['illness', 'irritation', 'outdoors'],
    shortReason: 'On {aMood} day, let the window freshen your home.',
    reasons: ["It's the quickest way to change a home, and it goes nicely with {aMood} start."],
    lowMoodReasons: [
      'When you feel {mood}, let the air do it. Nothing at home needs tidying first.',
      'Home can get stuffy around {aMood} mood. This takes one handle and no effort.',
    ],
  },
  {
    text: 'Gather the laundry into one place',
    durationMinutes: 4,
    effort: 'gentle',
    topics: ['laundry', 'clutter'],
    shortReason: 'One heap is a fair start at home when you feel {mood}.',
    reasons: ['Home feels calmer with one pile than six, and {aMood} day needs no more.'],
    lowMoodReasons: [
      'You feel {mood}, so no washing yet. Just give it one corner of your home.',
      'On {aMood} day, home only needs the clothes off the floor. Clean can come later.',
    ],
  },
  {
    text: 'Make one spot comfortable to sit in',
    durationMinutes: 5,
    effort: 'minimal',
    topics: ['sadness', 'loneliness', 'soreness'],
    shortReason: '{aMood} day needs one place at home to land.',
    reasons: ['A cushion and a lamp will do. Give {aMood} mood somewhere to sit at home.'],
    lowMoodReasons: [
      'Home can look after you a little while you feel {mood}. One corner is enough.',
      'You feel {mood}, so make a nest. The other parts of home can stay as they are.',
    ],
  },
  {
    text: 'Wipe one surface you see all the time',
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['worry', 'clutter', 'dishes'],
    shortReason: 'It gives {aMood} day one job at home that stays small.',
    reasons: [
      "You'll notice it each time you pass, so a little of {aMood} day stays in your home.",
    ],
    lowMoodReasons: [
      'Simple handwork can be a relief when you feel {mood}, and home shows it at once.',
      'One clean patch of home is something to rest your eyes on during {aMood} day.',
    ],
  },
  {
    text: 'Put what you need for tomorrow by the door',
    durationMinutes: 4,
    effort: 'gentle',
    topics: ['overload', 'errands', 'meetings'],
    shortReason: 'It makes leaving home easy after {aMood} day.',
    reasons: ['Do it while you feel {mood}, and tomorrow starts with no hunt around your home.'],
    lowMoodReasons: [
      'Remembering is harder when you feel {mood}. Let a spot at home do it for you.',
      'You feel {mood}, so be kind to tomorrow. Leaving home will take less thought.',
    ],
  },
  {
    text: "Decide your next meal from what's already in",
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['food', 'tiredness'],
    shortReason: 'Eating from home is one less choice on {aMood} day.',
    reasons: [
      "There's probably a meal at home already. It's easier to spot while you feel {mood}.",
    ],
    lowMoodReasons: [
      'Choosing is tiring when you feel {mood}. Whatever is at home will do, toast included.',
      "On {aMood} day, knowing what you'll eat at home is one worry fewer.",
    ],
  },
  {
    text: 'Sort out one drawer or shelf',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['clutter', 'energy', 'freeTime'],
    shortReason: "It's a piece of home with edges, right for {aMood} day.",
    reasons: [
      'You feel {mood}, so take on one small part of home. Something lost may turn up.',
      '{aMood} mood makes it easier to let things go, and home gets some space back.',
    ],
  },
  {
    text: 'Wash, fold or put away one load of clothes',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['laundry', 'calm'],
    shortReason: 'One load keeps home ticking over while you feel {mood}.',
    reasons: [
      "It's the kind of home job that goes well with music and {aMood} mood.",
      'Do it on {aMood} day, and a busier one finds clean clothes at home.',
    ],
  },
  {
    text: 'Give the kitchen ten minutes, then stop',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['dishes', 'food', 'clutter'],
    shortReason: 'On {aMood} day, home is easiest to lift from the kitchen.',
    reasons: [
      'Ten minutes of {aMood} day goes further here than anywhere else at home.',
      "The timer says when it's done. You feel {mood}, and the next meal at home starts easier.",
    ],
  },
  {
    text: 'Fix, or book a fix for, one annoying thing',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['repairs', 'procrastination', 'irritation'],
    shortReason: 'Home snags are quicker to face when you feel {mood}.',
    reasons: [
      'Every home has one. Give it a bit of {aMood} day and you can stop noticing it.',
      '{aMood} mood can put up with the fiddly part, and home will nag you a little less.',
    ],
  },
  {
    text: 'Check the cupboards and write a short list',
    durationMinutes: 8,
    effort: 'moderate',
    topics: ['errands', 'food'],
    shortReason: 'A look around home saves {aMood} day a second trip.',
    reasons: [
      'See what home is short of while you feel {mood}. The list can remember from there.',
      'A few minutes of {aMood} start keeps home stocked for the days after.',
    ],
  },
  {
    text: "Move something you love to where you'll see it",
    durationMinutes: 5,
    effort: 'moderate',
    topics: ['hope', 'boredom', 'calm'],
    shortReason: 'Let your home show a bit of {aMood} mood.',
    reasons: [
      'Favourites fade into a home over time. {aMood} day is a reason to bring one forward.',
      'You feel {mood}, and home can feel new for nothing. Try it by the kettle.',
    ],
  },
];
