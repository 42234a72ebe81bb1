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
    'from 1 to 99',
    'from 10 seconds to 120 minutes',
  ]);
  await expect(phone.getById('name-away')).toHaveValue(' ZOË');
});

test('the duplicate-name error clears when the other name changes', async ({ phone }) => {
  await phone.fillSetup({ names: ['Otters', 'Otters'] });
  await phone.tapButton('Start');
  await expect(phone.page.getByRole('alert')).toHaveCount(1);
  await phone.getById('name-home').fill('Falcons');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('an error under More rules opens that section', async ({ phone }) => {
  await phone.tapId('sport-volleyball');
  await phone.tapButton('More rules');
  await phone.getField('Deciding set to').fill('30');
  await phone.tapButton('More rules', 'Start');
  await expect(phone.getText('from 1 to the target score')).toBeVisible();
  await expect(phone.getField('Deciding set to')).toBeFocused();
});

test('choosing Home for one team makes the other Away', async ({ phone }) => {
  await phone.fillSetup({});
  await phone.page.getByRole('radio', { name: 'Home' }).last().tap();
  await phone.tapButton('Start');
  await expect(phone.getById('half-home')).toContainText('Otters');
});

test('badminton offers 3 × 15 in one tap', async ({ phone }) => {
  await phone.tapId('sport-badminton');
  await phone.selectOption('3 × 15');
  await expect(phone.getById('rules-sentence')).toHaveText(
    'Best of 3 games to 15, win by 2, capped at 21',
  );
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
  await phone.tapButton('Colour');
  await phone.selectOption('Teal');
  await phone.tapButton('Start');
  await endMatch(phone);
  await phone.tapButton('Menu', 'Back to Home', 'Single device', 'Otters', 'Start');
  await expect(phone.getById('half-away')).toHaveCSS('background-color', 'rgb(15, 118, 110)');
  await expect(phone.getById('half-away').locator('img')).toHaveCount(1);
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
