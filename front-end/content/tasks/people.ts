import type { LibraryTask } from './library-task';

export const PEOPLE_TASKS: LibraryTask[] = [
  {
    text: 'Send someone one line, no reply needed',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['loneliness', 'family', 'friends'],
    shortReason: 'One line keeps people close on {aMood} day.',
    reasons: [
      '“Thinking of you” is plenty for most people, and easy to send when you feel {mood}.',
    ],
    lowMoodReasons: [
      'You feel {mood}, so skip the conversation. One line keeps the door to people open.',
      '{aMood} mood says not to bother people. One line is no bother.',
    ],
  },
  {
    text: 'Tell someone you trust how today really is',
    durationMinutes: 5,
    effort: 'minimal',
    topics: ['sadness', 'worry', 'conflict', 'loneliness'],
    shortReason: 'Your people would want to know that you feel {mood}.',
    reasons: ['People mostly hear “fine”. Tell one of them what {aMood} day is like for you.'],
    lowMoodReasons: [
      "{aMood} day is lighter with two. The right people won't need it put well.",
      "You feel {mood}, and people can't tell unless you say. One sentence is enough.",
    ],
  },
  {
    text: 'Reread a message that made you feel cared for',
    durationMinutes: 3,
    effort: 'minimal',
    topics: ['loneliness', 'sadness', 'sleep'],
    shortReason: 'People meant what they wrote. It holds on {aMood} day.',
    reasons: ['Kind words from people get read once and buried. Add some back to {aMood} mood.'],
    lowMoodReasons: [
      'Feeling {mood} can hide the people who care. Their words are still there.',
      'When you feel {mood}, borrow the view that other people have of you.',
    ],
  },
  {
    text: 'Send a photo of something ordinary to someone',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['friends', 'family', 'tiredness'],
    shortReason: 'It lets people into {aMood} day without any words.',
    reasons: [
      'The ordinary bits are what people miss. Show someone what feeling {mood} looks like.',
    ],
    lowMoodReasons: [
      'Words are hard when you feel {mood}. A picture says hello to people for you.',
      "You needn't have news on {aMood} day. People are glad of a mug or a cloud.",
    ],
  },
  {
    text: 'Answer one message with “more soon”',
    durationMinutes: 2,
    effort: 'gentle',
    topics: ['inbox', 'overload', 'tiredness'],
    shortReason: "People don't need the long reply on {aMood} day.",
    reasons: ['You feel {mood}, but the full answer can still wait. People just like being heard.'],
    lowMoodReasons: [
      "Replies pile up when you feel {mood}. Two words tell people you're still there.",
      'You feel {mood}, so buy yourself some time. Most people will understand.',
    ],
  },
  {
    text: 'Thank someone for one specific thing',
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['calm', 'partner', 'meetings'],
    shortReason: 'People keep a thank-you, and {aMood} day has time for one.',
    reasons: [
      "It so often goes unsaid. While you feel {mood}, give people the detail they'll keep.",
    ],
    lowMoodReasons: [
      "It's a short way back to people when you feel {mood}, and it needs no small talk.",
      'Remembering what people have done for you can warm {aMood} day a little.',
    ],
  },
  {
    text: 'Spend five minutes near other people, or a voice',
    durationMinutes: 5,
    effort: 'minimal',
    topics: ['loneliness', 'boredom'],
    shortReason: 'People nearby count as company when you feel {mood}.',
    reasons: ['A queue, a bench or the radio will do. {aMood} day is warmer with people in it.'],
    lowMoodReasons: [
      "You needn't talk while you feel {mood}. Just hearing people can take the edge off.",
      '{aMood} day can be very quiet. Let some people be in the background of it.',
    ],
  },
  {
    text: 'Ask someone for one small bit of help',
    durationMinutes: 3,
    effort: 'minimal',
    topics: ['overload', 'illness', 'deadline', 'children'],
    shortReason: 'People like to help, whether or not you feel {mood}.',
    reasons: ["Feeling {mood} doesn't mean doing it all. Asking brings people closer."],
    lowMoodReasons: [
      'Other people are there for {aMood} day. It can be a very small thing.',
      'Asking is hard when you feel {mood}, and people are often glad to have a way to help.',
    ],
  },
  {
    text: 'Pass on a song or a link that someone would like',
    durationMinutes: 3,
    effort: 'gentle',
    topics: ['friends', 'distraction', 'screens'],
    shortReason: 'It tells people they crossed your mind on {aMood} day.',
    reasons: ["People like being known that well, and it's a nice use of {aMood} mood."],
    lowMoodReasons: [
      'You feel {mood}, so let the link do the talking. People will know what you mean.',
      'It keeps you near people on {aMood} day without having to say how you are.',
    ],
  },
  {
    text: 'Call someone whose voice you like',
    durationMinutes: 15,
    effort: 'moderate',
    topics: ['family', 'loneliness', 'friends'],
    shortReason: 'People hear more in a voice, and {aMood} day has time.',
    reasons: [
      "There needn't be any news. People are glad of a call on {aMood} day too.",
      'Calls are easier in {aMood} mood, and some people are better heard than read.',
    ],
  },
  {
    text: 'Suggest a day and a time to see someone',
    durationMinutes: 5,
    effort: 'moderate',
    topics: ['friends', 'hope', 'freeTime', 'energy'],
    shortReason: 'Plans with people are easier made while you feel {mood}.',
    reasons: [
      'People say “soon” for months. Use {aMood} day to turn it into a date.',
      '{aMood} mood is the one to make plans in, and people like being asked first.',
    ],
  },
  {
    text: 'Give someone ten minutes with your phone away',
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['children', 'partner', 'screens', 'distraction'],
    shortReason: 'People notice full attention, and {aMood} day has some.',
    reasons: [
      "You feel {mood}, so there's some of you to spare. People can tell the difference.",
      'Ten whole minutes is more than people usually get, and may be the best of {aMood} day.',
    ],
  },
  {
    text: "Draft something you've been meaning to say",
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['conflict', 'irritation', 'decision'],
    shortReason: 'Words for people come out calmer when you feel {mood}.',
    reasons: [
      "You don't have to send it. {aMood} day is a fair time to work out what people should know.",
      'Things unsaid sit between people. See how it sounds on {aMood} day.',
    ],
  },
  {
    text: "Ask someone a question you've never asked them",
    durationMinutes: 10,
    effort: 'moderate',
    topics: ['family', 'partner', 'boredom', 'calm'],
    shortReason: "There's always more to people, and {aMood} day has time.",
    reasons: [
      'Even people you know well can surprise you. {aMood} day has room for the answer.',
      '{aMood} mood makes for easy listening, and people rarely get asked anything new.',
    ],
  },
  {
    text: "Get in touch with someone you've lost track of",
    durationMinutes: 5,
    effort: 'moderate',
    topics: ['energy', 'hope', 'friends', 'jobSearch'],
    shortReason: 'Going first with people is easier when you feel {mood}.',
    reasons: [
      "It's easier to go first when you feel {mood}, and people are often wondering too.",
      'Most people are simply pleased to hear. Let {aMood} mood write the first line.',
    ],
  },
];
