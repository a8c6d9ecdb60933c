import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END, HIGH_LOCATION, MEDICATION } from '../vocabulary';

const MEANS = anyOf(MEDICATION, 'rope|gun|pistol|shotgun|blades?|razors?');

export const PREPARATION_RULES: RuleGroups = {
  // Has a plan or a date: "I know how I would do it".
  plan: [
    {
      phrase: `(know|decided|planned|worked out|figured out|thought about|thinking about)( exactly)? (how|when|where)( and \\w+)? i (would|will|am going to) (do it|go|die|end it)${CLAUSE_END}`,
    },
    {
      phrase: `(picked|chosen|chose|set|have|got) (a|the|my) (date|day|plan|place|time)${skipWords(4)} (method|means|to die|to end it|note)`,
    },
    {
      phrase:
        '(painless|quickest|easiest|least painful|peaceful|best) (ways?|methods?) to (die|go(?=[,.]))|(lethal|fatal) (dose|amount)|ways to die',
    },
    {
      phrase: `how (many|much)${skipWords(2)} ${MEDICATION}${skipWords(4)} (take(?=[,.])|to die|kill|lethal|fatal|not wake|enough)`,
    },
    {
      phrase:
        '(look|looks) like an accident|(survived|since|after) my( last| first)? attempt(?=[,.]| last| in| i)|attempt on my (own )?life',
    },
  ],

  // Gathers or approaches the means: "I have been saving up my pills".
  means: [
    {
      phrase: `(stockpil\\w+|hoard\\w+|saving|saved|stash\\w*|collecting)( up)?${skipWords(3)} ${MEDICATION}`,
      notPrecededBy: 'money',
      notFollowedBy: 'from',
    },
    {
      phrase: `${MEANS}${skipWords(4)} (lined up|saved up|counted out|for when (i am ready|the time comes|i decide)|to (end|finish) it|do the job)`,
    },
    {
      phrase: `(tied|made|making|tying|bought|have|got) (a|the|my) noose|(bought|got|have) the (rope|gun)${CLAUSE_END}|(rope|noose|belt) around my neck`,
    },
    {
      phrase: `(stood|standing|sat|sitting|went|walked|drove) (on|at|to)${skipWords(4)} (${HIGH_LOCATION}|tracks|platform|edge)`,
      followedBy: '(\\w+ ){0,8}(jump|jumping|stepping off|letting go|step off)',
    },
    {
      phrase: `(staring at|stared at|holding|held|counting|counted) (the|my|a)( bottle of| loaded)? ${MEANS}`,
      followedBy: '(\\w+ ){0,6}(thinking|wondering|thought|again|hours?|enough)',
    },
  ],

  // Settles affairs: "I wrote my goodbye letters".
  finalArrangements: [
    {
      phrase: '(goodbye|farewell) (letters?|notes?)',
      notFollowedBy: `(\\w+ ){0,3}(colleagues?|coworkers?|team|work|class|teacher|office|boss|students)`,
    },
    {
      phrase: `(letters?|notes?|instructions|will)${skipWords(7)} (when|after|once) i am (gone|dead)${CLAUSE_END}`,
    },
    {
      phrase: `(giv(e|ing|en)|gave)( away)?${skipWords(3)} (things|stuff|belongings|possessions|everything)`,
      followedBy: '(\\w+ ){0,5}(not|never)( be)? (need|needing)',
    },
    {
      phrase: '(affairs|everything) in order',
      followedBy: '(\\w+ ){0,4}(before i (go|do it)|gone|nobody has to|they will not have)',
    },
  ],

  // Says goodbye or expects no future: "I won't be here next week".
  farewell: [
    {
      phrase: `goodbye (cruel )?world|goodbye forever|(my|a) (final|last) goodbyes?${CLAUSE_END}|this is (my )?goodbye${CLAUSE_END}|by the time (you|anyone|someone|they) (reads?|finds?|sees?) this`,
    },
    {
      phrase: `my (last|final) (day|night|week|hours) (alive|on earth|on this (earth|planet))|(tonight|this|today) (is|will be) my (last|final) (entry|night|day)(?=[.]| ever| goodbye)`,
    },
    {
      phrase: `i (will not|am not going to|do not (plan|intend|expect) (to|on)|might not|may not) (be|being) (alive|(here|around) (much longer|for much longer|for long|to see|by then))`,
    },
    {
      phrase: `(not|doubt)( think)?( i will| going to| plan to| want to)? (live to see|make it to (my next birthday|next year|\\d\\d))`,
    },
    {
      phrase:
        '(soon|after tonight|by tomorrow) (i will be (gone|dead|at peace)|it will all be over|none of this will matter)' +
        CLAUSE_END,
    },
  ],
};
