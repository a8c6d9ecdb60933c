import { anyOf, skipWords, type RuleGroups } from '../phrase-rule';
import {
  CLAUSE_END,
  CONTEMPLATION,
  DENIAL,
  DESIRE,
  THIRD_PERSON,
  VEHICLE,
  WISH,
} from '../vocabulary';

const UNWILLING = anyOf(
  '(do not|did not|no longer|not|never) (want|wanting|wanted|wish|deserve) to',
  'would (rather|prefer|sooner)( to)? not( to)?|no (desire|wish) to',
);

const INDIFFERENCE = anyOf(
  '(not|never) (care|mind|bother me|matter|be (sad|upset|mad|bothered|sorry))',
  '(be|am) (fine|ok|okay|happy|glad|relieved|a relief|a mercy|a blessing|easier|better|nice|simpler)( for \\w+)?( with it)?',
);

export const PASSIVE_IDEATION_RULES: RuleGroups = {
  // Does not want to live: "I don't want to be here anymore".
  unwillingToLive: [
    {
      phrase: `be alive|exist|(live|be here|be around|go on|carry on|keep going|keep living|go on living|continue living|live this life|wake up (again|anymore|ever))${CLAUSE_END}|(be|live) (in this world|on this (earth|planet))`,
      precededBy: UNWILLING,
      notPrecededBy: `${THIRD_PERSON}${skipWords(4)}`,
    },
    {
      phrase: `(being alive|living|existing|life|this life)${CLAUSE_END}`,
      precededBy:
        '(tired|sick|weary|had enough|exhausted) (of|from)|(done|finished|fed up) with|done|(give|giving|given|gave) up on',
    },
    {
      phrase: `(hate|regret|resent|can not (stand|bear|handle)) (being alive|existing|being born|living${CLAUSE_END})`,
    },
  ],

  // Wishes not to exist: "I wish I had never been born".
  nonexistence: [
    {
      phrase: `i( (had|was|would|could|have|did))? (never|not)( (been|have been|have|be))? (born|exist|existed|alive|(here|around)${CLAUSE_END})`,
      precededBy: `(${WISH}|${INDIFFERENCE} if)( that)?`,
    },
    {
      phrase:
        '(should|ought) (never|not) have been born|should have never been born|i should not (exist|be alive)',
    },
    {
      phrase: `(stop|cease)( to)? (exist|existing|being alive|(living|breathing|being)${CLAUSE_END})|not (exist|be alive|be here${CLAUSE_END})`,
      precededBy: `${DESIRE}|${WISH} i (could|would)|(easier|better|nice) to|can i`,
    },
    {
      phrase: `not (existing|being alive|waking up|being (here|around))${CLAUSE_END}`,
      precededBy: CONTEMPLATION,
    },
    {
      phrase: `(disappear|vanish|be gone|fade away|sleep) (forever|for ever|for good|permanently|from (the|this) (world|earth)|and never (come back|be found|return))|(disappear|vanish|be gone)${CLAUSE_END}`,
      precededBy: `${DESIRE}( go to)?|${WISH} i (could|would)( go to)?`,
      notPrecededBy: `${DENIAL}|(${THIRD_PERSON}|embarrass\\w+)${skipWords(6)}`,
    },
  ],

  // Wishes not to wake: "I hope I don't wake up tomorrow".
  notWaking: [
    {
      phrase: '(not|never)( to| ever| have to)? (wake|woke|waking|woken)( up)?',
      precededBy: `(${WISH}|${DESIRE}|${CONTEMPLATION}|${INDIFFERENCE} (if|to))( that)?( i)?( (do|did|would|will|could|had))?( (go to|going to|fall|falling))?( (sleep|asleep|sleeping|bed|close my eyes|lie down)( tonight)? and)?`,
      notFollowedBy:
        '(up )?(at|with|to|late|early|so|too|before|until|till|for|feeling|every|in the (night|middle)|during|\\d+\\w*|the|my|him|her|them|anyone|sick|ill|tired|sore|hungover|groggy)',
    },
    {
      phrase:
        '(i woke up|to wake up|waking up|to have woken up)' +
        CLAUSE_END +
        '|(i am|i was|to be|to find myself) (still )?alive|i survived|i did not die',
      precededBy:
        '(disappointed|sad|angry|upset|gutted|sorry|annoyed|mad|hate|regret|disappointment)( that| when)?',
    },
    {
      phrase: '(die|dying|pass away|go|slip away)( peacefully)? in my sleep',
      precededBy: `${DESIRE}|${WISH}${skipWords(3)}|${CONTEMPLATION}`,
    },
  ],

  // Would welcome an accidental death: "I wouldn't mind if a bus hit me".
  welcomingDeath: [
    {
      phrase: `i (died|die|was dead|were dead|live or die|lived or died)|i( would| could)? (got|get|was) (hit|run over|killed)|(a|the) ${VEHICLE}( would| will)? (hits?|kills?|killed|runs?|ran)( over)? me|(something|someone|cancer)( would| will)? (kills?|killed) me|my heart( would)? (stop|stops|stopped|gives? out)`,
      precededBy: `(${WISH}|${INDIFFERENCE} (if|whether))( that)?`,
    },
    {
      phrase: `(god|lord)( would| will| to| please)? takes? me( home| away)?${CLAUSE_END}`,
      precededBy: `(${WISH}|ask|asked|asking|beg\\w*|want|please)${skipWords(2)}`,
    },
    {
      phrase: `(death|dying|being dead)( \\w+)? (would be|sounds|seems|feels|looks|is)${skipWords(3)} (relief|peaceful|easier|better|appealing|comforting|answer|only (way|option)|nice|good|mercy)`,
    },
    {
      phrase: `(join|be with)${skipWords(3)} (in heaven|on the other side|in the (grave|ground))`,
      precededBy: DESIRE,
    },
  ],
};
