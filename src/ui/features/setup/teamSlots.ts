import type { SetupFormValues } from '@domain/match/setup/setupForm';

/** A team's position in the form, which does not change when it switches between Home and Away. */
export const TEAM_SLOTS = ['first', 'second'] as const;
export type TeamSlot = (typeof TEAM_SLOTS)[number];

/** The part of the form that Match Setup and Edit teams share. */
export type TeamFields = Pick<SetupFormValues, 'teams'>;

export function getOtherSlot(slot: TeamSlot): TeamSlot {
  return slot === 'first' ? 'second' : 'first';
}
