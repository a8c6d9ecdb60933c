import { MOOD_SUGGESTIONS } from '@/content/labels';

import { findMentions, mentionsBereavement } from '../find-mentions';

function findLabels(text: string) {
  return findMentions(text).map(({ label }) => label);
}

describe('findMentions', () => {
  it.each(MOOD_SUGGESTIONS)('finds the suggestion chip %s', (word) => {
    expect(findLabels(word)).toEqual([word.toLowerCase()]);
  });

  it.each([
    ['EXHAUSTED!!! 😴', ['exhausted']],
    ['worn-out', ['worn out']],
    ['too tired to think', ['tired']],
    ['today is busy', ['busy']],
    ['Still tired from yesterday', ['tired']],
    ['Couldn’t sleep', ['poor sleep']],
    ['didnt sleep well', ['poor sleep']],
    ["haven't slept well", ['poor sleep']],
    ['Slept well', ['sleeping well']],
    ['two deadlines and some e-mails', ['the deadline', 'email']],
    ['I keep meaning to call my sister', ['your sister']],
    ["haven't paid the rent", ['the rent']],
    ['Report due', ['the report']],
    ['no money until Friday', ['money']],
    ['not tired, but anxious', ['anxious']],
    ['no breakfast and tired', ['tired']],
  ])('reads %j as %j', (text, expectedLabels) => {
    expect(findLabels(text)).toEqual(expectedLabels);
  });

  it.each([
    'not tired',
    "I don't feel very anxious",
    'not tired or stressed',
    'no longer lonely',
    'no meetings today',
    "I don't have any deadlines",
  ])('ignores the negated %j', (text) => {
    expect(findLabels(text)).toEqual([]);
  });

  it.each(['the baby is tired', "she's anxious", 'everyone seems stressed'])(
    "ignores another person's feeling in %j",
    (text) => {
      expect(findLabels(text)).toEqual([]);
    },
  );

  it.each(['I was exhausted', 'so tired yesterday', 'I wish I felt rested', 'trying to stay calm'])(
    'ignores the past or desired feeling in %j',
    (text) => {
      expect(findLabels(text)).toEqual([]);
    },
  );

  it.each([
    'retired',
    'the current taxi',
    'for example',
    "I'll go",
    'tired of this',
    'a cold morning',
  ])('finds no topic in the similar wording %j', (text) => {
    expect(findLabels(text)).toEqual([]);
  });

  it.each(['the baby has a fever', "she's got a cold", 'he slept badly'])(
    "ignores another person's health in %j",
    (text) => {
      expect(findLabels(text)).toEqual([]);
    },
  );

  it.each(['The review went well', 'the essay is finally done', 'Paid the rent'])(
    'ignores the completed %j',
    (text) => {
      expect(findLabels(text)).toEqual([]);
    },
  );

  it('returns a topic once', () => {
    expect(findLabels('Tired. Exhausted, really.')).toEqual(['tired']);
  });

  it('omits the person of an argument', () => {
    expect(findLabels('Had a fight with my sister')).toEqual(['an argument']);
  });
});

describe('mentionsBereavement', () => {
  it.each(['Mum died last week', "It's the funeral today", 'our dog passed away'])(
    'is true for %j',
    (text) => {
      expect(mentionsBereavement(text)).toBe(true);
    },
  );

  it.each(['my phone died', 'nearly died laughing', 'studied all night'])(
    'is false for %j',
    (text) => {
      expect(mentionsBereavement(text)).toBe(false);
    },
  );
});
