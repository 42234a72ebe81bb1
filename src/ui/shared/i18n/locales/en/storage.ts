export const storageText = {
  storage: {
    readFailed: 'Saved data can’t be read right now. Nothing was deleted; the app keeps trying.',
    writeFailed: 'Not saving. Keep the app open and free some storage; saving will catch up.',
    newerFormat:
      'Not saving. Your data is from a newer Scorelark and is untouched. Update the app to open it.',
    corrupt:
      'Some saved data was damaged and has been set aside. Check the teams, rules and clock of a match before you continue it.',
  },
};
