export default {
  title: 'Account & Sync',
  heading: 'Account',
  signedIn: 'Signed in',
  signIn: {
    // A screen’s title and a button.
    title: 'Sign in',
    introTitle: 'Your pets on every device',
    intro:
      'Your account holds your subscription and keeps your devices in sync. New or returning, just enter your email and we’ll send you a code.',
    email: 'Email',
    sendCode: 'Send code',
    emailRejected: 'We can’t send email to this address. Check its spelling.',
    codeSentTitle: 'Check your email',
    codeSent: 'We sent a {{length}}-digit code to {{email}}. It works for {{minutes}} minutes.',
    code: 'Code',
    wrongCode: 'That code is wrong or has expired. Check it, or send a new one.',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way.',
    useAnotherEmail: 'Use another email',
    retryInMinutes_one: 'Too many tries. Try again in {{count}} minute.',
    retryInMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
    retryInHours_one: 'Too many tries. Try again in {{count}} hour.',
    retryInHours_other: 'Too many tries. Try again in {{count}} hours.',
    unavailable:
      'Can’t sign in right now. Everything still works on this device, so try again later.',
    done: 'Signed in as {{email}}',
    sessionExpired:
      'You’ve been signed out. Your records are still on this device. Sign in again to keep syncing.',
    accountDeleted:
      'This account has been deleted. The records on this device stay here. Photos and documents that it hadn’t downloaded can’t be downloaded any more.',
    staySignedOut: 'Stay signed out',
  },
  // Asked when someone signs in on a device that holds the records of another account.
  change: {
    title: 'This device has another account’s records',
    message: 'They belong to {{ownerEmail}}, and you’re signing in as {{email}}.',
    titleUnknownOwner: 'Are the records on this device yours?',
    messageUnknownOwner:
      'Someone was signed in here before, and you’re signing in as {{email}}. If the records are yours, copy them to your account.',
    messageDeletedOwner:
      'They belong to an account that was deleted, and you’re signing in as {{email}}.',
    remove: 'Use only my account’s records',
    removeSynced: 'The other records are removed from this device. They stay in their own account.',
    removeUnsynced:
      'The other records are removed from this device. Some exist only here, so save a backup first.',
    copy: 'Copy them to my account',
    copyDetail:
      'Every pet, record and file on this device is added to your account. No other account changes.',
    missingFiles_one:
      'That leaves out {{count}} photo or document that this device hasn’t downloaded.',
    missingFiles_other:
      'That leaves out {{count}} photos or documents that this device hasn’t downloaded.',
  },
  removal: {
    title: 'Remove without a backup?',
    unsynced:
      'Some records or files exist only on this device. Without a backup, they are lost for good.',
    needsSubscription:
      'Your account holds these records, but getting them back from it needs a subscription.',
    makeBackup: 'Make a backup',
    confirm: 'Remove anyway',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Sync and unlimited pets are off here until you sign in again. Your account and subscription don’t change.\n\nAnyone who uses this device can see the records that you keep on it. Removing them deletes nothing from your account.',
    missingFiles_one:
      'While signed out, you won’t see {{count}} photo or document that this device hasn’t downloaded.',
    missingFiles_other:
      'While signed out, you won’t see {{count}} photos or documents that this device hasn’t downloaded.',
    keepRecords: 'Sign out and keep records',
    removeRecords: 'Sign out and remove records',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This permanently deletes your account and its copy of your records, photos and documents. Any subscription ends now and won’t renew. Missing files are downloaded first, and you keep only what is on your devices.',
    confirm: 'Delete permanently',
    incompleteTitle: 'Delete without a full copy?',
    unsynced:
      'This device couldn’t sync just now, so it may lack changes that you made on other devices.',
    lostFiles_one:
      '{{count}} photo or document couldn’t be downloaded to this device and would be lost.',
    lostFiles_other:
      '{{count}} photos or documents couldn’t be downloaded to this device and would be lost.',
    confirmIncomplete: 'Delete anyway',
    done: 'Your account is deleted. Your records are still on this device.',
    unconfirmed:
      'The server didn’t confirm that your account is deleted. Check your connection and try again.',
  },
  files: {
    download_one: 'Download {{count}} file',
    download_other: 'Download {{count}} files',
    downloadDetail: 'Keep every photo and document on this device.',
    downloading: 'Downloading files',
    downloaded: 'All photos and documents are on this device.',
    failed_one: '{{count}} file couldn’t be downloaded. Sync your other devices, then try again.',
    failed_other:
      '{{count}} files couldn’t be downloaded. Sync your other devices, then try again.',
  },
  unconfirmedDeletion: {
    message:
      '{{name}} was deleted on this device while it wasn’t syncing, and is still in your account.',
    // Opens the question below.
    review: 'Delete or keep',
    title: 'Delete {{name}} from your account?',
    detail: 'This permanently deletes the pet, with all its records and files, on every device.',
    confirm: 'Delete everywhere',
    keep: 'Keep {{name}}',
  },
} as const;
