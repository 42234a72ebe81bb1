import { z } from 'zod';

/** The screens that keep the device awake, drive the link, or reopen after a restart. */
export const liveScreenSchema = z.enum(['Board', 'Controller', 'Pair', 'Display']);
export type LiveScreen = z.infer<typeof liveScreenSchema>;
