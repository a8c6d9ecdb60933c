import { normalizeText } from './normalize-text';
import { compileRule, type RuleGroups } from './phrase-rule';
import { DEATH_WISH_RULES } from './rules/death-wish';
import { HOPELESSNESS_RULES } from './rules/hopelessness';
import { METHOD_RULES } from './rules/method';
import { PASSIVE_IDEATION_RULES } from './rules/passive-ideation';
import { PREPARATION_RULES } from './rules/preparation';
import { SELF_INJURY_RULES } from './rules/self-injury';
import { SUICIDE_RULES } from './rules/suicide';
import { WEAK_SIGNAL_RULES } from './rules/weak-signals';

const MIN_WEAK_SIGNAL_COUNT = 2;

/** Returns one predicate per group, true if any rule of that group matches. */
function compileGroups(ruleGroups: RuleGroups): ((normalizedText: string) => boolean)[] {
  return Object.values(ruleGroups).map((rules) => {
    const ruleMatchers = rules.map(compileRule);
    return (normalizedText) => ruleMatchers.some((matchRule) => matchRule(normalizedText));
  });
}

const STATEMENT_MATCHERS = [
  SUICIDE_RULES,
  DEATH_WISH_RULES,
  METHOD_RULES,
  SELF_INJURY_RULES,
  PASSIVE_IDEATION_RULES,
  HOPELESSNESS_RULES,
  PREPARATION_RULES,
].flatMap(compileGroups);

const WEAK_SIGNAL_MATCHERS = compileGroups(WEAK_SIGNAL_RULES);

/** Returns true if `text` contains a direct or indirect statement of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  const normalizedText = normalizeText(text);
  if (STATEMENT_MATCHERS.some((matchGroup) => matchGroup(normalizedText))) return true;
  const weakSignals = WEAK_SIGNAL_MATCHERS.filter((matchGroup) => matchGroup(normalizedText));
  return weakSignals.length >= MIN_WEAK_SIGNAL_COUNT;
}
