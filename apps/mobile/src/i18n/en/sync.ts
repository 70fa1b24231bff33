export const signIn = {
  apple: 'Sign in with Apple',
  google: 'Sign in with Google',
  cancelled:
    'Sign-in is needed for cloud sync. You can try again, or keep your journal on this device.',
  failed: 'Signing in did not work: {{cause}}',
  needsPhone: 'Sync needs the phone app.\nHere, your journal stays in this browser.',
  signOut: 'Sign out',
  stopSyncing: 'Sign out and stop syncing',
  signOutTitle: 'Sign out?',
  signOutText:
    'Your journal stays on this device, and what has been synced stays in {{cloud}}. You can sign in again at any time.',
};

export const sync = {
  title: 'Sync',
  clouds: { apple: 'iCloud', google: 'Google Drive' },
  states: {
    off: 'Sync off',
    on: 'Sync on',
    syncing: 'Syncing',
    paused: 'Sync paused',
    error: 'Sync error',
    otherAccount: 'Sync with a different account?',
  },
  offDetail: 'Your journal is only on this device. Sign in to sync it through your own {{cloud}}.',
  onDetail: 'Through your own {{cloud}}.\nLast synced {{time}}.',
  syncingDetail: 'Through your own {{cloud}}. You can keep writing.',
  otherAccountDetail:
    'This journal was last synced with another account. If you go on, it is uploaded to this {{cloud}} account and merged with any journal there. Nothing has been sent yet.',
  acceptAccount: 'Sync with this account',
  declineAccount: 'Keep sync off',
  now: 'Sync now',
  reasons: {
    offline: 'You are offline. Your entries are kept on this device, and will sync later.',
    unreachable:
      '{{cloud}} cannot be reached. Your entries are kept on this device, and will sync later.',
    iCloudOff: 'iCloud Drive is off for this app. You can turn it on in system settings.',
    full: 'Your {{cloud}} storage is full. Your entries are kept on this device until there is room.',
    signInAgain: '{{cloud}} needs you to sign in again.',
    denied: '{{cloud}} refused. Your entries are kept on this device.',
    newerFile:
      'Another device has a newer version of the app. Update this one to receive its changes.',
    damagedFile:
      'A file in {{cloud}} is damaged or incomplete. Nothing was taken from it, and it will be tried again.',
    device: 'Something went wrong on this device.',
  },
};
