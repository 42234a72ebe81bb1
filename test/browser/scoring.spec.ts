import { PHONE_LANDSCAPE } from '../../dev/previewDevice';
import { TWO_SETS_ALL } from '../support/matches';
import { expect, expectScore, readOutputs, test } from './fixtures';
import { endMatch, setClock } from './steps/scoring';

test('two taps from Home give a live board, with hints until the first point', async ({
  phone,
}) => {
  await phone.tapButton('Single device', 'Start');
  await expect(phone.getById('gesture-hints')).toBeVisible();
  await phone.tapId('half-home');
  await expect(phone.getById('gesture-hints')).toBeHidden();
});

test.describe('gestures', () => {
  test.beforeEach(({ phone }) => phone.startMatch('Single device'));

  test('twenty fast taps give 20', async ({ phone }) => {
    await phone.tapId('half-home', 20);
    await expectScore(phone, 20, 0);
  });

  for (const durationMs of [600, 1500]) {
    test(`a long press of ${durationMs} ms adds no point`, async ({ phone }) => {
      await phone.longPress('half-away', durationMs);
      await expect(phone.getButton('Add foul')).toBeVisible();
      await expectScore(phone, 0, 0);
    });
  }

  test('a swipe down subtracts exactly 1', async ({ phone }) => {
    await phone.tapId('half-home', 3);
    await phone.swipe(phone.getById('half-home'), 0, 160);
    await expectScore(phone, 2, 0);
  });

  test('a swipe in another direction does nothing', async ({ phone }) => {
    await phone.tapId('half-away');
    await phone.swipe(phone.getById('half-away'), 0, -120);
    await phone.swipe(phone.getById('half-away'), 150, 10);
    await expectScore(phone, 0, 1);
  });

  test('a tap that slips a little still counts', async ({ phone }) => {
    await phone.swipe(phone.getById('half-home'), 10, 20);
    await expectScore(phone, 1, 0);
  });

  test('rotating at 17–15 with a sheet open changes nothing', async ({ phone }) => {
    await phone.playScores([17, 15]);
    await phone.longPress('half-home');
    await phone.page.setViewportSize(PHONE_LANDSCAPE);
    await expectScore(phone, 17, 15);
    await phone.tapId('add-2-home');
    await expectScore(phone, 19, 15);
  });
});

test.describe('volleyball', () => {
  test.beforeEach(({ phone }) => phone.startMatch('Single device', { sport: 'volleyball' }));

  for (const [name, earlierSets] of [
    ['set', []],
    [
      'match',
      [
        [25, 0],
        [25, 0],
      ],
    ],
  ]) {
    test(`undoing the point that won the ${name} restores 24–23 and the server`, async ({
      phone,
    }) => {
      await phone.playScores(...earlierSets, [24, 22], [0, 1], [1, 0]);
      await expect(phone.getById('half-home')).toHaveAccessibleName(
        new RegExp(`${earlierSets.length + 1} sets? won`),
      );
      await phone.tapId('undo');
      await expectScore(phone, 24, 23);
      await expect(phone.getById('serve-away')).toBeVisible();
    });
  }

  test('a double tap on set point leaves the next set at 0–0', async ({ phone }) => {
    await phone.playScores([24, 23]);
    await phone.tapId('half-home', 2);
    await expect(phone.getById('half-home')).toHaveAccessibleName(/1 set won/);
    await expectScore(phone, 0, 0);
  });

  test('a fifth set continues at 15–14 and ends at 15–13', async ({ phone }) => {
    await phone.playScores(...TWO_SETS_ALL, [15, 14]);
    await expect(phone.getById('half-home')).toContainText('Match point');
    await phone.swipe(phone.getById('half-away'), 0, 120);
    await expect(phone.getById('half-home')).toContainText('Winner');
    await expect(phone.getById('games')).toContainText('15–13');
  });

  test('the end of a set offers Swap sides', async ({ phone }) => {
    await phone.playScores([25, 3]);
    await phone.tapButton('Swap sides');
    await expect(phone.page.getByTestId(/^half-/).first()).toContainText('Otters');
  });
});

test.describe('basketball on two devices', () => {
  test('Set clock to 4:30 shows on both', async ({ controller, display }) => {
    await setClock(controller, '4', '30');
    await expect(controller.getById('clock')).toHaveText('4:30');
    await expect(display.getById('clock')).toHaveText('4:30');
  });

  test('a clock set to 0.5 s runs out and sounds the horn on both', async ({
    controller,
    display,
  }) => {
    await setClock(controller, '', '0,5');
    await expect(display.getById('clock')).toHaveText('0.5');
    await controller.tapId('clock-toggle');
    for (const device of [controller, display]) {
      await expect(device.getById('clock')).toHaveText('0.0');
      await expect.poll(() => readOutputs(device)).toMatchObject({ sounds: ['horn'] });
    }
  });

  test('+2 after the horn counts in that quarter', async ({ controller }) => {
    await setClock(controller, '', '0.1');
    await controller.tapId('clock-toggle');
    await expect(controller.getById('clock')).toHaveText('0.0');
    await controller.tapId('add-2-home');
    await controller.tapButton('Next period');
    await endMatch(controller);
    await controller.tapButton('Summary');
    await expect(
      controller.getById('scores-table').getByLabel('Falcons: Q1 2, Q2 0'),
    ).toBeVisible();
  });

  test('70–70 after the fourth offers overtime', async ({ controller, display }) => {
    await controller.tapId('add-2-home', 35);
    await controller.tapId('add-2-away', 35);
    await controller.tapButton(...Array(4).fill('Next period'), 'Play overtime');
    await expect(display.getById('period')).toHaveText(/Overtime 1|OT1/);
    await expect(display.getById('clock')).toHaveText('5:00');
    await expectScore(display, 70, 70);
  });

  test('Undo names what it reverses', async ({ controller }) => {
    await controller.tapId('add-3-away');
    await expect(controller.getById('undo')).toHaveAccessibleName('Undo last Otters +3');
  });

  test("the controller's sides follow the board's after a swap", async ({
    controller,
    display,
  }) => {
    await controller.tapButton('Menu', 'Swap sides');
    await expect(display.page.getByTestId(/^half-/).first()).toContainText('Otters');
    await expect(controller.page.getByTestId(/^add-1-/).first()).toHaveAccessibleName(/Otters/);
  });
});

test('Set clock names the range of an invalid time, and keeps the text', async ({ phone }) => {
  await phone.startMatch('Single device');
  await setClock(phone, '12', '');
  await expect(phone.getText('Enter a time from 0:00 to 10:00')).toBeVisible();
  await expect(phone.getField('Minutes')).toHaveValue('12');
});

test("a football match's second half reads on from 45:00", async ({ phone }) => {
  await phone.startMatch('Single device', { sport: 'football' });
  await phone.tapButton('Menu', 'Next period');
  await expect(phone.getById('clock')).toHaveText('45:00');
});

test('eight short games take one pairing and one tap between games', async ({ phone, display }) => {
  await phone.startMatch('Be the controller', { fields: { 'Target score': '3' } });
  await phone.enterPasscode();
  for (let gameCount = 0; gameCount < 8; gameCount++) {
    await phone.playScores([3, 2]);
    await expect(display.getById('half-home')).toContainText('Winner');
    await phone.tapButton('Rematch');
    await expectScore(display, 0, 0);
  }
});
