export const boardText = {
  board: {
    winner: 'Winner',
    target: 'To {{target}}',
    fouls: 'Fouls {{fouls}}',
    foulLimitReached: 'Foul limit reached',
    gamesWon: {
      game_one: '{{count}} game won',
      game_other: '{{count}} games won',
      set_one: '{{count}} set won',
      set_other: '{{count}} sets won',
    },
    serving: 'Serving',
    gamePoint: {
      game: 'Game point',
      set: 'Set point',
    },
    matchPoint: 'Match point',
    hints: {
      tap: 'Tap to score',
      swipe: 'Swipe down for −1',
      hold: 'Hold for more',
      clock: 'Tap the clock to start or pause',
    },
  },
};
