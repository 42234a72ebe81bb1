export const appText = {
  common: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    delete: 'Delete',
    dismiss: 'OK',
    tryAgain: 'Try again',
    openSettings: 'Open settings',
    openSettingsFailed: 'Open your phone’s settings and choose Scorelark.',
    backToHome: 'Back to Home',
    backToMatch: 'Back to the match',
    today: 'Today',
    yesterday: 'Yesterday',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your matches are saved.',
  },
};
