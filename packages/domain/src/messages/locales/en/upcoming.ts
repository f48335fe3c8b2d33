export default {
  title: 'Upcoming',
  exportCalendar: 'Export to a calendar',
  sections: { overdue: 'Overdue', today: 'Today', tomorrow: 'Tomorrow', later: 'Later' },
  // Follows a name on a pet's card: "Flea treatment overdue".
  overdueAfterTitle: 'overdue',
  moreOverdueAfterTitle_one: 'and {{count}} more overdue',
  moreOverdueAfterTitle_other: 'and {{count}} more overdue',
  empty: {
    title: 'Nothing due in the next 30 days',
    message: 'Add an appointment or a health entry to a pet, and it shows up here.',
    action: 'Go to your pets',
  },
  nothingLeftToday: 'Nothing more today',
  // Today's doses that were given or skipped. Pressing it shows them.
  doneCount: '{{number}} done',
  skippedCount: '{{number}} skipped',
  dailyDoses_one: '{{count}} daily dose',
  dailyDoses_other: '{{count}} daily doses',
  // How many of the pets have had a dose that all of them are due.
  groupProgress: '{{done}} of {{total}} done',
  // `pets` are the names of those that had their last dose only shortly before.
  groupTooSoon: 'Check before giving. Recently given to {{pets}}',
  // For screen readers: the control that lists a shared dose pet by pet.
  eachPet: 'Each pet: {{dose}}',
  reminderSet: 'Reminder set',
  // The supply of the medicine `name` is used up.
  runsOut: '{{name}} runs out',
  refill: 'Refill',
  review: {
    summary_one: '{{count}} earlier dose not marked',
    summary_other: '{{count}} earlier doses not marked',
    open: 'Review',
    title: 'Doses not marked',
    explanation: 'Choose the doses that you are sure about. Given doses are saved without a time.',
    selectAll: 'All doses',
    markGiven: 'Mark as given',
    markSkipped: 'Mark as skipped',
  },
  zone: {
    // Each city names a time zone.
    title: 'Switch to {{newCity}} time?',
    explanation:
      'Your pets’ schedules run on {{city}} time. If you switch, doses and appointments keep their clock times and follow {{newCity}} time, on all your devices.',
    gap: '{{city}} time: next dose {{duration}} after the last',
    move: 'Switch to {{city}} time',
    stay: 'Keep {{city}} time',
    notice: 'Times are in {{city}} time, where it is now {{time}}.',
    change: 'Change',
  },
} as const;
