import { hasGames } from '../games';
import type { Rules } from '../rules';
import { GAME_FORMATS, SPORT_TEMPLATES } from '../templates';
import { getDecidingTarget, isAbove, isCappedAtTarget } from './ruleConstraints';

const DEPENDENT_RULE_NAMES = [
  'periods',
  'scoreCap',
  'decidingTarget',
  'servesPerTurn',
  'overtimeSeconds',
] as const;
type DependentRules = Pick<Rules, (typeof DEPENDENT_RULE_NAMES)[number]>;

function limitValue(value: number | null, limit: number | null): number | null {
  return isAbove(value, limit) ? limit : value;
}

/** Scales the template's overtime down to a shorter period, in whole minutes. */
function scaleOvertime(template: Rules, periodSeconds: number | null): number | null {
  if (!template.overtimeSeconds || !template.periodSeconds || !periodSeconds) {
    return template.overtimeSeconds;
  }
  const scale = Math.min(1, periodSeconds / template.periodSeconds);
  const minutes = Math.max(1, Math.round((template.overtimeSeconds * scale) / 60));
  return Math.min(minutes * 60, periodSeconds);
}

/** Returns the sport's usual values for the given target score and period length. */
function suggestRules(rules: Rules): DependentRules {
  const { key, targetScore, periodSeconds } = rules;
  const template = SPORT_TEMPLATES[key];
  const format = GAME_FORMATS[key]?.find(row => row.targetScore === targetScore) ?? template;
  return {
    periods: hasGames(rules) && !hasGames(template) ? 1 : template.periods,
    scoreCap: isAbove(format.scoreCap, targetScore) ? format.scoreCap : null,
    decidingTarget: limitValue(template.decidingTarget, targetScore),
    servesPerTurn: format.servesPerTurn,
    overtimeSeconds: scaleOvertime(template, periodSeconds),
  };
}

/** Updates the rules that have their suggested value in `base`. The others were chosen earlier. */
function applySuggestions(base: Rules, typed: Partial<Rules>): Rules {
  const previous = suggestRules(base);
  const next = suggestRules({ ...base, ...typed });
  const names = DEPENDENT_RULE_NAMES.filter(name => base[name] === previous[name]);
  return { ...base, ...Object.fromEntries(names.map(name => [name, next[name]])), ...typed };
}

/** A cap above the target is reached only if a game needs a lead of 2 or more. */
function prefillMargin(
  rules: Rules,
  { scoreCap = null, decidingCap = null }: Partial<Rules>,
): number {
  if (isAbove(scoreCap, rules.targetScore) || isAbove(decidingCap, getDecidingTarget(rules))) {
    return Math.max(2, rules.winBy);
  }
  return isCappedAtTarget(rules) ? 1 : rules.winBy;
}

function prefillCap(cap: number | null, target: number | null, winBy: number): number | null {
  return isAbove(target, cap) || (winBy === 1 && isAbove(cap, target)) ? null : cap;
}

/** Returns `base` with the `typed` values, and with its other values adjusted to suit them. */
export function prefillRules(base: Rules, typed: Partial<Rules>): Rules {
  const rules = applySuggestions(base, typed);

  function prefillRule<Name extends keyof Rules>(name: Name, value: Rules[Name]): void {
    if (!(name in typed)) {
      rules[name] = value;
    }
  }

  // In this order, because each value depends on those before it.
  prefillRule('overtimeSeconds', limitValue(rules.overtimeSeconds, rules.periodSeconds));
  prefillRule('decidingTarget', limitValue(rules.decidingTarget, rules.targetScore));
  prefillRule('winBy', prefillMargin(rules, typed));
  prefillRule('scoreCap', prefillCap(rules.scoreCap, rules.targetScore, rules.winBy));
  prefillRule('decidingCap', prefillCap(rules.decidingCap, getDecidingTarget(rules), rules.winBy));
  return rules;
}
