/** Taps the controller's control `testId`, or in tap mode the menu's row `label`. */
async function tapControl(device, testId, label) {
  await device.getById('menu').waitFor();
  if ((await device.getById('controller').count()) > 0) {
    await device.tapId(testId);
  } else {
    await device.tapButton('Menu', label);
  }
}

export function openEndMatch(device) {
  return tapControl(device, 'end-match', 'End match');
}

export async function endMatch(device) {
  await openEndMatch(device);
  await device.tapId('confirm');
}

export async function setClock(device, minutes, seconds) {
  await tapControl(device, 'clock', 'Set clock');
  await device.getField('Minutes').fill(minutes);
  await device.getField('Seconds').fill(seconds);
  await device.tapId('confirm');
}
