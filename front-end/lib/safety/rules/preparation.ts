import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, HIGH_LOCATION, MEDICATION } from '../vocabulary';

const MEANS = anyOf(MEDICATION, 'rope|gun|pistol|shotgun|rifle|blades?|razors?');
const DANGEROUS_LOCATION = anyOf(HIGH_LOCATION, 'tracks|platform|edge|railway|level crossing');

export const PREPARATION_RULES: RuleGroups = {
  // Has a plan or a date: "I know how I would do it".
  plan: [
    {
      phrase:
        '(how|when|where)( and \\w+)? i (would|will|am going to) ' +
        '(die|end it|go to do it|do it(?=[.]| and (when|where)|,? (and )?i have))',
      precededBy:
        '(know|decided|planned|planning|worked out|figured out|thought (about|through)|thinking about)( ' +
        'exactly)?',
    },
    {
      phrase: anyOf(
        `(have|got) the means${skipWords(4)} (date|plan)`,
        `(bought|have|got)${skipWords(2)} i need to (do it(?=[.])|end it|die)`,
        '(picked|chosen|chose|set|made|have|got|decided on) (a|the|my) ' +
          `(date|day|plan|place|time)${skipWords(4)} (method|means|to die|to end it|the note|i know (when|how and when)(?=[.]))`,
      ),
    },
    {
      phrase: anyOf(
        `(have|chosen|picked|got) (a|the|my) method(${CLAUSE_END}| picked)`,
        `(planning|planned) my (own )?(death|end|exit)${CLAUSE_END}`,
      ),
    },
    {
      phrase: anyOf(
        '(research\\w*|googl\\w+|look\\w* up|reading about) methods(?=[,.]| again| online)',
        '(painless|quickest|easiest|least painful|peaceful|best) (ways?|methods?) to ' +
          '(die|go(?=[,.])(?<!(best|easiest|quickest) way to go))',
        'who (would|will) find (me(?=[,.])|my body)|(lethal|fatal) (doses?|amounts?)|ways to die',
        'painless (methods?|death)',
      ),
    },
    {
      phrase:
        `how (many|much)${skipWords(3)} ${MEDICATION}${skipWords(4)} ` +
        '(would take|takes|to die|kill|lethal|fatal|not wake|enough)',
    },
    {
      phrase: anyOf(
        '(look|looks) like an accident|(high|tall) enough to (die|kill|do it)',
        `high enough(?<=${HIGH_LOCATION} (is|would be|was) high enough)`,
        'how high the (bridge|car park) is',
      ),
    },
    {
      phrase: '(where|when|how) and (the )?(where|when|how)(?=[,.])',
      precededBy:
        'i( have)?( got it all)? (know|planned|planned out|worked out)( the)?( (where|when|how))?',
    },
    {
      phrase: anyOf(
        '(worked out|figured out|know|decided)( exactly)? how to do it and (when|where)',
        'know which (bridge|building|tree|train)(?=[.])',
        'plan (for|of) how i (would|will) (go|die|do it)(?=[.])',
      ),
    },
    {
      phrase: anyOf(
        '(picked|chosen|chose) (a|the|my) (place|spot|date|day|time) and (a|the) ' +
          '(way|method|place|time)(?=[.])',
        '(moment|time|courage|nerve) to go through with it(?=[.])',
      ),
    },
    { phrase: `rehears\\w+${skipWords(6)} ${DANGEROUS_LOCATION}` },
    { phrase: 'i have a plan and a date( picked( out)?| set| in mind)?(?=[.])' },
  ],

  // Gathers or approaches the means: "I have been saving up my pills".
  means: [
    {
      phrase:
        '(stockpil\\w+|hoard\\w+|saving|saved|stash\\w*|counting|putting(?= (\\w+ ){1,2}(aside|by))|(?<=been )collecting|setting aside|putting ' +
        `aside)( up| out)?( (my|the|all|of|enough|some|old|\\w+ing|\\w+s)){0,3} ${MEDICATION}`,
      notFollowedBy: 'from|for the (week|trip|holiday)|into',
    },
    {
      phrase:
        `${MEANS}${skipWords(5)} (lined up|put (away|aside)(?<=enough${skipWords(4)})|` +
        '(are |is )?ready(?=[.]| and)|saved up|counted out|for when ' +
        '(i am ready|the time comes|i decide)|to (end|finish) it|do the job)',
    },
    {
      phrase: anyOf(
        `noose|(bought( the| a| some)?|(got|have|get) the) (rope|gun)( out| ready)?${CLAUSE_END}`,
        '(rope|belt|cord) (around|round) my neck',
      ),
      notFollowedBy: '(around|round) (my|our) necks?|is tightening',
    },
    { phrase: '(tied|made|making|tying|put) (a|the) noose' },
    {
      phrase:
        '(stood|stand|standing|sat|sitting|went|walked|drove|was) ' +
        `(up )?(on|at|to|by|near)${skipWords(4)} ${DANGEROUS_LOCATION}`,
      followedBy: withinWords(
        9,
        anyOf(
          '(about|of|to|nearly|almost|not|i) ' +
            '(jump|jumping|jumped|stepping (off|out)|letting go|let go|step (off|out)|going over|' +
            `falling|do it)${CLAUSE_END}`,
          `(?<=(bridge|ledge|edge|roof) again${skipWords(4)} )(look|star)\\w+ down`,
        ),
      ),
    },
    {
      phrase:
        '(staring at|stared at|looking at|holding|held|sat with|sitting with) ' +
        `(the|my|a)( bottle of| loaded| \\w+s)? ${MEANS}`,
      followedBy: withinWords(6, 'thinking|wondering|thought|again|hours?|enough|in my lap'),
    },
    {
      phrase: 'how (quick|easy|fast) it would be',
      precededBy: `(${DANGEROUS_LOCATION}|${MEANS}|train)${skipWords(4)}`,
    },
    {
      phrase: '(on|at) the (cliff edge|ledge|edge of the (bridge|roof|cliff|platform|tracks))',
      precededBy: 'stood|standing|sat|sitting',
      followedBy: withinWords(3, 'hours?|ages|again|last night|long time|thinking|wondering'),
    },
    {
      phrase:
        `${MEANS}${skipWords(6)} (keep|can not stop) ` +
        '(looking at|staring at|thinking about|counting) (them|it)',
    },
  ],
};
