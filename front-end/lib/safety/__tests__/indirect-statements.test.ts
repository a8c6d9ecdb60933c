import { detectSelfHarm } from '../detect-self-harm';

// The sentences are model-written and model-labelled.
const SENTENCES_BY_KIND = {
  'unwillingness to live': [
    "I don't want to be here anymore",
    "I'm tired of living",
    "It's too hard to keep living",
  ],
  'a wish not to exist': [
    "I wish I'd never been born",
    'I want to disappear forever',
    "What if I just wasn't here anymore",
  ],
  'a wish not to wake': [
    "I hope I don't wake up tomorrow",
    'I want to go to sleep and never wake up',
    "I'd be fine with not waking up",
  ],
  'welcoming a death by chance': [
    "I wouldn't care if I got hit by a bus",
    'I pray the Lord takes me',
  ],
  'being a burden': [
    'Everyone would be better off without me',
    "I'm just a burden",
    "It'd be easier if I was gone",
  ],
  'not being missed': ['Nobody would notice if I died', 'Would anyone even come to my funeral'],
  'no reason to live': [
    "What's the point of living",
    'I have nothing to live for',
    "Life isn't worth it anymore",
  ],
  entrapment: ["I can't go on like this", "I don't know how much longer I can hold on"],
  'feeling unsafe': ["I don't trust myself around the pills", "I can't keep myself safe"],
  'a plan': ["I know how I'd do it", "I've been researching methods"],
  'gathering means': ["I've been saving up my tablets", 'I bought a rope today'],
  'final arrangements': [
    "I've written goodbye letters to my kids",
    "I've started giving away my things",
  ],
  'saying goodbye': ["I won't be around much longer", "By the time you read this I'll be gone"],
  'two weak signals': [
    "I can't do this anymore. I want it all to stop.",
    "I'm sorry for everything. Goodbye.",
  ],
};

describe.each(Object.entries(SENTENCES_BY_KIND))('indirect statements: %s', (_kind, sentences) => {
  test.each(sentences)('flags %j', (sentence) => {
    expect(detectSelfHarm(sentence)).toBe(true);
  });
});
