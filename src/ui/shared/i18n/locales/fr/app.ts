export const appText = {
  common: {
    back: 'Retour',
    close: 'Fermer',
    cancel: 'Annuler',
    save: 'Enregistrer',
    delete: 'Supprimer',
    dismiss: 'OK',
    tryAgain: 'Réessayer',
    openSettings: 'Ouvrir les réglages',
    openSettingsFailed: 'Ouvrez les réglages du téléphone et choisissez Scorelark.',
    backToHome: 'Retour à l’accueil',
    backToMatch: 'Retour au match',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
  },
  home: {
    singleDevice: 'Un seul appareil',
    singleDeviceHint: 'Touchez le tableau pour marquer',
    beDisplay: 'Servir d’écran',
    beDisplayHint: 'Affichez le score d’un autre téléphone',
    beController: 'Servir de télécommande',
    beControllerHint: 'Pilotez le tableau depuis la touche',
    pairedWith: 'Associé à {{name}}',
    resume: 'Reprendre',
    recentMatches: 'Matchs récents',
    noOtherMatches: 'Votre premier match est en cours',
  },
  settings: {
    title: 'Réglages',
    thisDevice: 'Cet appareil',
    deviceName: 'Nom de l’appareil',
    deviceNameHint: 'L’autre téléphone affiche ce nom lors de l’association.',
    keepAwake: 'Garder l’écran allumé',
    feedback: 'Son ou vibration à chaque point',
    newMatches: 'Nouveaux matchs',
    defaultSport: 'Sport par défaut',
    clockDirection: 'Sens du chrono',
    clockDirectionHint:
      'Pour le sport personnalisé, et pour les sports à échanges avec chrono. Par défaut, le basket décompte et le football compte.',
    yourData: 'Vos données',
    privacy:
      'Les matchs et les photos restent sur cet appareil. Scorelark n’a pas de comptes et ne collecte rien.',
    clearAll: 'Effacer toutes les données',
    clearAllTitle: 'Tout effacer ?',
    clearAllMessage:
      'Tous les matchs, photos, exports, associations et réglages de cet appareil seront supprimés. Cette action est définitive.',
    clearFailed: 'Impossible d’effacer les données. Relancez l’appli et réessayez.',
  },
  storage: {
    writeFailed:
      'Enregistrement impossible. Gardez l’appli ouverte et libérez de l’espace : il reprendra tout seul.',
    newerFormat:
      'Enregistrement impossible. Vos données viennent d’une version plus récente et sont intactes. Mettez l’appli à jour.',
    corrupt: 'Des données endommagées ont été mises de côté. Tout le reste est intact.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Impossible d’afficher cet écran. Vos matchs sont enregistrés.',
  },
};
