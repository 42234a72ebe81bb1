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
    version: 'Scorelark version {{version}}',
    clearAll: 'Clear all data',
    clearAllTitle: 'Clear all data?',
    clearAllMessage:
      'Every match, photo, export, pairing and setting on this device will be deleted. This can’t be undone.',
    clearFailed: 'The data could not be cleared. Restart the app and try again.',
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Scorelark collects nothing and sends nothing to the internet. Matches and settings travel with your phone’s own backup; photos and pairings don’t.',
    collection: {
      title: 'Nothing is collected',
      text: 'Scorelark has no accounts, adverts or analytics, and sends nothing to the internet. A file leaves the app only when you export it.',
    },
    display: {
      title: 'On a paired display',
      text: 'The match and its photos go to your display, encrypted, over the local network. The display keeps a copy, which can stay in its History.',
    },
    backup: {
      title: 'In your phone’s backup',
      text: 'Matches and settings travel with your phone’s own backup (iCloud or Google), and with a transfer to a new phone. Clear all data doesn’t erase a backup that is already made.',
    },
    deviceOnly: {
      title: 'Never in a cloud backup',
      text: 'Photos, pairings and a display’s copy of the match on its board. After a restore, teams show their initials and you pair again.',
    },
  },
};
