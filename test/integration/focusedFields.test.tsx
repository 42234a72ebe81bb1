import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import {
  enterTeamNames,
  getById,
  launchOnBoard,
  launchOnHome,
  launchOnSummary,
  openPair,
  tapButton,
  tapId,
} from './steps';

// A browser blurs a field when a button is pressed. A phone does not.

function typeWithoutBlur(field, text) {
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
}

it('starts a match with the period length that is being typed', async () => {
  const phone = await launchOnHome();
  await tapButton(phone, /^Single device/);
  enterTeamNames();
  typeWithoutBlur(screen.getByLabelText(/^Period length.*min/), '7');
  await tapButton(phone, 'Start');
  expect(getById('clock')).toHaveTextContent('7:00');
});

it('sets the clock to the time that is being typed', async () => {
  const phone = await launchOnBoard();
  await tapButton(phone, 'Menu', 'Set clock');
  typeWithoutBlur(screen.getByLabelText('Minutes'), '4');
  await tapId(phone, 'confirm');
  expect(getById('clock')).toHaveTextContent('4:00');
});

it('saves the team name that is being typed', async () => {
  const phone = await launchOnBoard();
  await tapButton(phone, 'Menu', 'Edit teams');
  typeWithoutBlur(getById('name-home'), 'Herons');
  await tapButton(phone, 'Save');
  expect(getById('half-home')).toHaveAccessibleName(/^Herons/);
});

it('saves the rule that is being typed', async () => {
  const phone = await launchOnBoard('android', 'badminton');
  await tapButton(phone, 'Menu', 'Edit rules');
  typeWithoutBlur(screen.getByLabelText('Target score'), '25');
  await tapButton(phone, 'Save');
  expect(screen.getByText(/To 25/)).toBeOnTheScreen();
});

it('saves the device name that is being typed', async () => {
  const phone = await launchOnHome();
  await tapButton(phone, 'Settings', /^Device name/);
  typeWithoutBlur(screen.getByDisplayValue('Pixel 8'), 'Court 2');
  await tapButton(phone, 'Save');
  expect(screen.getByText('Court 2')).toBeOnTheScreen();
});

// By default, a scroll view spends the first tap on dismissing the keyboard.
it.each([
  ['Match Setup', launchOnHome, phone => tapButton(phone, /^Single device/)],
  ['Pair', launchOnHome, openPair],
  ['Edit teams', launchOnSummary, phone => tapButton(phone, 'Edit teams')],
])('passes taps through every scroll view of %s', async (_name, launchPhone, openForm) => {
  await openForm(await launchPhone());
  const tapModes = screen.root
    .findAll(element => element.type === 'RCTScrollView' && !isHiddenFromAccessibility(element))
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(tapModes)).toEqual(new Set(['handled']));
});
