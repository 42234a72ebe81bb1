import { expect } from '../fixtures';

/** Picks a generated 1600 × 1200 picture as a team's photo. */
export async function pickPhoto(device, side, colour = 'gold') {
  const dataUri = await device.page.evaluate(fillColour => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d');
    for (let stripe = 0; stripe < 8; stripe++) {
      context.fillStyle = stripe % 2 ? fillColour : 'navy';
      context.fillRect(stripe * 200, 0, 200, 1200);
    }
    return canvas.toDataURL();
  }, colour);
  await device.tapId(`photo-${side}`);
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.tapButton('Choose from library'),
  ]);
  await chooser.setFiles({
    name: 'team.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUri.split(',')[1], 'base64'),
  });
  await expect(device.getButton('Choose from library')).toBeHidden();
}
