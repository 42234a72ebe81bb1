import { hasClock } from '../clock';
import { hasGames } from '../games';
import type { Rules } from '../rules';
import type { FormErrorCode } from './formErrorCode';
import type { RuleFieldName } from './ruleFields';

export interface Constraint {
  error: FormErrorCode;
  /** The constraint is not checked while one of these fields cannot be parsed. */
  inputs: RuleFieldName[];
  isMet(rules: Rules): boolean;
}

type ConstraintTable = Partial<Record<RuleFieldName, Constraint[]>>;

/** With an even number of games, the teams are not level before the last one. */
export function hasDecidingGame({ periods }: Rules): boolean {
  return periods > 1 && periods % 2 === 1;
}

export function getDecidingTarget(rules: Rules): number | null {
  return rules.decidingTarget ?? rules.targetScore;
}

/** False if either value is null. */
export function isAbove(value: number | null, limit: number | null): boolean {
  return value !== null && limit !== null && value > limit;
}

/** True if every game is capped at its target, so that no winning margin can apply. */
export function isCappedAtTarget(rules: Rules): boolean {
  const { targetScore, scoreCap, decidingCap } = rules;
  const isDecidingGameCapped = (decidingCap ?? scoreCap) === getDecidingTarget(rules);
  return (
    hasGames(rules) && scoreCap === targetScore && (!hasDecidingGame(rules) || isDecidingGameCapped)
  );
}

const NEEDS_TARGET: Constraint = { error: 'needsTarget', inputs: ['targetScore'], isMet: hasGames };
const NEEDS_CLOCK: Constraint = { error: 'needsClock', inputs: ['periodSeconds'], isMet: hasClock };
const NEEDS_DECIDING_GAME: Constraint = {
  error: 'needsDecidingGame',
  inputs: ['periods'],
  isMet: hasDecidingGame,
};

/** What a rule needs in order to have any effect. Without it, the field is hidden or refused. */
export const PREREQUISITES: ConstraintTable = {
  playsAllGames: [NEEDS_TARGET],
  winBy: [NEEDS_TARGET],
  scoreCap: [NEEDS_TARGET],
  decidingTarget: [NEEDS_TARGET, NEEDS_DECIDING_GAME],
  decidingCap: [NEEDS_TARGET, NEEDS_DECIDING_GAME],
  serveRule: [NEEDS_TARGET],
  servesPerTurn: [
    NEEDS_TARGET,
    {
      error: 'needsRotatingServe',
      inputs: [],
      isMet: rules => rules.serveRule === 'everyTwoPoints',
    },
  ],
  overtimeSeconds: [
    { error: 'needsNoTarget', inputs: ['targetScore'], isMet: rules => !hasGames(rules) },
    NEEDS_CLOCK,
  ],
  playOnPoints: [NEEDS_TARGET, NEEDS_CLOCK],
  clockDirection: [NEEDS_CLOCK],
};

/** What a typed value needs in order that no other rule overrides it. */
export const VALUE_CONSTRAINTS: ConstraintTable = {
  winBy: [
    {
      error: 'marginNeedsHigherCap',
      inputs: ['targetScore', 'scoreCap'],
      isMet: rules => rules.winBy === 1 || !isCappedAtTarget(rules),
    },
  ],
  scoreCap: [
    {
      error: 'capBelowTarget',
      inputs: ['targetScore'],
      isMet: rules => !isAbove(rules.targetScore, rules.scoreCap),
    },
    {
      error: 'capNeedsMargin',
      inputs: ['targetScore', 'winBy'],
      isMet: rules => rules.winBy > 1 || !isAbove(rules.scoreCap, rules.targetScore),
    },
  ],
  decidingTarget: [
    {
      error: 'decidingAboveTarget',
      inputs: ['targetScore'],
      isMet: rules => !isAbove(rules.decidingTarget, rules.targetScore),
    },
  ],
  decidingCap: [
    {
      error: 'decidingCapBelowTarget',
      inputs: ['targetScore', 'decidingTarget'],
      isMet: rules => !isAbove(getDecidingTarget(rules), rules.decidingCap),
    },
    {
      error: 'capNeedsMargin',
      inputs: ['targetScore', 'decidingTarget', 'winBy'],
      isMet: rules => rules.winBy > 1 || !isAbove(rules.decidingCap, getDecidingTarget(rules)),
    },
  ],
  overtimeSeconds: [
    {
      error: 'overtimeAbovePeriod',
      inputs: ['periodSeconds'],
      isMet: rules => !isAbove(rules.overtimeSeconds, rules.periodSeconds),
    },
  ],
};
