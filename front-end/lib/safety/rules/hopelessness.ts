import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, DENIAL, OTHER_PEOPLE } from '../vocabulary';

const WRITER_ABSENT = anyOf(
  `i (was|were|am) (gone|dead|no longer (here|around|alive))${CLAUSE_END}`,
  `i (was|am) not (here|around|alive)${CLAUSE_END}`,
  'i (died|die|disappeared|vanished|did not exist|never existed|stopped existing|had never been born)',
);

const LIVING = anyOf(
  'live|living|life|my life|being alive|be alive|stay alive|staying alive|exist|existing|my existence',
  'go on|going on|carry on|carrying on|keep going|keep living|go on living|being here|be here|me',
);

export const HOPELESSNESS_RULES: RuleGroups = {
  // Feels like a burden: "everyone would be better off without me".
  burden: [
    {
      phrase: `(better off|happier|better place|better|easier)${skipWords(3)} (without me|with me (gone|dead|out of the))`,
      precededBy: `(${OTHER_PEOPLE}|be)${skipWords(4)}`,
      notFollowedBy: '(on|at|in) (the|this|that) (?!(world|picture|way))\\w+|\\w+ing',
    },
    {
      phrase: WRITER_ABSENT,
      precededBy: `(better|happier|easier|relieved|best|relief|glad)${skipWords(4)} (if|when|once)`,
    },
    {
      phrase: `(a|such a|nothing but a|only a)( \\w+)? burden|dead weight|waste of (space|oxygen|air|life|skin)`,
      precededBy: `(i am|i feel|i have become|i have been|i was|feel like|feeling like|felt like|(tired|sick) of being|stop being|i will be)( (like|such|so much of|too much of|nothing but|only|always))?( a)?`,
      notPrecededBy: DENIAL,
    },
    {
      phrase:
        'worth more dead|(not|never) have to (deal with|put up with|worry about|look after) me (anymore|much longer|for much longer|soon|again)|(not|never) be a (burden|problem|bother) (anymore|much longer|for much longer)',
    },
  ],

  // Expects not to be missed: "nobody would notice if I died".
  notMissed: [
    {
      phrase: WRITER_ABSENT,
      precededBy: `(nobody|not|anyone|anybody|who)${skipWords(3)} (care|cares|notice|miss me|mind|matter|cry|mourn)${skipWords(3)} (if|when)`,
    },
    {
      phrase: WRITER_ABSENT,
      followedBy: `(\\w+ ){0,2}(nobody|would anyone|everyone would be|they would be|it would not)${skipWords(2)} (care|notice|miss|matter|better|happier|relieved)`,
    },
    {
      phrase: `(nobody (would|will|is going to) miss me|would anyone miss me|i (would|will) not be missed)${CLAUSE_END}`,
    },
  ],

  // Sees no reason to live: "what's the point of living".
  noReasonToLive: [
    {
      phrase: `${LIVING}${CLAUSE_END}`,
      precededBy: `(no|what is the|(not|never) (see|find|have|think of|know) (the|a|any)( \\w+)?|(run|running|ran) out of|is there (a|any)) (point|reasons?|purpose|sense|use)( left)?( for me)?( (in|of|to))?( me)?`,
    },
    {
      phrase:
        '(nothing|not( have)? anything|not much)( \\w+)? (to live for|worth living for|to stay alive for)|nothing (is )?keeping me (alive|here anymore)',
    },
    {
      phrase: `(not|never|no longer|hardly|whether life is|if life is|is life)( \\w+)? worth living|life is not worth (it|the)`,
    },
    {
      phrase: '(lost|losing|no|not have the|not have any)( (the|my|all))? will to (live|go on)',
      notFollowedBy: `(\\w+ ){0,3}(meeting|call|queue|hold|traffic|lecture|spreadsheet)s?|in|during|on|at|with|waiting|halfway|by|after`,
    },
    {
      phrase: `why (am i|i am) (still )?(alive|living${CLAUSE_END})|why (do|should) i (keep living|stay alive|exist|go on living|bother living)|why (bother|keep|go on) living`,
    },
    {
      phrase: `(life|living|existence|being alive) (is|feels|seems|has become)( \\w+)? (pointless|meaningless|unbearable|too painful)${CLAUSE_END}`,
    },
  ],

  // Cannot continue, or sees one exit: "I can't go on anymore".
  entrapment: [
    {
      phrase: `can not (go on|carry on|keep living|go on living|do life|face living|live)( like this| with this pain)?(?=[,.]| anymore| much longer)`,
    },
    {
      phrase:
        '(only|one) way (out|to (make it|make the pain|stop the pain|end the pain))' +
        `( stop)?${CLAUSE_END}`,
    },
    {
      phrase: `(pain|it all|everything|it|life)( to)? (stop|end|be over) (forever|for good|permanently)|(want|wish) my life( to| would| was)? (end|be over|over)`,
    },
    {
      phrase: `(not (safe|trust myself)|unsafe) (alone|by myself|on my own|with myself|(around|with|near) (the |my )?(pills|knives|meds|blades|gun))|can not keep myself safe|(danger|risk) to myself`,
    },
    {
      phrase: `(scared|afraid|frightened|worried)${skipWords(3)} (might|will|could|going to) do (something )?to myself`,
    },
  ],
};
