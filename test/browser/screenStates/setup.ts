import { openEmptyInstall, openTapBoard, SIMILAR_NAMES } from './devices';

export const SETUP_STATES = [
  {
    name: 'setup',
    async prepare(openDevice) {
      const phone = await openTapBoard(openDevice, {
        names: SIMILAR_NAMES,
        fields: { Periods: '2' },
      });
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
  {
    name: 'edit-rules-refused',
    async prepare(openDevice) {
      const phone = await openTapBoard(openDevice, { sport: 'badminton' });
      await phone.playScores([5, 1]);
      return phone;
    },
    async show(phone) {
      await phone.tapButton('Menu', 'Edit rules');
      await phone.getField('Target score').fill('3');
      await phone.tapButton('Save');
    },
  },
  {
    name: 'edit-teams-discard',
    prepare: openTapBoard,
    async show(phone) {
      await phone.tapButton('Menu', 'Edit teams');
      await phone.getById('name-home').fill('Hawks');
      await phone.tapButton('Close');
    },
  },
];
