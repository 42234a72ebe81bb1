import { createSteadyClock } from './steadyClock';

function createClock() {
  const readings = { wallMs: 1_000_000, monotonicMs: 0 };
  const clock = createSteadyClock({
    getWallTimeMs: () => readings.wallMs,
    getMonotonicTimeMs: () => readings.monotonicMs,
  });
  return { readings, clock };
}

it('hides a jump until it is accepted', () => {
  const { readings, clock } = createClock();
  readings.wallMs -= 60_000;
  expect([clock.getNowMs(), clock.acceptJump(), clock.getNowMs()]).toEqual([
    1_000_000, -60_000, 940_000,
  ]);
});

it('counts sleep, during which the monotonic clock stops, as elapsed time', () => {
  const { readings, clock } = createClock();
  clock.setForeground(false);
  readings.wallMs += 60_000;
  clock.setForeground(true);
  expect([clock.getNowMs(), clock.acceptJump()]).toEqual([1_060_000, 0]);
});

it('does not add drift up to a jump', () => {
  const { readings, clock } = createClock();
  for (let checkCount = 0; checkCount < 100; checkCount++) {
    readings.wallMs += 10;
    expect(clock.acceptJump()).toBe(0);
  }
});

it('detects a backward jump in the background, which sleep cannot cause', () => {
  const { readings, clock } = createClock();
  clock.setForeground(false);
  readings.wallMs -= 60_000;
  clock.setForeground(true);
  expect(clock.acceptJump()).toBe(-60_000);
});
