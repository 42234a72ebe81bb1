import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/support/renderApp';
import { Simulation } from '../../../../../test/support/simulation';

// Gesture Handler's native event types.
const TOUCHES_DOWN = 1;
const TOUCHES_UP = 3;
const TOUCHES_CANCEL = 4;

const FIRST_FINGER = { id: 0, absoluteX: 100, absoluteY: 200 };
const SECOND_FINGER = { id: 1, absoluteX: 200, absoluteY: 200 };

let device;

function sendTouchEvent(eventType, finger) {
  const [detector] = screen.getByTestId('half-home').findAll(node => node.props.handlerTags);
  const { handlerTags, onGestureHandlerTouchEvent } = detector.props;
  const touchData = { eventType, changedTouches: [finger], allTouches: [finger] };
  act(() =>
    handlerTags.forEach(handlerTag =>
      onGestureHandlerTouchEvent({ nativeEvent: { handlerTag, ...touchData } }),
    ),
  );
}

function tapHalf(finger, count = 1) {
  for (let index = 0; index < count; index++) {
    sendTouchEvent(TOUCHES_DOWN, finger);
    sendTouchEvent(TOUCHES_UP, finger);
  }
}

beforeEach(async () => {
  device = new Simulation().addDevice();
  device.startMatch('tableTennis', { mode: 'single' });
  device.openScreen('Board');
  await renderApp(device, 'ios');
});

it('scores one point for two overlapping taps, though no gesture activates', () => {
  [TOUCHES_DOWN, TOUCHES_UP].forEach(eventType => {
    sendTouchEvent(eventType, FIRST_FINGER);
    sendTouchEvent(eventType, SECOND_FINGER);
  });
  expect(device.match.homeScore).toBe(1);
});

it('drops a second tap on game point that arrives before the blocker is mounted', () => {
  tapHalf(FIRST_FINGER, 12);
  expect(device.match).toMatchObject({ period: 2, homeScore: 0 });
});

it('counts an immediate tap elsewhere on the half after game point', () => {
  tapHalf(FIRST_FINGER, 11);
  tapHalf(SECOND_FINGER);
  expect(device.match).toMatchObject({ period: 2, homeScore: 1 });
});

it('does not take cancelled touches for a palm', () => {
  [FIRST_FINGER, SECOND_FINGER].forEach(finger => {
    sendTouchEvent(TOUCHES_DOWN, finger);
    sendTouchEvent(TOUCHES_CANCEL, finger);
  });
  tapHalf(FIRST_FINGER);
  expect(device.match.homeScore).toBe(1);
});
