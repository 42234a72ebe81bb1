import type { TFunction } from 'i18next';

import type { ScoreEvent } from '@domain/match/event';
import { hasGames, hasSeveralGames } from '@domain/match/games';
import { getScores, type Countdown, type Match } from '@domain/match/match';
import {
  formatGameScores,
  formatScore,
  formatScoreInOrder,
  getEnding,
  getResultScore,
  getResultUnit,
} from '@domain/match/outcome';
import { getPeriodName } from '@domain/match/periods';
import type { RulesRefusal } from '@domain/match/ruleEdits';
import type { Rules } from '@domain/match/rules';
import { getOpponent, SIDES, type Side, type SideCounts } from '@domain/match/team';
import type { UndoStep } from '@domain/match/undoStep';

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
  return hasGames(match.rules)
    ? t(`actions.endGame.${match.rules.gameName}`)
    : t('actions.nextPeriod');
}

export function describeScore({ home, away }: Match, score: SideCounts): string {
  return `${isolateName(home.name)} ${score.home}, ${isolateName(away.name)} ${score.away}`;
}

export function describeResult(t: TFunction, match: Match): string {
  if (match.ending === 'abandoned') {
    return t('endings.abandoned');
  }
  if (match.winner === null || match.winner === 'draw') {
    return t(match.winner === null ? 'result.inProgress' : 'result.draw');
  }
  return t('result.win', { team: isolateName(match[match.winner].name) });
}

/** Returns the score together with how the match ended, such as "1–1 (4–3 pens)". */
export function formatResult(t: TFunction, match: Match): string {
  const score = formatScore(getResultScore(match));
  const ending = getEnding(match);
  switch (ending) {
    case null:
      return score;
    case 'walkover':
      return t('endings.walkover');
    case 'retired':
    case 'abandoned':
      return t(`result.${ending}`, { score: formatGameScores(match) || score });
    case 'penalties':
      return `${score} (${describeEnding(t, match)})`;
    case 'early':
      return t('result.early', { score, unit: t(`result.units.${getResultUnit(match)}`) });
  }
}

/** Returns a caption for the numbers of `getResultScore`, or null if they need none. */
export function describeEnding(
  t: TFunction,
  match: Match,
  sides: readonly [Side, Side] = SIDES,
): string | null {
  const ending = getEnding(match);
  if (ending === null) {
    return null;
  }
  if (ending === 'penalties' && match.penalties) {
    return t('result.penalties', { score: formatScoreInOrder(match.penalties, sides) });
  }
  const endingText = t(`endings.${ending}`);
  const unit = t(`result.units.${getResultUnit(match)}`);
  return ending !== 'walkover' && hasSeveralGames(match.rules)
    ? t('result.endingWithUnit', { ending: endingText, unit })
    : endingText;
}

export function describeCountdown(
  t: TFunction,
  match: Match,
  { kind, side }: Countdown,
  getTeamName: (teamSide: Side) => string = teamSide => match[teamSide].name,
): string {
  const label = t(`countdowns.${kind}`);
  return side === null ? label : `${label} · ${isolateName(getTeamName(side))}`;
}

export function describeRulesRefusal(t: TFunction, match: Match, refusal: RulesRefusal): string {
  return t(`rulesRefusals.${refusal}`, {
    period: formatPeriod(t, match.rules, match.period),
    score: formatScore(getScores(match)),
  });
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
  const opponent = event.team && isolateName(match[getOpponent(event.team)].name);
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
    case 'penalty': {
      const score = formatScore(event.penalties);
      return t(event.delta > 0 ? 'events.penalty' : 'events.penaltyRemoved', { team, score });
    }
    case 'correction': {
      const action = describeUndoAction(t, { action: event.entryType, delta: -event.delta });
      return t(`events.correction.${event.correction}`, { entry: `${team} ${action}`, opponent });
    }
    case 'boardCorrection': {
      const score = formatScore({ home: event.homeScore, away: event.awayScore });
      return t('events.boardCorrection', { score });
    }
    case 'end':
      return event.ending
        ? t(`events.endings.${event.ending}`, { winner: team, loser: opponent })
        : t('events.end');
    case 'timeout':
      return t('events.timeout', { team });
    case 'playOn':
    case 'shootOut':
    case 'rules':
    case 'undo':
      return t(`events.${event.type}`);
  }
}
