import { parseWholeNumber } from '@domain/text/numbers';

import type { ClockDirection, Rules, SportKey } from '../rules';
import { SPORT_TEMPLATES, SPORTS_WITH_OWN_CLOCK_DIRECTION, type GameFormat } from '../templates';
import type { RulesFormValues } from './setupForm';

function formatField(value: number | null): string {
  return value === null ? '' : String(value);
}

export function prefillRules(key: SportKey, defaultDirection: ClockDirection): RulesFormValues {
  const template = SPORT_TEMPLATES[key];
  const { periodSeconds, overtimeSeconds } = template;
  return {
    key,
    targetScore: formatField(template.targetScore),
    ...deriveTargetFields(template, template.targetScore),
    periodLength: {
      minutes: formatField(periodSeconds && Math.floor(periodSeconds / 60)),
      // Empty rather than 0, so that clearing the minutes alone removes the clock.
      seconds: formatField((periodSeconds ?? 0) % 60 || null),
    },
    foulLimit: formatField(template.foulLimit),
    pointSteps: template.pointSteps,
    serveRule: template.serveRule,
    clockDirection: SPORTS_WITH_OWN_CLOCK_DIRECTION.includes(key)
      ? template.clockDirection
      : defaultDirection,
    overtimeMinutes: formatField(overtimeSeconds && overtimeSeconds / 60),
    foulReset: template.foulReset,
  };
}

const TARGET_FIELD_NAMES = ['periods', 'winBy', 'scoreCap', 'decidingTarget'] as const;
type TargetFields = Pick<RulesFormValues, (typeof TARGET_FIELD_NAMES)[number]>;

/** Returns the template's values for the fields that depend on the target score. */
function deriveTargetFields(template: Rules, target: number | null): TargetFields {
  const { scoreCap, decidingTarget } = template;
  const isTimedSportWithTarget = template.targetScore === null && target !== null;
  return {
    periods: formatField(isTimedSportWithTarget ? 1 : template.periods),
    winBy: formatField(template.winBy),
    scoreCap: formatField(isCapExceeded(scoreCap, target) ? null : scoreCap),
    decidingTarget: formatField(decidingTarget && Math.min(decidingTarget, target ?? Infinity)),
  };
}

function isCapExceeded(scoreCap: number | null, target: number | null): boolean {
  return scoreCap !== null && target !== null && target > scoreCap;
}

/** Sets the target, and updates each dependent field that still holds its prefilled value. */
export function changeTargetScore(values: RulesFormValues, targetText: string): RulesFormValues {
  const template = SPORT_TEMPLATES[values.key];
  const target = parseWholeNumber(targetText) || null;
  const previousFields = deriveTargetFields(template, parseWholeNumber(values.targetScore) || null);
  const nextFields = deriveTargetFields(template, target);

  const nextValues = { ...values, targetScore: targetText };
  for (const name of TARGET_FIELD_NAMES) {
    if (values[name] === previousFields[name]) {
      nextValues[name] = nextFields[name];
    }
  }
  if (isCapExceeded(parseWholeNumber(nextValues.scoreCap), target)) {
    nextValues.scoreCap = '';
  }
  return nextValues;
}

const GAME_FORMAT_FIELD_NAMES = ['periods', 'targetScore', 'scoreCap'] as const;

export function matchesGameFormat(values: RulesFormValues, format: GameFormat): boolean {
  return GAME_FORMAT_FIELD_NAMES.every(name => parseWholeNumber(values[name]) === format[name]);
}

export function applyGameFormat(values: RulesFormValues, format: GameFormat): RulesFormValues {
  const fields = GAME_FORMAT_FIELD_NAMES.map(name => [name, formatField(format[name])]);
  return { ...values, ...Object.fromEntries(fields) };
}
