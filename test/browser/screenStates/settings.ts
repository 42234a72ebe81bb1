import { openEmptyInstall } from './devices';

const openFrenchInstall = openDevice => openDevice('Téléphone', { locale: 'fr-FR' });

export const SETTINGS_STATES = [
  { name: 'settings', prepare: openEmptyInstall, show: phone => phone.tapButton('Settings') },
  ...['Default sport', 'Clear all data'].map(label => ({
    name: `settings-${label.toLowerCase().replaceAll(' ', '-')}`,
    prepare: openEmptyInstall,
    show: phone => phone.tapButton('Settings', new RegExp(`^${label}`)),
  })),
  {
    name: 'settings-device-name',
    prepare: openEmptyInstall,
    async show(phone) {
      await phone.tapButton('Settings', /^Device name/);
      await phone.getField('Device name').fill('');
      await phone.tapId('confirm');
    },
  },
  {
    name: 'french-settings-privacy',
    prepare: openFrenchInstall,
    show: phone => phone.tapButton('Réglages', 'Confidentialité'),
  },
];
