import { endMatch } from '../steps/scoring';
import { LONG_NAMES, openLinkedDevices, openTapBoard } from './devices';

async function openVolleyballBoard(openDevice, ...scores) {
  const phone = await openTapBoard(openDevice, {
    sport: 'volleyball',
    names: ['Year 9', 'Year 10'],
  });
  await phone.playScores([25, 21], [22, 25], [27, 25], ...scores);
  return phone;
}

const openMatchPoint = openDevice => openVolleyballBoard(openDevice, [19, 25], [14, 13]);

export const BOARD_STATES = [
  { name: 'board-hints', prepare: openTapBoard },
  {
    name: 'board-not-saving',
    prepare: openTapBoard,
    async show(phone) {
      await phone.page.evaluate(() => window.preview.setStorageFull(true));
      await phone.tapId('half-home');
    },
  },
  {
    name: 'board-set-end',
    prepare: openDevice => openVolleyballBoard(openDevice, [19, 24]),
    show: phone => phone.tapId('half-away'),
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
