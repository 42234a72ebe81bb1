import { installAppState, setAppState } from '../../../test/nativeFakes/reactNative';
import { appLifecycle } from './appLifecycle';

beforeEach(installAppState);

function recordStates() {
  const states: string[] = [];
  return { states, unsubscribe: appLifecycle.subscribe(state => states.push(state)) };
}

it.each(['active', 'inactive', 'background'] as const)('reports "%s" on subscribing', status => {
  setAppState(status);
  expect(recordStates().states).toEqual([status]);
});

it('reports each change', () => {
  const { states } = recordStates();
  setAppState('inactive');
  setAppState('background');
  setAppState('active');
  expect(states).toEqual(['active', 'inactive', 'background', 'active']);
});

it.each(['active', 'unknown', 'extension'] as const)('ignores "%s" while active', status => {
  const { states } = recordStates();
  setAppState(status);
  expect(states).toEqual(['active']);
});

it('reports nothing after unsubscribe', () => {
  const { states, unsubscribe } = recordStates();
  unsubscribe();
  setAppState('background');
  expect(states).toEqual(['active']);
});
