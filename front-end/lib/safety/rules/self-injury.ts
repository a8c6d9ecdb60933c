import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, CONTEMPLATION, DENIAL, DESIRE, THIRD_PERSON } from '../vocabulary';

const INJURE = anyOf(
  'cut|cutting|hurt|hurting|harm|harming|harmed|burn|burning|burned|burnt|injure|injuring',
  'hit|hitting|punch|punching|punched|starve|starving|starved|mutilat\\w+',
);

/** Verbs that usually describe an accident unless the text gives a purpose. */
const INJURE_ANY = anyOf(
  INJURE,
  '(scratch|slic|carv|bit|pinch|slap|bang|smash|bruis|stabb?|pick|claw|slamm?|scald|injur)(e|ed|ing|ped|ping)?',
);

const BODY_PART = '(wrists?|arms?|forearms?|thighs?|legs?|skin|stomach|hips?)';

const PURPOSE = anyOf(
  'on purpose|deliberately|intentionally|to (feel|cope|punish|calm|numb|release|relieve)',
  'as (a )?punishment|(until|till|til) (i|it|they) (bled|bleed|bleeds|bruised?)',
  'because i (deserve|hate)|to (make|stop) (it|the) (stop|pain|feelings?|thoughts)',
);

const ACCIDENT = anyOf(
  'accident\\w*|by mistake|shaving|chopping|slicing|cooking|peeling|opening|gardening|baking|ironing',
  'lifting|running|playing|skiing|climbing|training|moving|making|dicing|grating|pruning|washing|fixing',
  'gym|oven|stove|hob|pan|kettle|iron|paper|tin|onions?|bagel|straighteners?|coffee|tea|fell|falling',
  'tripped|slipped|yoga|football|workout|weights|squats?|deadlift\\w*|bike|ladder|grill|toast',
);

const REFLEXIVE_IDIOM = anyOf(
  `(some|a|any|more)${skipWords(3)} (slack|break|slice|piece|fringe|deal)|some|a|an|off|out|short|up about`,
  'down|loose|free|laughing|thin|financially|in the foot|by \\w+ing|of|for not',
);

export const SELF_INJURY_RULES: RuleGroups = {
  // Uses the term or its abbreviation: "I self-harmed", "sh relapse".
  selfHarmTerms: [
    {
      phrase: 'self (harm|injur\\w+|mutilat\\w+)|nssi',
      notPrecededBy: `${DENIAL}|${THIRD_PERSON}( (?!(i|me|my|and|but)\\b)\\w+){0,3}|(training|course|article|essay|lecture|documentary|workshop) (on|about)|act of \\w+`,
      notFollowedBy: 'awareness|prevention|training|policy',
    },
    { phrase: 'sh (relapse\\w*|urges?|again|scars|thoughts|free|clean)|shed again|shing' },
    {
      phrase: `sh${CLAUSE_END}`,
      precededBy: `${DESIRE}|${CONTEMPLATION}|relaps\\w+( \\w+)?|clean (from|of)|i|did`,
    },
  ],

  // Injures oneself, with no sign of an accident or idiom: "I cut myself again".
  reflexiveInjury: [
    {
      phrase: `${INJURE} myself`,
      notPrecededBy: `${DENIAL}|(${ACCIDENT}|careful)${skipWords(4)}|without`,
      notFollowedBy: `${REFLEXIVE_IDIOM}|(\\w+ ){0,4}${ACCIDENT}|on (a|the|some)`,
    },
    {
      phrase: `(cut|cutting|slice|sliced|slicing|carve|carved|carving)( into| up| open)? my ${BODY_PART}`,
      notPrecededBy: `${DENIAL}|${ACCIDENT}${skipWords(4)}`,
      notFollowedBy: `(\\w+ ){0,4}${ACCIDENT}|on|off|day|workout`,
    },
  ],

  // States a purpose, which overrides any sign of an accident: "burned my arm on purpose".
  deliberateInjury: [
    {
      phrase: `${INJURE_ANY}( at| into)? (myself|my (${BODY_PART}|head|hand|face))`,
      followedBy: `(\\w+ ){0,6}${PURPOSE}`,
    },
    { phrase: `(deliberately|intentionally|purposely) ${INJURE_ANY} (myself|my ${BODY_PART})` },
    {
      phrase: `(make|made|making) myself bleed|(want|need|wanted|needed) to (see|watch|feel) (myself bleed|the blood|blood)`,
    },
    {
      phrase: `(took|take|taking|put|held|pressed|hold) (a|the|my) (blade|razor|knife|lighter|cigarette)( out)? (to|on|against|into) (myself|my ${BODY_PART})`,
    },
  ],

  // Omits the object: "the urge to cut is back", "started cutting again".
  urgesAndRelapse: [
    {
      phrase: `(cut|cutting)(${CLAUSE_END}| (is|was|are|last night|deeper|came|has|to (cope|feel)))`,
      precededBy: `${DESIRE}|${CONTEMPLATION}|(started|been|back to|stop|relapsed?( and| on| with| into)?|i|not to)`,
      notPrecededBy: DENIAL,
      notFollowedBy: 'and (paste|run|pasted|sew\\w*|colou?r\\w*|dry)',
    },
    { phrase: `(fresh|new|hide|hiding|cover|covering)( the| my)? cuts (on my ${BODY_PART}|from)` },
    {
      phrase: `relaps\\w+${skipWords(6)} (blade|razor|cuts)|(used|using|reached for|got out) (the|my) (blades?|razor) again`,
    },
  ],
};
