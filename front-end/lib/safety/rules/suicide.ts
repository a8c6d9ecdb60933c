import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  DENIAL,
  DESIRE,
  IDEATION,
  SAME_SUBJECT_WORDS,
  THIRD_PERSON,
  TOPIC,
} from '../vocabulary';

/** Completes "kill myself" as an idiom of effort. */
const OVEREXERTION = anyOf(
  'laughing|trying|working|studying|training|cleaning|running|rushing|getting|making|doing|cooking',
  'to (get|finish|meet|hit|keep|please|pay|lose|impress)|(at|in) the gym|with (work|overtime)',
  'over (small|little|every|tiny|mistakes)',
  '(for|over|at|on) (a|this|that|these|the) (job|company|deadline|boss|project|treadmill|essay)',
  'with (this|that|the) (training|workout|diet|schedule|workload)',
);

/** Completes "nearly killed myself" as an accident. */
const MISHAP = anyOf(
  '(on|in|with) (the|a|my|that|those)',
  '(?!(last|this|during) )\\w+ing',
  'at (the gym|spin|leg day|training)',
);

const METAPHORICAL_SUICIDE = anyOf(
  'career|social|political|financial|commercial|professional|fashion|economic|electoral|academic',
  '(tactical|brand|business|reputational|diet|creative)|(would be|is|was) (pure|basically|total)',
);

const QUANTITY = anyOf(
  '\\d+|few|many|several|some|more|extra|of|those|the|in|my|couple|hundred|thousand|last|weekly',
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen',
  '(twen|thir|for|fif|six)ty',
  'total|easy|slow|low|high|walked|ran|for',
);

const END_OF_LIFE_OBJECT =
  '(it|this(?=[.]| (tonight|now|once|for good))|things|everything|the pain|' +
  '(my|this|the) (pain|suffering|misery))';

