import { endMatch } from '../steps/scoring';
import { LONG_NAMES, openEmptyInstall, openTapBoard, openWithSampleMatches } from './devices';

async function openWithUnfinishedMatch(openDevice) {
  const phone = await openWithSampleMatches(openDevice);
  await phone.startMatch('Single device', { names: LONG_NAMES });
  await phone.tapButton('Menu', 'Back to Home');
  return phone;
}

export const RECORD_STATES = [
  { name: 'home-empty', prepare: openEmptyInstall },
  { name: 'history-empty', prepare: openEmptyInstall, show: phone => phone.tapButton('History') },
  { name: 'home', prepare: openWithUnfinishedMatch },
  { name: 'history', prepare: openWithUnfinishedMatch, show: phone => phone.tapButton('History') },
  {
    name: 'history-export',
    prepare: openWithUnfinishedMatch,
    show: phone => phone.tapButton('History', 'Export results'),
  },
  {
    name: 'summary',
    prepare: openWithUnfinishedMatch,
    async show(phone) {
      await phone.tapButton('History');
      await phone.getById('match-row').filter({ hasText: 'Falcons' }).first().tap();
    },
  },
  {
    name: 'summary-long-names',
    async prepare(openDevice) {
      const phone = await openTapBoard(openDevice, { names: LONG_NAMES });
      await phone.playScores([12, 9]);
      await endMatch(phone);
      await phone.tapButton('Menu', 'Back to Home');
      return phone;
    },
    show: phone => phone.tapId('recent-match'),
  },
];
