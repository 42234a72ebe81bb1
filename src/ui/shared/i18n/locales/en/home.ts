export const homeText = {
  home: {
    singleDevice: 'Single device',
    singleDeviceHint: 'Tap the board to score',
    beDisplay: 'Be the display',
    beDisplayHint: 'Show the score from another phone',
    beController: 'Be the controller',
    beControllerHint: 'Run the board from the sideline',
    openGame: '{{period}}: {{score}}',
    resume: 'Resume',
    recentMatches: 'Recent matches',
    noOtherMatches: 'Your first match is under way',
  },
};
