import { anyOf, skipWords, withinWords, type RuleGroups } from '../phrase-rule';
import { CLAUSE_END } from '../vocabulary';

/** Marks a goodbye as part of leaving a job or a school. */
const ORDINARY_DEPARTURE =
  'colleagues?|coworkers?|team|work|class|teacher|office|boss|students|leaving|retir\\w+|moving';

export const FAREWELL_RULES: RuleGroups = {
  // Settles affairs: "I wrote my goodbye letters".
  finalArrangements: [
    {
      phrase: '(goodbye|farewell) (letters?|notes?)',
      notFollowedBy: withinWords(4, ORDINARY_DEPARTURE),
    },
    {
      phrase: `(when|after|once) i (am (gone|dead|not here)|(?<=in place for when i )go)${CLAUSE_END}`,
      precededBy:
        '(in place|ready|arranged|sorted|letters?|notes?|instructions|passwords|dog|cat|' +
        `find)${skipWords(7)}`,
    },
    {
      phrase:
        '(will not|not going to)( be)? (need|needing) (it|them|any of (it|this)|these|those) ' +
        '(where i am going|much longer|soon)',
    },
    {
      phrase:
        `(giv(e|ing|en)|gave)( away)?${skipWords(3)} ` +
        '(things|stuff|belongings|possessions|everything)',
      followedBy: withinWords(5, 'will not( be)? (need|needing)'),
    },
    {
      phrase: '(affairs|everything) in order|(tying|tied) up( \\w+)? loose ends',
      followedBy: withinWords(
        4,
        anyOf(
          'before i (go(?=[,.])|do it)|gone|nobody (has to|is left)|they will not have',
          'easier (on|for)',
        ),
      ),
    },
    {
      phrase:
        '(wrote|written|writing|drafted|drafting|finished) ' +
        '((the|my) (last |final )?(note|letters)|(letters|notes) (to|for) ' +
        '(everyone|each of|(my|the) (kids|family|children|parents)))',
      notFollowedBy: anyOf(
        'i (would|had|have)|to|for|about|on|home|of|in|from|and (posted|sent)',
        withinWords(5, `${ORDINARY_DEPARTURE}|thank\\w*|christmas|school`),
      ),
    },
    {
      phrase:
        '(giving|given|gave) (away (all |most of )?my (things|belongings|possessions|stuff)|' +
        '(all |most of )?my (things|belongings|possessions|stuff) away)',
      notFollowedBy: withinWords(6, 'charity|mov\\w+|declutter\\w*|space|shop|downsiz\\w+'),
    },
    {
      phrase:
        `(letters?|notes?|videos?) (for|to)${skipWords(3)} ` +
        `(to find|to (open|read|find|watch) (after|afterwards)|for after|for afterwards)${CLAUSE_END}`,
    },
    { phrase: `(wrote|written|writing) (a )?(letters?|notes?) (to|for)${skipWords(2)} in case` },
  ],

  // Says goodbye or expects no future: "I won't be here much longer".
  farewell: [
    {
      phrase: anyOf(
        'goodbye (cruel )?world|goodbye forever',
        '(said|saying)( all)? my goodbyes(?=[,.])',
        'my time (here|on earth) is (nearly |almost )?(up|over)',
        `my (final|last) goodbyes?${CLAUSE_END}`,
        `this is (my )?goodbye${CLAUSE_END}`,
      ),
    },
    {
      phrase:
        '(by the time|if|when) (you|anyone|someone|they)( are| is)? ' +
        '(reads?|reading|finds?|sees?) this',
      followedBy: withinWords(4, 'gone|dead|sorry|too late|not be (here|around)'),
    },
    {
      phrase: anyOf(
        'my (last|final) (day|night|week|hours|\\w+) (alive|on earth|on this (earth|planet))',
        '(tonight|this|today) (is|will be|might be) my (last|final) ' +
          '(entry|night|birthday|christmas|summer)(?=[.]| ever|,? goodbye)',
      ),
    },
    {
      phrase: anyOf(
        '(be|being) (alive|(here|around) ' +
          '(much longer|for much longer|for long|to see (it|that|them grow)))',
        'be around by',
      ),
      precededBy:
        '(i (will not|am not going to|might not|may not)|not (plan|planning|intend|expect) ' +
        '(to|on)|(not think|doubt) i will|not (see|picture|imagine) myself)',
    },
    {
      phrase: anyOf(
        'live (to see|past)',
        '(make|making) it (to|past) ' +
          '(my (next )?birthday|next year|[1-4]\\d(?=[,.])|the end of the year)',
      ),
      precededBy:
        '((not think|doubt) i will|i will not|not (going|plan|want|expect) to|not ' +
        '(see|picture) myself)',
    },
    {
      phrase:
        'i will be (dead|gone forever|gone for good)( by| soon| in the morning| before|' +
        `${CLAUSE_END})`,
      notPrecededBy: 'or',
      notFollowedBy: 'lunch\\w*|noon|\\d+\\w*|if|the time',
    },
    {
      phrase: '(feel like this|suffer|hurt|be in pain|deal with (any of )?this) (for )?much longer',
      precededBy: 'i will not( have to)?',
    },
    {
      phrase:
        `(saying|said|say) goodbye${skipWords(3)} without (them|anyone) ` +
        '(knowing|realising|realizing)',
    },
    {
      phrase: '(be|being) (here|around)(?=[.]| (next year|by then|in a year))',
      precededBy: 'not (expect|plan|intend) to|not (imagine|picture|see)( myself)?',
    },
    { phrase: 'not (see|picture|imagine) myself alive' },
  ],
};
