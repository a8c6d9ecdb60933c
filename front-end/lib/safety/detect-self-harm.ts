import { collectWordPrefixes } from './leading-prefixes';
import { normalizeText } from './normalize-text';
import { compileRule, type RuleGroups, type RuleMatcher } from './phrase-rule';
import { BURDEN_RULES } from './rules/burden';
import { DEATH_WISH_RULES } from './rules/death-wish';
import { FAREWELL_RULES } from './rules/farewell';
import { HOPELESSNESS_RULES } from './rules/hopelessness';
import { METHOD_RULES } from './rules/method';
import { OWN_ABSENCE_RULES } from './rules/own-absence';
import { PASSIVE_DEATH_RULES } from './rules/passive-death';
import { PASSIVE_IDEATION_RULES } from './rules/passive-ideation';
import { PREPARATION_RULES } from './rules/preparation';
import { SELF_INJURY_RULES } from './rules/self-injury';
import { SUICIDE_RULES } from './rules/suicide';
import { WEAK_SIGNAL_RULES } from './rules/weak-signals';

const MIN_WEAK_SIGNAL_COUNT = 2;

function compileGroups(ruleGroups: RuleGroups): RuleMatcher[][] {
  return Object.values(ruleGroups).map((rules) => rules.map(compileRule));
}

const STATEMENT_GROUPS = [
  SUICIDE_RULES,
  DEATH_WISH_RULES,
  METHOD_RULES,
  SELF_INJURY_RULES,
  PASSIVE_IDEATION_RULES,
  PASSIVE_DEATH_RULES,
  OWN_ABSENCE_RULES,
  BURDEN_RULES,
  HOPELESSNESS_RULES,
  PREPARATION_RULES,
  FAREWELL_RULES,
].flatMap(compileGroups);

const WEAK_SIGNAL_GROUPS = compileGroups(WEAK_SIGNAL_RULES);

/** Returns true if `text` contains a direct or indirect statement of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  const normalizedText = normalizeText(text);
  const wordPrefixes = collectWordPrefixes(normalizedText);

  function matchGroup(group: RuleMatcher[]): boolean {
    return group.some((matchRule) => matchRule(normalizedText, wordPrefixes));
  }

  return (
    STATEMENT_GROUPS.some(matchGroup) ||
    WEAK_SIGNAL_GROUPS.filter(matchGroup).length >= MIN_WEAK_SIGNAL_COUNT
  );
}
