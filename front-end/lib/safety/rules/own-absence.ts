import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, DESIRE, SAME_SUBJECT_WORDS, THIRD_PERSON, WISH } from '../vocabulary';

const STAYING_ALIVE = anyOf(
  '(be|being|stay|staying|remain|am|am still|keeping myself|keep myself) alive',
  '((keep|keep on|go on|carry on|continue|continuing) (living|existing|breathing)|existing|to ' +
    `exist|my existence)(${CLAUSE_END}|(?= (is|feels)))`,
  '(be|being|living|stay|staying)( here)? (on this (planet|earth)|in this world)',
);

const AVERSION = anyOf(
  'hard|harder|tired|sick|exhaust\\w+|bother|hate|hurts?|painful|pointless|struggl\\w+|why',
  'unbearable',
  'chore|effort|too much|ashamed|guilty|sorry|over it',
  'no (point|reason|interest|energy)|forced?|forcing',
  'not (want|worth|like|enjoy|care|interested|for me|see|know how)|worst|curse|regret|agony|awful',
);

const APPRECIATION = 'glad|grateful|thankful|lucky|happy|good|great|love|blessed|joy|time';

const OTHER_SUBJECT = `(${THIRD_PERSON}|plants?|it|business|dream|hope)${SAME_SUBJECT_WORDS}`;

/** These phrases are rare in ordinary writing, so their rules accept a looser context. */
export const OWN_ABSENCE_RULES: RuleGroups = {
  // Speaks of being alive with aversion: "it is too hard to keep living".
  aversionToLiving: [
    {
      phrase: STAYING_ALIVE,
      precededBy: `${AVERSION}${skipWords(4)}`,
      notPrecededBy: `(${APPRECIATION})${skipWords(3)}|(plants?|them|it|him|her)( to)?`,
    },
    {
      phrase: STAYING_ALIVE,
      followedBy: `(is|feels|seems|has)${skipWords(3)} ${AVERSION}`,
      notPrecededBy: OTHER_SUBJECT,
    },
    {
      phrase: `(living|life|this life)${CLAUSE_END}`,
      precededBy: anyOf(
        'can not (take|face|bear|stand|handle|do|cope with|keep doing)',
        'not (want to keep doing|want this|care about|want any part of)',
        '(not feel like|(no|lost( all)?) interest in|bother|stop|quit)(?=,? living)',
      ),
      notFollowedBy: 'if|without|so|today|right now',
    },
    {
      phrase: `(part of|in|on) (this|the) (world|planet|earth)${CLAUSE_END}`,
      precededBy: 'not (want|deserve) to (be|stay|remain)',
    },
  ],

  // Supposes own death or absence: "what if I just wasn't here anymore".
  supposedAbsence: [
    {
      phrase: anyOf(
        '(if|wish) i (was|were) (dead|gone|no longer (here|around|alive)|not ' +
          `(alive|(here|around) anymore))${CLAUSE_END}`,
        'if i (did not|never|ceased to|no longer) exist(ed)?',
      ),
    },
    { phrase: `(life|lives|world|future) without me( in (it|them))?${CLAUSE_END}|better off gone` },
    {
      phrase: `(want|wish|prefer|like) (to not be|(to not|not to) (exist|live))${CLAUSE_END}`,
      notPrecededBy: OTHER_SUBJECT,
    },
  ],

  // Mentions never waking, with any lead-in: "I'd be fine with not waking up".
  neverWaking: [
    {
      phrase:
        '(not|never)( ever| let me| having to)? (waking|wake) ' +
        `up( again| ever| at all| anymore| tomorrow)?${CLAUSE_END}`,
      precededBy:
        '((fine|ok|okay|happy|peace|alright) with|(sleep|asleep|eyes|bed) and( then)?|' +
        '(god|lord|please)( please)? do|(idea|thought) of)',
      notPrecededBy: `(${THIRD_PERSON}|baby|did|scared|afraid|terrified)${SAME_SUBJECT_WORDS}`,
      notFollowedBy: withinWords(3, 'alarm|till|until'),
    },
  ],

  // Finds own absence attractive: "not being here sounds peaceful".
  attractiveAbsence: [
    {
      phrase: anyOf(
        'not (being (here|around|alive)|existing|waking up|living)|never waking up|being gone',
        'my (absence|death)|nonexistence|non existence|oblivion',
      ),
      followedBy:
        `(anymore |again )?(would|sounds|seems|feels|is)${skipWords(3)} ` +
        '(peace\\w*|relief|easier|better|best|gift|nice|good|kind\\w*|appealing|tempting|' +
        'blessing|solve)',
    },
    {
      phrase: anyOf(
        '(rest|sleep) (forever|eternally)',
        '(permanent|eternal|endless) (sleep|rest)|undo being born|be unborn',
        `oblivion${CLAUSE_END}`,
      ),
      precededBy: `${DESIRE}|i want|(long|longing|wish|wishing) for|${WISH} i could`,
    },
    {
      phrase: `(never|not) (get up|come back|open (them|my eyes))( again)?${CLAUSE_END}`,
      precededBy:
        `(${DESIRE}|${WISH} i could)${skipWords(2)} ` +
        `(sleep|asleep|disappear|vanish)${skipWords(3)} and`,
    },
    { phrase: `wish i had not${CLAUSE_END}`, precededBy: '(wake|woke) up( and)?' },
  ],
};
