import type { Rules, SportKey } from '../rules';
import { SPORT_TEMPLATES } from '../templates';
import type { RuleFieldName } from './ruleFields';

const MAIN_FIELD_NAMES = ['targetScore', 'periods', 'periodSeconds', 'foulLimit'] as const;

/** Fields that a sport's template leaves empty, but that its users often fill in. */
const EXTRA_MAIN_FIELD_NAMES: Partial<Record<SportKey, RuleFieldName[]>> = {
  custom: ['targetScore'],
};

/** Lists the fields that are shown outside More rules: those that the sport or `base` uses. */
export function listMainFieldNames(base: Rules): RuleFieldName[] {
  const template = SPORT_TEMPLATES[base.key];
  return MAIN_FIELD_NAMES.filter(
    name =>
      (base[name] ?? template[name]) !== null || EXTRA_MAIN_FIELD_NAMES[base.key]?.includes(name),
  );
}
