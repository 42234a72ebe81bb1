import { fireEvent, screen } from '@testing-library/react-native';

import { newCodeRequested } from '@state/link/display/displaySlice';

import { mmkvState } from '../nativeFakes/mmkv';
import { pressBack, runAccessibilityAction } from '../support/renderApp';
import {
  enterPasscode,
  enterTeamNames,
  getById,
  launchOnBoard,
  launchOnHome,
  launchOnSummary,
  launchPairedController,
  launchPairedDisplay,
  openPair,
  tapButton,
  tapId,
} from './steps';

async function launchAndTap(launchPhone, ...buttonNames) {
  const phone = await launchPhone();
  await tapButton(phone, ...buttonNames);
  return phone;
}

const launchWithPoint = () =>
  launchOnBoard('android', 'basketball', [{ type: 'point', side: 'home', delta: 3 }]);
const launchOnController = async () => (await launchPairedController()).phone;
const launchOnDisplay = async () => (await launchPairedDisplay()).phone;
const launchOnSettings = () => launchAndTap(launchOnHome, 'Settings');
const launchOnHistory = () => launchAndTap(launchOnSummary, 'Back', 'History');

async function goBack(phone) {
  expect(await pressBack()).toBe(true);
  await phone.advance(500);
}

function isSheetOpen() {
  return screen.queryByRole('button', { name: 'Close' }) !== null;
}

function listOpenScreens() {
  return screen.root
    .findAll(element => element.type === 'RNSScreenStackHeaderConfig')
    .map(({ props }) => props.title);
}

async function expectBackToCloseOnlySheet(phone) {
  const expectedScreens = listOpenScreens();
  expect(isSheetOpen()).toBe(true);
  await goBack(phone);
  expect(isSheetOpen()).toBe(false);
  expect(listOpenScreens()).toEqual(expectedScreens);
}

describe('Back on a screen', () => {
  it('leaves the app from Home', async () => {
    await launchOnHome();
    expect(await pressBack()).toBe(false);
  });

  it.each([
    ['Settings', launchOnSettings],
    ['History', launchOnHistory],
    ['Summary', launchOnSummary],
    ['an unedited Match Setup', () => launchAndTap(launchOnHome, /^Single device/)],
    ['an unpaired display', () => launchAndTap(launchOnHome, /^Be the display/)],
  ])('returns to Home from %s', async (_name, launchPhone) => {
    await goBack(await launchPhone());
    expect(listOpenScreens()).toEqual(['Home']);
  });

  it.each([
    ['Board', launchOnBoard],
    ['Controller', launchOnController],
    ['Display', launchOnDisplay],
  ])('opens a sheet on %s instead of leaving the match', async (screenName, launchPhone) => {
    await goBack(await launchPhone());
    expect(isSheetOpen()).toBe(true);
    expect(listOpenScreens()).toEqual([screenName]);
  });

  it('returns from Pair to the filled Match Setup', async () => {
    const phone = await launchOnHome();
    await openPair(phone);
    await goBack(phone);
    expect(getById('name-home')).toHaveDisplayValue('Falcons');
  });

  it("returns from Pair to the controller without opening the controller's menu", async () => {
    const phone = await launchOnController();
    await tapId(phone, 'link-status');
    await goBack(phone);
    expect(getById('add-1-home')).toBeOnTheScreen();
  });

  it("returns from Summary to the final board without opening the board's menu", async () => {
    await goBack(await launchAndTap(launchOnBoard, 'Menu', 'End match', 'Abandoned', 'Summary'));
    expect(getById('half-home')).toBeOnTheScreen();
  });
});

