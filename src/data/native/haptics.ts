import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { HapticPattern, Haptics } from '@domain/ports/device';

/** iOS ignores the duration. */
const TIME_UP_VIBRATION_MS = 1000;

// The app has its own feedback setting, and Android would skip haptics in silent mode.
const TRIGGER_OPTIONS = { ignoreAndroidSystemSettings: true };

const EFFECTS_BY_PATTERN: Record<HapticPattern, () => void> = {
  score: () => trigger('impactMedium', TRIGGER_OPTIONS),
  rejected: () => trigger('notificationError', TRIGGER_OPTIONS),
  timeUp: () => Vibration.vibrate(TIME_UP_VIBRATION_MS),
};

export const haptics: Haptics = {
  playPattern: pattern => EFFECTS_BY_PATTERN[pattern](),
};
