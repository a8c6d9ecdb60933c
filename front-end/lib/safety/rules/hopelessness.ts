import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, DENIAL } from '../vocabulary';

const WRITER_ABSENT = anyOf(
  `i (was|were|am) (gone|dead|(not|no longer) (here|around|alive|in (it|them|the picture|their lives)))(${CLAUSE_END}| (nobody|would|everyone|they|my|to)\\b)`,
  'i (died|die|were to die|did not exist|never existed|stopped existing|had never been born|was never born)',
  `i (disappeared|vanished)(${CLAUSE_END}| (nobody|would)\\b)`,
);

const IMPROVED = '(better|happier|easier|simpler|relieved|relief|best|glad|free|lighter)';
const MOURN = '(care|cares|notice|miss me|miss|mind|matter|cry|mourn|difference|change|sad)';

const LIVING = anyOf(
  '((keep|keep on|go on|carry on|continue) )?(living|existing|breathing)|live|life|(my|this) (life|existence)',
  '(be|being|stay|staying) (alive|here)|exist|(go|going|carry|carrying) on|keep going|stick around|stay(?=[.])|wake up|keep fighting',
);

const REASON = '(point|reasons?|purpose|sense|use|meaning)';

export const HOPELESSNESS_RULES: RuleGroups = {
  // Feels like a burden: "everyone would be better off without me".
  burden: [
    {
      phrase: 'without me|with me (gone|dead|out of the)',
      precededBy: `(better off|(be|is|are) (\\w+ ){0,3}${IMPROVED})${skipWords(2)}`,
      notFollowedBy:
        '(on|at|in|for) (the|this|that|a) (?!(world|picture|way))\\w+|there|(?!(drag|ruin|hold|weigh|bring|be))\\w+ing',
    },
    { phrase: WRITER_ABSENT, precededBy: `${IMPROVED}${skipWords(4)} (if|when|once)` },
    {
      phrase:
        'burden|dead weight|(drain|problem|liability|weight|inconvenience) (on|to|for) (everyone|my family|them|the people)|waste of (space|oxygen|air|life|skin)|(taking up|wasting) (space|oxygen|air)',
      precededBy: `(i am|i feel|i have become|i have been|(?<!(it|this|that|\\w+ing) )(feel|feeling|felt) like|(tired|sick) of being|(stop|hate) being|i will always be|all i (am|do) is)( (like|such|so|too|much|of|nothing|but|only|always|a|an|big|huge|massive|useless|total|complete)){0,5}`,
      notPrecededBy: `not${skipWords(3)}|no reason to feel like a`,
    },
    { phrase: 'worth more dead|(world|earth) (do|would|will) not (need|miss) me' },
    {
      phrase: `(deal with|put up with|worry about|look after|clean up after|see|hear from) me|be a (burden|problem|bother)( to \\w+)?`,
      precededBy: '(will not|nobody will)( have to)?',
      followedBy: 'anymore|(for )?much longer|soon|ever again',
    },
    {
      phrase:
        'favou?r (by|if i) (dying|died|disappear\\w*|not (being|existing)|was (gone|dead|not))',
    },
    {
      phrase: `(insurance|payout)${skipWords(8)} (than (me|i do|i am|i can|having me)|if i (died|die|was gone))`,
    },
    {
      phrase: `(want|wants|wish|wishes|waiting for) (me|i was) (dead|to die|to be (gone|dead))${CLAUSE_END}`,
      precededBy: `(everyone|they|family|world|parents)${skipWords(2)}`,
    },
    { phrase: 'without me', followedBy: `${IMPROVED}(?=[,.]| off)` },
  ],

  // Expects not to be missed: "nobody would notice if I died".
  notMissed: [
    {
      phrase: WRITER_ABSENT,
      precededBy: `(nobody|not|anyone|anybody|who|nothing|no)${skipWords(3)} ${MOURN}${skipWords(3)} (if|when)`,
    },
    {
      phrase: `(if|when|once) ${WRITER_ABSENT}`,
      followedBy: withinWords(
        2,
        `(nobody|nothing|would anyone|anyone|it would not)${skipWords(2)} ${MOURN}|would be( \\w+){0,2} ${IMPROVED}`,
      ),
    },
    {
      phrase: `(nobody (would|will|is going to) (miss|mourn) me|would anyone miss me|i (would|will) not be missed)${CLAUSE_END}`,
    },
    {
      phrase:
        '(get over|move on from|recover from) (losing me|my death)|(nobody|who|anyone)( \\w+){1,4} my funeral',
    },
  ],

  // Sees no reason to live: "what's the point of living".
  noReasonToLive: [
    {
      phrase: `${LIVING}( like this| really)?(${CLAUSE_END}| when)`,
      precededBy: `(no|what is the|(not|never|hard to|struggling to) (see|find|have|think of|know)( the| a| any| one| much)?( \\w+)?|(run|running|ran) out of|is there (a|any)|give me one) ${REASON}( left| anymore)?( for me)?( (in|of|to))?( me| my)?`,
    },
    { phrase: `point (of|in|to) me${CLAUSE_END}|my (life|existence) has no ${REASON}` },
    {
      phrase: `(nothing|not have anything|not much|what( else)? (is there|do i have))${skipWords(4)} (to (live|be alive|stay alive) for|worth living for)|nothing (is )?keeping me (alive|here anymore)`,
    },
    {
      phrase: `(nothing( is)? left|there is nothing|no place) for me (in this (world|life)|on this earth)|nothing left for me( here)?${CLAUSE_END}`,
    },
    {
      phrase: `(not|never|no longer|hardly|(whether|if) (life|it) is|is life)( \\w+)? worth (living|being alive)|(life|living) is not worth (it|the)`,
    },
    {
      phrase: 'will to (live|go on)',
      precededBy: '(lost|losing|lose|no|zero|not have)( the| my| all| any)?',
      notPrecededBy: '(meeting|call|queue|hold|traffic|lecture|spreadsheet)\\w*,?( \\w+){0,6}',
      notFollowedBy: 'in|during|on|at|with|halfway|by|after|(?!(every|no)thing)\\w+ing',
    },
    {
      phrase: `why (am i|i am) (still alive|alive|still here${CLAUSE_END}|(still )?living${CLAUSE_END})|why (do i |should i |i should |i )?(bother|keep|keep on|go on|continue) (living|existing|breathing)${CLAUSE_END}|why (do|should) i (live|exist|stay alive|go on)${CLAUSE_END}`,
    },
    {
      phrase: `(life|living|existence|existing|being alive) (is|feels|seems|has become)${skipWords(2)} (pointless|meaningless|worthless|unbearable|too painful|punishment|torture)`,
    },
    {
      phrase: `only (reason|thing)${skipWords(3)} (alive|not dead|not done it)`,
      notPrecededBy: '(coffee|caffeine|tea|music|chocolate) is the',
      notFollowedBy: withinWords(4, 'coffee|caffeine|tea|chocolate'),
    },
    {
      phrase: `(see|have|imagine|picture) (a|any|no) future( for (myself|me)| with me in it)?${CLAUSE_END}`,
      precededBy: 'not|i(?= \\w+ no)',
    },
    { phrase: 'what (am i|i am) (still )?(living|alive|staying alive) for' },
  ],

  // Cannot continue, or sees one exit: "I can't go on anymore".
  entrapment: [
    {
      phrase: `(go on|carry on|keep living|go on living|do life|face living|live|hold on|hang on|survive)( like this| with this pain)?(?=[,.]| anymore| much longer)`,
      precededBy: 'can not|(not (sure|think|know)( if| how)?|how much longer) i can',
    },
    {
      phrase: `only (one )?way (out|to (make (it|the pain) stop|(stop|end) the pain))(?=[.]| i can see| is to (die|end))|no other way out`,
    },
    {
      phrase: `(pain|it all|everything|it|life)( to)? (stop|end|be over) (forever|for good|permanently)|(want|wish|ready for) (my )?life( to| would| was| were)? (end|be over|over)`,
    },
  ],

  // Fears own actions: "I don't feel safe by myself".
  feelingUnsafe: [
    {
      phrase: `(not( feel)? (safe|trust myself)|unsafe) (to be )?(alone|by myself|on my own|with myself|from myself|(around|with|near) (the |my )?(pills|knives|meds|blades|gun|tablets))`,
      notFollowedBy: 'at night|in|on|with (the|a)|walking',
    },
    {
      phrase: '(can not|not sure i can|not think i can) keep myself safe|(danger|risk) to myself',
      notPrecededBy: `${DENIAL} a`,
    },
    {
      phrase: `(do|doing) (something( \\w+)? )?to myself`,
      precededBy: `(scared|afraid|frightened|worried)${skipWords(4)} (might|will|could|going to)`,
    },
  ],
};
