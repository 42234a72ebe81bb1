import type { TFunction } from 'i18next';

import type { ScoreEvent } from '@domain/match/event';
import type { Match } from '@domain/match/match';
import { getPeriodEnding, getPeriodName } from '@domain/match/periods';
import type { Rules } from '@domain/match/rules';
import type { UndoStep } from '@domain/match/snapshot';
import type { SideCounts } from '@domain/match/team';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Stops a right-to-left name from reordering the numbers and words around it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? `\u200E\u2068${name}\u2069` : name;
}

export function formatDelta(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}

export function formatPeriod(t: TFunction, rules: Rules, period: number): string {
  const { kind, number } = getPeriodName(rules, period);
  if (kind === 'half') {
    return t(number === 1 ? 'periods.firstHalf' : 'periods.secondHalf');
  }
  return t(`periods.${kind}`, { number });
}

export function formatShortPeriod(t: TFunction, rules: Rules, period: number): string {
  const { kind, number } = getPeriodName(rules, period);
  return t(`shortPeriods.${kind}`, { number });
}

export function getEndPeriodLabel(t: TFunction, match: Match): string {
  return getPeriodEnding(match) === 'endGame'
    ? t(`actions.endGame.${match.rules.gameName}`)
    : t('actions.nextPeriod');
}

export function describeScore({ home, away }: Match, score: SideCounts): string {
  return `${isolateName(home.name)} ${score.home}, ${isolateName(away.name)} ${score.away}`;
}

export function describeResult(t: TFunction, match: Match): string {
  if (match.winner === null || match.winner === 'draw') {
    return t(match.winner === null ? 'result.inProgress' : 'result.draw');
  }
  return t('result.win', { team: isolateName(match[match.winner].name) });
}

/** Names the action that an undo would reverse, without its team. */
export function describeUndoAction(
  t: TFunction,
  { action, delta }: Pick<UndoStep, 'action' | 'delta'>,
): string {
  if (action === 'point') {
    return formatDelta(delta);
  }
  if (action === 'foul') {
    return t(delta > 0 ? 'events.foul' : 'events.foulRemoved');
  }
  return t(`undoActions.${action}`);
}

export function describeEvent(t: TFunction, match: Match, event: ScoreEvent): string {
  const team = event.team && isolateName(match[event.team].name);
  switch (event.type) {
    case 'point':
    case 'foul':
      return `${team} ${describeUndoAction(t, { action: event.type, delta: event.delta })}`;
    case 'clock':
      return t(`events.clock.${event.clockAction}`);
    case 'period': {
      const period = formatPeriod(t, match.rules, event.period);
      return team ? t('events.gameWon', { period, team }) : t('events.periodEnded', { period });
    }
    case 'undo':
    case 'end':
      return t(`events.${event.type}`);
  }
}
