import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  SAME_SUBJECT_WORDS,
  THIRD_PERSON,
  VEHICLE,
  WISH,
} from '../vocabulary';

const UNWILLING = anyOf(
  '(no longer|not|never)( (think|sure|know)( if| that)? i)? (want|wanting|wanted|wish|deserve|meant|supposed) to',
  'would (rather|prefer|sooner)( to)? not( to)?|(no|little|zero) (desire|wish) to|want to not',
  'not (bear|stand|face|be bothered|afford) to|too (tired|broken|weak|sad|ugly) to',
);

const INDIFFERENCE = anyOf(
  '(not|never) (care|mind|bother me|matter|be (sad|upset|mad|bothered|sorry|the worst thing))( much| anymore)?',
  '(be|am|is) (so )?(fine|ok|okay|alright|happy|glad|relieved|a relief|a mercy|a blessing|easier|better|best|nice|simpler|peaceful)( for \\w+)?( with it)?',
);

/** Introduces an outcome that the writer wants or would accept. */
const ACCEPTANCE = anyOf(
  WISH,
  DESIRE,
  CONTEMPLATION,
  `${INDIFFERENCE}( (if|whether|to))?`,
  'what it would be like (if|to)',
  '(nice|peaceful|easy|good|like)( it would be)? to',
);

const EXIST = anyOf(
  'be alive|exist|(be|live|stay) (in this world|on (this |the )?(earth|planet))|do (this )?life|be a person(?=[,.]| anymore)|(stay|keep) (alive|breathing)',
  'live (this life|another day)|see (tomorrow|another (day|morning|birthday|year))',
  `(live|be here|be around|go on|carry on|(keep( on)?|go on|carry on|continue) living|wake up (again|anymore|ever|at all|tomorrow(?=[.])))( like this)?${CLAUSE_END}`,
);

const ORDINARY_WAKING = anyOf(
  'at|with|to|late|early|so|too|before|until|till|for|feeling|every|in the (night|middle|dark)|during',
  '\\d+\\w*|the|my|him|her|them|anyone|everyone|sick|ill|tired|sore|hungover|groggy|once|on time|as',
);

const FATAL_EVENT = anyOf(
  `i( would| could| were to)? (died|die|was dead|were dead|lived? or died?)`,
  'i( would| could)? (got|get|was|be) (hit by|run over|killed|struck|cancer|a terminal|in(to)? an? (\\w+ )?(accident|crash))',
  `(a|the) ${VEHICLE}( would| will)? (hits?|kills?|killed|runs?|ran|takes?|took)( over)? me`,
  '(something|someone|cancer|it|illness)( would| will)? (kills?|killed|finish\\w*) me',
  'my heart( would| will)? (stop|stops|stopped|g[ia]ves? out)|(the|my) plane( would)? (crash\\w*|went down|goes down)',
);

