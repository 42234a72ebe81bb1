import { openLinkedDevices } from './devices';

const openController = async openDevice => (await openLinkedDevices(openDevice)).controller;

/** Screens whose buttons lead straight back to the controller's. */
export const PAIRED_CONTROLLER_STATES = [
  { name: 'controller-menu', prepare: openController, show: phone => phone.tapButton('Menu') },
  { name: 'pair-connected', prepare: openController, show: phone => phone.tapId('link-status') },
  {
    name: 'setup-paired',
    prepare: openController,
    show: phone => phone.tapButton('Menu', 'Back to Home', 'Be the controller'),
  },
];
