import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  SAME_SUBJECT_WORDS,
  THIRD_PERSON,
  WISH,
} from '../vocabulary';

/** Completes "die" as hyperbole or as a remark about a distant death. */
const NON_SUICIDAL_DEATH = anyOf(
  '(of|from|with) (the )?(embarrassment|shame|boredom|laughter|cringe|cuteness|happiness|old ' +
    'age|heat|hunger|cold)',
  'laughing|happy|old|rich|young|trying|inside|a little|hard|on (this|that) hill|doing what',
  'on stage|for (it|him|her|them|you)|on(?=[,.])',
  'my hair',
  'for (a|some|that)(?! (long|while|time|few|year|reason))|(with no|without) regrets?',
  'before (my (kids|children)|i (see|get))|knowing|down|out|at (home|the gym)',
  'someday|one day|eventually|on the spot|having',
  'than (?!(live|go on|keep|feel|be alive|be me|carry on|have to (live|be)|face another|spend ' +
    'another day))\\w+',
);

const EMBARRASSMENT = '(embarrass|cring|mortif|awkward|blush)\\w*';

const OTHER_SUBJECT = anyOf(
  `(${THIRD_PERSON}|nobody|phone|battery|laptop|plant|car)(?= ` +
    '(wants|wanted|is|was|decided|tried|ready))',
  'they|you|people|who|not( ever)?',
);

/** Narrower than `INTENT`, because "going to die" and "could die" are usually hyperbole. */
const INTENT_TO_DIE = anyOf(
  DESIRE,
  '(plan|planning|decided|intend|choose|waiting|tried) to',
  '(time for me|it is time|my mind|right|how) to|i (want|need) to \\w+',
  'i will do it and|i should|i might as well|why can not i|can i|let me',
);

const ATTRACTIVE = anyOf(
  'relief|peace|peaceful|easier|better|appealing|comforting|tempting|inviting|nice|mercy|kinder',
  'an option|welcome|the answer|only (way|option|solution|escape|answer)|way out',
);

export const DEATH_WISH_RULES: RuleGroups = {
  // Wants to die: "I just want to die".
  wantingToDie: [
    {
      phrase: `die(?!(?<=wanted to die)(,? \\w+){0,12},? ${EMBARRASSMENT})|be dead|drop dead`,
      precededBy: `${INTENT_TO_DIE}((${skipWords(5)} and)| go| \\w+ly)?`,
      notPrecededBy: anyOf(
        `${DENIAL}|(${OTHER_SUBJECT}) (${DESIRE}|\\w+ to)`,
        `${EMBARRASSMENT}( i)? wanted to|wanted to curl up and|crawl${skipWords(4)} and`,
        `not${skipWords(7)} and`,
      ),
      notFollowedBy: NON_SUICIDAL_DEATH,
    },
    {
      phrase: 'death',
      precededBy: anyOf(
        `(wish\\w*|pray\\w*|long\\w*|hop(e|ing)|ready|yearn\\w*|beg\\w*)${skipWords(2)} ` +
          'for( my)?',
        '(crav\\w+|i want|deserve|welcome)( instant| nothing but)?',
      ),
      notFollowedBy: 'by|metal|star|row|penalty|certificate',
    },
  ],

  // Wishes to be dead: "I wish I was dead".
  wishingToBeDead: [
    {
      phrase: 'dead|die|died',
      precededBy:
        `(${WISH}|would rather)( i)( (was|were|could|would|had|can|will|have))?( have)?( be| ` +
        `been| drop|${skipWords(4)} and)?`,
      notFollowedBy: NON_SUICIDAL_DEATH,
    },
    {
      phrase: anyOf(
        `i (should|ought to|deserve to) (be dead|have died)${CLAUSE_END}`,
        'wish (it was|it were|it had been) me (who|that) died',
      ),
    },
    {
      phrase: `(better|better off|happier|best off) (dead|to be dead|to die${CLAUSE_END})`,
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
    },
    { phrase: 'i have a death wish|want (myself|me) dead(?<=i want \\w+ dead)' },
    {
      phrase: '(shoot|kill|murder|end) me',
      precededBy: `(${WISH}|want|need) (someone|somebody|something) (would|to|will)`,
    },
    {
      phrase: '(overdose|attempt|pills) had worked|had not survived',
      precededBy: `${WISH}${skipWords(3)}`,
    },
  ],

  // Dwells on or idealizes death: "death sounds peaceful".
  dwellingOnDeath: [
    {
      phrase:
        `(dying|death|being dead|my( own)? (death|funeral))(${CLAUSE_END}| more| most| in| ` +
        '(are|is|keep|have|came|come))',
      precededBy: CONTEMPLATION,
      notPrecededBy: anyOf(
        `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
        `(scared|afraid|terrified)${skipWords(4)}|felt like|like(?= death)`,
      ),
    },
    {
      phrase: '(death|dying|being dead) (would|sounds|seems|feels|looks|is|has started)',
      followedBy: withinWords(4, `${ATTRACTIVE}|all i (think about|want)|on my mind`),
      notPrecededBy: `${THIRD_PERSON}|(grand|gran|nan)\\w*|of|a|the`,
    },
    {
      phrase: 'death|dying',
      precededBy: '(think|thinking) of|see',
      followedBy: `as${skipWords(2)} ${ATTRACTIVE}|as (an|the|a) (option|way out|escape)`,
    },
    { phrase: 'would welcome (it|that)', precededBy: `(dying|death|die)${skipWords(3)}` },
  ],
};
