export const settingsText = {
  settings: {
    title: 'Settings',
    thisDevice: 'This device',
    deviceName: 'Device name',
    deviceNameHint: 'The other phone shows this name when you pair.',
    keepAwake: 'Keep screen awake',
    feedback: 'Sound or haptic on score',
    newMatches: 'New matches',
    defaultSport: 'Default sport',
    clockDirection: 'Clock direction',
    clockDirectionHint:
      'For Custom, and for rally sports that you give a clock. Basketball starts as count down and football as count up.',
    yourData: 'Your data',
    privacy:
      'Matches and photos stay on this device. Scorelark has no accounts and collects nothing.',
    clearAll: 'Clear all data',
    clearAllTitle: 'Clear all data?',
    clearAllMessage:
      'Every match, photo, export, pairing and setting on this device will be deleted. This can’t be undone.',
    clearFailed: 'The data could not be cleared. Restart the app and try again.',
  },
};
