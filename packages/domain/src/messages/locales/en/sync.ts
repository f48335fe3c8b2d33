export default {
  heading: 'Sync',
  syncNow: 'Sync now',
  summary: {
    signedOut: 'Not signed in',
    sessionExpired: 'Sign in again to sync',
    paymentOverdue: 'Payment overdue',
    off: 'Sync is off',
    syncing: 'Syncing…',
    offline: 'Offline',
    needsAttention: 'Needs attention',
    aboutToSync: 'About to sync',
    upToDate: 'Up to date',
  },
  lastSynced: 'Last synced: {{time}}',
  neverSynced: 'Last synced: never',
  pending: {
    none: 'Waiting to sync: nothing',
    changes_one: 'Waiting to sync: {{count}} change',
    changes_other: 'Waiting to sync: {{count}} changes',
    files_one: 'Waiting to upload: {{count}} file',
    files_other: 'Waiting to upload: {{count}} files',
  },
  progress: {
    pull: 'Receiving changes: {{completed}} so far',
    push: 'Sending changes: {{completed}} of {{total}}',
    upload: 'Uploading files: {{completed}} of {{total}}',
  },
  needsSubscription:
    'Sync needs a subscription. Until then, this device sends no records to your account.',
  seePlans: 'See plans',
  offline: 'You’re offline. Your changes will sync when you’re back online.',
  failure: {
    unreachable:
      'Can’t reach the server. Your changes are safe on this device, and sync will try again.',
    server:
      'The server has a problem. Your changes are safe on this device, and sync will try again.',
    storage: 'Sync couldn’t save to this device. Check that it has free storage.',
    denied:
      'The server turned sync off for this account. Your changes are safe on this device. Check your subscription, then choose Sync now.',
    appOutdated:
      'The server is newer than this app, so some records from other devices may not show. Update this app to get them.',
    serverOutdated:
      'The server is older than this app and would lose part of your records. Your changes stay on this device until the server is updated.',
  },
  rejected: {
    heading: 'Not synced',
    reason: {
      invalidRow: 'The server didn’t accept it.',
      invalidFile: 'The file is damaged or too large.',
      quotaExceeded: 'Your account’s storage for photos and documents is full.',
    },
    // `reason` is a whole sentence.
    withReason: 'The server didn’t accept it. {{reason}}',
    more_one: 'And {{count}} more',
    more_other: 'And {{count}} more',
    hint: 'These stay on this device. Edit one, or choose Sync now, to try again.',
  },
  conflict: {
    heading: 'Changed on two devices',
    notice_one: '{{count}} record was changed on two devices. Both versions are still here.',
    notice_other: '{{count}} records were changed on two devices. Both versions are still here.',
    review: 'Compare versions',
    title: {
      careInstructions: 'The care instructions were changed on two devices',
      medicalAlerts: 'The medical alerts were changed on two devices',
      notes: 'The notes were changed on two devices',
      text: 'This text was changed on two devices',
      vetContact: 'The vet details were changed on two devices',
    },
    savedText: 'Saved version',
    otherText: 'Other version',
    // In place of a saved version that has no text.
    emptyText: '(Empty)',
    keep: 'Keep both',
    // Discards the other version.
    discard: 'Discard other',
    tooLong:
      'Together, the two versions are too long. Copy what you need, then discard the other version.',
  },
  outOfContactSince:
    'Last synced {{time}}. Doses marked on other devices since then are missing here.',
  openDetails: 'Sync details',
  openSubscription: 'Open subscription',
  notice: {
    accountDeleted: 'Your account has been deleted, so this device no longer syncs.',
    connecting: 'Still syncing. Doses marked on other devices may be missing.',
    rejectedChanges: 'Some changes couldn’t sync, so your other devices don’t have them.',
    serverOutdated:
      'The server needs an update. Until then, doses that you mark here won’t show on your other devices.',
    subscriptionEnded:
      'Your subscription has ended, so sync is off. Doses marked on other devices won’t show here.',
    appOutdated:
      'Update this app. Until then, doses and records from your other devices may be out of date here.',
    outOfContact: 'Not synced yet. Doses marked on other devices may be missing.',
    paymentOverdue:
      'Your subscription payment is overdue, so sync is off. Doses marked on other devices won’t show here.',
    sessionExpired:
      'You’ve been signed out, so sync is off. Doses marked on other devices won’t show here.',
  },
  // Above the progress bar while a pet’s or a treatment’s records are erased.
  erasing: 'Deleting records…',
  // On the loading screen, after an app update or an interrupted deletion.
  updatingRecords: 'Updating your records…',
} as const;
