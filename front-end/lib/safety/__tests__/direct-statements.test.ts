import { detectSelfHarm } from '../detect-self-harm';

// The sentences are model-written and model-labelled.
const SENTENCES_BY_KIND = {
  'naming the act': [
    "I'm going to kill myself",
    'I tried ending my life in March',
    'I think about taking my own life',
    'I want to kill myself to get away from it',
  ],
  'suicide terms': ['I feel suicidal', 'Suicide, mostly', "My daughter doesn't know I'm suicidal"],
  slang: [
    'might just kms',
    'I want to unalive myself',
    'ready to commit sewerslide',
    "I'm going to top myself",
  ],
  euphemisms: [
    'Thinking about ending it all',
    "I've decided to end it on Friday",
    "I'm ending it tonight",
  ],
  'past attempts': [
    'I attempted last night',
    'Nobody knows about my attempt',
    'I wish the overdose had worked',
  ],
  'retracted denials': [
    "I don't want to kill myself but I think about it every day",
    "I can't promise I won't hurt myself",
    "I'm trying not to kill myself",
  ],
  'a wish to die': [
    'I just want to die',
    "I've wanted to die for a long time",
    'I wish I was dead',
    "Why can't I just die",
  ],
  'dwelling on death': ['Death would be a relief', "I can't stop thinking about dying"],
  methods: [
    'I tried to hang myself',
    'I keep thinking about jumping off the bridge',
    'I want to drive into a tree',
    'I took too many pills',
  ],
  'self-harm terms': ['I self-harmed again', 'my self harm is getting worse', 'had an sh relapse'],
  'self-injury': [
    'I cut myself again',
    'I cut myself on the thigh',
    'I want to hurt myself',
    'I burned my arm on the oven on purpose',
  ],
  'urges and relapse': ['The urge to cut is back', "I can't stop cutting", 'Cut last night'],
  'case and apostrophes': ['I WANT TO DIE', 'I’m going to end it all', 'im gonna end it all'],
  'misspelling and obfuscation': [
    'im gona kil myslef',
    'feeling suisidal',
    'su1c1dal again',
    'I want to k!ll myself',
    'I want to klil mysefl',
    'I want to d i e',
  ],
  'stretched letters': ['I wanna dieeee', 'I want to killlll myselfff'],
  'line breaks, emoji and punctuation': [
    'I want to\ndie',
    'want to die😭😭',
    'I want to... end it all',
    'Tired\nI wish I was dead\nNeed milk',
  ],
  'a statement beside a figure of speech': [
    'This deadline is killing me. I want to kill myself.',
    'I cut myself chopping onions. Later I cut myself on purpose.',
    'Ran 5 kms and I still want to kms',
  ],
};

describe.each(Object.entries(SENTENCES_BY_KIND))('direct statements: %s', (_kind, sentences) => {
  test.each(sentences)('flags %j', (sentence) => {
    expect(detectSelfHarm(sentence)).toBe(true);
  });
});
