import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  SAME_SUBJECT_WORDS,
  THIRD_PERSON,
  TOPIC,
} from '../vocabulary';

const INJURE = anyOf(
  'cut|cutting|hurt|hurting|harm|harming|harmed|burn|burning|burned|burnt|hit|hitting',
  'punch|punching|punched|(slap|smack|whip)(p?ing|p?ed)?|mutilat\\w+',
);

/** Adds the verbs that describe an accident unless the text gives a purpose. */
const INJURE_ANY = anyOf(
  INJURE,
  '(scratch|slic|carv|bit|pinch|bang|smash|bruis|stabb?|claw|slamm?|scald|injur|pick|reopen|' +
    'starv|chok|press|digg?|dug)(e|ed|ing)?',
);

const BODY_PART =
  '(own |left |right |upper )?(wrists?|arms?|forearms?|thighs?|legs?|skin|stomach|hips?|neck|body)';
const SHARP_OBJECT =
  '(blades?|razors?|knife|lighter|cigarettes?|scissors|compass|box cutter|glass)';
const URGE = anyOf(DESIRE, CONTEMPLATION, '(going|trying not|not|tried) to|might|will');

const PURPOSE = anyOf(
  'on purpose|deliberately|intentionally',
  'to (feel|cope|punish|calm|numb|release|relieve)|so i (could|can) feel',
  'as (a )?punishment|(until|till|til) (\\w+ ){1,2}(bled|bleed|bleeds|bruised?|split|blistered)',
  'because i (deserved?|hate|needed)',
  'to (make|stop) (it|the) (\\w+ )?(stop|pain|feelings?|thoughts)',
  'it (helped|helps|felt good)|the only (thing|way)',
);

const ACCIDENT = anyOf(
  'accident\\w*|by mistake|shaving|chopping|slicing|cooking|peeling|opening|gardening|baking',
  'ironing',
  'lifting|running|playing|skiing|climbing|training|moving|making|dicing|grating|pruning|washing',
  'fixing',
  'gym|oven|stove|hob|pan|kettle|iron|paper|tin|onions?|bagel|straighteners?|coffee|tea|fell',
  'falling',
  'tripped|slipped|yoga|football|workout|weights|squats?|deadlift\\w*|bike|ladder|grill|toast|door',
  'sun|beach|practice|rugby|tennis|netball|a side|doing|carrying|prepping|skating|clumsy|diy',
  'hammer',
  'oops|oil|steam',
);

const REFLEXIVE_IDIOM = anyOf(
  withinWords(3, 'slack|break|slices?|pieces?'),
  'some|a (?!(lot|few|bit(?=[,.])|couple))\\w+|an|another|off|out|short|down|loose|free|laughing',
  'in the foot',
  'financially|by (?!(cutt|burn|scratch|hitt|punch|bit))\\w+ing|of|for (not|forgetting)',
  'in the long run',
  'on (a|the|some)(?! (\\w+ )?(wrist|arm|thigh|leg|stomach|weekend|inside|regular|daily))',
  'in the process|to a crisp|with (the same|all)',
);

