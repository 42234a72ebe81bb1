export const linkText = {
  linkStatus: {
    waiting: 'En attente',
    verifying: 'Vérification',
    connected: 'Connecté',
    reconnecting: 'Reconnexion',
    lost: 'Liaison perdue',
    notPaired: 'Non associé',
    tapToPair: 'Associer',
    pairAgain: 'Réassocier',
    unacknowledged: 'Non affiché',
  },
  network: {
    deniedTitle: 'Accès au réseau local désactivé',
    deniedMessage:
      'Scorelark en a besoin pour trouver l’autre téléphone. Autorisez-le dans les réglages. Le mode à un seul appareil fonctionne sans.',
    noWifiTitle: 'Pas de Wi-Fi',
    noWifiMessage:
      'Connectez les deux téléphones au même Wi-Fi, ou activez le partage de connexion de l’un et rejoignez-le avec l’autre.',
    lockedTitle: 'Association bloquée',
    lockedMessage: 'Trop d’essais. Réessayez dans {{seconds}} s.',
  },
  display: {
    instructions:
      'Sur l’autre téléphone, touchez Servir de télécommande, commencez un match et choisissez',
    passcode: 'Code',
    addressHint: 'Absent de la liste ? Saisissez cette adresse :',
    newCode: 'Nouveau code',
    waitingForMatch: 'En attente du match',
    waitingForMatchHint: 'Commencez ou reprenez un match sur {{name}}.',
    controlledBy: 'Piloté par {{name}}',
    address: 'Adresse de cet écran :',
    controllerAsleep: '{{name}} est en veille',
    holdHint: 'Maintenez le point 2 secondes pour un nouveau code, ou pour quitter.',
    options: 'Nouveau code ou quitter',
    optionsTitle: 'Cet écran',
    endsPairing: 'Chacun de ces choix met fin à l’association avec {{name}}.',
    keepsMatch:
      'Un nouveau code laisse le match affiché, pour le continuer sur un autre téléphone. Quitter l’enregistre dans l’historique.',
    leave: 'Quitter',
  },
  pair: {
    title: 'Associer un écran',
    onThisNetwork: 'Sur ce réseau',
    searching: 'Recherche des écrans…',
    noneFoundMessage:
      'Sur l’autre téléphone, touchez Servir d’écran. Il faut le même Wi-Fi. Certains réseaux masquent les écrans : saisissez l’adresse affichée.',
    ownDisplay: 'Votre écran',
    inUse: 'Occupé',
    otherVersion: 'Autre version',
    enterAddress: 'Saisir une adresse',
    address: 'Adresse de l’écran',
    addressError: 'Saisissez l’adresse affichée sur l’écran, par exemple 192.168.1.24.',
    passcode: 'Code',
    passcodeOn: 'Code affiché sur {{name}}',
    chooseDisplay: 'Choisissez un écran, ou saisissez son adresse.',
    wrongCode: 'Code incorrect',
    triesLeft_one: '{{count}} essai restant',
    triesLeft_other: '{{count}} essais restants',
    failures: {
      notFound: {
        title: 'Écran introuvable',
        message:
          'Vérifiez qu’il affiche son code et utilise le même Wi-Fi. Si ce réseau isole les appareils, activez le partage de connexion de l’un et rejoignez-le avec l’autre.',
      },
      busy: {
        title: 'Cet écran est occupé',
        message:
          'Pour le reprendre, maintenez son point de connexion 2 secondes et choisissez Nouveau code.',
      },
      version: {
        title: 'Cet écran a une autre version',
        message: 'Mettez Scorelark à jour sur les deux téléphones.',
      },
    },
    pairWith: 'Associer à {{name}}',
    pairAnother: 'C’est un autre écran : saisir son code',
    connectingTo: 'Connexion à {{name}}…',
    pairedWith: 'Associé à {{name}}',
    pairLater: 'Commencer, associer plus tard',
    pairedMessage: 'Vos matchs s’affichent sur cet écran jusqu’à la dissociation.',
    redialMessage:
      'Continuez à marquer. L’écran se mettra à jour dès que les deux téléphones seront sur le même Wi-Fi. Sinon, touchez le point sur l’écran et saisissez son adresse ci-dessous.',
    revokedMessage:
      'L’écran a mis fin à cette association. Saisissez son nouveau code ci-dessous. Votre match est conservé.',
    unpair: 'Dissocier',
    unpairTitle: 'Se dissocier de {{name}} ?',
    unpairMessage: 'Vous gardez le match. L’écran affichera de nouveau un code.',
    unpairOfflineMessage:
      'Vous gardez le match. L’écran est injoignable et garde son dernier score. Pour le libérer, maintenez son point 2 secondes et choisissez Nouveau code.',
  },
  handover: {
    lostHint:
      'Plus de télécommande ? Maintenez le point pour marquer ici, ou continuer sur un autre téléphone.',
    scoreHere: 'Marquer sur cet appareil',
    instructions:
      'Sur l’autre téléphone, touchez Servir de télécommande, puis Continuer un match, et choisissez {{name}}',
    offerTitle: 'Continuer ce match ?',
    lastChange: 'modifié à {{time}}',
    continueMatch: 'Continuer le match',
    startNew: 'Commencer un autre match',
    noMatchTitle: 'Aucun match à continuer',
    noMatchMessage: 'Cet écran n’a aucun match d’un autre téléphone.',
    approvalTitle: 'Confirmez sur l’écran',
    approvalMessage: 'Sur l’écran, touchez « {{button}} ».',
    handOverTo: 'Passer la main à {{name}}',
    waitingForApproval: 'En attente de l’écran…',
    receiving: 'Réception du match…',
    restored: 'Restauré depuis l’écran',
    divergedTitle: 'Les scores diffèrent',
    divergedMessage: 'Lequel est le bon ? L’autre reste dans l’historique.',
    keepCopy: { own: 'Garder le score du téléphone', display: 'Garder le score de l’écran' },
  },
};
