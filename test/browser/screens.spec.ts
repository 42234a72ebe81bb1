import { SAMPLE_PASSCODE } from '../../dev/previewDevice';
import { endMatch, expectLinkStatus, pickPhoto, setClock, test } from './fixtures';
import { auditScreen } from './screenAudit';

// Each screen has no serious axe-core fault, no small target and no text beyond its edges.

const LONG_NAMES = ['W'.repeat(24), 'Riverside Juniors Under9'];

test.describe.configure({ timeout: 300_000 });

test('an empty install', async ({ phone }) => {
  await auditScreen(phone, 'home-empty');
  await phone.tapButton('History');
  await auditScreen(phone, 'history-empty');
  await phone.tapButton('Back', 'Settings');
  await auditScreen(phone, 'settings');
  for (const label of ['Device name', 'Default sport', 'Clear all data']) {
    await phone.tapButton(new RegExp(`^${label}`));
    await auditScreen(phone, `settings-${label.toLowerCase().replaceAll(' ', '-')}`);
    await phone.tapButton('Close');
  }
});

test('records', async ({ phone }) => {
  await phone.loadSampleMatches();
  await phone.startMatch('Single device', { names: LONG_NAMES });
  await phone.tapButton('Menu', 'Back to Home');
  await auditScreen(phone, 'home');
  await phone.tapButton('History');
  await auditScreen(phone, 'history');
  await phone.tapButton('Export results');
  await auditScreen(phone, 'history-export');
  await phone.tapButton('Close');
  await phone.getById('match-row').filter({ hasText: 'Falcons' }).first().tap();
  await auditScreen(phone, 'summary');
});

test('Match Setup', async ({ phone }) => {
  await phone.loadSampleMatches();
  await phone.tapButton('Single device');
  await auditScreen(phone, 'setup');
  await phone.fillSetup({
    sport: 'badminton',
    names: ['', 'Otters'],
    fields: { 'Target score': '0' },
  });
  await phone.tapId('photo-home');
  await phone.tapButton('Colour', 'Start');
  await auditScreen(phone, 'setup-errors');
  await phone.tapButton('More rules');
  await phone.getField('Win by').tap();
  await auditScreen(phone, 'setup-more-rules');
});

test('tap mode with a clock', async ({ phone }) => {
  await phone.startMatch('Single device');
  await auditScreen(phone, 'board-hints');
  await phone.longPress('half-home');
  await auditScreen(phone, 'board-team-sheet');
  await phone.tapButton('Close', 'Menu');
  await auditScreen(phone, 'board-menu');
  await phone.tapButton('Edit teams');
  await pickPhoto(phone, 'home');
  await auditScreen(phone, 'board-edit-teams');
  await phone.tapId('confirm');
  await setClock(phone, '99', '');
  await auditScreen(phone, 'board-set-clock');
  await phone.tapButton('Close', ...Array(4).fill(['Menu', 'Next period']).flat());
  await auditScreen(phone, 'board-overtime');
  await phone.page.evaluate(() => window.preview.setStorageFull(true));
  await phone.tapButton('Play overtime');
  await phone.playScores([12, 9]);
  await auditScreen(phone, 'board-not-saving');
});

test('tap mode with sets', async ({ phone }) => {
  await phone.startMatch('Single device', { sport: 'volleyball', names: ['Year 9', 'Year 10'] });
  await phone.playScores([25, 21], [22, 25], [27, 25], [19, 25]);
  await auditScreen(phone, 'board-set-end');
  await phone.playScores([14, 13]);
  await auditScreen(phone, 'board-match-point');
  await phone.playScores([1, 0]);
  await auditScreen(phone, 'board-final');
});

test('pairing', async ({ phone, display }) => {
  await auditScreen(display, 'display-passcode');
  await phone.startMatch('Be the controller');
  for (const detail of ['4 tries', '3 tries', '2 tries', '1 try', 'Pairing is locked']) {
    await phone.enterPasscode('000000');
    await phone.getText(detail).waitFor();
  }
  await auditScreen(phone, 'pair-locked');
  await auditScreen(display, 'display-locked');
  const address = await display.getById('address').textContent();
  await phone.setWifi(false);
  await phone.page.evaluate(() => window.preview.setPermissionsDenied(true));
  await phone.tapButton('Enter an address');
  await phone.getField('Display address').fill(address);
  await phone.getById('passcode-input').fill(SAMPLE_PASSCODE);
  await phone.getButton('Try again').waitFor();
  await auditScreen(phone, 'pair-not-found');
});

test('a linked match with the longest names', async ({ phone, display }) => {
  await phone.startMatch('Be the controller', { names: LONG_NAMES });
  await phone.enterPasscode();
  await phone.tapId('add-2-away', 44);
  await phone.tapId('foul-add-away', 5);
  await phone.tapId('add-3-home', 36);
  await auditScreen(phone, 'controller');
  await display.setWifi(false);
  await expectLinkStatus(display, /Reconnecting/);
  await auditScreen(display, 'display-reconnecting');
  await display.setWifi(true);
  await endMatch(phone);
  await auditScreen(phone, 'controller-final');
  await auditScreen(display, 'display-final');
  await phone.tapButton('Summary');
  await auditScreen(phone, 'summary-long-names');
  await phone.tapButton('Delete');
  await phone.tapId('confirm');
  await auditScreen(display, 'display-waiting');
  await display.tapButton('New code or leave');
  await auditScreen(display, 'display-unpair');
});

test('a controller in French', async ({ openDevice }) => {
  const phone = await openDevice('Téléphone', { locale: 'fr-FR' });
  await phone.tapButton('Servir de télécommande');
  await phone.fillSetup({ sport: 'tableTennis' });
  await auditScreen(phone, 'french-setup');
  await phone.tapButton('Commencer', 'Commencer, associer plus tard');
  await phone.playScores([11, 5], [11, 9]);
  await auditScreen(phone, 'french-controller-game-end');
  await phone.playScores([10, 8]);
  await auditScreen(phone, 'french-controller');
});
