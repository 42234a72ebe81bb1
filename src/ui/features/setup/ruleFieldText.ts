import type { TFunction } from 'i18next';

import { hasGames } from '@domain/match/games';
import type { Rules } from '@domain/match/rules';
import {
  isNumberField,
  NUMBER_FIELDS,
  type RuleErrors,
  type RuleFieldName,
} from '@domain/match/setup/ruleFields';
import { translateFormError } from '@ui/shared/i18n/formErrors';

export function getRuleLabel(t: TFunction, rules: Rules, name: RuleFieldName): string {
  if (name === 'playsAllGames' || name === 'decidingTarget' || name === 'decidingCap') {
    return t(`setup.fields.${name}.${rules.gameName}`);
  }
  return t(`setup.fields.${name}`);
}

export function getRuleHint(t: TFunction, rules: Rules, name: RuleFieldName): string | null {
  switch (name) {
    case 'periods':
      return hasGames(rules) ? t(`setup.hints.periods.${rules.gameName}`) : null;
    case 'overtimeSeconds':
      return t('setup.hints.overtimeSeconds', { count: rules.overtimePeriods });
    case 'decidingCap':
      return rules.scoreCap === null ? null : t('setup.hints.decidingCap');
    case 'playOnPoints':
      return t('setup.hints.playOnPoints');
    default:
      return null;
  }
}

export function getRuleError(t: TFunction, errors: RuleErrors, name: RuleFieldName): string | null {
  const message = errors[name];
  return translateFormError(
    t,
    message && { message },
    isNumberField(name) ? NUMBER_FIELDS[name] : undefined,
  );
}
