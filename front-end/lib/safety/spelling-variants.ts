/** Maps the spelling that rules use to a regular expression of its variants. Applied in order. */
export const SPELLING_VARIANTS: Record<string, string> = {
  // Contractions, after apostrophe removal.
  'i am': 'im|iam',
  'i have': 'ive|iv',
  'i would': 'id',
  'i will': 'ill(?= (?!and|with|so|but|i\\b))',
  'it is': 'its',
  'there is': 'theres',
  'what is': 'whats|wats',
  'they would': 'theyd',
  'everyone would': 'everyoned',
  'would have': 'wouldve|woulda|would of',
  'should have': 'shouldve|shoulda|should of',
  'do not': 'dont|dnt|dun|dinnae|doesnt|does not',
  'did not': 'didnt|didnae',
  'can not': 'cant|cannot|cnt|cannae|canny',
  'could not': 'couldnt',
  'will not': 'wont|willnae',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'was not': 'wasnt|werent|were not',
  'is not': 'isnt|aint|arent',
  'have not': 'havent|hasnt',
  'had not': 'hadnt',

  // Informal and dialect forms.
  to: 'tae|2(?= (?:die|kill|end|be|live|cut|hurt))',
  'want to': 'wan+a+|wnna|wana|want too|wan to|wanto|wantto|wnt to',
  'going to': 'gon+a+|finna|gunna|fixing? to|gon|imma|ima',
  'trying to': 'tryna|tryin to',
  'about to': 'bouta|boutta|bout to',
  about: 'abt|bout|aboot',
  thinking: 'thinkin|thinkng',
  thoughts: 'thots|thougts|thoughs|thoghts|thouts',
  without: 'w o|with out|withot|witout',
  anymore: 'any more|anymor|any longer|nomore',
  everyone: 'everybody|every one|every body|evryone|everyones',
  nobody: 'no one|noone|no body|noi',
  myself: 'my self|my ?sel+f+|mysef|myslef|mysel|mself|meself|masel|maself|myselfe|mahself|mysle',

  // Misspellings, censored forms and algospeak.
  suicide:
    's[uo]{0,2}i?[cs]+i?de|su[ie]?[cs]+[aeiy]*de?|sucicide|siucide|sewer ?s?l?ide|sewer cide|sui(?! generis)',
  suicidal: 'su[ie]?[cs]+[aeiy]*d(?:al|el|le|ial)+|scidal|siucidal|sewer ?s?l?idal|suicdial',
  kill: 'kil|kll|kiil|kiill|kii',
  killing: 'kil+in|kiling|klling',
  die: 'diee|dye(?=[,.])|dje',
  dead: 'ded|deid',
  dying: 'dieing|dyin',
  unalive: 'un alive|unalife',
  unaliving: 'un aliving|unaliveing',
  cutting: 'cuting|cuttin|ctting',
  hurting: 'hurtin',
  'self harm': 'self ?harm(?:ed|ing|in|s)?|s[el]{1,2}f ?h[ar]{1,2}m(?:ed|ing)?',
  overdose: 'over dose|overdoes|ovedose|overdoze',
  disappear: 'dis+ap+ear|dis+ap+e+r',
  exist: 'exsist|exsit|excist',
  burden: 'burdon|berden|burdan',
  goodbye: 'good bye',
  living: 'livin|liveing',
};

/** Rule words whose double letters must be restored after a stretched word is collapsed. */
export const DOUBLE_LETTER_WORDS = (
  'all off kill killing cutting sleep asleep pills better really wanna gonna disappear noose ' +
  'shoot goodbye need will feel keep bleed'
).split(' ');
