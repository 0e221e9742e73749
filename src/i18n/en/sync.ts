export const sync = {
  title: 'Sync',
  account: 'Account',
  syncNow: 'Sync now',
  retry: 'Retry',
  signInAgain: 'Sign in again',
  lastSync: 'Last sync',
  neverSynced: 'Not yet',
  pendingChanges: 'Changes waiting',
  exportFirst: 'Export first',
  lastWriteWins:
    'If you edit the same entry on two phones before they sync, the later edit is kept.',
  introduction: {
    title: 'One journal, every phone',
    message: 'Sign in to keep a copy in the cloud and pick up where you left off on another phone.',
    note: 'Sync is optional.\nEverything works without it.',
  },
  state: {
    signedOut: 'Off · your journal stays on this phone',
    off: 'Sync is off',
    syncing: 'Syncing',
    failed: 'Not synced',
    pending: 'Waiting to sync',
    synced: 'Up to date',
  },
  switch: {
    label: 'Sync this phone',
    on: 'Changes sync automatically.',
    off: 'Nothing leaves this phone.',
  },
  progress: {
    push: 'Uploading: {{sentCount, number}} of {{totalCount, number}}',
    pull: 'Downloading: {{receivedCount, number}} so far',
  },
  failure: {
    unreachable: 'Can’t reach the server. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
    rateLimited: 'Too many attempts. Try again in {{duration}}.',
    server: 'The server has a problem. Try again later.',
    storage: 'Could not save on this phone. Check your free storage and try again.',
    signInRequired: 'Your sign-in has expired. Your journal is still on this phone.',
    rejectedChanges: 'The server did not accept some entries. They are only on this phone.',
    invalidEmail: 'No code can be sent to this address. Check its spelling.',
    invalidCode: 'This code is wrong or has expired. Check it, or send a new one.',
    mailUnavailable: 'The email could not be sent. Try again in a moment.',
  },
  signIn: {
    title: 'Sign in',
    done: 'Signed in. Sync is on.',
    email: {
      heading: 'No password needed',
      message: 'We email you a six-digit code. Your first sign-in creates your account.',
      label: 'Email address',
      privacy:
        'The server keeps your address and a copy of your journal, only for sync. You can delete both at any time.',
      submit: 'Send code',
    },
    code: {
      heading: 'Check your email',
      message: 'We sent a code to {{email}}. It works for 10 minutes.',
      label: 'Six-digit code',
      resendIn: 'You can ask for a new code in {{seconds}} s',
      resend: 'Send a new code',
      changeEmail: 'Use another address',
    },
  },
  choice: {
    firstSignIn: {
      heading: 'This phone has a journal',
      message_one: 'What should happen to its {{count, number}} entry?',
      message_other: 'What should happen to its {{count, number}} entries?',
    },
    otherAccount: {
      heading: 'This is a different account',
      message_one:
        'This phone has {{count, number}} entry from another account. Should {{email}} get it?',
      message_other:
        'This phone has {{count, number}} entries from another account. Should {{email}} get them?',
    },
    merge: {
      title: 'Merge',
      description: 'Keep both. This phone’s entries join those in the cloud.',
    },
    keepCloud: {
      title: 'Keep cloud only',
      description: 'Replace this phone’s entries with those in the cloud. You can compare first.',
    },
    submit: 'Continue',
  },
  replace: {
    heading: 'Replace this phone’s journal?',
    message:
      'Entries that are only on this phone will be deleted for good. An export keeps a copy.',
    local: 'On this phone',
    cloud: 'In the cloud',
    emptyCloud: 'The cloud is empty, so your journal would be empty too.',
    confirm: 'Replace',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your journal stays on this phone, and its copy stays in the cloud.',
    pending_one:
      '{{count, number}} change is not in the cloud yet. It will sync when you sign in again.',
    pending_other:
      '{{count, number}} changes are not in the cloud yet. They will sync when you sign in again.',
    done: 'Signed out',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your account and the cloud copy are deleted for good, and sync stops on all your phones. The journal on this phone stays.',
    done: 'Account deleted',
    failed: 'Could not delete the account',
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message: 'Every entry and reminder on this phone is deleted. This cannot be undone.',
    signedInMessage:
      'Every entry and reminder on this phone is deleted, and you are signed out. The cloud copy remains, and comes back when you sign in.',
    pending_one: '{{count, number}} change is not in the cloud yet and would be lost.',
    pending_other: '{{count, number}} changes are not in the cloud yet and would be lost.',
    syncFirst: 'Sync first',
    confirm: 'Delete everything',
    done: 'All data on this phone was deleted',
  },
};
