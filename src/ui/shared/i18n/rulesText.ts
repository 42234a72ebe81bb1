import type { TFunction } from 'i18next';

import { formatDuration } from '@domain/match/clockText';
import type { Rules } from '@domain/match/rules';
import { hasDecidingGame } from '@domain/match/setup/ruleConstraints';
import { SPORT_TEMPLATES } from '@domain/match/templates';

type Clause = string | false;

/** Restates the rules in one sentence, such as "Best of 5 sets to 25, win by 2". */
export function describeRules(t: TFunction, rules: Rules): string {
  const { targetScore, foulLimit, foulReset } = rules;
  const foulKey = foulReset === 'never' ? 'rules.foulLimit' : 'rules.foulLimitPerPeriod';
  const clauses = [
    ...(targetScore === null ? describePeriods(t, rules) : describeGames(t, rules, targetScore)),
    foulLimit !== null && t(foulKey, { limit: foulLimit }),
  ];
  return clauses.filter(Boolean).join(', ');
}

function describePeriods(
  t: TFunction,
  { periods, periodSeconds, clockDirection }: Rules,
): Clause[] {
  if (periodSeconds === null) {
    return [t('rules.untimedPeriods', { count: periods })];
  }
  return [
    t('rules.timedPeriods', { count: periods, length: formatDuration(periodSeconds) }),
    t(`rules.clockDirection.${clockDirection}`),
  ];
}

function describeGames(t: TFunction, rules: Rules, target: number): Clause[] {
  const { periods, gameName, winBy, scoreCap, servesPerTurn, periodSeconds, playOnPoints } = rules;
  const hasOwnServeCount =
    rules.serveRule === 'everyTwoPoints' &&
    servesPerTurn !== SPORT_TEMPLATES[rules.key].servesPerTurn;
  return [
    rules.playsAllGames && periods > 1
      ? t(`rules.allGames.${gameName}`, { periods, target })
      : t(`rules.games.${gameName}`, { count: periods, target }),
    winBy > 1 && t('rules.winBy', { margin: winBy }),
    winBy > 1 && scoreCap !== null && t('rules.cap', { cap: scoreCap }),
    hasDecidingGame(rules) && describeDecidingGame(t, rules, target),
    hasOwnServeCount && t('rules.servesPerTurn', { count: servesPerTurn }),
    periodSeconds !== null && t('rules.timeLimit', { length: formatDuration(periodSeconds) }),
    periodSeconds !== null && playOnPoints > 1 && t('rules.playOnPoints', { points: playOnPoints }),
  ];
}

function describeDecidingGame(t: TFunction, rules: Rules, regularTarget: number): Clause {
  const { gameName, decidingTarget, decidingCap } = rules;
  const target = Math.min(regularTarget, decidingTarget ?? regularTarget);
  if (decidingCap !== null) {
    return t(`rules.cappedDeciding.${gameName}`, { target, cap: decidingCap });
  }
  return target < regularTarget && t(`rules.deciding.${gameName}`, { target });
}
