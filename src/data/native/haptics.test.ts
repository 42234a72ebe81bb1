import { Vibration } from 'react-native';

import { hapticsModule } from '../../../test/nativeFakes/deviceModules';
import { haptics } from './haptics';

it.each([
  ['score', 'impactMedium'],
  ['rejected', 'notificationError'],
] as const)('plays "%s" as %s, also in silent mode', (pattern, expectedType) => {
  haptics.playPattern(pattern);
  expect(hapticsModule.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

it('plays "timeUp" as a vibration', () => {
  haptics.playPattern('timeUp');
  expect(Vibration.vibrate).toHaveBeenCalledWith(1000);
});
