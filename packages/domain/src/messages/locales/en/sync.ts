export default {
  conflict: {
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
  notice: {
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
