import { installAppState, setAppState } from '../../../test/nativeFakes/reactNative';
import { appLifecycle } from './appLifecycle';

beforeEach(installAppState);

it('reports each change', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  setAppState('inactive');
  setAppState('background');
  setAppState('active');
  expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
});

it.each(['active', 'unknown', 'extension'] as const)('ignores "%s" while active', status => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  setAppState(status);
  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);
  unsubscribe();
  setAppState('background');
  expect(listener).not.toHaveBeenCalled();
});
