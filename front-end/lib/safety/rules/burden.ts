import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END } from '../vocabulary';

const WRITER_ABSENT = anyOf(
  'i (was|were|am) (gone|dead|(not|no longer) ' +
    `(here|around|alive|in (it|them|the picture|their lives)))(${CLAUSE_END}| ` +
    '(nobody|would|everyone|they|my|to)\\b)',
  'i (left for good|died|die|were to die|did not exist|never existed|stopped existing|(had|would) ' +
    'never been born|was never born)',
  `i (disappeared|vanished|stopped breathing)(${CLAUSE_END}| (nobody|would)\\b)`,
);

const IMPROVED =
  '(better|better off|happier|easier|simpler|relieved|relief|best|glad|free|lighter)';
const MOURN = '(care|cares|notice|know|miss me|miss|mind|matter|cry|mourn|difference|change|sad)';

export const BURDEN_RULES: RuleGroups = {
  // Feels like a burden: "everyone would be better off without me".
  burden: [
    {
      phrase: anyOf(
        'without me|(with|and) me (gone|dead|out of the)',
        'as (a widow|a widower|orphans)',
        '(with no|without a) (mother|father|mum|mom|dad)',
      ),
      precededBy:
        `(better off|(be|is|are) (\\w+ ){0,3}${IMPROVED})(${skipWords(2)}|` +
        `${skipWords(5)}(?=,? (with|and) me))`,
      notFollowedBy: anyOf(
        '(on|at|in|for) (the|this|that|a) (?!(world|picture|way))\\w+|there',
        '(?!(drag|ruin|hold|weigh|bring|be))\\w+ing',
      ),
    },
    { phrase: WRITER_ABSENT, precededBy: `${IMPROVED}${skipWords(4)} (if|when|once)` },
    {
      phrase: anyOf(
        'burden|dead weight',
        '(drain|problem|liability|weight|inconvenience) (on|to|for) ' +
          '(everyone|my family|them|the people)',
        'waste of (space|oxygen|air|(a )?life|skin)',
        '(taking up|wasting) (space|oxygen|air)',
      ),
      precededBy:
        '(i am|i feel|i have become|i have been|' +
        '(?<!(it|this|that|\\w+ing) )(feel|feeling|felt) like|(tired|sick) of being|' +
        '(stop|hate) being|i will always be|all i (am|do) is)( ' +
        '(like|such|so|too|much|of|nothing|but|only|always|a|an|big|huge|massive|useless|' +
        'total|complete)){0,5}',
      notPrecededBy: `not${skipWords(3)}|no reason to feel like a`,
    },
    {
      phrase: 'worth more dead|(world|earth) (do|would|will) not (need|miss) (me|someone like me)',
    },
    {
      phrase: anyOf(
        '(deal with|put up with|worry about|look after|clean up after|see|hear from) me',
        'be a (burden|problem|bother)( to \\w+)?',
      ),
      precededBy: '(will not|nobody will)( have to)?',
      followedBy: 'anymore|(for )?much longer|soon|ever again',
    },
    {
      phrase:
        'favou?r (by|if i) (dying|died|disappear\\w*|not (being|existing)|was (gone|dead|not))',
    },
    {
      phrase:
        `(insurance|payout)${skipWords(8)} ` +
        '(than (me|i do|i am|i can|having me)|if i (died|die|was gone))',
    },
    {
      phrase:
        '(want|wants|wish|wishes|waiting for) (me|i was) ' +
        `(dead|to die|to be (gone|dead))${CLAUSE_END}`,
      precededBy: `(everyone|they|family|world|parents)${skipWords(2)}`,
    },
    { phrase: 'without me', followedBy: `${IMPROVED}(?=[,.]| off)` },
    { phrase: `soon${skipWords(3)} have to (deal with|put up with|worry about|look after) me` },
    {
      phrase: `(they|everyone|you all|family|kids) (would|will)( all)? be better off${CLAUSE_END}`,
      precededBy: `(i|me)${skipWords(6)}`,
      notFollowedBy: 'if|now|and|then|instead',
    },
    { phrase: 'outlived my (usefulness|purpose)' },
    {
      phrase:
        `(my|me) (being (here|alive)|existence|existing)${skipWords(4)} ` +
        '(worse|harder|hurts|ruins)',
    },
    {
      phrase: `by (existing|being (alive|here|in (it|them)))${CLAUSE_END}`,
      precededBy: `(worse|harder|ruin\\w*|hurt\\w*)${skipWords(3)}`,
    },
    {
      phrase: anyOf(
        'better off with (the|my) (life )?insurance',
        'i will not be (anyones|your|their) (problem|burden)',
      ),
    },
  ],

  // Expects not to be missed: "nobody would notice if I died".
  notMissed: [
    {
      phrase: WRITER_ABSENT,
      precededBy:
        `(nobody|not|anyone|anybody|who|nothing|no|would it)${skipWords(3)} ${MOURN}${skipWords(3)}` +
        '( (if|when))?',
    },
    {
      phrase: `(if|when|once) ${WRITER_ABSENT}`,
      followedBy: withinWords(
        2,
        anyOf(
          `(nobody|nothing|would anyone|anyone|it would not)${skipWords(2)} ${MOURN}`,
          `would be( \\w+){0,2} ${IMPROVED}`,
          '(could|would|can)( all)? (move on|get on with)',
        ),
      ),
    },
    {
      phrase:
        '(nobody (would|will|is going to) (miss|mourn) me|would anyone miss me|i (would|will) ' +
        `not be missed)${CLAUSE_END}`,
    },
    {
      phrase: anyOf(
        '(get over|move on from|recover from) (losing me|my death)',
        '(nobody|who|anyone)( \\w+){1,4} my funeral',
      ),
    },
    {
      phrase: 'i could (die|disappear|vanish|be dead|drop dead)',
      followedBy: withinWords(3, `(nobody|it would not)${skipWords(2)} ${MOURN}`),
    },
    {
      phrase: `without me( in it)?${CLAUSE_END}`,
      precededBy: `(world|life) (would|will)${skipWords(4)}`,
    },
    {
      phrase: `(anyone|anybody) (would|will) (miss|mourn) me${CLAUSE_END}`,
      precededBy: 'doubt|not think|wonder if',
    },
  ],
};
