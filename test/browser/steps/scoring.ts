export async function endMatch(device) {
  await device.tapButton('Menu', 'End match');
  await device.tapId('confirm');
}

export async function setClock(device, minutes, seconds) {
  await device.tapButton('Menu', 'Set clock');
  await device.getField('Minutes').fill(minutes);
  await device.getField('Seconds').fill(seconds);
  await device.tapId('confirm');
}
