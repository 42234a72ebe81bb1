import type { ClockDirection, Rules, SportKey } from '../rules';
import { GAME_FORMATS, SPORT_TEMPLATES, SPORTS_WITH_OWN_CLOCK_DIRECTION } from '../templates';
import { RULE_FIELD_NAMES, type RuleFieldName } from './ruleFields';
import { createDraft, evaluateDraft, type RulesDraft } from './rulesDraft';

/** Rules that one tap fills in. */
export interface RulesPreset {
  kind: 'format' | 'standard' | 'lastUsed';
  rules: Partial<Rules>;
  /** The fields that the tap itself sets. The preset's other rules only prefill. */
  fieldNames: RuleFieldName[];
}

export function getStandardRules(key: SportKey, defaultDirection: ClockDirection): Rules {
  const template = SPORT_TEMPLATES[key];
  return SPORTS_WITH_OWN_CLOCK_DIRECTION.includes(key)
    ? template
    : { ...template, clockDirection: defaultDirection };
}

/** Copies a match's rules for a new match, without what they record about periods played. */
export function copyRules(rules: Rules): Rules {
  const entries = RULE_FIELD_NAMES.map(name => [name, rules[name]]);
  return { ...SPORT_TEMPLATES[rules.key], ...Object.fromEntries(entries) };
}

/** Compares as text, because `pointSteps` is an array. */
function isRuleEqual(name: RuleFieldName, left: Partial<Rules>, right: Partial<Rules>): boolean {
  return String(left[name]) === String(right[name]);
}

export function listFormatPresets(key: SportKey): RulesPreset[] {
  return (GAME_FORMATS[key] ?? []).map(rules => ({
    kind: 'format',
    rules,
    fieldNames: ['periods', 'targetScore'],
  }));
}

/** Lists a sport's formats and, if they are not the standard ones, its last used rules. */
export function listPresets(standardRules: Rules, lastRules: Rules | null): RulesPreset[] {
  const formats = listFormatPresets(standardRules.key);
  const { rules, visibleFieldNames } = evaluateDraft(
    createDraft(copyRules(lastRules ?? standardRules)),
  );
  const fieldNames = visibleFieldNames.filter(name => !isRuleEqual(name, rules, standardRules));
  if (fieldNames.length === 0) {
    return formats;
  }
  // One tap must also lead back. A sport's formats include its standard one.
  const standardPresets: RulesPreset[] =
    formats.length > 0
      ? formats.map(format => ({ ...format, rules: { ...standardRules, ...format.rules } }))
      : [{ kind: 'standard', rules: standardRules, fieldNames }];
  return [...standardPresets, { kind: 'lastUsed', rules, fieldNames }];
}

export function applyPreset({ base, edits }: RulesDraft, preset: RulesPreset): RulesDraft {
  const remainingEdits = { ...edits };
  preset.fieldNames.forEach(name => delete remainingEdits[name]);
  return { base: { ...base, ...preset.rules }, edits: remainingEdits };
}

export function matchesPreset(rules: Rules, preset: RulesPreset): boolean {
  return preset.fieldNames.every(name => isRuleEqual(name, rules, preset.rules));
}