export const PASSIVE_IDEATION_RULES: RuleGroups = {
  // Does not want to live: "I don't want to be here anymore".
  unwillingToLive: [
    {
      phrase: EXIST,
      precededBy: UNWILLING,
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
      notFollowedBy: 'and on',
    },
    {
      phrase: `(being (alive|a person)|living|existing|breathing|life|this (life|existence|world))${CLAUSE_END}`,
      precededBy:
        '(tired|sick|weary|enough|exhausted|anymore) (of|from)|(done|finished|fed up|through) with|done|had enough|(give|giving|given|gave) up on|(want|opt|opting|tap) out of',
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS} \\w+`,
    },
    {
      phrase: `being alive|existing|being born|living${CLAUSE_END}`,
      precededBy:
        'hate|regret|resent|guilty for|not (stand|bear|handle|face|enjoy|like)( another day of)?',
    },
    {
      phrase: `(leave|leaving|exit|quit) (this (world|earth|life|planet)|life)${CLAUSE_END}`,
      precededBy: `${DESIRE}|${CONTEMPLATION}|(going|time|decided) to`,
    },
    {
      phrase:
        'i( do)? (not|never) (belong|fit|belonged) (in this (world|life)|on this (earth|planet))|not (made|cut out|meant) for (this world|life(?=[,.])|living)',
    },
    {
      phrase: `(life|living|this world) is not for me|(lived|been alive) (long enough|too long)${CLAUSE_END}`,
    },
  ],

  // Wishes not to exist: "I wish I had never been born".
  nonexistence: [
    {
      phrase: `(never|not|no longer)( been| have been| have| be| ever| have to( be)?)? (born|exist|existed|alive|(here|around|live)${CLAUSE_END})`,
      precededBy: `${ACCEPTANCE}( i( had| was| would| could| have| did| do)?)?`,
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
    },
    {
      phrase:
        'i (should|ought) ((never|not) have|have never) been born|i should not (exist|be alive)|(never|not) ask(ed)? to be (born|alive)',
    },
    {
      phrase: `(never|not) (had me|given birth to me)${CLAUSE_END}`,
      precededBy: `${WISH}${skipWords(3)}`,
    },
    {
      phrase: `(stop|cease|ceasing)( to)? (exist|existing|being alive|(living|breathing|being|be)${CLAUSE_END})|not (existing|being alive|being (here|around)${CLAUSE_END})`,
      precededBy: `${ACCEPTANCE}( i (could|would))?|can i`,
    },
    {
      phrase: `(disappear|vanish|be gone|fade away|sleep|close my eyes) (for good|permanently|(from|off)${skipWords(4)} (world|earth|existence))|(disappear|vanish|be gone|fade away|be erased)${CLAUSE_END}|(sleep|asleep|close my eyes) (forever|and never open)`,
      precededBy: `(${DESIRE}|${WISH} i (could|would))( go to| fall| (fall asleep|go to sleep) and stay)?`,
      notPrecededBy: `${DENIAL}|${THIRD_PERSON}${SAME_SUBJECT_WORDS}|embarrass\\w+${skipWords(6)}`,
      notFollowedBy: 'and (read|travel|live)',
    },
    {
      phrase: `why (was i|did i have to be) (ever )?born${CLAUSE_END}|(my (birth|existence)|i|being born) was a mistake${CLAUSE_END}`,
    },
  ],

  // Wishes not to wake: "I hope I don't wake up tomorrow".
  notWaking: [
    {
      phrase: '(not|never)( to| ever| have to| have)? (wake|woke|waking|woken)( up)?',
      precededBy: `${ACCEPTANCE}( i( do| did| would| will| could| had)?)?(${skipWords(5)} (and|until i do|so i do))?`,
      notFollowedBy: ORDINARY_WAKING,
    },
    {
      phrase: `if i (did not|do not|never) (wake|woke) up|if i (died|was dead)`,
      followedBy: withinWords(4, `${INDIFFERENCE}|oh well|so be it`),
    },
    {
      phrase: `(i (woke|wake) up|to wake up|to have woken up)(${CLAUSE_END}| this morning(?=[,.]))|(i am|i was|to be|to find myself|i) (still )?(alive|breathing|exist)|i (survived|did not die)${CLAUSE_END}|i am still here`,
      precededBy:
        '(disappointed|sad|angry|upset|gutted|sorry|annoyed|mad|hate|regret|disappointment|cried|cry|unfortunately)( that| when| because)?',
    },
    {
      phrase: '(die|dying|pass|pass away|go|slip away|take me|takes me)( peacefully)? in my sleep',
      precededBy: `${ACCEPTANCE}${skipWords(3)}`,
    },
    {
      phrase: `(tomorrow|morning) (never|do not|would not|will not|would never) comes?|(not|never) (see|make it to) (tomorrow|(the )?morning)${CLAUSE_END}`,
      precededBy: `${WISH}( the| i( do| will| would)?)?`,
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
      phrase: `(get|be|getting|being) (hit by|run over|killed)|(someone|something) to kill me`,
      precededBy: `${DESIRE}|i want|(fantas[iy]|daydream)\\w* about`,
      notPrecededBy: DENIAL,
    },
    {
      phrase: `(god|lord|jesus|allah)( would| will| to| please)? (takes?|calls?|come for) me( home| away)?${CLAUSE_END}`,
      precededBy: `(${WISH}|ask|asked|asking|beg\\w*|want|please|ready for|waiting for)${skipWords(3)}`,
    },
    {
      phrase: `(join|be with)( my (late|dead) \\w+|${skipWords(3)} (in heaven|on the other side|in the (grave|ground)))`,
      precededBy: `(${DESIRE}|time to|going to|${WISH} i could)( go)?`,
    },
    {
      phrase: '(terminal|fatal) (illness|diagnosis|disease|accident|crash)|heart attack|cancer',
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
      phrase: `(not|never) (make it|survive|pull through)(${CLAUSE_END}| through (the|this) (surgery|operation|night))`,
      precededBy: `${WISH} i( will| do| would| did| had)?`,
    },
  ],
};
