import { z } from 'zod';

import { nameSchema } from '@domain/text/names';

export const SIDES = ['home', 'away'] as const;
export const sideSchema = z.enum(SIDES);
export type Side = z.infer<typeof sideSchema>;

/** One number for each team, such as a score or a foul count. */
export type SideCounts = Record<Side, number>;

/** The colours on offer. A stored team can have any other, so pick text with `getTextColourOn`. */
export const TEAM_COLOURS = {
  blue: '#1D4ED8',
  orange: '#C2410C',
  red: '#BE123C',
  teal: '#0F766E',
  purple: '#7E22CE',
  green: '#15803D',
  yellow: '#FACC15',
  slate: '#475569',
  white: '#F8FAFC',
  black: '#27272A',
} as const;

export const MAX_PHOTO_BYTES = 1024 * 1024;
export const PHOTO_NAME_PATTERN = '[0-9a-f]{64}\\.[a-z]{3,4}';

export const teamSchema = z.object({
  id: z.string().min(1).max(64),
  name: nameSchema,
  side: sideSchema,
  /** A file name relative to the photo directory: the content's SHA-256 and an extension. */
  photoUri: z
    .string()
    .regex(new RegExp(`^${PHOTO_NAME_PATTERN}$`))
    .nullable(),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
});
export type Team = z.infer<typeof teamSchema>;

/** The fields of a team that users edit. */
export type TeamProfile = Pick<Team, 'name' | 'photoUri' | 'colour'>;

export function getOpponent(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

/** Returns the side with the higher count, or null if the counts are equal. */
export function getLeader(counts: SideCounts): Side | null {
  if (counts.home === counts.away) {
    return null;
  }
  return counts.home > counts.away ? 'home' : 'away';
}

/** Returns the hex SHA-256 of the photo that `photoUri` names. */
export function getPhotoHash(photoUri: string): string {
  return photoUri.slice(0, photoUri.indexOf('.'));
}
