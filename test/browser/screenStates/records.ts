import { ENDINGS, renameTeams } from '../../support/finishedMatches';
import { openWithMatches } from '../steps/records';
import {
  LONG_NAMES,
  openEmptyInstall,
  openLinkedDevices,
  openTapBoard,
  openWithSampleMatches,
  SIMILAR_NAMES,
} from './devices';

async function openWithUnfinishedMatch(openDevice) {
  const phone = await openWithSampleMatches(openDevice);
  await phone.startMatch('Single device', { names: LONG_NAMES });
  await phone.tapButton('Menu', 'Back to Home');
  return phone;
}

function openWithSimilarNames(openDevice) {
  return openWithMatches(openDevice, [renameTeams(ENDINGS.secondOvertime(), ...SIMILAR_NAMES)]);
}

function openSummary(phone) {
  return phone.getById('recent-match').first().tap();
}

const SIMILAR_NAME_STATES = [
  {
    name: 'history-similar-names',
    prepare: openWithSimilarNames,
    show: phone => phone.tapButton('History'),
  },
  { name: 'summary-similar-names', prepare: openWithSimilarNames, show: openSummary },
  {
    name: 'board-similar-names',
    async prepare(openDevice) {
      const phone = await openTapBoard(openDevice, { names: SIMILAR_NAMES });
      await phone.tapId('half-home');
      return phone;
    },
  },
  {
    name: 'controller-similar-names',
    async prepare(openDevice) {
      const { controller } = await openLinkedDevices(openDevice, { names: SIMILAR_NAMES });
      await controller.tapId('add-1-home');
      return controller;
    },
  },
];

export const RECORD_STATES = [
  { name: 'home-empty', prepare: openEmptyInstall },
  { name: 'history-empty', prepare: openEmptyInstall, show: phone => phone.tapButton('History') },
  { name: 'home', prepare: openWithUnfinishedMatch },
  { name: 'history', prepare: openWithUnfinishedMatch, show: phone => phone.tapButton('History') },
  {
    name: 'history-export',
    prepare: openWithSimilarNames,
    show: phone => phone.tapButton('History', /^Export this day/),
  },
  {
    name: 'summary-long-names',
    prepare: openDevice =>
      openWithMatches(openDevice, [renameTeams(ENDINGS.retired(), ...LONG_NAMES)]),
    show: openSummary,
  },
  {
    name: 'summary-reopen',
    prepare: openWithUnfinishedMatch,
    async show(phone) {
      await openSummary(phone);
      await phone.tapButton('Reopen');
    },
  },
  ...SIMILAR_NAME_STATES,
];
