import { z } from 'zod';

import { clockDirectionSchema, sportKeySchema } from '@domain/match/rules';
import { nameSchema } from '@domain/text/names';

export const settingsSchema = z.object({
  deviceName: nameSchema,
  defaultSport: sportKeySchema,
  keepAwake: z.boolean(),
  /** Sound and haptic on score. */
  feedback: z.boolean(),
  clockDirection: clockDirectionSchema,
  /** Mirrors the teams on this phone's controller, and nowhere else. */
  isControllerFlipped: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(deviceName: string): Settings {
  return {
    deviceName,
    defaultSport: 'basketball',
    keepAwake: true,
    feedback: true,
    clockDirection: 'down',
    isControllerFlipped: false,
  };
}
