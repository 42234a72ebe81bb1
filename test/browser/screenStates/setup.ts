import { openEmptyInstall, openTapBoard, SIMILAR_NAMES } from './devices';

/** Leaves two recent teams and last used rules behind. */
function openEditedMatch(openDevice) {
  return openTapBoard(openDevice, { names: SIMILAR_NAMES, fields: { Periods: '2' } });
}

export const SETUP_STATES = [
  {
    name: 'setup',
    async prepare(openDevice) {
      const phone = await openEditedMatch(openDevice);
      await phone.tapButton('Menu', 'Back to Home');
      return phone;
    },
    show: phone => phone.tapButton('Be the controller', ...SIMILAR_NAMES),
  },
  {
    name: 'setup-errors',
    prepare: openEmptyInstall,
    async show(phone) {
      await phone.tapButton('Single device');
      await phone.getById('name-home').fill('');
      await phone.getField('Periods').fill('0');
      await phone.tapId('photo-home');
      await phone.tapButton('Start');
    },
  },
  {
    name: 'french-setup-more-rules',
    prepare: openDevice => openDevice('Téléphone', { locale: 'fr-FR' }),
    async show(phone) {
      await phone.tapButton('Servir de télécommande');
      await phone.tapId('sport-tableTennis');
      await phone.tapButton('Autres règles');
    },
  },
];
