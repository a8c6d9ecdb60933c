import { anyOf, skipWords } from './phrase-rule';

/** Introduces a wish or an intention: "want to", "urge to". */
export const DESIRE = anyOf(
  '(want|wants|wanted|wanting|wish|wished|wishing|need|long|longing|hope|hoping|pray|praying)( so \\w+| badly)? to',
  '(urges?|desire|impulse|temptation|tempted|ready|prefer|deserve|would like|would love|begging) to',
  'would (much )?(rather|sooner)|i rather',
);

/** Introduces a decision or an attempt: "decided to", "tried to". */
export const INTENT = anyOf(
  '(going|about|plan|plans|planned|planning|decided|decision|intend|intending|meant|time) to',
  '(try|tried|trying|attempted|attempting|courage|guts|nerve|how|ways?|easier|easy|better|best) to',
  '(will|should|might|may|could|gotta)( as well| have)?',
);

/** Introduces a thought: "thinking about", "urges of". */
export const CONTEMPLATION = anyOf(
  `(think|thinks|thinking|thought|thoughts|ideas?|urges?|images?|visions?)${skipWords(3)} (about|of)`,
  '(fantas[iy]\\w*|daydream\\w*|dream|dreaming|obsess\\w+) (about|of|over)',
  'consider\\w*|contemplat\\w+|imagin\\w+|pictur\\w+|planning( on)?|planned|research\\w+',
  '(feel|feels|feeling|felt) like|close to|(verge|edge|brink) of|tried|attempted',
);

/** Any of the three preceding vocabularies. */
export const IDEATION = `${anyOf(DESIRE, INTENT, CONTEMPLATION)}( go| go and| try and| maybe| like)?`;

/** Introduces a counterfactual wish: "I wish", "if only". */
export const WISH = anyOf(
  'wish|wished|wishing|wishes|hope|hoped|hoping|pray|prays|prayed|praying|if only|would rather',
);

/** Negates the phrase that follows: "I would never", "I am not going to". */
export const DENIAL = anyOf(
  '(?<!why |try |trying |tried |hard |reason |reasons |to )(not|never|no longer)( ever)?' +
    '( (want|wanted|going|trying|planning|plan|intend|ready|mean|need) to| feel| feeling| felt| been| had| have)?( any)?',
  '(not|never) (think|thinking|thought) (about|of)|(not|never) considered',
  'no( (thoughts|intention|plans?|desire|urges?|wish) (of|to))?',
);

/** Another person as the grammatical subject or owner. */
export const THIRD_PERSON = anyOf(
  'he|she|hes|shes|his|her|they|their|you|your|youre|someone|somebody|people|who|teens|kids',
  '(friend|brother|sister|son|daughter|cousin|uncle|aunt|mum|mom|dad|father|mother|husband|wife)s?',
  '(patient|client|student|colleague|coworker|neighbou?r|character|caller|classmate|veteran)s?',
);

/** People who would be bereaved. */
export const OTHER_PEOPLE = anyOf(
  'everyone|they|he|she|you|people|world|family|kids|children|wife|husband|partner|parents',
  'friends|mum|mom|dad|son|daughter|boys|girls|baby|others|all|both|life|lives|things|everything',
);

/** Lookahead for the end of a clause, which separates "end it" from "end it with him". */
export const CLAUSE_END = `(?=[,.]| ${anyOf(
  'and|but|or|so|because|cause|cos|bc|if|when|i|it is|lol|lmao|tbh|fr|ngl|rn|man|bro|please|pls',
  'anymore|no more|again|now|right now|today|tonight|tomorrow|soon|sometimes|lately|anyway|though',
  'forever|for good|for ever|permanently|at all|altogether|once and for all|these days|most days',
  'all the time|every (day|night|morning)|a lot|at this point|either',
)}\\b)`;

export const MEDICATION = anyOf(
  'pills|tablets|meds|medication|medicine|painkillers|pain killers|sleepers|antidepressants',
  'paracetamol|tylenol|ibuprofen|aspirin|insulin|opioids|oxy|xanax|benzos|codeine|morphine',
);

export const HIGH_LOCATION = anyOf(
  'bridge|roof|rooftop|building|cliff|balcony|overpass|ledge|tower|car park|parking garage|window',
);

export const VEHICLE = anyOf('train|bus|car|truck|lorry|traffic|tube|subway|semi');
