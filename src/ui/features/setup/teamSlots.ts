import type { TFunction } from 'i18next';

import { getNameKey } from '@domain/text/names';

/** A team's position in the form, which does not change when it switches between Home and Away. */
export const TEAM_SLOTS = ['first', 'second'] as const;
export type TeamSlot = (typeof TEAM_SLOTS)[number];

export function getOtherSlot(slot: TeamSlot): TeamSlot {
  return slot === 'first' ? 'second' : 'first';
}

export function isDefaultName(t: TFunction, name: string): boolean {
  return TEAM_SLOTS.some(slot => getNameKey(t(`setup.defaultNames.${slot}`)) === getNameKey(name));
}
