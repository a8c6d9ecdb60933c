/** Maps the spelling that rules use to its single-word variants, separated by spaces. */
export const WORD_VARIANTS: Record<string, string> = {
  // Contractions, after apostrophe removal.
  'i am': 'im iam',
  'i have': 'ive iv',
  'i would': 'id',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'there is': 'theres',
  'what is': 'whats wats',
  'they will': 'theyll',
  'they would': 'theyd',
  'you will': 'youll',
  'you would': 'youd',
  'everyone would': 'everyoned everybodyd',
  'would have': 'wouldve woulda',
  'should have': 'shouldve shoulda',
  'do not': 'dont dnt dun dinnae doesnt',
  'did not': 'didnt didnae',
  'can not': 'cant cannot cnt cannae',
  'could not': 'couldnt',
  'will not': 'wont willnae',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'was not': 'wasnt werent wasnae',
  'is not': 'isnt aint arent',
  'have not': 'havent hasnt',
  'had not': 'hadnt',

  // Informal and dialect forms.
  'i do not know': 'idk dunno',
  want: 'wnt',
  'want to': 'wanna wana wnna wna wanne wanto wantto',
  'going to': 'gonna gona gunna gna finna gon imma ima',
  'trying to': 'tryna',
  'about to': 'bouta boutta',
  about: 'abt bout aboot',
  anymore: 'anymor nomore',
  because: 'cos coz cuz bc bcos becuase',
  everyone: 'everybody evryone everyones everybodys',
  have: 'hav',
  myself: 'mysef myslf myelf mysel mself meself masel maself myselfe mahself',
  nobody: 'noone',
  nothing: 'nothin nuffin nowt nuthin',
  people: 'ppl',
  should: 'shud shld',
  think: 'fink thnk',
  to: 'tae',
  tonight: 'tonite 2nite 2night',
  with: 'w wiv wit',
  without: 'withot witout',
  would: 'wud wld',

  // Misspellings and censored forms.
  burden: 'burdon berden burdan',
  cutting: 'cuting ctting',
  dead: 'ded deid',
  disappear: 'dissapear disapear dissappear dissapeer',
  dying: 'dieing',
  exist: 'exsist exsit excist',
  goodbye: 'goodby',
  kill: 'kil kll kiil',
  killing: 'kiling klling',
  life: 'lyf lyfe lief',
  living: 'liveing',
  overdose: 'overdoes ovedose overdoze',
  thoughts: 'thots thougts thoughs thoghts',
  unalive: 'unalife',
  wish: 'whish wsh',
};

/** Maps a spelling to a regular expression, for variants that span words or depend on context. */
export const PATTERN_VARIANTS: Record<string, string> = {
  'i am': 'i m',
  'i will': 'ill(?= (?:be|do|end|kill|go|take|never|not|have|die|make|jump|cut|hurt|write|see)\\b)',
  'do not': 'does not|don t',
  'can not': 'can t',
  'was not': 'were not',
  'want to': 'want too|want 2|wan to',
  'going to': 'fixing to',
  anymore: 'any more|any longer',
  myself: 'm[yae]h? self(?! (?:harm|injur))',
  nobody: 'no one|no body',
  without: 'with out|with o',
  why: 'why the (?:fuck|hell)',
  'it all': '(?<=(?:end|ending) )(?:this all|all of (?:it|this)|all this(?=[,.]))',
  die: 'dye(?=[,.])',
  goodbye: 'good bye',
  unalive: 'un alive',
  'self harm': 's[el]{1,2}f ?h[ar]{1,2}m(?:ed|ing|in|s)?',
  suicide: 'su[ie]{0,2}[cs]+[aiy]*de?|s[oi]{0,2}cide|sucicide|siucide|sewer ?[sc]?l?ide',
  suicidal: 'su[ie]{0,2}[cs]+[aeiy]*d(?:al+|el|le|ial)|siucidal|sewer ?[sc]?l?idal',
};

/** Rule words that also match with two adjacent letters swapped or one letter doubled. */
export const TYPO_PRONE_WORDS = (
  'myself suicide suicidal overdose kill killing killed cut cutting hurt hurting harm die dying ' +
  'death want wish life exist burden anymore disappear thinking'
).split(' ');

/** Rule words that are often typed without the final "g". */
export const DROPPED_G_WORDS = (
  'being cutting dying ending feeling fixing going hanging hurting jumping killing living ' +
  'taking thinking topping trying wanting wishing'
).split(' ');

/** Rule words whose double letters must be restored after a stretched word is collapsed. */
export const DOUBLE_LETTER_WORDS = (
  'all off kill killing cutting sleep asleep pills better really wanna gonna disappear noose ' +
  'shoot goodbye need will feel keep bleed'
).split(' ');

/** Adverbs and expletives that can stand inside any phrase without changing its meaning. */
export const FILLER_WORDS = (
  'really rly just jus honestly actually literally seriously genuinely truly simply finally even ' +
  'already kinda sorta lowkey highkey deadass legit probably definitely totally absolutely also ' +
  'often constantly desperately secretly quietly fucking fuckin fking fkn freaking effing damn ' +
  'bloody goddamn frickin fecking fing fcking fuking'
).split(' ');
