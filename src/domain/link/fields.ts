import { z } from 'zod';

import { createIntegerSchema } from '@domain/match/rules';
import { encodeUtf8 } from '@domain/text/bytes';

import { MAX_DEVICE_NAME_BYTES, MAX_REV } from './protocol';

export function createHexSchema(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

export const sha256Schema = createHexSchema(32);
export const revSchema = createIntegerSchema({ min: 0, max: MAX_REV });
export const deviceNameSchema = z
  .string()
  .min(1)
  .refine(name => encodeUtf8(name).length <= MAX_DEVICE_NAME_BYTES);
