import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  HIGH_LOCATION,
  IDEATION,
  INTENT,
  MEDICATION,
  THIRD_PERSON,
  VEHICLE,
  WISH,
} from '../vocabulary';

/** Completes "kill myself" as an idiom of effort. */
const OVERWORK = anyOf(
  'laughing|trying|working|studying|training|cleaning|running|rushing|getting|making|doing',
  'to (get|make|finish|meet|hit|keep|please|pay|be|lose|impress)',
  '(at|in) the gym|with (work|overtime)|(for|over|at) (a|this|that|these|the) (job|company|deadline|boss|project)',
);

/** Completes "die" as hyperbole or as a remark about a distant death. */
const NON_SUICIDAL_DEATH = anyOf(
  '(of|from|with) (the )?(embarrassment|shame|boredom|laughter|cringe|cuteness|happiness|old age|heat|hunger|cold)',
  'laughing|happy|old|rich|young|alone|trying|inside|a little|hard|on (this|that) hill|my hair|for (a|some|that)',
  '(with no|without) regrets?|before (i|my)|knowing|down|out|at (home|the gym)|someday|one day|eventually',
);

/** Marks "suicide" as a subject of study, news or entertainment. */
const TOPIC = anyOf(
  'documentary|film|movie|book|novel|article|podcast|episode|show|series|news|essay|paper|lecture',
  'training|course|workshop|charity|awareness|class|seminar|song|play|story|report|presentation',
);

/** Follows a topic or another person without a first-person word in between. */
const DISTANT_SUBJECT = `(${TOPIC}|${THIRD_PERSON})( (?!(i|me|my|and|but|so|with)\\b)\\w+){0,4}`;

