export default {
  title: 'Backup & Restore',
  // Labels a count of events, doses, weights and the like.
  records: 'Records',
  create: {
    button: 'Back up now',
    description:
      'One file holds all of it. Keep it in your cloud drive or on a computer, and use it to move to a new phone.',
    failed: 'Couldn’t make the backup. Check that this device has free storage, then try again.',
    // The name of the file, without its extension.
    fileName: 'pet-records-backup-{{date}}',
    heading: 'Back up',
    lastBackup: 'Last backup {{time}}',
    none: 'No backup yet',
    saved: 'Backup saved. Keep a copy somewhere other than this device.',
    // Answers `savedQuestion`.
    savedAnswer: 'Yes, it’s saved',
    savedQuestion: 'Was the file saved? The app can’t see where it went.',
    sendButton: 'Send to another app',
  },
  locations: {
    android:
      'Your records are kept on this phone. Its Google backup, if that is on, includes them while they total under 25 MB, but no photos or documents.',
    heading: 'Where your records are kept',
    ios: 'Your records, photos and documents are kept on this device, and in its iCloud or computer backup if that is on.',
    synced: 'Whatever has synced is also kept in your account.',
    web: 'Your records, photos and documents are kept in this browser. Clearing its site data erases them.',
  },
  omissions: {
    files_one:
      'The file lacks {{count}} photo or document that isn’t on this device. Sign in, go online and try again for a complete one.',
    files_other:
      'The file lacks {{count}} photos or documents that aren’t on this device. Sign in, go online and try again for a complete one.',
    rows_one: '{{count}} record is damaged on this device and won’t be restored.',
    rows_other: '{{count}} records are damaged on this device and won’t be restored.',
    shards:
      'Some records on this device can’t be read, so this backup lacks them. Keep your earlier backups too.',
  },
  restore: {
    button: 'Restore',
    chooseFile: 'Choose backup file',
    createdAt: 'Backed up {{time}}',
    description:
      'Bring back what a backup holds, or add a pet whose record another owner sent you. You’ll see what’s in the file before anything changes.',
    done: 'Backup restored',
    effect:
      'Pets and records that you deleted since this backup come back. Anything you added or changed stays, and a dose that you unmarked stays unmarked.',
    failed:
      'Couldn’t finish restoring. Nothing was lost. Check that this device has free storage, then try again.',
    heading: 'Restore',
    noPets: 'No pets',
    omittedFiles_one:
      '{{count}} photo or document isn’t in this file. If it’s in your account, it downloads once you sign in.',
    omittedFiles_other:
      '{{count}} photos or documents aren’t in this file. Those in your account download once you sign in.',
    petLimit:
      'This file and this device have {{petCount}} pets between them, and the free plan holds {{limit}}. Subscribe to combine them, or restore on a device that has no other pets.',
    petLimitTitle: 'Too many pets to restore',
    seePlans: 'See plans',
    title: 'Restore this backup?',
  },
  // Restoring the record of one pet, which another owner sent.
  receive: {
    archived: '{{name}} was archived when this was sent, so look in your Archive.',
    button: 'Add to my pets',
    createdAt: 'Shared {{time}}',
    done: '{{name}}’s record was added',
    effect: 'Your own pets, lists and settings stay as they are.',
    omittedFiles_one:
      '{{count}} photo or document is missing from this file. Ask the sender for a complete one.',
    omittedFiles_other:
      '{{count}} photos or documents are missing from this file. Ask the sender for a complete one.',
    title: 'Add this pet’s record?',
  },
  share: {
    button: 'Share file',
    contents:
      'The file holds the profile, notes, records, photos and documents, with the names of who gave each dose. It holds nothing about your other pets.',
    costsInDocuments: 'Amounts that are written in notes or documents are always included.',
    failed: 'Couldn’t make the file. Check that this device has free storage, then try again.',
    // The name of the file, without its extension.
    fileName: '{{name}} pet record {{date}}',
    includeCosts: 'Include costs and what was paid back',
    instructions:
      'A new owner adds it to their app under Settings, Backup & Restore. They get a copy: later changes aren’t shared.',
    title: 'Share this pet’s record',
  },
  errors: {
    compression:
      'This ZIP file uses compression that the app can’t read. Unzip it, then zip it again with the standard settings.',
    corruptEntry: 'This backup is damaged. “{{name}}” is corrupted.',
    empty: 'This backup is damaged. The file is empty.',
    // `cause` is a whole sentence.
    invalidDocument: 'This backup is damaged. {{cause}}',
    invalidEncoding: 'This backup is damaged. “{{name}}” isn’t UTF-8 text.',
    // `extension` is “jpg” or “pdf”.
    invalidFile: 'This backup is damaged. “{{name}}” isn’t a .{{extension}} file.',
    invalidJson: 'This backup is damaged. “{{name}}” isn’t valid JSON. {{cause}}',
    invalidRow: 'This backup is damaged. Row {{rowNumber}} of “{{table}}” is invalid. {{cause}}',
    missingDocument: 'This isn’t a Pet Record Manager backup. It has no “{{name}}”.',
    missingEntry: 'This backup is damaged. “{{name}}” is missing.',
    newerVersion: 'A newer version of the app made this backup. Update the app to restore it.',
    notZip:
      'This isn’t a Pet Record Manager backup. Choose the .zip file. If it was unzipped, zip its folder again.',
    otherApp: 'This isn’t a Pet Record Manager backup. Another app made it.',
    password: 'This ZIP file has a password. Unzip it, then zip it again without one.',
    severalBackups: 'This ZIP file holds several backups. Zip one of them on its own.',
    truncated:
      'This backup is damaged. The end of the file is missing or unreadable. Copy or download it again.',
    unknownTable: 'This backup is damaged. There is no table named “{{table}}”.',
    unreadable: 'Couldn’t read this file. Copy it to this device, then choose it again.',
  },
  // Why a row is invalid.
  rowFaults: {
    duplicateId: 'An earlier row has the same id.',
    missingPet: 'Its pet isn’t in the backup.',
  },
  limits: {
    documentBytes: 'This backup is too large. The limit is 200 MB of records.',
    entryCount: 'This backup is too large. The limit is 50,000 files.',
    fileBytes: 'This backup is too large. The limit is 32 MB in one photo or document.',
    fileCount: 'This backup is too large. The limit is 20,000 photos and documents.',
    outlineLength: 'This backup is too large. The limit is 4 MB of text outside its records.',
    rowLength: 'This backup is too large. The limit is 500 kB in one record.',
    rowContainerCount: 'This backup is too large. The limit is 20 lists or objects in one record.',
    unpackedBytes: 'This backup is too large. The limit is 16 GB when unpacked.',
  },
  progress: {
    downloading: 'Downloading photos and documents',
    writing: 'Making the file',
    checking: 'Checking the backup',
    restoringFiles: 'Restoring photos and documents',
    comparing: 'Comparing records',
    restoringRecords: 'Restoring records',
  },
} as const;
