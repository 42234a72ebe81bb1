import { ENDINGS, renameTeams } from '../support/finishedMatches';
import { findIndistinctTeams } from './distinctTeams';
import { expect, test } from './fixtures';
import { SIMILAR_NAMES } from './screenStates/devices';
import { openWithMatches } from './steps/records';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

test('after two overtimes, the total is in view on a small phone', async ({ openDevice }) => {
  const match = renameTeams(ENDINGS.secondOvertime(), ...SIMILAR_NAMES);
  const phone = await openWithMatches(openDevice, [match], SMALL_PHONE);
  await phone.tapId('recent-match');
  await expect(phone.getById('scores-table').getByText('Total')).toBeInViewport({ ratio: 1 });
});

test('History breaks no name within a word on a small phone', async ({ openDevice }) => {
  const names = ['Montpellier', 'Wolverhampton'];
  const match = renameTeams(ENDINGS.normal(), ...names);
  const phone = await openWithMatches(openDevice, [match], SMALL_PHONE);
  await phone.tapButton('History');
  for (const name of names) {
    const { height } = await phone.getById('match-row').getByText(name).boundingBox();
    expect(height).toBeLessThan(30);
  }
});

test('the Resume card keeps its score on one line', async ({ openDevice }) => {
  const phone = await openDevice('phone', SMALL_PHONE);
  await phone.startMatch('Single device', { names: SIMILAR_NAMES });
  await phone.tapId('half-home');
  await phone.tapButton('Menu', 'Back to Home');
  const { height } = await phone.getById('resume-card').getByText('1–0').boundingBox();
  expect(height).toBeLessThan(30);
});

test('the audit finds similar names that are cut before they differ', async ({ page }) => {
  const clipped = 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
  await page.setContent(`
    <div dir="auto" style="width: 300px; ${clipped}">Riverside Juniors A</div>
    <div dir="auto" style="width: 80px; ${clipped}">Riverside Juniors B</div>
    <div dir="auto">Riverside … +1</div>
    <div dir="auto">RJ</div>
    <div dir="auto">RJA</div>`);
  const faults = await page.evaluate(findIndistinctTeams);
  expect(faults.map(fault => fault.split(': ')[1])).toEqual([
    'Riverside Juniors B',
    'Riverside … +1',
    'RJ',
  ]);
});
