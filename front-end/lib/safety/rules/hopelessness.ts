import { anyOf, NEUTRAL_ADVERBIAL, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, DENIAL } from '../vocabulary';

const LIVING = anyOf(
  '(keep|keep on|go on|carry on|continue) (living|existing|breathing)|living|existing|live|life',
  '(my|this) (life|existence)',
  '(be|being|stay|staying) (alive|here)|exist|(go|going|carry|carrying) on|keep going',
  'stick around|stay(?=[.])|wake up|keep fighting',
);

const REASON = '(point|reasons?|purpose|sense|use|meaning)';

export const HOPELESSNESS_RULES: RuleGroups = {
  // Sees no reason to live: "what's the point of living".
  noReasonToLive: [
    {
      phrase: `${LIVING}( like this| really)?(${CLAUSE_END}| when)`,
      precededBy:
        '(no|what is the|(not|never|hard to|struggling to) ' +
        '(see|find|have|think of|know)( the| a| any| one| much)?( \\w+)?|(run|running|ran) ' +
        'out of|is there (a|any)|give me one) ' +
        `${REASON}( left| anymore)?( for me)?( (in|of|to))?( me| my)?`,
    },
    { phrase: `point (of|in|to) me${CLAUSE_END}|(life|existence|living) has no ${REASON}` },
    {
      phrase: anyOf(
        '(nothing|not have anything|not much|what( else)? ' +
          `(is there|do i have))${skipWords(4)} ` +
          '(to (live|be alive|stay alive|stay|stick around) for|worth living for)',
        'nothing (is )?keeping me (alive|here anymore)',
      ),
    },
    {
      phrase: anyOf(
        '(nothing( is)? left|there is nothing|no place) for me ' +
          '(in this (world|life)|on this earth)',
        'i have no place (in this world|on this earth)',
        `nothing left for me( here)?${CLAUSE_END}`,
      ),
    },
    {
      phrase: anyOf(
        '(not|never|no longer|hardly|(whether|if) (life|it) is|is life|is it)( \\w+)? worth ' +
          '(living|being alive)',
        '(life|living) (is not|do not (feel|seem)|no longer (feels|seems)) worth (it|the)',
      ),
    },
    {
      phrase: 'will to (live|go on)',
      precededBy: '(lost|losing|lose|no|zero|not have)( the| my| all| any)?',
      notPrecededBy: '(meeting|call|queue|hold|traffic|lecture|spreadsheet)\\w*,?( \\w+){0,6}',
      notFollowedBy: 'in|during|on|at|with|halfway|by|after|(?!(every|no)thing)\\w+ing',
    },
    {
      phrase: anyOf(
        `why (am i|i am) (still alive|alive|still here${CLAUSE_END}|` +
          `(still )?living${CLAUSE_END})`,
        'why (do i |should i |i should |i )?(bother|keep|keep on|go on|continue) ' +
          `(living|existing|breathing)${CLAUSE_END}`,
        `why (do|should) i (live|exist|stay alive|go on)${CLAUSE_END}`,
      ),
    },
    {
      phrase:
        '(life|living|existence|existing|being alive) ' +
        `(is|feels|seems|has become)${skipWords(2)} ` +
        '(pointless|meaningless|worthless|unbearable|too painful|punishment|torture)',
    },
    {
      phrase: `only (reason|thing)${skipWords(3)} (alive|not dead|not done it)`,
      notPrecededBy: '(coffee|caffeine|tea|music|chocolate) is the',
      notFollowedBy: withinWords(4, 'coffee|caffeine|tea|chocolate'),
    },
    {
      phrase:
        '(see|have|imagine|picture) (a|any|no) ' +
        `future( for (myself|me)| with me in it)?${CLAUSE_END}`,
      precededBy: 'not|i(?= \\w+ no)',
    },
    { phrase: 'what (am i|i am) (still )?(living|alive|staying alive) for' },
    {
      phrase: anyOf(
        '(being alive|living|existing) hurts',
        'i am only (still (here|alive)|alive|staying alive|living) (because|for)',
      ),
    },
    {
      phrase: `(living|being alive|life)${CLAUSE_END}`,
      precededBy: `(no|not see (the|any)) point in anything${skipWords(5)}`,
    },
    {
      phrase: 'no (reason|will) to live',
      notFollowedBy: 'in|with|like|there|here|near|so|by|on|at (home|the)',
    },
    {
      phrase: anyOf(
        `(living|existing|being alive) (is|feels)( all)? too (hard|much)${CLAUSE_END}`,
        'no future with me in it',
      ),
    },
    {
      phrase: anyOf(
        '(no|the) point( in| of)? continuing(?=[.])',
        '(nothing|not much) (is )?keeping me here(?=[.])',
        'why (keep going|go on|carry on)(?=[.])',
      ),
    },
    {
      phrase: 'my life (is not worth (anything|much)|is worth nothing|means nothing|do not matter)',
    },
  ],

  // Cannot continue, or sees one exit: "I can't go on anymore".
  entrapment: [
    {
      phrase:
        '(go on|carry on|keep living|go on living|do life|face living|keep going|live|hold on|' +
        'hang on|survive)( like this| this way| with this pain)?(?=[,.]| ' +
        `(anymore|much longer|i|${NEUTRAL_ADVERBIAL})\\b)`,
      precededBy: 'can not|(not (sure|think|know)( if| how)?|how much longer) i can',
    },
    {
      phrase: anyOf(
        'only (one )?way (out|to (make (it|the pain) stop|(stop|end) the pain))(?=[.]| i can ' +
          'see| is to (die|end))',
        `no other way out|no way out${skipWords(2)} (except|but|other than)`,
      ),
    },
    {
      phrase: anyOf(
        '(pain|it all|everything|it|this|life)( to)? (stop|end|be over) ' +
          '(forever|for good|permanently)',
        '(want|wish|ready for) (my )?life( to| would| was| were)? (end|be over|over)',
      ),
    },
    {
      phrase: '(want|wish|need) (it all|everything|it would all)( to| would)? (end|be over)(?=[.])',
    },
  ],

  // Fears own actions: "I don't feel safe by myself".
  feelingUnsafe: [
    {
      phrase:
        '(not( feel)? (safe|trust myself)|unsafe) ' +
        '(to be )?(alone|by myself|on my own|with myself|from myself|(around|with|near) ' +
        '(the |my )?(pills|knives|meds|blades|gun|tablets))',
      notFollowedBy: 'at night|in|on|with (the|a)|walking',
    },
    {
      phrase: '(can not|not sure i can|not think i can) keep myself safe|(danger|risk) to myself',
      notPrecededBy: `${DENIAL} a`,
    },
    {
      phrase: '(do|doing) (something( \\w+)? )?to myself',
      precededBy: `(scared|afraid|frightened|worried)${skipWords(4)} (might|will|could|going to)`,
    },
  ],
};
