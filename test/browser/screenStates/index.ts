import { BOARD_STATES } from './board';
import { CONTROLLER_STATES } from './controller';
import { PAIRED_CONTROLLER_STATES } from './pairedController';
import { PAIRING_STATES } from './pairing';
import { RECORD_STATES } from './records';
import { SETTINGS_STATES } from './settings';
import { SETUP_STATES } from './setup';

/**
 * `prepare(openDevice)` builds what survives a restart, and returns the device to inspect.
 * `show(device)` adds what does not: navigation, sheets and typed text.
 */
export const SCREEN_STATES = [
  ...SETTINGS_STATES,
  ...RECORD_STATES,
  ...SETUP_STATES,
  ...BOARD_STATES,
  ...CONTROLLER_STATES,
  ...PAIRING_STATES,
  ...PAIRED_CONTROLLER_STATES,
];
