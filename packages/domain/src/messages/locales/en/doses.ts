export default {
  // Labels of controls for screen readers. `dose` names the medicine, the pet and the time.
  markDone: 'Done: {{dose}}',
  addDetails: 'Skip or add details: {{dose}}',
  changeDetails: 'Change: {{dose}}',
  // `city` names the time zone of `time`.
  timeInZone: '{{time}} ({{city}} time)',
  // `lastGiven` is "Last given 1 h ago by Sam".
  soonAfterLast: 'Check before giving\n{{lastGiven}}',
  markedTwice: 'Marked as given more than once',
  extra: 'Extra dose',
  changed: 'This dose has been changed or removed. Nothing was marked.',
  notSaved: 'Not saved. Check the time.',
  sheet: {
    status: 'Status',
    dateGiven: 'Date given',
    timeGiven: 'Time given',
    timeNotRecorded: 'Time not recorded',
    amount: 'Amount',
    note: 'Note',
    save: 'Save dose',
    unmark: 'Unmark',
    otherMarks: 'Also marked',
    removeMark: 'Remove: {{statement}}',
  },
  warning: {
    title: {
      alreadyDone: 'This dose is already marked as given',
      tooSoon: 'Another dose was given recently',
      tooEarly: 'This dose isn’t due yet',
    },
    // `dose` names the medicine and the pet, and `statement` is "Done at 8:04 AM by Sam".
    alreadyDone: '{{dose}}: {{statement}}.',
    tooSoon: '{{dose}}: the dose before was only {{duration}} earlier ({{statement}}).',
    tooEarly: '{{dose}}: that is {{duration}} before it is due.',
    confirm: 'Record as given',
  },
  overtaken: {
    title: 'Were these doses given?',
    message: 'A later dose has come due since. They are saved as given, without a time.',
  },
  restart: {
    title: 'Move the next dose?',
    message:
      'This dose was given on a different day than planned. Counting from the day you gave it keeps the usual gap between doses.',
    move: 'Move to {{date}}',
    keep: 'Keep {{date}}',
  },
  toast: {
    // `statement` is "Done at 8:04 AM" or "Skipped".
    marked: '{{dose}} for {{pet}}: {{statement}}',
    done_one: '{{count}} dose marked as given',
    done_other: '{{count}} doses marked as given',
    doneAt_one: '{{count}} dose marked as given at {{time}}',
    doneAt_other: '{{count}} doses marked as given at {{time}}',
    skipped_one: '{{count}} dose skipped',
    skipped_other: '{{count}} doses skipped',
    corrected: 'Dose changed',
    unmarked: 'Mark removed',
  },
} as const;
