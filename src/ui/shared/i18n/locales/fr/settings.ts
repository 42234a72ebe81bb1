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
    version: 'Scorelark version {{version}}',
    clearAll: 'Effacer toutes les données',
    clearAllTitle: 'Tout effacer ?',
    clearAllMessage:
      'Tous les matchs, photos, exports, associations et réglages de cet appareil seront supprimés. Cette action est définitive.',
    clearFailed: 'Impossible d’effacer les données. Relancez l’appli et réessayez.',
  },
  privacy: {
    title: 'Confidentialité',
    summary:
      'Scorelark ne collecte rien et n’envoie rien sur Internet. Les matchs et les réglages suivent la sauvegarde de votre téléphone, mais pas les photos ni les associations.',
    collection: {
      title: 'Aucune collecte',
      text: 'Scorelark n’a ni comptes, ni publicité, ni mesure d’audience, et n’envoie rien sur Internet. Un fichier ne quitte l’appli que si vous l’exportez.',
    },
    display: {
      title: 'Sur un écran associé',
      text: 'Le match et ses photos sont envoyés à votre écran, chiffrés, par le réseau local. L’écran en garde une copie, qui peut rester dans son historique.',
    },
    backup: {
      title: 'Dans la sauvegarde du téléphone',
      text: 'Les matchs et les réglages suivent la sauvegarde de votre téléphone (iCloud ou Google) et le transfert vers un nouveau téléphone. Effacer toutes les données n’efface pas une sauvegarde déjà faite.',
    },
    deviceOnly: {
      title: 'Jamais sauvegardés en ligne',
      text: 'Les photos, les associations et la copie du match qu’un écran affiche. Après une restauration, les équipes montrent leurs initiales et l’association est à refaire.',
    },
  },
};