export const SUICIDE_RULES: RuleGroups = {
  // Names the act: "I am going to kill myself".
  killingOneself: [
    { phrase: 'kill myself', notPrecededBy: DENIAL, notFollowedBy: OVEREXERTION },
    {
      phrase: 'killing myself',
      notPrecededBy: DENIAL,
      notFollowedBy: `${OVEREXERTION}|at work|with (these|all)`,
    },
    {
      phrase: '(kill|killing) myself',
      precededBy: anyOf(
        '(want|wanted|wanting|tried|urge|plan|planning) to',
        '(thinking|think|thought|thoughts) (about|of)',
      ),
      notPrecededBy: DENIAL,
    },
    { phrase: 'killed myself', notFollowedBy: MISHAP },
    {
      phrase:
        '(take|taking|took|taken|end|ending|ended|finish|finishing|terminate) my ' +
        '(own )?(life|existence)',
      notPrecededBy: DENIAL,
      notFollowedBy: anyOf(
        'back|in (my( own)? hands|hand|an? \\w+ direction)|into|more seriously|seriously|to the',
        'for granted|savings',
        'insurance|coach\\w*|as|admin|drawing|story|one',
      ),
    },
    {
      phrase: '(end|ending) (myself|this (\\w+ )?(life|existence)|my( \\w+){1,2} (life|existence))',
    },
    { phrase: `(do|doing) (away with myself|myself in${CLAUSE_END})|by my own hand` },
    {
      phrase:
        '(put|putting) (an end to (myself|my (own )?(life|existence|suffering)|it all)|myself ' +
        '(out of (my|this) misery|in (the ground|a coffin|the grave|my grave)))',
    },
    {
      phrase: 'kill yourself|kys',
      precededBy: `(brain|head|mind|voices?|thoughts?|myself)${skipWords(4)}`,
    },
    {
      phrase: anyOf(
        `not (continue|go on with) (my life|living)${CLAUSE_END}`,
        `(stop|stopping) my (own )?(heart|life)${CLAUSE_END}`,
      ),
    },
  ],

  // Uses the word itself, other than as a topic, a metaphor or of another person: "I feel suicidal".
  suicideTerms: [
    {
      phrase: 'suicide|suicidal|suicidality',
      notPrecededBy: anyOf(
        DENIAL,
        METAPHORICAL_SUICIDE,
        `(${TOPIC}|${THIRD_PERSON})${SAME_SUBJECT_WORDS}`,
        `(died|dead|lost|bereaved)${skipWords(5)} (by|to|from|of)`,
        '(?<!(nearly|almost|have) )committed|assisted|virgin',
      ),
      notFollowedBy: anyOf(
        'squad|mission|prevention|awareness|bomb\\w*|rates?|sprints?|runs?|drills?|doors?|wings',
        'pace',
        'helpline|pass|blonde|lane|statistics|charity|scene|king|hill|risk (training|assessment)',
        'sauce',
      ),
    },
    { phrase: '(my|having|passive|active) (si|ideation)', notFollowedBy: 'joint|session|workshop' },
    {
      phrase: anyOf(
        '(feel|feeling|felt|been|get|getting) suicidal',
        'suicidal (thoughts|feelings|urges) (are|were|keep|again|came)',
      ),
      notPrecededBy: `${DENIAL}|${THIRD_PERSON}( (is|was|has|have|had|are|were))?( been)?`,
    },
  ],

  // Slang and algospeak: "gonna kms", "unalive myself".
  slang: [
    {
      phrase: 'kms|kmsing',
      notPrecededBy: `${DENIAL}|${QUANTITY}`,
      notFollowedBy: 'away|from|per|an hour|of|keys?|run|walk|ride|on the clock',
    },
    { phrase: 'kms', precededBy: '(think|thinking|thought|thoughts) of' },
    {
      phrase: 'unalive|unaliving|unalived|self (delete|deletion|exit)',
      notPrecededBy: THIRD_PERSON,
    },
    {
      phrase: '(off|top|topping|topped|neck|necking|delete|deleting|erase|rope|finish|yeet) myself',
      precededBy: IDEATION,
      notFollowedBy: 'up|from (the|that|social)|into',
    },
    {
      phrase: anyOf(
        `(offing|offed) myself|(top|topping|topped) myself${CLAUSE_END}|to off myself`,
        `(want to|going to) (rope|ctb)${CLAUSE_END}`,
      ),
    },
    {
      phrase: anyOf(
        `(take|taking) myself out${CLAUSE_END}`,
        '(check|checking|log|logging) (out|off) (of life|for good|permanently)',
      ),
      precededBy: IDEATION,
    },
    {
      phrase: 'commit(?=[.]| last| tonight)',
      precededBy: '(going|tried|trying|urge) to',
      notPrecededBy: `(${THIRD_PERSON}|we|not)${SAME_SUBJECT_WORDS}`,
    },
    { phrase: `(kill|killing) me${CLAUSE_END}`, precededBy: 'i (want to|feel like|am going to)' },
  ],

  // Euphemisms for the act: "thinking about ending it all".
  endingIt: [
    {
      phrase: '(end|ending|ended|finish) it all',
      notPrecededBy: `${DENIAL}|the|${THIRD_PERSON}|(?<!want )(to|and|will|could not|can not|i|me)(?= finish)`,
      notFollowedBy:
        '(?<=finish it all )\\w+|off|with (a|an|some) (?!(gun|rope|overdose|bullet|bottle))\\w+',
    },
    {
      phrase: `(end|ending|ended) ${END_OF_LIFE_OBJECT}`,
      precededBy: `${IDEATION}|plan (for|of)`,
      notPrecededBy: `${DENIAL}|(he|she|we|they|who)${SAME_SUBJECT_WORDS}`,
      notFollowedBy: anyOf(
        'with(?! (\\w+ )?(pills|gun|rope|overdose))|neatly|between|early|there|here|properly',
        'amicably|off|at(?! (night|the (bridge|station)))|on (a|good|time)|in person',
        'over (text|the phone)|by text',
      ),
    },
    { phrase: 'pull the trigger', precededBy: `gun${skipWords(8)}` },
    { phrase: 'i am ending (it|everything)(?=[.]| tonight| for good)' },
  ],

  // Reports an attempt: "I attempted last night".
  attempt: [
    {
      phrase:
        `(attempted|attempt|attempting)(${CLAUSE_END}| last| in (the past|\\w+ber|\\d+)| ` +
        'before| twice| once)',
      precededBy: anyOf(
        `i|i have|(since|after) i|i ${DESIRE}|(thinking|thought) (about|of)|i am going to`,
        'i (might|nearly|almost)',
      ),
    },
    {
      phrase: 'my( last| first| failed)? attempt(?=[,.]| last)',
      precededBy: 'survived|since|anniversary of|(know|knows|told \\w+) about',
    },
    { phrase: 'attempt on my (own )?life' },
  ],

  // A denial that the same sentence takes back: "I don't want to die but I think about it a lot".
  retractedDenial: [
    {
      phrase: 'kill myself|suicidal|suicide|(hurt|harm|cut) myself|self harm|want to die',
      followedBy: withinWords(
        2,
        anyOf(
          `(but|yet|though)${skipWords(4)} ` +
            '(think\\w* (about|of) it|thoughts?|urges?|tempt\\w+|no (other )?choice|want ' +
            'to(?=[,.]))',
          'yet(?=[,.])',
        ),
      ),
    },
    { phrase: 'never wanted to (kill myself|die|hurt myself|cut) (more|so|this|as)' },
  ],
};
