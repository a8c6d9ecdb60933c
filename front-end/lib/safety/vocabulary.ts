import { anyOf, NEUTRAL_ADVERBIAL, skipWords } from './phrase-rule';

/** Introduces a wish: "want to", "urge to". */
export const DESIRE = anyOf(
  '(want|wants|wanted|wanting|wish|wished|wishing|need|needed|longing|hope|hoping)( so \\w+)? to',
  '(urges?|desire|impulse|temptation|tempted|ready|prefer|deserve|long|pray|praying|itching) to',
  'would (like|love|be happy) to|would (much )?(rather|sooner)|i rather',
  '(want|wanted) (to do )?(is|was)( to)?',
  '(desperate|eager|determined|minded|inclined|willing|compelled|driven|yearn\\w*|aching) to',
  'want nothing more than to|(tell|tells|telling|urging) me to|(tell|telling) myself to',
);

/** Introduces a decision or an attempt: "decided to", "tried to". */
export const INTENT = anyOf(
  '(going|about|plan|plans|planned|planning|decided|decision|intend|intending|meant|time|mind) to',
  '(try|tried|trying|attempted|attempting|courage|guts|nerve|enough|how|ways?|myself|thought) to',
  '(easier|easy|better|best)( it would be)? to|why not|should i( not)?',
  '(will|should|might|may|could|would|gotta)( as well| have)?',
);

/** Introduces a thought: "thinking about", "urges of". */
export const CONTEMPLATION = anyOf(
  `(think|thinks|thinking|thought|thoughts|ideas?|urges?|images?|visions?)${skipWords(3)} ` +
    '(about|of)',
  '(fantas[iy]\\w*|daydream\\w*|dream|dreaming|obsess\\w+) (about|of|over)|(drifts?|back) to',
  'consider\\w*|contemplat\\w+|(imagin|pictur|visuali[sz])\\w+( myself)?|see(ing)? myself',
  'plan on|planning( on)?',
  'planned|research\\w+',
  '(feel|feels|feeling|felt) like|close to|(verge|edge|brink) of|tried|attempted|think about is',
);

/** A wish, a decision, a thought or a near attempt. */
export const IDEATION =
  `${anyOf(DESIRE, INTENT, CONTEMPLATION, 'nearly|almost')}( go| (go|try) (and|to)| ` +
  'maybe| like| \\w+ly)?';

/** Introduces a counterfactual wish: "I wish", "if only". */
export const WISH = `${anyOf(
  'wish|wished|wishing|wishes|hope|hoped|hopes|hoping|hopefully|pray|prays|prayed|praying|if only',
)}( to god| every \\w+| so \\w+| sometimes)?( that)?`;

/** Negates the phrase that follows: "I would never". "I am trying not to" is not a denial. */
export const DENIAL = anyOf(
  '(?<!(why|can|could|should|should i|if i do|maybe|to|how|trying|try|time|for|of|about) )' +
    '(?<!(promise|sure|say|guarantee|know|hope|scared|afraid)( that)? i \\w+ )(not|never|no longer)( ever)?' +
    '( (want|wanted|going|trying|planning|plan|intend|ready|mean|need) to' +
    '| feel| feeling| felt| been| had| have| having| (thinking|thought) (about|of)| considered)?( any)?',
  'no( (thoughts|intention|plans?|desire|urges?|wish) (of|to))?',
);

/** Another person as the grammatical subject or owner. */
export const THIRD_PERSON = anyOf(
  'he|she|hes|shes|his|her|they|their|you|your|youre|someone|somebody|people|who|teens|kids|men',
  '(friend|brother|sister|son|daughter|cousin|uncle|aunt|mum|mom|dad|father|mother|husband|wife)s?',
  '(patient|client|student|colleague|coworker|neighbou?r|character|caller|classmate|veteran)s?',
);

/** Words that follow another subject without returning to the writer. */
export const SAME_SUBJECT_WORDS =
  '( (?!(i|me|my|am|and|but|so|with|today|(?<!(is|was|been) )thinking|knows?|makes?|' +
  'made|left|why)\\b)\\w+){0,4}';

/** Marks a subject of study, news or entertainment. */
export const TOPIC = anyOf(
  'documentary|film|movie|book|novel|article|podcast|episode|show|series|news|essay|paper|lecture',
  'training|course|workshop|charity|awareness|class|seminar|song|play|story|report|presentation',
  'dissertation|thesis|module|webinar|fundraiser|campaign|policy|statistics',
);

/** Lookahead for the end of a clause, which separates "end it" from "end it with him". */
export const CLAUSE_END = `(?=[,.]| ${anyOf(
  'and|but|or|so (i|much|bad|badly|that|why|what)|because|cause|if|i|it is|lol|lmao|haha|man|bro|please|pls|yet|then',
  'anymore|no more|again|now|right now|today|tonight|tomorrow|soon|sometimes|lately|anyway|though',
  'forever|for good|for ever|permanently|altogether|once and for all|whenever|nobody',
  'all day|every (single )?(day|night|morning)|either|instead',
  NEUTRAL_ADVERBIAL,
)}\\b)`;

export const MEDICATION = anyOf(
  'pills?|tablets?|meds|medications?|medicine|painkillers|pain killers|sleepers|antidepressants',
  'paracetamol|tylenol|ibuprofen|aspirin|insulin|opioids|oxy|xanax|benzos|codeine|morphine',
);

export const HIGH_LOCATION = anyOf(
  'bridge|roof|rooftop|building|cliffs?|pier|viaduct|top of (a|the|my) \\w+|balcony|overpass',
  'flyover|ledge|tower|window',
  '\\d+th floor|top floor|car park|parking garage|multi ?storey|high',
);

export const VEHICLE = anyOf('train|bus|car|truck|lorry|tube|subway|semi');

/** Would not object to an outcome: "I would not mind". */
export const INDIFFERENCE = anyOf(
  '(not|never) (care|mind|bother me|matter|be ' +
    '(sad|upset|mad|bothered|sorry|(so|that|too) bad|a (loss|tragedy|bad thing)|the worst thing))( much| anymore)?',
  '(be|am|is) (so )?(fine|ok|okay|alright|happy|glad|relieved|a relief|a mercy|a blessing|' +
    'easier|better|best|nice|simpler|peaceful)( for \\w+)?( with it)?',
);

/** Introduces an outcome that the writer wants or would accept. */
export const ACCEPTANCE = anyOf(
  WISH,
  DESIRE,
  CONTEMPLATION,
  `${INDIFFERENCE}( (if|whether|to))?`,
  'what it would be like (if|to)|give anything to',
  '(nice|peaceful|easy|good|like)( it would be)? to',
);
