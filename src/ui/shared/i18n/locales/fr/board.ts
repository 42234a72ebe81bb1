export const boardText = {
  board: {
    winner: 'Vainqueur',
    target: 'En {{target}}',
    fouls: 'Fautes {{fouls}}',
    foulLimitReached: 'Limite de fautes atteinte',
    gamesWon: {
      game_one: '{{count}} manche gagnée',
      game_other: '{{count}} manches gagnées',
      set_one: '{{count}} set gagné',
      set_other: '{{count}} sets gagnés',
    },
    serving: 'Au service',
    gamePoint: {
      game: 'Balle de manche',
      set: 'Balle de set',
    },
    matchPoint: 'Balle de match',
    hints: {
      tap: 'Touchez pour marquer',
      swipe: 'Glissez vers le bas : −1',
      hold: 'Appui long : options',
      clock: 'Touchez le chrono : départ, pause',
    },
  },
};
