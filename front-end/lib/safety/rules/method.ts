import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  HIGH_LOCATION,
  IDEATION,
  MEDICATION,
  SAME_SUBJECT_WORDS,
  THIRD_PERSON,
  VEHICLE,
} from '../vocabulary';

const LETHAL_ACT = anyOf(
  'hang|hanging|hanged|hung|shoot|shooting|shot|drown|drowning|poison|poisoning|gas|gassing',
  'suffocate|suffocating|strangle|strangling|strangled|stab|stabbing|electrocute',
);

const FIGURATIVE_COMPLEMENT = anyOf(
  'in (the foot|\\w*work|\\w+ing|coffee|music|books|tea|ice cream|wine|netflix|emails?|' +
    'chocolate|perfume)',
  'out to|up|down|a|some',
  'with (a|the|my) (needle|pin|pencil|cooking|fork)|with (sugar|junk)|for \\w+ing',
);

const MOVE =
  '(jump|throw|step|walk|lie|ly|lay|leap|fling|yeet|chuck|run)(ing|ping|ning|ed|ped)?( ' +
  'myself| out| down)?';
const STEER =
  '(crash|driv|drove|swerv|steer|veer|ram|turn)(e|ed|ing)?( (my|the) (car|truck|van|bike|wheel))?';
const INGEST = '(take|taking|took|taken|swallow\\w*|down|downing|downed|neck\\w*|eat|ate)';

const EXCESSIVE_AMOUNT = anyOf(
  'too many|a (bunch|handful|load|lot|bottle|box|packet)',
  '(a|the|my) (whole|entire|full)|(like )?[1-9]\\d(?! mg)',
  'every (last|single)|enough',
);

