import { openWithSampleMatches } from './devices';

async function showErrors(phone) {
  await phone.tapButton('Single device');
  await phone.fillSetup({
    sport: 'badminton',
    names: ['', 'Otters'],
    fields: { 'Target score': '0' },
  });
  await phone.tapId('photo-home');
  await phone.tapButton('Start');
}

export const SETUP_STATES = [
  {
    name: 'setup',
    prepare: openWithSampleMatches,
    show: phone => phone.tapButton('Single device'),
  },
  { name: 'setup-errors', prepare: openWithSampleMatches, show: showErrors },
  {
    name: 'setup-more-rules',
    prepare: openWithSampleMatches,
    async show(phone) {
      await showErrors(phone);
      await phone.tapButton('More rules');
      await phone.getField('Win by').tap();
    },
  },
  {
    name: 'french-setup',
    prepare: openDevice => openDevice('Téléphone', { locale: 'fr-FR' }),
    async show(phone) {
      await phone.tapButton('Servir de télécommande');
      await phone.fillSetup({ sport: 'tableTennis' });
    },
  },
];
