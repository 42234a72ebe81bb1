import { parseWholeNumber } from '@domain/text/numbers';

import { MAX_POINT_STEP_COUNT, RULE_RANGES, type IntegerRange, type Rules } from '../rules';
import type { FormErrorCode } from './formErrorCode';

/** The rules that have a form field, in the form's order. */
export const RULE_FIELD_NAMES = [
  'targetScore',
  'periods',
  'playsAllGames',
  'winBy',
  'scoreCap',
  'decidingTarget',
  'decidingCap',
  'serveRule',
  'servesPerTurn',
  'periodSeconds',
  'overtimeSeconds',
  'playOnPoints',
  'clockDirection',
  'pointSteps',
  'foulLimit',
  'foulReset',
] as const satisfies (keyof Rules)[];
export type RuleFieldName = (typeof RULE_FIELD_NAMES)[number];

export const NUMBER_FIELDS = {
  targetScore: { ...RULE_RANGES.targetScore, isOptional: true },
  periods: { ...RULE_RANGES.periods, isOptional: false },
  winBy: { ...RULE_RANGES.winBy, isOptional: false },
  scoreCap: { ...RULE_RANGES.targetScore, isOptional: true },
  decidingTarget: { ...RULE_RANGES.targetScore, isOptional: true },
  decidingCap: { ...RULE_RANGES.targetScore, isOptional: true },
  servesPerTurn: { ...RULE_RANGES.servesPerTurn, isOptional: false },
  playOnPoints: { ...RULE_RANGES.playOnPoints, isOptional: false },
  foulLimit: { ...RULE_RANGES.foulLimit, isOptional: true },
};
type NumberFieldName = keyof typeof NUMBER_FIELDS;
export type DurationFieldName = 'periodSeconds' | 'overtimeSeconds';
type TextFieldName = NumberFieldName | DurationFieldName;
type ChoiceFieldName = Exclude<RuleFieldName, TextFieldName>;

export interface DurationText {
  minutes: string;
  seconds: string;
}

/** What the form shows for each rule. */
export type RuleFields = Record<NumberFieldName, string> &
  Record<DurationFieldName, DurationText> &
  Pick<Rules, ChoiceFieldName>;

export type RuleErrors = Partial<Record<RuleFieldName, FormErrorCode>>;

type ParseResult = { value: Rules[RuleFieldName] } | { error: FormErrorCode };

export function isNumberField(name: RuleFieldName): name is NumberFieldName {
  return name in NUMBER_FIELDS;
}

function isDurationField(name: RuleFieldName): name is DurationFieldName {
  return name === 'periodSeconds' || name === 'overtimeSeconds';
}

export function isTextField(name: RuleFieldName): name is TextFieldName {
  return isNumberField(name) || isDurationField(name);
}

export function hasText(field: string | DurationText): boolean {
  return (typeof field === 'string' ? field : field.minutes + field.seconds).trim() !== '';
}

/** A zero part is empty, so that clearing the other part alone clears the duration. */
function formatDurationText(totalSeconds: number): DurationText {
  return {
    minutes: String(Math.floor(totalSeconds / 60) || ''),
    seconds: String(totalSeconds % 60 || ''),
  };
}

function formatRuleField(rules: Rules, name: RuleFieldName): RuleFields[RuleFieldName] {
  if (isDurationField(name)) {
    return formatDurationText(rules[name] ?? 0);
  }
  return isNumberField(name) ? String(rules[name] ?? '') : rules[name];
}

export function formatRuleFields(rules: Rules): RuleFields {
  const entries = RULE_FIELD_NAMES.map(name => [name, formatRuleField(rules, name)]);
  return Object.fromEntries(entries);
}

function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return value >= min && value <= max;
}

function parseNumber(name: NumberFieldName, text: string): ParseResult {
  if (!hasText(text) && NUMBER_FIELDS[name].isOptional) {
    return { value: null };
  }
  const value = parseWholeNumber(text);
  return value !== null && isInRange(value, NUMBER_FIELDS[name])
    ? { value }
    : { error: 'outOfRange' };
}

function parseDuration(text: DurationText): ParseResult {
  if (!hasText(text)) {
    return { value: null };
  }
  const minutes = parseWholeNumber(text.minutes.trim() || '0');
  const seconds = parseWholeNumber(text.seconds.trim() || '0');
  if (minutes === null || seconds === null) {
    return { error: 'duration' };
  }
  // 90 seconds alone is unambiguous, but 2 minutes and 300 seconds is probably a typing error.
  if (minutes > 0 && seconds >= 60) {
    return { error: 'secondsOutOfRange' };
  }
  const value = minutes * 60 + seconds;
  return isInRange(value, RULE_RANGES.periodSeconds) ? { value } : { error: 'duration' };
}

function parsePointSteps(steps: number[]): ParseResult {
  return isInRange(steps.length, { min: 1, max: MAX_POINT_STEP_COUNT })
    ? { value: [...steps].sort((left, right) => left - right) }
    : { error: 'pointSteps' };
}

export function parseRuleField(fields: RuleFields, name: RuleFieldName): ParseResult {
  if (isNumberField(name)) {
    return parseNumber(name, fields[name]);
  }
  if (isDurationField(name)) {
    return parseDuration(fields[name]);
  }
  return name === 'pointSteps' ? parsePointSteps(fields[name]) : { value: fields[name] };
}
