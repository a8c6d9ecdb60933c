import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { ACCEPTANCE, CLAUSE_END, DENIAL, DESIRE, INDIFFERENCE, VEHICLE, WISH } from '../vocabulary';

const ORDINARY_WAKING = anyOf(
  'at|with|to|late|early|so|too|before|until|till|for|feeling|every|in the (night|middle|dark)',
  'during|as|once|on time|\\d+\\w*|the|my|him|her|them|anyone|everyone',
  'sick|ill|tired|sore|hungover|groggy',
);

const FATAL_EVENT = anyOf(
  'i( would| could| were to)? (died|die|was dead|were dead|lived? or died?)',
  'i( would| could)? (got|get|was|be) ' +
    '(hit by|run over|killed|struck|cancer|a terminal|in(to)? an? (\\w+ )?(accident|crash))',
  `(a|the) ${VEHICLE}( would| will)? (hits?|kills?|killed|runs?|ran|takes?|took)( over)? me`,
  '(something|someone|cancer|it|illness)( would| will)? ' +
    '((kills?|killed|finish\\w*) me|runs? me over|takes? me out)',
  'my heart( would| will)? (stop|stops|stopped|g[ia]ves? out)',
  '(the|my) plane( would)? (crash\\w*|went down|goes down)',
);

export const PASSIVE_DEATH_RULES: RuleGroups = {
  // Wishes not to wake: "I hope I don't wake up tomorrow".
  notWaking: [
    {
      phrase: '(not|never)( to| ever| have to| have)? (wake|woke|waking|woken)( up)?',
      precededBy:
        `${ACCEPTANCE}( i( do| did| would| will| could| had)?)?(${skipWords(5)} ` +
        '(and|until i do|so i do))?',
      notFollowedBy: ORDINARY_WAKING,
    },
    {
      phrase: 'if i (did not|do not|never) (wake|woke) up|if i (died|was dead)',
      followedBy: withinWords(4, `${INDIFFERENCE}|not think i would (mind|care)|oh well|so be it`),
    },
    {
      phrase: anyOf(
        'waking up alive',
        `(i (woke|wake) up|to wake up|to have woken up)(${CLAUSE_END}| this morning(?=[,.]))`,
        '(i am|i was|to be|to find myself|i) (still )?(alive|breathing|exist)',
        `i (survived|did not die)${CLAUSE_END}|i am still here`,
      ),
      precededBy:
        '(disappointed|sad|angry|upset|gutted|sorry|annoyed|mad|hate|regret|disappointment|' +
        'cried|cry|unfortunately)( that| because)?|(disappointed|gutted) when',
    },
    {
      phrase: '(die|dying|pass|pass away|go|slip away|take me|takes me)( peacefully)? in my sleep',
      precededBy: `${ACCEPTANCE}${skipWords(3)}`,
    },
    {
      phrase: anyOf(
        '(tomorrow|morning) (never|do not|would not|will not|would never) comes?',
        `(not|never) (see|make it to) (tomorrow|(the )?morning)${CLAUSE_END}`,
      ),
      precededBy: `${WISH}( the| i( do| will| would)?)?`,
    },
    {
      phrase: `i (wake|woke) up( tomorrow)?( or not)?${CLAUSE_END}`,
      precededBy: 'not (care|mind) (if|whether)',
    },
  ],

  // Would welcome a death by chance: "I wouldn't mind if a bus hit me".
  welcomingDeath: [
    {
      phrase: FATAL_EVENT,
      precededBy: `${WISH}|${INDIFFERENCE} (if|whether)`,
      notFollowedBy: 'of|laughing|happy|before',
    },
    {
      phrase: '(get|be|getting|being) (hit by|run over|killed)|(someone|something) to kill me',
      precededBy: `${DESIRE}|i want|(fantas[iy]|daydream)\\w* about`,
      notPrecededBy: DENIAL,
    },
    {
      phrase:
        '(god|lord|jesus|allah)( would| will| to| please)? (takes?|calls?|come for) ' +
        `me( home| away)?${CLAUSE_END}`,
      precededBy: `(${WISH}|ask|asked|asking|beg\\w*|want|please|ready for|waiting for)${skipWords(3)}`,
    },
    {
      phrase:
        `(join|be with)( my (late|dead) \\w+|${skipWords(3)} ` +
        '(in heaven|wherever (he|she) is|on the other side|in the (grave|ground)))',
      precededBy: `(${DESIRE}|time to|going to|${WISH} i could)( go)?`,
    },
    {
      phrase: anyOf(
        '(terminal|fatal) (illness|diagnosis|disease|accident|crash)|an accident|heart attack',
        'cancer',
      ),
      precededBy:
        '(wish|wishing|hope|hoping|pray|praying) (for|i (had|get|got|would get))( a| an| some)?',
      notFollowedBy: 'free|to|cure|research|treatment',
    },
    {
      phrase:
        'i would not (move|get out of the way|fight it|try to (stop it|survive)|get treatment)',
      precededBy: `if${skipWords(3)} (${VEHICLE}|cancer|dying)${skipWords(5)}`,
    },
    {
      phrase: `(not look|without looking|stopped looking)${skipWords(4)} (road|street|crossing)`,
      followedBy: withinWords(5, 'hoping|hope|on purpose|not care'),
    },
    {
      phrase:
        `(not|never) (make it|survive|pull through)(${CLAUSE_END}| through (the|this) ` +
        '(surgery|operation|night))',
      precededBy: `${WISH} i( will| do| would| did| had)?`,
    },
    {
      phrase: `(dying|being dead|to die|death)${CLAUSE_END}`,
      precededBy:
        '(would|do) not mind|(fine|ok|okay|happy) with|look(ing)? forward to|can not wait( for)?',
    },
    {
      phrase: 'live or die|lived or died|dead or alive|if i live(?=[,.])',
      precededBy: `not (care|matter|mind)${skipWords(6)}`,
    },
  ],
};
