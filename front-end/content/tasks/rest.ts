import type { LibraryTask } from './library-task';

export const REST_TASKS: LibraryTask[] = [
  {
    text: 'Lie down for ten minutes, no need to sleep',
    durationMinutes: 10,
    effort: 'minimal',
    topics: ['tiredness', 'sleep', 'illness', 'soreness'],
    shortReason: 'Being still is rest enough on {aMood} day.',
    reasons: ['You can rest before you need to. It helps {aMood} start go the distance.'],
    lowMoodReasons: [
      'Feeling {mood} is tiring in itself. This is rest with nothing to get right.',
      "You don't have to earn rest, least of all on {aMood} day.",
    ],
  },
  {
    text: 'Make a warm drink and stay with it to the end',
    durationMinutes: 10,
    effort: 'minimal',
    topics: ['overload', 'sadness', 'calm'],
    shortReason: 'Let the cup decide how long you rest on {aMood} day.',
    reasons: ['Most drinks go cold beside a job. On {aMood} day, let this one be a rest.'],
    lowMoodReasons: [
      'Something warm to hold helps when you feel {mood}, and the rest comes with it.',
      'On {aMood} day, the kettle is a good place to start. Rest until the cup is empty.',
    ],
  },
  {
    text: 'Close your eyes for two minutes',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['screens', 'tiredness', 'meetings'],
    shortReason: "It's a rest that fits anywhere in {aMood} day.",
    reasons: [
      'Your eyes are on duty even when you feel {mood}. Two minutes is a real rest for them.',
    ],
    lowMoodReasons: [
      'When you feel {mood}, less coming in is a kind of rest.',
      '{aMood} day is a lot to look at. Let your eyes rest from it.',
    ],
  },
  {
    text: 'Turn the lights low before bed tonight',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['sleep', 'worry'],
    shortReason: 'Dim light walks {aMood} day towards rest.',
    reasons: [
      "You feel {mood} now, and tonight's rest starts with a lamp instead of the big light.",
    ],
    lowMoodReasons: [
      '{aMood} day can still have a soft evening. Rest comes easier in a dim room.',
      'You feel {mood}, so let the evening be soft. Rest can begin before sleep does.',
    ],
  },
  {
    text: 'Wrap up in something soft for five minutes',
    durationMinutes: 5,
    effort: 'minimal',
    topics: ['sadness', 'loneliness', 'illness'],
    shortReason: 'Feeling {mood} is reason enough for a warm rest.',
    reasons: ["Comfort isn't only for bad times. {aMood} day can have a blanket and a rest too."],
    lowMoodReasons: [
      'When things feel {mood}, rest can be as simple as being warm.',
      '{aMood} day is allowed a blanket. Rest in it for as long as you like.',
    ],
  },
  {
    text: 'Turn your phone face down for a little while',
    durationMinutes: 15,
    effort: 'gentle',
    topics: ['screens', 'distraction', 'inbox'],
    shortReason: 'Rest comes easier on {aMood} day with nothing lighting up.',
    reasons: ['It will all be there after. Give {aMood} day a stretch of real rest.'],
    lowMoodReasons: [
      'Scrolling is seldom rest when you feel {mood}. A little quiet might be.',
      "You feel {mood}, so take a rest from the feed. You'll still hear it ring.",
    ],
  },
  {
    text: "Put on something you've heard many times",
    durationMinutes: 10,
    effort: 'minimal',
    topics: ['loneliness', 'worry', 'music'],
    shortReason: 'Familiar things are a rest, and suit {aMood} mood.',
    reasons: ['Knowing how it goes is what makes it rest. Let it play under {aMood} day.'],
    lowMoodReasons: [
      'You feel {mood}, so nothing new. An old favourite lets you rest in company.',
      'New things take effort on {aMood} day. Rest in something you know by heart.',
    ],
  },
  {
    text: 'Run warm water over your hands for a minute',
    durationMinutes: 1,
    effort: 'gentle',
    topics: ['worry', 'irritation', 'soreness'],
    shortReason: "It's a minute of rest that {aMood} day won't miss.",
    reasons: ["You'll be at a tap anyway. While you feel {mood}, stay a bit and call it rest."],
    lowMoodReasons: [
      "Warmth gets through even when you feel {mood}. It's the smallest rest there is.",
      'If sitting still is too much on {aMood} day, this can be your rest.',
    ],
  },
  {
    text: 'Sit by a window and let your eyes wander',
    durationMinutes: 5,
    effort: 'gentle',
    needsDaylight: true,
    topics: ['study', 'outdoors', 'distraction'],
    shortReason: 'A far view is a rest in the middle of {aMood} day.',
    reasons: ["Nothing out there needs you, so {aMood} mood can have five minutes' rest."],
    lowMoodReasons: [
      'You feel {mood}, so let the world do the moving while you rest.',
      'Looking out is a way to rest that asks nothing of {aMood} mood.',
    ],
  },
  {
    text: 'Keep 15 minutes of today free, and guard them',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['overload', 'deadline', 'children'],
    shortReason: 'Even {aMood} day fills up unless rest is booked in.',
    reasons: [
      "It's easy to say yes to everything when you feel {mood}. Put rest on the list first.",
      'Treat rest as an appointment, and {aMood} start has a chance of lasting.',
    ],
  },
  {
    text: 'Choose a bedtime and set an alarm to wind down',
    durationMinutes: 3,
    effort: 'moderate',
    topics: ['sleep', 'tiredness'],
    shortReason: "Plan tonight's rest now, while you feel {mood}.",
    reasons: [
      'Evenings run on without a cue. Let {aMood} day end in proper rest.',
      "Tomorrow begins with tonight's rest, and {aMood} mood is the one to promise it in.",
    ],
  },
  {
    text: 'Take a slow shower or wash, with nothing next',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['soreness', 'exercise', 'irritation'],
    shortReason: 'With no rush, it turns a bit of {aMood} day into rest.',
    reasons: [
      "It's usually a step on the way to something. You feel {mood}, so let it be a rest.",
      'Warm water and no clock make an easy rest, and go well with {aMood} mood.',
    ],
  },
  {
    text: 'Find somewhere outside to sit and do nothing',
    durationMinutes: 10,
    effort: 'moderate',
    needsDaylight: true,
    topics: ['outdoors', 'freeTime', 'calm'],
    shortReason: 'Rest goes further in the open air on {aMood} day.',
    reasons: [
      'A step or a bench will do. Rest there and let {aMood} day go by on its own.',
      "{aMood} mood needn't be put to use. Take it outside for a rest.",
    ],
  },
  {
    text: 'Play at something that has no point',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['boredom', 'energy', 'freeTime'],
    shortReason: 'Play is how rest looks when you feel {mood}.',
    reasons: [
      'Not all of {aMood} day has to add up to something. Fun is rest too.',
      'A puzzle, a ball, a daft game. {aMood} mood can rest without keeping still.',
    ],
  },
  {
    text: 'Pick one evening this week to leave empty',
    durationMinutes: 3,
    effort: 'moderate',
    topics: ['hope', 'energy', 'overload'],
    shortReason: 'Rest is easiest to claim ahead, on {aMood} day.',
    reasons: [
      'You feel {mood}, which is when diaries fill. Save one evening for rest.',
      'A blank evening is worth planning. Let {aMood} mood set some rest aside for later.',
    ],
  },
];
