import { expect, test } from './fixtures';
import { endMatch } from './steps/scoring';
import { pickPhoto } from './steps/setup';

test.beforeEach(({ phone }) => phone.tapButton('Single device'));

test('errors appear at their fields, and nothing typed is lost', async ({ phone }) => {
  await phone.fillSetup({
    names: ['Zoë', ' ZOË'],
    fields: { 'Target score': '100', 'Period length, minutes': '121' },
  });
  await phone.tapButton('Start');
  await expect(phone.page.getByRole('alert')).toContainText([
    'different names',
    'from 10 seconds to 120 minutes',
    'from 1 to 99',
  ]);
  await expect(phone.getById('name-away')).toHaveValue(' ZOË');
});

test('an error under More rules scrolls into view on each Start', async ({ phone }) => {
  await phone.tapButton('More rules');
  for (const name of ['+4', '+5']) {
    await phone.page.getByRole('checkbox', { name }).tap();
  }
  await phone.tapButton('More rules', 'Start');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await phone.getById('sport-basketball').scrollIntoViewIfNeeded();
  await phone.tapButton('Start');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the error for 0 minutes is in view on a small phone', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.fillSetup({ fields: { 'Period length, minutes': '0' } });
  await phone.tapButton('Start');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a prefilled number that the user types again is kept', async ({ phone }) => {
  await phone.tapId('sport-custom');
  await phone.getField('Periods').selectText();
  await phone.page.keyboard.type('2');
  await phone.getField('Target score').fill('7');
  await expect(phone.getById('rules-sentence')).toContainText('2 games to 7');
});

test('Back asks before it discards typed text', async ({ phone }) => {
  await phone.fillSetup({});
  await phone.tapButton('Back', 'Cancel');
  await expect(phone.getById('name-home')).toHaveValue('Falcons');
  await phone.tapButton('Back', 'Discard');
  await expect(phone.getText('No matches yet')).toBeVisible();
});

test('a recent team brings its photo and colour', async ({ phone }) => {
  await phone.fillSetup({});
  await pickPhoto(phone, 'away');
  await phone.tapId('photo-away');
  await phone.selectOption('Teal');
  await phone.tapButton('Start');
  await endMatch(phone);
  await phone.tapButton('Menu', 'Back to Home', 'Single device', 'Otters', 'Start');
  await expect(phone.getById('half-home')).toHaveCSS('background-color', 'rgb(15, 118, 110)');
  await expect(phone.getById('half-home').locator('img')).toHaveCount(1);
});

test('a removed photo gives the initials back', async ({ phone }) => {
  await pickPhoto(phone, 'home');
  await phone.tapId('photo-home');
  await phone.tapButton('Remove photo');
  await expect(phone.getById('photo-home')).toContainText('TA');
});

test('denied photo access keeps the initials and explains', async ({ phone }) => {
  await phone.page.evaluate(() => window.preview.setPermissionsDenied(true));
  await phone.tapId('photo-home');
  await phone.tapButton('Take photo');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(phone.getById('photo-home')).toContainText('TA');
});

test('a missing photo file gives the initials', async ({ phone }) => {
  await pickPhoto(phone, 'home');
  await phone.tapButton('Start');
  await expect(phone.getById('half-home')).not.toContainText('TA');
  await phone.page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find(key => key.endsWith('.jpg'))),
  );
  await phone.page.reload();
  await expect(phone.getById('half-home')).toContainText('TA');
});
