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
  crash: {
    title: 'Un problème est survenu',
    message: 'Impossible d’afficher cet écran. Vos matchs sont enregistrés.',
  },
};
