import { createFingerTracker } from './fingerTracker';

/** Plays steps such as `+a1` (finger 1 lands on area a) and `-a1`, and lists the lifts that tap. */
function listTaps(steps, liftAtMs = 100) {
  const tracker = createFingerTracker();
  return steps.split(' ').filter(([change, areaId, fingerId]) => {
    if (change === '+') {
      tracker.addFinger({ areaId, fingerId, start: { x: 0, y: 0 }, landedAtMs: 0, canTap: true });
    }
    return change === '-' && tracker.liftFinger(areaId, fingerId, liftAtMs);
  });
}

it.each([
  ['separate taps each count', '+a1 -a1 +a1 -a1', ['-a1', '-a1']],
  ['overlapping taps on one area count once', '+a1 +a2 -a1 -a2', ['-a1']],
  ['overlapping taps on two areas both count', '+a1 +b1 -a1 -b1', ['-a1', '-b1']],
  ['three fingers on one area do not count', '+a1 +a2 +a3 -a1 -a2 -a3', []],
  ['three fingers across two areas do not count', '+a1 +a2 +b1 -b1 -a1 -a2', []],
  ['a finger that joins a lifting palm does not count', '+a1 +a2 +a3 -a1 -a2 +a1 -a1 -a3', []],
  ['a tap after missed lifts counts', '+a1 +a1 +a1 -a1', ['-a1']],
  ['a tap after a palm counts', '+a1 +a2 +a3 -a1 -a2 -a3 +b1 -b1', ['-b1']],
])('%s', (_title, steps, expectedTaps) => {
  expect(listTaps(steps)).toEqual(expectedTaps);
});

it('two fingers that rest for a second do not count', () => {
  expect(listTaps('+a1 +a2 -a1 -a2', 1000)).toEqual([]);
});

it.each([
  [31, true],
  [32, false],
])('a finger that strays %i points and returns is a tap: %s', (distance, isTap) => {
  const tracker = createFingerTracker();
  tracker.addFinger({
    areaId: 'a',
    fingerId: 1,
    start: { x: 0, y: 0 },
    landedAtMs: 0,
    canTap: true,
  });
  tracker.moveFinger('a', 1, { x: distance, y: 0 });
  tracker.moveFinger('a', 1, { x: 0, y: 0 });
  expect(tracker.liftFinger('a', 1, 100)).toBe(isTap);
});
