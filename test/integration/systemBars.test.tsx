import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { launchOnBoard, launchOnHome, launchPairedDisplay, tapButton } from './steps';

const ALL_BARS = ['statusBar', 'navigationBar', 'homeIndicator'];

function listHiddenBars() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  return [
    screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.hidden) && 'statusBar',
    topScreen.props.navigationBarHidden && 'navigationBar',
    topScreen.props.homeIndicatorHidden && 'homeIndicator',
  ].filter(Boolean);
}

it.each([
  ['tap mode', launchOnBoard],
  ['a display', launchPairedDisplay],
])('hides every system bar on the board of %s', async (_description, launchPhone) => {
  await launchPhone();
  expect(listHiddenBars()).toEqual(ALL_BARS);
});

it('keeps them while a display shows its first passcode', async () => {
  await tapButton(await launchOnHome(), /^Be the display/);
  expect(listHiddenBars()).toEqual([]);
});

it('restores them on a screen above the board', async () => {
  await tapButton(await launchOnBoard(), 'Menu', 'End match', 'Abandoned', 'Summary');
  expect(listHiddenBars()).toEqual([]);
});

it('hides them again on each return from the background', async () => {
  const phone = await launchOnBoard();
  await phone.enterBackground();
  expect(listHiddenBars()).toEqual([]);
  await phone.enterForeground();
  expect(listHiddenBars()).toEqual(ALL_BARS);
});
