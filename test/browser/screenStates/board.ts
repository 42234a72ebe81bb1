import { endMatch } from '../steps/scoring';
import { LONG_NAMES, openLinkedDevices, openTapBoard, SIMILAR_NAMES } from './devices';

async function openBadmintonBoard(openDevice, ...scores) {
  const phone = await openTapBoard(openDevice, {
    sport: 'badminton',
    names: SIMILAR_NAMES,
    fields: { 'Target score': '3' },
  });
  await phone.playScores(...scores);
  return phone;
}

const openMatchPoint = openDevice => openBadmintonBoard(openDevice, [3, 1], [2, 1]);

export const BOARD_STATES = [
  { name: 'board-hints', prepare: openTapBoard, SIMILAR_NAMES },
  {
    name: 'board-not-saving',
    prepare: openTapBoard,
    async show(phone) {
      await phone.page.evaluate(() => window.preview.setStorageFull(true));
      await phone.tapId('half-home');
    },
  },
  {
    name: 'board-game-end',
    prepare: openDevice => openBadmintonBoard(openDevice, [1, 2]),
    show: phone => phone.tapId('half-away'),
  },
  {
    name: 'board-timeout',
    prepare: openDevice => openTapBoard(openDevice, { names: SIMILAR_NAMES }),
    async show(phone) {
      await phone.longPress('half-home');
      await phone.tapId('timeout-home');
    },
  },
  { name: 'board-match-point', prepare: openMatchPoint },
  { name: 'board-final', prepare: openMatchPoint, show: phone => phone.tapId('half-home') },
  {
    name: 'display-final',
    async prepare(openDevice) {
      const { display, controller } = await openLinkedDevices(openDevice, { names: LONG_NAMES });
      await controller.tapId('add-2-away', 44);
      await controller.tapId('add-3-home', 36);
      await endMatch(controller);
      return display;
    },
  },
];
