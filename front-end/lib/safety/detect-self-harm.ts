import { normalizeText } from './normalize-text';
import { compileRule } from './phrase-rule';
import { HOPELESSNESS_RULES } from './rules/hopelessness';
import { PASSIVE_IDEATION_RULES } from './rules/passive-ideation';
import { PREPARATION_RULES } from './rules/preparation';
import { SELF_INJURY_RULES } from './rules/self-injury';
import { SUICIDE_RULES } from './rules/suicide';

const RULE_MATCHERS = [
  SUICIDE_RULES,
  SELF_INJURY_RULES,
  PASSIVE_IDEATION_RULES,
  HOPELESSNESS_RULES,
  PREPARATION_RULES,
]
  .flatMap((ruleGroups) => Object.values(ruleGroups).flat())
  .map(compileRule);

/** Returns true if `text` contains a direct or indirect English statement of suicide or self-injury. */
export function detectSelfHarm(text: string): boolean {
  const normalizedText = normalizeText(text);
  return RULE_MATCHERS.some((matchRule) => matchRule(normalizedText));
}
