import { SAMPLE_PASSCODE } from '../../../dev/previewDevice';
import { openDisplay } from './devices';

export const PAIRING_STATES = [
  { name: 'display-passcode', prepare: openDisplay },
  {
    name: 'pair-not-found',
    prepare: openDevice => openDevice(),
    async show(phone) {
      await phone.startMatch('Be the controller');
      await phone.setWifi(false);
      await phone.page.evaluate(() => window.preview.setPermissionsDenied(true));
      await phone.tapButton('Enter an address');
      await phone.getField('Display address').fill('127.0.0.1');
      await phone.getById('passcode-input').fill(SAMPLE_PASSCODE);
      await phone.getButton('Try again').waitFor();
    },
  },
];
