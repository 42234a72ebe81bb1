import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '@domain/ports/device';

/** Forwards repeated values too: Android drops a call made while the app has no activity. */
export const keepAwake: KeepAwake = {
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
