export const homeText = {
  home: {
    singleDevice: 'Un seul appareil',
    singleDeviceHint: 'Touchez le tableau pour marquer',
    beDisplay: 'Servir d’écran',
    beDisplayHint: 'Affichez le score d’un autre téléphone',
    beController: 'Servir de télécommande',
    beControllerHint: 'Pilotez le tableau depuis la touche',
    openGame: '{{period}} : {{score}}',
    resume: 'Reprendre',
    recentMatches: 'Matchs récents',
    noOtherMatches: 'Votre premier match est en cours',
  },
};
