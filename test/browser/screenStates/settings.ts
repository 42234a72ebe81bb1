import { openEmptyInstall } from './devices';

export const SETTINGS_STATES = [
  { name: 'settings', prepare: openEmptyInstall, show: phone => phone.tapButton('Settings') },
  ...['Device name', 'Default sport', 'Clear all data'].map(label => ({
    name: `settings-${label.toLowerCase().replaceAll(' ', '-')}`,
    prepare: openEmptyInstall,
    show: phone => phone.tapButton('Settings', new RegExp(`^${label}`)),
  })),
];
