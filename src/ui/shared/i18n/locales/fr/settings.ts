export const settingsText = {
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
};
