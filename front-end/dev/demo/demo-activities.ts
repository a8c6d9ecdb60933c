import type { Area } from '@/types/journal';

export interface DemoActivity {
  planInput: string;
  /** The evening answer when at least two tasks were done, then the answer otherwise. */
  eveningAnswers: [productive: string, unproductive: string];
}

function defineActivity(planInput: string, productive: string, unproductive: string): DemoActivity {
  return { planInput, eveningAnswers: [productive, unproductive] };
}

export const ACTIVITIES: Record<Area, DemoActivity[]> = {
  Body: [
    defineActivity(
      'Want to get a walk in before it rains.',
      'Walked by the canal and beat the rain.',
      'It rained. Watched it from the window.',
    ),
    defineActivity(
      'Swimming, if I can find my goggles.',
      'Twenty slow lengths 🏊',
      'Found the goggles, never found the time.',
    ),
    defineActivity(
      'Need to eat properly today.',
      'Cooked a real dinner, with jalapeños.',
      'Toast twice. It was nice toast.',
    ),
    defineActivity(
      'Dentist at eleven, then the gym maybe.',
      'Dentist was quick. Made it to the gym.',
      'Dentist ran late and took the day with it.',
    ),
    defineActivity(
      'My back hurts from sitting so much.',
      'Got up every hour. Back is looser.',
      'Sat too long again. Hot water bottle now.',
    ),
  ],
  Mind: [
    defineActivity(
      'A decision I keep circling.',
      'Wrote both options down. One is clearly ahead.',
      'Still circling, but more slowly.',
    ),
    defineActivity(
      'Less scrolling, more reading.',
      'Two chapters on the bus 📚',
      'The phone won today.',
    ),
    defineActivity(
      'Studying for an hour after dinner.',
      'Did the hour. Some of it even stuck.',
      'Opened the notes and mostly stared.',
    ),
    defineActivity(
      'Too much going on to think straight.',
      'Made a list and it was shorter than it felt.',
      'Noisy day. Glad it is quiet now.',
    ),
  ],
  Work: [
    defineActivity(
      'The review is looming.',
      'Got the notes done. Less frightening on paper.',
      'Did everything except the review.',
    ),
    defineActivity(
      'Meetings from ten until four.',
      'Long meetings, but I said what I meant to.',
      'Meetings ate the day.',
    ),
    defineActivity(
      'The report has to go out.',
      'Sent it at half four. Relief.',
      'Report is half there. Asked for another day.',
    ),
    defineActivity(
      'Inbox is out of hand.',
      'Answered the three that mattered.',
      'More came in than went out.',
    ),
    defineActivity(
      'Presentation to put together.',
      'Slides are rough but they exist.',
      'Spent an hour choosing a title.',
    ),
    defineActivity(
      'A deadline, and a lot of small interruptions.',
      'Found one quiet hour and used it.',
      'Interrupted all day. Not my doing.',
    ),
    defineActivity(
      'Showing the new starter around.',
      'Turns out I know more than I thought.',
      'Talked all day and have no words left.',
    ),
  ],
  Home: [
    defineActivity(
      'Laundry mountain.',
      'Two loads, both put away 🧺',
      'The mountain has moved to the chair.',
    ),
    defineActivity(
      'The kitchen is a mess.',
      'Can see the worktop again.',
      'Washed one pan, because I needed it.',
    ),
    defineActivity(
      'Food shop and a few errands.',
      'Fridge is full. Forgot the milk.',
      'Corner shop only. It will do.',
    ),
    defineActivity(
      'Waiting in for the plumber.',
      'Tap fixed. The silence is lovely.',
      'Nobody came. Rebooked.',
    ),
  ],
  People: [
    defineActivity(
      'I keep meaning to call my sister.',
      'Talked for an hour and laughed a lot.',
      'No call, but I thought about her.',
    ),
    defineActivity(
      'Meeting a friend at the café.',
      'Stayed until they stacked the chairs.',
      'We moved it to next week.',
    ),
    defineActivity(
      'Should check in on Dad.',
      'Dad told me all about the tomatoes 🍅',
      'Rang once, no answer. Will try again.',
    ),
    defineActivity(
      'A pile of messages I owe people.',
      'Replied to most. Nobody was cross.',
      'Read them all, at least.',
    ),
    defineActivity(
      'Family dinner tonight.',
      'Loud, long, and there was crème brûlée.',
      'Went, ate, left early.',
    ),
  ],
  Money: [
    defineActivity(
      'Rent goes out and I have not looked.',
      'Looked. It is tight but fine.',
      'Did not look. It went out anyway.',
    ),
    defineActivity(
      'Tax paperwork, again.',
      'Found every receipt but one.',
      'Got the papers out. That was it.',
    ),
    defineActivity(
      'Trying to save for a trip.',
      'Moved a little across. It adds up ✈️',
      'Bought lunch out. Never mind.',
    ),
    defineActivity(
      'The energy bill went up.',
      'Rang them and got a better rate.',
      'On hold for ages, then gave up.',
    ),
  ],
  Creativity: [
    defineActivity(
      'Want to pick up the guitar.',
      'Played until my fingers hurt 🎸',
      'Tuned it, anyway.',
    ),
    defineActivity(
      'Some writing, even a paragraph.',
      'A whole page, and one good line.',
      'No words today. Read instead.',
    ),
    defineActivity(
      'Taking the sketchbook out with me.',
      'Drew the façade of the old cinema.',
      'The sketchbook had a nice trip in my bag.',
    ),
    defineActivity(
      'Nearly done with my knitting.',
      'Cast off. It is almost scarf-shaped.',
      'Unpicked more than I knitted.',
    ),
  ],
  Rest: [
    defineActivity(
      'No plans this evening, on purpose.',
      'Read on the sofa until the light went.',
      'Filled the evening with jobs somehow.',
    ),
    defineActivity(
      'An early night is the only goal.',
      'In bed already, writing this 😴',
      'One more episode, three times.',
    ),
    defineActivity(
      'Want to stay off my phone.',
      'Left it in a drawer all afternoon.',
      'Picked it up without noticing, a lot.',
    ),
    defineActivity(
      'Hoping for a slow one.',
      'Long bath, soup, nothing else.',
      'It was not a slow one.',
    ),
  ],
};