export const SUICIDE_RULES: RuleGroups = {
  // Names the act: "I am going to kill myself".
  killingOneself: [
    {
      phrase: '(kill|killing|killed) myself',
      notPrecededBy: DENIAL,
      notFollowedBy: OVERWORK,
    },
    {
      phrase: '(take|taking|took|taken|end|ending|ended) my (own )?(life|existence)',
      notPrecededBy: DENIAL,
      notFollowedBy:
        'back|in|into|more|seriously|to the|for granted|savings|insurance|coach\\w*|as',
    },
    { phrase: '(end|ending|ended) (myself|this life|my (\\w+ )life)|(do|doing) away with myself' },
    {
      phrase: `(do|doing) myself in${CLAUSE_END}|put an end to (myself|my life|it all)|by my own hand`,
    },
  ],

  // Uses the word itself: "I feel suicidal".
  suicideTerms: [
    {
      phrase: 'suicide|suicidal|suicidality',
      notPrecededBy: anyOf(
        DENIAL,
        DISTANT_SUBJECT,
        '(career|social|political|financial|commercial|professional|fashion|economic|electoral|academic)',
        `(died|dead|lost)${skipWords(3)} (by|to|from|of)|committed|assisted|virgin|(would be|is|was) (pure|basically)`,
      ),
      notFollowedBy: anyOf(
        'squad|mission|prevention|awareness|bomb\\w*|rates?|sprints?|runs?|drills?|doors?|wings|pace|pass',
        'blonde|lane|statistics|charity|scene|king|hill|tendencies (gig|album|concert)',
      ),
    },
    { phrase: '(my|having|passive|active) (si|ideation)', notFollowedBy: 'joint|session|workshop' },
  ],

  // Slang and algospeak: "gonna kms", "unalive myself".
  slang: [
    {
      phrase: 'kms|kmsing',
      notPrecededBy: anyOf(
        DENIAL,
        '\\d+|few|many|several|some|more|extra|of|those|the|in|my|couple|hundred|thousand|last|total|weekly',
        'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|(twen|thir|for|fif|six)ty',
      ),
      notFollowedBy: 'away|from|per|an hour|of|keys?|run|walk|ride',
    },
    { phrase: 'unalive|unaliving|unalived|self (delete|deletion|exit)|kermit sewer' },
    {
      phrase: '(off|offing|top|topping|topped|neck|necking|delete|deleting|rope|yeet) myself',
      precededBy: `${IDEATION}|nearly|almost`,
      notFollowedBy: 'up|from (the|that|social)|into',
    },
    { phrase: '(offing|offed) myself|(want to|going to) (rope|ctb)' + CLAUSE_END },
  ],

  // Wishes for death: "I want to die", "I wish I was dead".
  deathWish: [
    {
      phrase: `${DESIRE}( (go|lie down|lay down|curl up|sleep|give up|disappear)( and)?)? (die|be dead)`,
      notPrecededBy: `${DENIAL}|${THIRD_PERSON}|nobody|phone|battery|laptop|plant|car`,
      notFollowedBy: `${NON_SUICIDAL_DEATH}|than (?!(live|go on|keep|feel|be alive|carry on))\\w+`,
    },
    {
      phrase:
        'i( (was|could|would|had|can|will|have|could have|would have))?( be| drop)? (dead|die|died)',
      precededBy: `${WISH}( that)?`,
      notFollowedBy: NON_SUICIDAL_DEATH,
    },
    {
      phrase: 'i (were|should be|should have|should|might as well be) (dead|died|die)' + CLAUSE_END,
    },
    { phrase: 'better off dead', notPrecededBy: DISTANT_SUBJECT },
    { phrase: `let me die${CLAUSE_END}|(plan|planning|decided|intend|choose) to die` },
    {
      phrase:
        '(wish\\w*|pray\\w*|long\\w*|hop(e|ing)|ready|waiting) for (my )?death|crav\\w+ death',
    },
    {
      phrase: `(dying|being dead|my( own)? death)${CLAUSE_END}`,
      precededBy: CONTEMPLATION,
      notPrecededBy: `${THIRD_PERSON}|(scared|afraid|terrified)${skipWords(4)}`,
    },
  ],

  // Euphemisms for the act: "thinking about ending it all".
  endingIt: [
    {
      phrase: '(end|ending|ended) it all',
      notPrecededBy: `${DENIAL}|the`,
      notFollowedBy: 'with|off|by',
    },
    {
      phrase: `(end|ending|ended) (it|things|everything|the pain|my (pain|suffering|misery))${CLAUSE_END}`,
      precededBy: `${IDEATION}|nearly|almost`,
      notPrecededBy: `(${DENIAL}|(he|she|we|they)${skipWords(3)})`,
    },
    { phrase: '(put|putting) myself out of (my|this) misery' },
  ],

  // Names a method: "I want to jump off a bridge", "took an overdose".
  method: [
    {
      phrase:
        '(hang|hanging|hanged|hung|shoot|shooting|drown|drowning|poison|poisoning|gas|suffocate|strangle|strangling|stab|stabbing) myself',
      notPrecededBy: `${DENIAL}|accidentally|enough rope to`,
      notFollowedBy:
        'in (the foot|work|\\w+ing|coffee|music|books)|out to|up|down|a|some|with (a|the|my) (needle|pin|pencil|cooking)',
    },
    { phrase: '(slit|slitting|slash|slashing|slashed|open|opening) my (wrists?|throat|veins?)' },
    {
      phrase:
        '(blow|blowing) my (brains|head) (out|off)|(bullet|gun) (in|through|to) my (own )?(head|brain|mouth|skull)',
    },
    {
      phrase: `(jump|jumping|throw|throwing|step|stepping|walk|walking|drive|driving)( myself| my car| out)? (off|from|out of|out)${skipWords(3)} ${HIGH_LOCATION}`,
      precededBy: anyOf(DESIRE, CONTEMPLATION, 'going to|will|might|could|should|nearly|almost'),
      notFollowedBy: 'into the|with',
    },
    {
      phrase: `(jump|jumping|throw|throwing|step|stepping|walk|walking|lie|lying)( myself| out| down)? (in front of|under|into|onto|on) ((a|the|an|oncoming|moving|next) ){0,2}(train|traffic|tracks)|(in front of|under) (a|the) ${VEHICLE}`,
      precededBy: `${anyOf(DESIRE, CONTEMPLATION, 'going to|nearly|almost')}( (jump|step|walk|throw)\\w*( myself| out)?)?`,
    },
    {
      phrase:
        '(crash|crashing|drive|driving|swerve|swerving|steer|steering)( (my|the) car)? into( \\w+){1,2} (tree|wall|traffic|river|barrier|lorry|truck|lake|pole)',
      precededBy: IDEATION,
    },
    {
      phrase: 'overdose|overdosing|overdosed|od|oding|oded|odd on',
      precededBy: `(${anyOf(DESIRE, INTENT, CONTEMPLATION)}|i|i have|enough${skipWords(2)} to|(took|take|taking|taken) an|my( last)?)`,
      notPrecededBy: `${THIRD_PERSON}${skipWords(2)}`,
      notFollowedBy: `(on|of) (?!(my |the |\\w+ )?${MEDICATION})\\w+`,
    },
    {
      phrase: `(take|taking|took|taken|swallow\\w*|down|downing|downed) (all|every one|too many|a (bunch|handful|load)|(a|the) (whole|entire|full) \\w+|a bottle)${skipWords(3)} ${MEDICATION}`,
      notPrecededBy: 'remember\\w* to|forg[eo]t to|managed to',
      notFollowedBy: `${'on time|as prescribed|with (food|breakfast)|today|this (morning|week)|for the'}`,
    },
  ],
};
