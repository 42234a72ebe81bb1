import { endMatch, openEndMatch, setClock } from '../steps/scoring';
import { pickPhoto } from '../steps/setup';
import { LONG_NAMES, openLinkedDevices, openTapBoard, SIMILAR_NAMES } from './devices';

async function openController(openDevice) {
  const { controller } = await openLinkedDevices(openDevice, { names: LONG_NAMES });
  await controller.tapId('add-2-away', 44);
  await controller.tapId('foul-add-away', 5);
  await controller.tapId('add-3-home', 36);
  return controller;
}

async function openFrenchController(openDevice) {
  const phone = await openDevice('Téléphone', { locale: 'fr-FR' });
  await phone.tapButton('Servir de télécommande');
  await phone.fillSetup({ sport: 'tableTennis', names: SIMILAR_NAMES });
  await phone.tapButton('Commencer', 'Commencer, associer plus tard');
  await phone.playScores([11, 5], [10, 9]);
  return phone;
}

async function openLevelFootball(openDevice) {
  const phone = await openDevice();
  await phone.startMatch('Be the controller', { sport: 'football', names: SIMILAR_NAMES });
  await phone.tapButton('Start now, pair later');
  await phone.playScores([1, 1]);
  await phone.tapButton('Next period');
  return phone;
}

export const CONTROLLER_STATES = [
  { name: 'board-team-sheet', prepare: openTapBoard, show: phone => phone.longPress('half-home') },
  { name: 'board-menu', prepare: openTapBoard, show: phone => phone.tapButton('Menu') },
  {
    name: 'board-edit-teams',
    prepare: openTapBoard,
    async show(phone) {
      await phone.tapButton('Menu', 'Edit teams');
      await pickPhoto(phone, 'home');
    },
  },
  { name: 'board-set-clock', prepare: openTapBoard, show: phone => setClock(phone, '99', '') },
  {
    name: 'board-overtime',
    async prepare(openDevice) {
      const phone = await openTapBoard(openDevice);
      await phone.tapButton(...Array(3).fill(['Menu', 'Next period']).flat());
      return phone;
    },
    show: phone => phone.tapButton('Menu', 'Next period'),
  },
  { name: 'controller', prepare: openController },
  { name: 'controller-final', prepare: openController, show: endMatch },
  {
    name: 'controller-half-time',
    prepare: openLevelFootball,
    show: phone => phone.tapButton('Half-time'),
  },
  {
    name: 'controller-timeline',
    prepare: openLevelFootball,
    show: phone => phone.tapButton('Timeline'),
  },
  {
    name: 'controller-correction',
    prepare: openLevelFootball,
    show: phone => phone.tapButton('Timeline', /A \+1/),
  },
  { name: 'controller-end-match', prepare: openLevelFootball, show: openEndMatch },
  {
    name: 'controller-retired',
    prepare: openLevelFootball,
    show: phone => phone.tapButton('End match', 'Retired'),
  },
  {
    name: 'controller-penalties',
    prepare: openLevelFootball,
    show: phone => phone.tapButton('End match', 'Penalties'),
  },
  { name: 'french-controller', prepare: openFrenchController },
  {
    name: 'french-controller-game-end',
    prepare: openFrenchController,
    show: phone => phone.tapId('add-1-home'),
  },
];
