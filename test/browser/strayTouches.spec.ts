import { expectScore, test } from './fixtures';

/** Returns `count` fingers side by side in the middle of a team's half. */
async function placeFingers(phone, side, count) {
  const { x, y } = await phone.findTouchPoint(phone.getById(`half-${side}`));
  const firstId = side === 'home' ? 0 : 10;
  return Array.from({ length: count }, (_, index) => ({
    id: firstId + index,
    x: x + 70 * index,
    y,
  }));
}

async function tapTogether(phone, fingers) {
  await phone.dispatchTouch('touchStart', ...fingers);
  await phone.dispatchTouch('touchEnd');
}

async function dragDown(phone, fingers) {
  await phone.dispatchTouch('touchStart', ...fingers);
  for (const deltaY of [20, 50, 100]) {
    await phone.dispatchTouch(
      'touchMove',
      ...fingers.map(finger => ({ ...finger, y: finger.y + deltaY })),
    );
  }
  await phone.dispatchTouch('touchEnd');
}

/** Also checks that the board still counts an ordinary tap on each half. */
async function expectFinalScore(phone, home, away) {
  await phone.tapId('half-home');
  await phone.tapId('half-away');
  await expectScore(phone, home + 1, away + 1);
}

test.beforeEach(async ({ phone }) => {
  await phone.startMatch('Single device');
  await phone.playScores([2, 2]);
});

for (const [homeCount, awayCount] of [
  [3, 0],
  [2, 1],
]) {
  test(`three fingers at once do not score, with ${homeCount} of them on one half`, async ({
    phone,
  }) => {
    await tapTogether(phone, [
      ...(await placeFingers(phone, 'home', homeCount)),
      ...(await placeFingers(phone, 'away', awayCount)),
    ]);
    await expectFinalScore(phone, 2, 2);
  });
}

test('three fingers that slide down do not subtract', async ({ phone }) => {
  await dragDown(phone, await placeFingers(phone, 'home', 3));
  await expectFinalScore(phone, 2, 2);
});

test('a touch 3 px from the edge does not score', async ({ phone }) => {
  const [finger] = await placeFingers(phone, 'home', 1);
  await tapTogether(phone, [{ ...finger, x: 3 }]);
  await expectFinalScore(phone, 2, 2);
});

test('a tap scores while a hand grips the edge', async ({ phone }) => {
  const [finger] = await placeFingers(phone, 'home', 1);
  const grip = [1, 2, 3].map(id => ({ id, x: 3, y: finger.y + 30 * id }));
  await phone.dispatchTouch('touchStart', ...grip);
  await phone.dispatchTouch('touchStart', ...grip, finger);
  await phone.dispatchTouch('touchEnd', finger);
  await expectScore(phone, 3, 2);
});

for (const y of [2, 24]) {
  test(`a pull down from ${y} px below the top edge does not subtract`, async ({ phone }) => {
    await dragDown(phone, [{ x: 200, y }]);
    await expectFinalScore(phone, 2, 2);
  });
}

test('two overlapping taps on one half score one point', async ({ phone }) => {
  const [first, second] = await placeFingers(phone, 'home', 2);
  await phone.dispatchTouch('touchStart', first);
  await phone.dispatchTouch('touchStart', first, second);
  await phone.dispatchTouch('touchEnd', first);
  await phone.dispatchTouch('touchEnd');
  await expectFinalScore(phone, 3, 2);
});