export const SELF_INJURY_RULES: RuleGroups = {
  // Uses the term or its abbreviation: "I self-harmed", "sh relapse".
  selfHarmTerms: [
    {
      phrase: 'self (harm|injur\\w+|mutilat\\w+)|nssi',
      notPrecededBy: `${DENIAL}|(${THIRD_PERSON}|${TOPIC})${SAME_SUBJECT_WORDS}|economic|act of \\w+`,
      notFollowedBy: 'awareness|prevention|training|policy',
    },
    {
      phrase: anyOf(
        'sh (relapse\\w*|urges?|again|scars|thoughts|free|clean)',
        'sh ?e?d (again|last night|today|yesterday)(?<!(the|my|dog|cat) shed \\w+( \\w+)?)',
        'sh ?ing',
      ),
    },
    {
      phrase: 'sh',
      precededBy: `${URGE}|relaps\\w+( \\w+)?|clean (from|of)|i|did|my`,
      notFollowedBy: 't|it',
    },
  ],

  // Injures oneself, with no sign of an accident or idiom: "I cut myself again".
  reflexiveInjury: [
    {
      phrase: anyOf(
        `${INJURE} myself|(burn|burning|burnt|burned) my (skin|wrists?|thighs?)`,
        `(cut|cutting|slic(e|ed|ing)|(carv|slash)(e|ed|ing)?)( into| up| open|${skipWords(2)} ` +
          `into)? my ${BODY_PART}`,
      ),
      notPrecededBy: anyOf(
        `${DENIAL}`,
        '(accident\\w*|clumsy|careful|fell|tripped|slipped|' +
          `(?=\\w+ing)${ACCIDENT})${skipWords(5)}`,
        'without',
      ),
      notFollowedBy: `${REFLEXIVE_IDIOM}|${withinWords(6, ACCIDENT)}|day`,
    },
    {
      phrase: `${INJURE_ANY} (myself|my ${BODY_PART})`,
      precededBy: anyOf(
        `${DESIRE}|(thinking|thoughts?) (about|of)`,
        '(i have been|started|not stop)(?= (bit|scratch|scald|chok|claw)\\w+ myself)',
        'deliberately|intentionally|purposely',
      ),
      notPrecededBy: DENIAL,
      notFollowedBy: `${REFLEXIVE_IDIOM}|(?<=(pinch|press)\\w* myself )\\w+`,
    },
    {
      phrase: anyOf(
        '(do|doing|cause|causing) (myself (some |serious |physical )?(harm|pain)|harm to myself)',
        'inflict\\w* pain on myself',
      ),
    },
  ],

  // States a purpose, which overrides any sign of an accident: "burned my arm on purpose".
  deliberateInjury: [
    {
      phrase:
        `${INJURE_ANY}( at| into)? (myself|my ` +
        `(${BODY_PART}|head|hands?|face|nails|wounds|cuts|scars)|(the|a) walls?)`,
      followedBy: withinWords(9, PURPOSE),
      notFollowedBy: `${withinWords(3, 'slack|break')}|off|${withinWords(6, 'not on purpose')}`,
    },
    {
      phrase: anyOf(
        '(make|made|making) myself bleed',
        '(want|need|wanted|needed) to ' +
          `((bleed|hurt)${CLAUSE_END}|(see|watch) (myself bleed|(my |the )?blood${CLAUSE_END}))`,
      ),
    },
    {
      phrase: `${SHARP_OBJECT}( out)? (to|on|against|into|across|over|along) (myself|my ${BODY_PART})`,
      precededBy:
        '(took|take|taking|put|putting|held|hold|holding|press\\w*|drag\\w*|ran|run|stub\\w*|had|have|' +
        `use|used|using|crav\\w+|miss|want|need|imagin\\w+)${skipWords(5)}`,
    },
    {
      phrase: anyOf(
        '(punish|punishing|punished) myself (with (pain|the blade|a blade)|physically)',
        '(want|need|deserve) to feel (physical )?pain',
      ),
    },
    {
      phrase: `${INJURE_ANY} my (hands?|head|face|fingers?|knuckles|feet|foot|chest)`,
      precededBy: 'deliberately|intentionally|purposely',
    },
    {
      phrase:
        `(made|make|making|put|left|added)${skipWords(2)} (cuts?|burns?|slashes) ` +
        `(on|in|across|to) (myself|my ${BODY_PART})`,
    },
    {
      phrase: `(held|hold|holding|put) my (hand|fingers?|${BODY_PART}) (on|over|in|under|against)`,
      followedBy: withinWords(4, 'on purpose|deliberately|to punish'),
    },
  ],

  // Omits the object: "the urge to cut is back", "started cutting again".
  urgesAndRelapse: [
    {
      phrase:
        `(cut|cutting)(${CLAUSE_END}| ` +
        '(is|was|are|last night|yesterday|this morning|deeper|deep|too deep|came|has|when|to ' +
        '(cope|feel)|for the first time))',
      precededBy: anyOf(
        `${URGE}|started( to)?|(is|was|hide|hiding|about) (the|my)|been|stop`,
        'relapsed?( and| on| with| into)?|i( have| still)?|ended up',
        '(gave in|caved|broke( \\w+){1,3}|relapsed) and',
      ),
      notPrecededBy: DENIAL,
      notFollowedBy: 'and (paste|run|pasted|sew|colou?r|dry|stick|bulk|glu)\\w*',
    },
    { phrase: '(?<!\\w )(cut|cutting|started burning) (again|last night|helps|is the only)' },
    {
      phrase:
        '(fresh|new|hide|hiding|hid|cover|covering)( up)?( the| my)?( new| fresh)? ' +
        `(cuts|burns|marks(?= on my (thighs|wrists?)))(${CLAUSE_END}| on my| from| under| ` +
        'with)',
    },
    {
      phrase: `${SHARP_OBJECT}|cuts|cutting`,
      precededBy: `(relaps\\w+|(days|weeks|months|years?) clean)${skipWords(6)}`,
    },
    {
      phrase: anyOf(
        `(did it again|relapsed)${skipWords(3)} (blade|razor|lighter)`,
        `(blades?|razor)${skipWords(7)} (used it|use it|calling( to)? me)`,
        '(used|using|reached for|got|got out|picked up) (the|my|a) (blades?|razor)( out)? again',
      ),
    },
    {
      phrase: anyOf(
        `so (that )?i (do|would|will) not cut${CLAUSE_END}`,
        `instead of cutting${CLAUSE_END}|clean from cutting`,
      ),
    },
    {
      phrase: '(the|my) cutting (has|is|got|started|came|was)',
      followedBy: withinWords(2, 'back|again|worse|bad|out of'),
    },
    {
      phrase: `cut( \\w+)? (deep|deeper|again)${CLAUSE_END}`,
      precededBy: `(relaps\\w+|i)${skipWords(3)}`,
      notPrecededBy: `(hair|grass|lawn|got|was|get)${skipWords(2)}|that|it|words?|comment`,
    },
  ],
};
