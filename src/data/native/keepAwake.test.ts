import { keepAwakeModule } from '../../../test/nativeFakes/deviceModules';
import { keepAwake } from './keepAwake';

it('forwards a repeated activation', () => {
  keepAwake.setEnabled(true);
  keepAwake.setEnabled(true);
  expect(keepAwakeModule.activate).toHaveBeenCalledTimes(2);
});

it('deactivates when disabled', () => {
  keepAwake.setEnabled(false);
  expect(keepAwakeModule.deactivate).toHaveBeenCalledTimes(1);
});
