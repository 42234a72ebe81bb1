import { expectScore } from '../fixtures';

export const LONG_NAMES = ['W'.repeat(24), 'Riverside Juniors Under9'];
export const SIMILAR_NAMES = ['Riverside Juniors A', 'Riverside Juniors B'];

export function openEmptyInstall(openDevice) {
  return openDevice();
}

export async function openWithSampleMatches(openDevice) {
  const phone = await openDevice();
  await phone.loadSampleMatches();
  return phone;
}

export async function openTapBoard(openDevice, matchOptions = {}) {
  const phone = await openDevice();
  await phone.startMatch('Single device', matchOptions);
  await expectScore(phone, 0, 0);
  return phone;
}

export async function openDisplay(openDevice) {
  const display = await openDevice('Gym tablet');
  await display.tapButton('Be the display');
  return display;
}

export async function openLinkedDevices(openDevice, matchOptions = {}) {
  const display = await openDisplay(openDevice);
  const controller = await openDevice();
  await controller.startMatch('Be the controller', matchOptions);
  await controller.enterPasscode();
  await expectScore(display, 0, 0);
  return { display, controller };
}