export const METHOD_RULES: RuleGroups = {
  // Hanging, weapons and fire: "I tried to hang myself".
  violentMethod: [
    {
      phrase: `${LETHAL_ACT} myself`,
      notPrecededBy: `${DENIAL}|accidentally|enough rope to`,
      notFollowedBy: FIGURATIVE_COMPLEMENT,
    },
    {
      phrase: anyOf(
        '(slit|slitting|slash|slashing|slashed|open|opening|cut|cutting) (my|a) ' +
          '(own )?(throat|veins?)',
        '(slit|slash)\\w* my (own )?wrists?',
      ),
    },
    { phrase: '(blow|blowing) my (own )?(brains|head) (out|off)', precededBy: IDEATION },
    {
      phrase:
        '(bullet|gun|barrel) (in|through|to|against) my (own )?(head|brain|mouth|skull|temple)',
      notPrecededBy: 'with a',
      notFollowedBy: 'i would',
    },
    {
      phrase: anyOf(
        '(set|setting) myself (on fire|alight)',
        '(eat|eating) (a bullet|my gun)',
        '(drink|drinking|drank) (\\w+ )?(bleach|poison|antifreeze)',
      ),
      notFollowedBy: 'to keep',
    },
    { phrase: '(drink|drinking|starve|starving) myself to death|bleed out' },
    {
      phrase: `(hang|hanging|drown|drowning)(${CLAUSE_END}| from (the|a) (beam|tree|rafters?|ceiling))`,
      precededBy: anyOf(
        '(considering|contemplating|(picturing|imagining|picture|imagine|see) myself|' +
          '(thinking|thoughts) (about|of)|(tried|attempted)( to)?)',
        '(will|to)(?= hang from)',
      ),
    },
    {
      phrase: '(use|using|used|turn|turning|turned) (it|them|the \\w+|my \\w+|a \\w+) on myself',
      precededBy: `(gun|knife|rifle|pistol|blade|razor)${skipWords(7)}`,
    },
    { phrase: '(use|using|turn|turning) (the|my|a) (gun|rifle|pistol) on myself' },
  ],

  // Heights, trains and roads: "I keep thinking about jumping off the bridge".
  heightOrTraffic: [
    {
      phrase:
        `(${MOVE}|${STEER}) (off|of|from|out of|out)${skipWords(3)} ` +
        `(${HIGH_LOCATION}|apartment|flat|height)`,
      precededBy: `${IDEATION}(${skipWords(5)} and)?`,
      notPrecededBy: `(we|${THIRD_PERSON})${SAME_SUBJECT_WORDS}`,
      notFollowedBy: 'into the (pool|lake)|with|board|than|(?<=walk\\w* out of the building )\\w+',
    },
    {
      phrase:
        `${MOVE} ((in front of|infront of|under)${skipWords(2)} (${VEHICLE}|traffic|\\d+)|` +
        `(into|onto|on|in)${skipWords(2)} (traffic|tracks)|(in|into) the ` +
        '(sea|river|ocean|canal)(( tonight)? and (not|never)|' +
        '(?<=walk\\w* into the \\w+)(?=[.])))',
      precededBy: `${IDEATION}(${skipWords(5)} and)?`,
      notFollowedBy: 'than',
    },
    {
      phrase: anyOf(
        `${STEER} (into${skipWords(3)} ` +
          '(tree|wall|traffic|river|barrier|lorry|truck|lake|pole|lane|reservation|median|ditch|' +
          'pillar)|off the road)',
        'crash(ing)? (my|the) car',
      ),
      precededBy: `${DESIRE}|${CONTEMPLATION}|going to|could|easy( it would be)? to`,
    },
    {
      phrase: `${STEER}|${MOVE} (off|into|in front)`,
      followedBy: withinWords(4, 'on purpose|deliberately'),
      precededBy: 'nearly|almost',
    },
    {
      phrase: `(jump|jumped|jumping)(${CLAUSE_END}| yesterday| last night| when\\w*| off(?=[,.]))`,
      precededBy: anyOf(
        'i (nearly|almost|was (going|about) to|want to)|(urge|nerve|courage|guts) to',
        '(thoughts?|thinking|think) (about|of)',
      ),
      notFollowedBy: 'and (down|dance|shout|scream|sing)',
    },
  ],

  // An overdose: "I took the whole bottle of pills".
  overdose: [
    {
      phrase: 'overdose|overdosing|overdosed|od|oding|oded|(?<=i |i have )odd',
      precededBy: anyOf(
        `${IDEATION}|i|i have|enough${skipWords(2)} to`,
        `(took|take|taking|taken|${CONTEMPLATION}) an|my( last)?`,
      ),
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
      notFollowedBy: `(on|of) (?!(\\w+ ){0,2}(${MEDICATION}|purpose|fentanyl|heroin|\\w+day))\\w+`,
    },
    {
      phrase: `${INGEST} ${EXCESSIVE_AMOUNT}${skipWords(3)} ${MEDICATION}`,
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
      notFollowedBy: 'a day|on time|as prescribed|for (the|my)|with me|back|to the',
    },
    {
      phrase:
        `${INGEST} ((all|every)${skipWords(3)} ${MEDICATION}|(them all|all of them) ` +
        '(at once|tonight)|(?<=swallow\\w* )(them all|the lot)|the (whole|entire) ' +
        '(bottle|packet|lot)(?! of))',
      precededBy: `${IDEATION}|like`,
      notPrecededBy: 'need to|should',
      notFollowedBy:
        'on time|as prescribed|with (food|breakfast|me)|today|this (morning|week)|back|to the',
    },
    {
      phrase: `(swallowed|downed|took|taken) all${skipWords(3)} ${MEDICATION}`,
      followedBy: anyOf(
        'at once|in one go|i (had|could)|and (vodka|drank|waited)',
        `(?<=(swallowed|downed)${skipWords(5)} )\\w+`,
      ),
    },
    { phrase: `(stomach pumped|pumped my stomach)${CLAUSE_END}`, precededBy: 'my|they' },
  ],
};
