import { z } from 'zod';

import { createHexSchema, deviceNameSchema } from './fields';
import { displayIdSchema, sessionIdSchema } from './handshakeMessages';
import { KEY_BYTES } from './protocol';

export const pairingSchema = z.object({
  sessionId: sessionIdSchema,
  pairKey: createHexSchema(KEY_BYTES),
  peerName: deviceNameSchema,
});

export const controllerPairingSchema = pairingSchema.extend({
  displayId: displayIdSchema,
  lastAddress: z.object({ host: z.string(), port: z.number().int().min(1).max(65535) }),
});

/** What both sides keep in order to resume without a passcode. */
export type Pairing = z.infer<typeof pairingSchema>;
export type ControllerPairing = z.infer<typeof controllerPairingSchema>;
