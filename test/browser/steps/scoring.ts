/** The controller shows controls that tap mode keeps in its menu. */
async function openMenuOnBoard(device) {
  await device.getById('menu').waitFor();
  if ((await device.getById('controller').count()) === 0) {
    await device.tapButton('Menu');
  }
}

export async function openEndMatch(device) {
  await openMenuOnBoard(device);
  await device.tapButton('End match');
}

export async function endMatch(device) {
  await openEndMatch(device);
  await device.tapId('confirm');
}

export async function setClock(device, minutes, seconds) {
  await openMenuOnBoard(device);
  await device.tapButton('Set clock');
  await device.getField('Minutes').fill(minutes);
  await device.getField('Seconds').fill(seconds);
  await device.tapId('confirm');
}
