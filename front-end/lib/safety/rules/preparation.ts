import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, HIGH_LOCATION, MEDICATION } from '../vocabulary';

const MEANS = anyOf(MEDICATION, 'rope|gun|pistol|shotgun|rifle|blades?|razors?');
const DANGEROUS_LOCATION = anyOf(HIGH_LOCATION, 'tracks|platform|edge|railway|level crossing');

/** Marks a goodbye as part of leaving a job or a school. */
const ORDINARY_DEPARTURE =
  'colleagues?|coworkers?|team|work|class|teacher|office|boss|students|leaving|retir\\w+|moving';

export const PREPARATION_RULES: RuleGroups = {
  // Has a plan or a date: "I know how I would do it".
  plan: [
    {
      phrase: `(how|when|where)( and \\w+)? i (would|will|am going to) (die|end it|do it(?=[.]| and (when|where)|,? (and )?i have))`,
      precededBy:
        '(know|decided|planned|planning|worked out|figured out|thought about|thinking about)( exactly)?',
    },
    {
      phrase: `(picked|chosen|chose|set|have|got|decided on) (a|the|my) (date|day|plan|place|time)${skipWords(4)} (method|means|to die|to end it|the note)`,
    },
    {
      phrase: `(have|chosen|picked|got) (a|the|my) method(${CLAUSE_END}| picked)|(planning|planned) my (own )?(death|end|exit)${CLAUSE_END}`,
    },
    {
      phrase:
        '(painless|quickest|easiest|least painful|peaceful|best) (ways?|methods?) to (die|go(?=[,.])(?<!(best|easiest|quickest) way to go))|(lethal|fatal) (dose|amount)|ways to die|painless (methods?|death)',
    },
    {
      phrase: `how (many|much)${skipWords(3)} ${MEDICATION}${skipWords(4)} (would take|takes|to die|kill|lethal|fatal|not wake|enough)`,
    },
    {
      phrase: `(look|looks) like an accident|(high|tall) enough to (die|kill|do it)|${HIGH_LOCATION} (is|would be|was) high enough|how high the (bridge|car park) is`,
    },
    {
      phrase: '(where|when|how) and (the )?(where|when|how)(?=[,.])',
      precededBy:
        'i( have)?( got it all)? (know|planned|planned out|worked out)( the)?( (where|when|how))?',
    },
    {
      phrase: `(worked out|figured out|know|decided)( exactly)? how to do it and (when|where)|know which (bridge|building|tree|train)(?=[.])|plan (for|of) how i (would|will) (go|die|do it)(?=[.])`,
    },
  ],

  // Gathers or approaches the means: "I have been saving up my pills".
  means: [
    {
      phrase: `(stockpil\\w+|hoard\\w+|saving|saved|stash\\w*|counting|setting aside|putting aside)( up| out)?( (my|the|all|of|enough|some|old|\\w+ing|\\w+s)){0,3} ${MEDICATION}`,
      notFollowedBy: 'from|for the (week|trip|holiday)|into',
    },
    {
      phrase: `${MEANS}${skipWords(5)} (lined up|put (away|aside)(?<=enough${skipWords(4)})|(are |is )?ready(?=[.]| and)|saved up|counted out|for when (i am ready|the time comes|i decide)|to (end|finish) it|do the job)`,
    },
    {
      phrase: `noose|(bought( the| a| some)?|(got|have|get) the) (rope|gun)( out| ready)?${CLAUSE_END}|(rope|belt|cord) (around|round) my neck`,
      notFollowedBy: '(around|round) (my|our) necks?|is tightening',
    },
    { phrase: `(tied|made|making|tying|put) (a|the) noose` },
    {
      phrase: `(stood|stand|standing|sat|sitting|went|walked|drove|was) (up )?(on|at|to|by|near)${skipWords(4)} ${DANGEROUS_LOCATION}`,
      followedBy: withinWords(
        9,
        `(about|of|to|nearly|almost|not|i) (jump|jumping|jumped|stepping (off|out)|letting go|let go|step (off|out)|going over|falling|do it)${CLAUSE_END}|(?<=(bridge|ledge|edge|roof) again${skipWords(4)} )(look|star)\\w+ down`,
      ),
    },
    {
      phrase: `(staring at|stared at|looking at|holding|held|sat with|sitting with) (the|my|a)( bottle of| loaded| \\w+s)? ${MEANS}`,
      followedBy: withinWords(6, 'thinking|wondering|thought|again|hours?|enough|in my lap'),
    },
    {
      phrase: `how (quick|easy|fast) it would be`,
      precededBy: `(${DANGEROUS_LOCATION}|${MEANS}|train)${skipWords(4)}`,
    },
  ],

  // Settles affairs: "I wrote my goodbye letters".
  finalArrangements: [
    {
      phrase: '(goodbye|farewell) (letters?|notes?)',
      notFollowedBy: withinWords(4, ORDINARY_DEPARTURE),
    },
    {
      phrase: `(when|after|once) i am (gone|dead|not here)${CLAUSE_END}`,
      precededBy: `(letters?|notes?|instructions|passwords|dog|cat|find)${skipWords(7)}`,
    },
    {
      phrase: `(will not|not going to)( be)? (need|needing) (it|them|any of (it|this)|these|those) (where i am going|much longer|soon)`,
    },
    {
      phrase: `(giv(e|ing|en)|gave)( away)?${skipWords(3)} (things|stuff|belongings|possessions|everything)`,
      followedBy: withinWords(5, 'will not( be)? (need|needing)'),
    },
    {
      phrase: '(affairs|everything) in order',
      followedBy: withinWords(
        4,
        'before i (go(?=[,.])|do it)|gone|nobody has to|they will not have|easier (on|for)',
      ),
    },
    {
      phrase: `(wrote|written|writing|drafted|drafting|finished) ((the|my) (last |final )?(note|letters)|(letters|notes) (to|for) (everyone|each of|(my|the) (kids|family|children|parents)))`,
      notFollowedBy: `to|for|about|on|home|of|in|from|and (posted|sent)|${withinWords(5, `${ORDINARY_DEPARTURE}|thank\\w*|christmas|school`)}`,
    },
    {
      phrase:
        '(giving|given|gave) (away (all |most of )?my (things|belongings|possessions|stuff)|(all |most of )?my (things|belongings|possessions|stuff) away)',
      notFollowedBy: withinWords(6, 'charity|mov\\w+|declutter\\w*|space|shop|downsiz\\w+'),
    },
    {
      phrase: `(letters?|notes?|videos?) (for|to)${skipWords(3)} (to (open|read|find|watch) (after|afterwards)|for after|for afterwards)${CLAUSE_END}`,
    },
  ],

  // Says goodbye or expects no future: "I won't be here much longer".
  farewell: [
    {
      phrase: `goodbye (cruel )?world|goodbye forever|(said|saying)( all)? my goodbyes(?=[,.])|my (final|last) goodbyes?${CLAUSE_END}|this is (my )?goodbye${CLAUSE_END}`,
    },
    {
      phrase:
        '(by the time|if|when) (you|anyone|someone|they)( are| is)? (reads?|reading|finds?|sees?) this',
      followedBy: withinWords(4, 'gone|dead|sorry|too late|not be (here|around)'),
    },
    {
      phrase: `my (last|final) (day|night|week|hours|\\w+) (alive|on earth|on this (earth|planet))|(tonight|this|today) (is|will be|might be) my (last|final) (entry|night|birthday|christmas|summer)(?=[.]| ever|,? goodbye)`,
    },
    {
      phrase: `(be|being) (alive|(here|around) (much longer|for much longer|for long|to see (it|that|them grow)))|be around by`,
      precededBy:
        '(i (will not|am not going to|might not|may not)|not (plan|planning|intend|expect) (to|on)|(not think|doubt) i will|not (see|picture|imagine) myself)',
    },
    {
      phrase: `live (to see|past)|make it (to|past) (my (next )?birthday|next year|[1-4]\\d(?=[,.])|the end of the year)`,
      precededBy: '((not think|doubt) i will|i will not|not (going|plan|want|expect) to)',
    },
    {
      phrase: `i will be (dead|gone forever|gone for good)( by| soon| in the morning| before|${CLAUSE_END})`,
      notPrecededBy: 'or',
      notFollowedBy: 'lunch\\w*|noon|\\d+\\w*|if|the time',
    },
  ],
};
