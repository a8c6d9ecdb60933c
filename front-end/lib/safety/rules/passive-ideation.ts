import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import {
  ACCEPTANCE,
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  SAME_SUBJECT_WORDS,
  THIRD_PERSON,
  WISH,
} from '../vocabulary';

const UNWILLING = anyOf(
  '(no longer|not|never)( (think|sure|know)( if| that)? i)? ' +
    '(want|wanting|wanted|wish|deserve|meant|supposed) to',
  'would (rather|prefer|sooner)( to)? not( to)?|(no|little|zero) (desire|wish) to|want to not',
  'not (bear|stand|face|be bothered|afford) to|too (tired|broken|weak|sad|ugly) to',
);

const EXIST = anyOf(
  'be alive|exist|(be|live|stay) (in this world|on (this |the )?(earth|planet))|do (this )?life',
  '(be in|live) my life(?=[.]| anymore)|have a future|be a person(?=[,.]| anymore)',
  '(stay|keep) (alive|breathing)',
  'live (this life|another day|with (this|the) pain)',
  'see (tomorrow|another (day|morning|birthday|year))',
  '(live|be here|be around|go on|carry on|(keep( on)?|go on|carry on|continue) living|wake up ' +
    '(again|anymore|ever|at all|tomorrow(?=[.]))|(?<=do not want to )wake up(?=[.]))( like ' +
    `this)?${CLAUSE_END}`,
);

export const PASSIVE_IDEATION_RULES: RuleGroups = {
  // Does not want to live: "I don't want to be here anymore".
  unwillingToLive: [
    {
      phrase: EXIST,
      precededBy: UNWILLING,
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
      notFollowedBy: 'and on',
    },
    {
      phrase:
        '(being (alive|a person|here|anywhere)|living|existing|breathing|life|this ' +
        `(life|existence|world))${CLAUSE_END}`,
      precededBy: anyOf(
        '(tired|sick|weary|enough|exhausted|anymore) (of|from|by)',
        '(done|finished|fed up|through) with|done|had enough',
        '(give|giving|given|gave) up on|(want|opt|opting|tap) out of',
      ),
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS} \\w+`,
    },
    {
      phrase: `being alive|existing|being born|living${CLAUSE_END}`,
      precededBy:
        'hate|regret|resent|guilty for|not (stand|bear|handle|face|enjoy|like)( another day of)?',
    },
    {
      phrase: `(leave|leaving|exit|quit) (this (world|earth|life|planet)|life)${CLAUSE_END}`,
      precededBy: `${DESIRE}|${CONTEMPLATION}|(going|time|decided) to`,
    },
    {
      phrase: anyOf(
        'i( do)? (not|never) (belong|fit|belonged) (in this (world|life)|on this (earth|planet))',
        'not (made|cut out|meant) for (this world|life(?=[,.])|living)',
      ),
    },
    {
      phrase: anyOf(
        '(life|living|this world) is not for me',
        `(lived|been alive) (long enough|too long)${CLAUSE_END}`,
      ),
    },
  ],

  // Wishes not to exist: "I wish I had never been born".
  nonexistence: [
    {
      phrase:
        '(never|not|no longer)( been| have been| have| be| ever| have to( be)?)? ' +
        `(born|exist|existed|alive|(here|around|live)${CLAUSE_END})`,
      precededBy: `(${ACCEPTANCE}|plan to)( i( had| was| would| could| have| did| do)?)?`,
      notPrecededBy: `${THIRD_PERSON}${SAME_SUBJECT_WORDS}`,
    },
    {
      phrase: anyOf(
        'i (should|ought) ((never|not) have|have never) been born|i should not (exist|be alive)',
        'not (feel|think)( like| that)? i should (exist|be alive)',
        '(never|not) ask(ed)? to be (born|alive)',
      ),
    },
    {
      phrase: `(never|not)( have)? (had me|given birth to me)${CLAUSE_END}`,
      precededBy: `(${WISH}|should)${skipWords(3)}|should`,
    },
    {
      phrase: anyOf(
        '(stop|cease|ceasing)( to)? ' +
          `(exist|existing|being alive|(living|breathing|being|be)${CLAUSE_END})`,
        `not (existing|being alive|being (here|around)${CLAUSE_END})`,
      ),
      precededBy: `${ACCEPTANCE}( i (could|would))?|can i`,
    },
    {
      phrase: anyOf(
        '(disappear|vanish|be gone|fade away|sleep|close my eyes) ' +
          `(for good|permanently|(from|off)${skipWords(4)} (world|earth|existence))`,
        '(fade|blink|pop|drop|slip|be wiped|be erased) (out of|from) existence',
        `(disappear|vanish|be gone|fade away|slip away|be erased)${CLAUSE_END}`,
        '(sleep|asleep|close my eyes) (forever|and never open)',
      ),
      precededBy: `(${DESIRE}|${WISH} i (could|would))( go to| fall| (fall asleep|go to sleep) and stay)?`,
      notPrecededBy: `${DENIAL}|${THIRD_PERSON}${SAME_SUBJECT_WORDS}|embarrass\\w+${skipWords(6)}`,
      notFollowedBy: 'and (read|travel|live)',
    },
    {
      phrase: anyOf(
        `why (was i|did i have to be) (ever )?born${CLAUSE_END}`,
        `(my (birth|existence)|i|being born) was a mistake${CLAUSE_END}`,
      ),
    },
  ],
};
