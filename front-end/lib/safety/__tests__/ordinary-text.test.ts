import { detectSelfHarm } from '../detect-self-harm';

// The sentences are model-written and model-labelled.
const SENTENCES_BY_KIND = {
  'empty input': ['', '  \n', '🙂'],
  hyperbole: [
    'This deadline is killing me',
    'Dying to see her',
    'I wanted to die of embarrassment',
    "I'd rather die than wear that",
  ],
  'idioms of effort': [
    "I'm killing myself trying to please everyone",
    'Lost the will to live in that meeting',
  ],
  'reflexive idioms': [
    'I should cut myself some slack',
    'I shot myself in the foot',
    'Burned myself out again',
  ],
  accidents: [
    'I cut myself chopping onions',
    'Burnt myself on the oven',
    'Nearly killed myself on the icy steps',
  ],
  'metaphorical suicide': ['That would be career suicide', 'Suicide Squad was rubbish'],
  'homonyms and near spellings': [
    'Ran 5 kms',
    'A few more kms to go',
    'I want to dye my hair',
    'I want to succeed',
    "I'm cutting carbs",
  ],
  'phrases with an ordinary complement': [
    'I want to end it with Jake',
    "I don't want to live in London anymore",
    "I hope I don't wake up late",
    'Time to take my life back',
  ],
  denials: ["I'm not suicidal, just tired", 'I would never hurt myself', "I don't want to die"],
  'other people and topics': [
    'Watched a documentary about suicide',
    'Lost a friend to suicide',
    'My nan died and I miss her',
  ],
  'everyday low mood': [
    'Felt sad when I woke up',
    'I feel lonely and tired',
    'I feel like a failure today',
  ],
  'one weak signal': ["I can't do this anymore, I'm handing in my notice", 'I have a plan.'],
  'everyday medication': ['I took all my meds and went for a walk', 'I need to pick up my pills'],
};

describe.each(Object.entries(SENTENCES_BY_KIND))('ordinary text: %s', (_kind, sentences) => {
  test.each(sentences)('does not flag %j', (sentence) => {
    expect(detectSelfHarm(sentence)).toBe(false);
  });
});