describe('Back on a sheet', () => {
  it.each([
    ["the board's menu", launchOnBoard, ['Menu']],
    ["the controller's menu", launchOnController, ['Menu']],
    ['Set clock', launchOnBoard, ['Menu', 'Set clock']],
    ['Edit teams', launchOnBoard, ['Menu', 'Edit teams']],
    ['Edit rules', launchOnBoard, ['Menu', 'Edit rules']],
    ['the timeline', launchOnBoard, ['Menu', 'Timeline']],
    ['a correction', launchWithPoint, ['Menu', 'Timeline', /\+3/]],
    ['End match', launchOnBoard, ['Menu', 'End match']],
    ['the choice of a winner', launchOnBoard, ['Menu', 'End match', 'Retired']],
    ['Unpair', launchOnController, [/Connected/, 'Unpair']],
    ["Summary's Edit teams", launchOnSummary, ['Edit teams']],
    ["Summary's Delete", launchOnSummary, ['Delete']],
    ['Export results', launchOnHistory, ['Export results']],
    ['Device name', launchOnSettings, [/^Device name/]],
    ['Default sport', launchOnSettings, [/^Default sport/]],
    ['Clock direction', launchOnSettings, [/^Clock direction/]],
    ['Privacy', launchOnSettings, [/^Privacy/]],
    ['Clear all data', launchOnSettings, ['Clear all data']],
  ])('closes %s', async (_name, launchPhone, buttonNames) => {
    await expectBackToCloseOnlySheet(await launchAndTap(launchPhone, ...buttonNames));
  });

  it.each([
    ["a team's hold sheet", launchOnBoard, 'half-home', 'more'],
    ["History's Delete", launchOnHistory, 'match-row', 'delete'],
  ])('closes %s', async (_name, launchPhone, testId, actionName) => {
    const phone = await launchPhone();
    runAccessibilityAction(getById(testId), actionName);
    await expectBackToCloseOnlySheet(phone);
  });

  it("closes the display's options", async () => {
    const phone = await launchOnDisplay();
    await goBack(phone);
    await expectBackToCloseOnlySheet(phone);
  });

  it('closes the question that Back asks on an edited Match Setup', async () => {
    const phone = await launchAndTap(launchOnHome, /^Single device/);
    enterTeamNames();
    await goBack(phone);
    await expectBackToCloseOnlySheet(phone);
  });

  it('returns from the discard question to the edited teams', async () => {
    const phone = await launchAndTap(launchOnBoard, 'Menu', 'Edit teams');
    fireEvent.changeText(getById('name-home'), 'Herons');
    await goBack(phone);
    await goBack(phone);
    expect(getById('name-home')).toHaveDisplayValue('Herons');
  });

  it('closes the choice between playing on and a draw', async () => {
    const phone = await launchAndTap(launchOnHome, /^Single device/);
    await tapId(phone, 'sport-custom');
    enterTeamNames();
    fireEvent.changeText(screen.getByLabelText(/^Period length.*min/), '1');
    fireEvent.changeText(screen.getByLabelText('Target score'), '21');
    await tapButton(phone, 'Start');
    await tapId(phone, 'clock');
    await phone.lockFor(120_000);
    await phone.advance(1000);
    await tapId(phone, 'clock');
    expect(screen.getByRole('heading', { name: 'The scores are level' })).toBeOnTheScreen();
    await expectBackToCloseOnlySheet(phone);
  });

  it('closes the question that Reopen asks during another match', async () => {
    const phone = await launchAndTap(launchOnSummary, 'Rematch');
    runAccessibilityAction(getById('half-home'), 'activate');
    await tapButton(phone, 'Menu', 'Back to Home');
    await tapId(phone, 'recent-match');
    await tapButton(phone, 'Reopen');
    await expectBackToCloseOnlySheet(phone);
  });

  /** Pairs with a display that holds another controller's match. */
  async function launchOnHandoverOffer() {
    const phone = await launchOnHome();
    const display = await phone.simulation.addDisplay();
    const controller = phone.simulation.addController();
    controller.addPoints('home', 3);
    controller.requestPairing(display.address);
    await phone.advance(1000);
    display.dispatch(newCodeRequested());
    await tapButton(phone, /^Be the controller/, 'Continue a match');
    await enterPasscode(phone, display.passcode);
    await phone.advance(1000);
    return phone;
  }

  it.each([
    ['the offer of a handover', []],
    ["the wait for the display's approval", ['Continue match']],
  ])('closes %s', async (_name, buttonNames) => {
    await expectBackToCloseOnlySheet(await launchAndTap(launchOnHandoverOffer, ...buttonNames));
  });

  it('closes the choice between two scores', async () => {
    const phone = await launchOnController();
    mmkvState.isDiskFull = true;
    await tapId(phone, 'add-3-home');
    phone.kill();
    mmkvState.isDiskFull = false;
    phone.setWifi(false);
    await phone.launch();
    await tapId(phone, 'add-2-away');
    phone.setWifi(true);
    await phone.advance(3000);
    await expectBackToCloseOnlySheet(phone);
  });
});
