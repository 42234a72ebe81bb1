export const linkText = {
  linkStatus: {
    waiting: 'Waiting',
    verifying: 'Verifying',
    connected: 'Connected',
    reconnecting: 'Reconnecting',
    lost: 'Lost',
    notPaired: 'Not paired',
    tapToPair: 'Tap to pair',
    pairAgain: 'Pair again',
    unacknowledged: 'Not on the display yet',
  },
  network: {
    deniedTitle: 'Local network access is off',
    deniedMessage:
      'Scorelark needs it to find the other phone. Allow it in settings. Single device works without it.',
    noWifiTitle: 'No Wi-Fi',
    noWifiMessage:
      'Join the same Wi-Fi on both phones, or turn on one phone’s hotspot and join it from the other.',
    lockedTitle: 'Pairing is locked',
    lockedMessage: 'Too many tries. Try again in {{seconds}} s.',
  },
  display: {
    instructions: 'On the other phone, tap Be the controller, start a match and choose',
    passcode: 'Passcode',
    addressHint: 'Not listed? Enter this address:',
    newCode: 'New code',
    waitingForMatch: 'Waiting for the match',
    waitingForMatchHint: 'Start or resume a match on {{name}}.',
    controlledBy: 'Controlled by {{name}}',
    holdHint: 'Hold the dot for 2 seconds for a new code, or to leave.',
    options: 'New code or leave',
    unpairTitle: 'Unpair this display?',
    unpairMessage: '{{name}} keeps the match, but needs a new code to show it here again.',
    leave: 'Leave',
  },
  pair: {
    title: 'Pair with a display',
    onThisNetwork: 'On this network',
    searching: 'Searching for displays…',
    noneFoundMessage:
      'On the other phone, tap Be the display. Both need the same Wi-Fi. Some networks hide displays: enter the address that it shows.',
    inUse: 'In use',
    otherVersion: 'Other version',
    enterAddress: 'Enter an address',
    address: 'Display address',
    addressError: 'Enter the address as the display shows it, such as 192.168.1.24.',
    passcode: 'Passcode',
    passcodeOn: 'Passcode on {{name}}',
    chooseDisplay: 'Choose a display, or enter its address.',
    wrongCode: 'Wrong code',
    triesLeft_one: '{{count}} try left',
    triesLeft_other: '{{count}} tries left',
    failures: {
      notFound: {
        title: 'Display not found',
        message:
          'Check that it shows its passcode and is on the same Wi-Fi. If this network keeps phones apart, turn on one phone’s hotspot and join it from the other.',
      },
      busy: {
        title: 'This display is in use',
        message:
          'To take it over, hold the connection dot on the display for 2 seconds and choose New code.',
      },
      version: {
        title: 'This display has another version',
        message: 'Update Scorelark on both phones.',
      },
    },
    pairWith: 'Pair with {{name}}',
    pairLater: 'Start now, pair later',
    pairedMessage: 'Your matches show on this display until you unpair.',
    redialMessage:
      'Keep scoring. The display catches up by itself when both phones are back on the same Wi-Fi. If it doesn’t, tap the dot on the display and enter its address below.',
    rejectedMessage:
      'The display has ended this pairing. Enter its new code below. Your match is safe.',
    unpair: 'Unpair',
    unpairTitle: 'Unpair from {{name}}?',
    unpairMessage: 'You keep the match. The display goes back to showing a code.',
  },
};
