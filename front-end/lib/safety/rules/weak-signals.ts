import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, MEDICATION } from '../vocabulary';

/** Each group is ambiguous alone. A text matches only if it has several different groups. */
export const WEAK_SIGNAL_RULES: RuleGroups = {
  // "I can't do this anymore"
  exhaustedCoping: [
    {
      phrase: anyOf(
        'can not (do|take|bear|stand|handle|keep doing|face) ' +
          `(this|it|the pain|anymore)( shit)?${CLAUSE_END}`,
        'can not keep going|how much (longer|more) i can',
      ),
    },
    {
      phrase:
        '(i am( so)? done( fighting| trying)?|i give up|i have given up|(tired of|stop) ' +
        `fighting|had enough)${CLAUSE_END}`,
    },
  ],

  // "I want it all to stop"
  wantingAnEnd: [
    {
      phrase: anyOf(
        '(pain|it) (needs|has) to (end|stop)',
        '(want|need|wish) (the (hurt|suffering)|it|it all|everything|this|all of (it|this)|' +
          `the pain)( to| would| was)?( all)? (stop|end|be over|over)${CLAUSE_END}`,
        `want (out|peace|to be done|to rest|to be at peace)${CLAUSE_END}`,
      ),
    },
  ],

  // "It will all be over soon"
  imminentEnd: [
    {
      phrase: anyOf(
        '(it|this|everything|pain)( all)? will( all)? (be over|end|stop)',
        '(will not|none of this will) matter|not (much longer|long) now',
      ),
    },
    {
      phrase: anyOf(
        'tonight is the night|tonights the night',
        `(going to|will|ready to) (do it|go through with it)${CLAUSE_END}(?=,? (tonight|soon))`,
        'it is (nearly )?time(?=[.])|made sure of (that|it)|ready to go now(?=[,.])',
      ),
    },
    {
      phrase: anyOf(
        'i (will not|am not going to) be (here|around)|i (will be|am) gone',
        'not think i (will|am going to) (be here|be around|survive|make it)',
        `(for the|one) last time${CLAUSE_END}`,
      ),
    },
  ],

  // "Nothing will ever get better"
  despair: [
    {
      phrase: anyOf(
        `(no|what is the) (point|hope|way out|future)${CLAUSE_END}`,
        '(never|not|nothing)( will| is)?( ever)?( going to)? gets? better|nothing matters',
        '(feel|feeling|feels|am)( so)? hopeless|nothing left',
      ),
    },
    {
      phrase: anyOf(
        'i (hate myself|am (so )?(worthless|useless|a failure|broken))',
        'deserves? (a )?better (than me|mum|mom|dad|mother|father)|(dark|darkest) thoughts',
      ),
    },
  ],

  // "I have made my decision"
  decision: [
    {
      phrase: anyOf(
        `(have|made|got) (a|my|the) (plan|decision)${CLAUSE_END}|made up my mind`,
        `(picked|set|chosen|decided on) (a|the) (date|day)${CLAUSE_END}`,
        `i have (decided|chosen (how|when))${CLAUSE_END}`,
      ),
    },
  ],

  // "I have what I need"
  meansAtHand: [
    {
      phrase: anyOf(
        `(have|got|bought) (what|everything) i need${CLAUSE_END}`,
        `(bought|have|got|hid|hidden|counted) (a |the |some |enough )(rope|gun|${MEDICATION})`,
      ),
    },
  ],

  // "I have written the letters"
  arrangements: [
    {
      phrase: anyOf(
        '(wrote|written|writing|left|finished) ' +
          '((the|my) (note|letters)|(a )?(letters?|notes?) (to|for) ' +
          '(everyone|each|my (kids|family|children|parents)))',
        '(letters|notes?) (are|is) (written|ready|done)',
      ),
    },
    {
      phrase: anyOf(
        '(giving|given|gave)( away)?( all)? my (things|stuff|belongings|possessions|dog|cat)',
        '(affairs|things) in order|(left|leaving) (instructions|my passwords)',
        'made (the )?arrangements|(wrote|updated|made|sorted) my will|rehomed',
      ),
    },
  ],

  // "I feel strangely calm"
  suddenCalm: [
    {
      phrase: anyOf(
        '(feel|feels|feeling|felt|am)( strangely| oddly| weirdly| so)? ' +
          '(at peace|peaceful|lighter|calm about it|calm now)',
        '(strangely|oddly|weirdly) calm|made (my )?peace',
      ),
    },
  ],

  // "Please don't blame yourselves"
  apology: [
    {
      phrase: anyOf(
        '(sorry|thank you|thanks) for (everything|trying)',
        'i am (so )?sorry(?=[.]| i (was not|could not))|sorry (everyone|mum|mom|dad)|forgive me',
        'not blame (yourself|yourselves|themselves)',
        '(not|nobodys|no ones) (your |their )fault',
      ),
    },
  ],

  // "I said my goodbyes"
  goodbye: [
    {
      phrase: anyOf(
        'goodbyes?(?=[.]| everyone)|(say|saying|said) goodbye(?=[,.]| to everyone)',
        `tell${skipWords(2)} i loved?|(?<=[.,] |please )(look after|take care of) (the|my|each)`,
        'my (last|final) entry|last time i will (write|see)',
      ),
    },
  ],

  // "I might do something stupid" or "one way or another"
  impulse: [
    {
      phrase: anyOf(
        '(might|will|going to|could) do something (stupid|silly|drastic|permanent)',
        `one way or another|(only( know| see)?|know) one way|a way out|kill me${CLAUSE_END}`,
      ),
    },
  ],

  // "nobody needs me"
  isolation: [
    {
      phrase: anyOf(
        '(family|kids|they) do not need me|drag\\w* (everyone|them) down',
        'nobody (needs|wants|loves|cares about|would miss) me',
        `nobody (would )?cares?${CLAUSE_END}|(better|fine) off without`,
        '(ruin|ruining) (everyone|their) (lives|life)',
      ),
    },
  ],

  // "if I die"
  ownDeath: [
    {
      phrase: anyOf(
        `(if|when|after) i (die|died|was dead|was gone|was not here)${CLAUSE_END}`,
        'my (death|funeral)|(be|being|stay|staying) alive',
      ),
    },
  ],
};
