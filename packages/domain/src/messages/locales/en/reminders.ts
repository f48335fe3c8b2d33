export default {
  title: 'Reminders',
  openAppNotice: 'In a browser, reminders arrive only while the app is open.',
  requestFailed: 'That didn’t work. Check this app’s notifications in your settings.',
  // When a reminder is sent, relative to the appointment or the dose.
  offset: {
    none: 'None',
    atTime: 'At time',
    minutes_one: '{{count}} minute before',
    minutes_other: '{{count}} minutes before',
    hours_one: '{{count}} hour before',
    hours_other: '{{count}} hours before',
    days_one: '{{count}} day before',
    days_other: '{{count}} days before',
    weeks_one: '{{count}} week before',
    weeks_other: '{{count}} weeks before',
  },
  notification: {
    // "Miso: Insulin · 3 units"
    title: '{{pets}}: {{subject}}',
    // `names` lists the medicines.
    sharedTitle_one: '{{count}} dose: {{names}}',
    sharedTitle_other: '{{count}} doses: {{names}}',
    // `day` is "Today", "Tomorrow" or a date.
    dayAtTime: '{{day}} at {{time}}',
    // Sent half an hour after a dose was due, if nobody has said whether it was given.
    followUp: 'Still not marked',
    // Warns that the previous dose was recent. `lastGiven` is "Last given 1 h ago by Sam".
    tooSoon: 'Check before giving. {{lastGiven}}',
    tooSoonAt: 'Check before giving. {{lastGiven}}, at {{time}}',
    // About the stock of a medicine. `when` is "in 7 days" or "tomorrow".
    runOut: 'Your supply runs out {{when}} ({{date}}).',
    capacityTitle: 'Your pets have more coming up',
    capacityBody: 'Open the app to see what’s due and keep your reminders coming.',
    testTitle: 'Reminders are working',
    testBody: 'This is how your pets’ reminders will look.',
  },
  // Shown in Android's notification settings.
  channelDescription: 'Appointments, medication and other care that is due',
  // A notification's buttons, three in one row. `done` records that the dose was given.
  action: { done: 'Done', skipped: 'Skip', snooze: 'Snooze' },
  // Shown after one of those buttons has opened the app.
  response: {
    snoozed_one: 'You’ll be reminded again in {{count}} minute',
    snoozed_other: 'You’ll be reminded again in {{count}} minutes',
    notSnoozed: 'Not snoozed: this is no longer due',
    // `state` is "Skipped" or "Done at 8:04 AM by Sam".
    alreadyMarked: 'This dose was already marked: {{state}}',
    removed: 'Not marked: this dose has been moved or removed',
    changed: 'Not marked yet: this dose has changed since the reminder. Check what was given.',
    interrupted: 'Not marked yet. The app was interrupted, so check this dose.',
  },
  // The screen that a dose's notification opens.
  doses: {
    title: 'Reminder',
    emptyTitle: 'This dose is no longer scheduled',
    emptyMessage: 'Its treatment was changed or removed after the reminder was sent.',
    openUpcoming: 'See everything that’s due',
  },
  inApp: { title_one: 'Reminder', title_other: 'Reminders', close: 'OK' },
  // “Alarms & reminders” and “Pause app activity if unused” are the names of Android settings.
  prompt: {
    title: 'Get reminders on time',
    message:
      'Android can hold a reminder back for up to an hour. To prevent that, allow “Alarms & reminders” on the next screen.',
    confirm: 'Continue',
  },
  problem: {
    prompt: 'Reminders can’t reach you until you allow notifications.',
    denied: 'Notifications are off, so reminders can’t reach you.',
    blocked:
      'Notifications are blocked. To get reminders, allow them in your browser’s site settings.',
    failed: 'Some reminders couldn’t be scheduled.',
    inexact: 'Reminders can be up to an hour late until you allow “Alarms & reminders”.',
    late: 'A reminder arrived late. Check that “Alarms & reminders” is allowed.',
    hibernation:
      'One of your reminders is months away, and Android cancels the reminders of an app that isn’t used. To keep it, turn off “Pause app activity if unused”.',
  },
  // The button under each problem.
  remedy: {
    prompt: 'Allow notifications',
    denied: 'Open settings',
    blocked: 'Check again',
    failed: 'Try again',
    inexact: 'Allow exact times',
    late: 'Check the setting',
    hibernation: 'Open app settings',
  },
  status: {
    notifications: 'Notifications',
    permission: {
      granted: 'Allowed',
      prompt: 'Not allowed yet',
      denied: 'Off',
      unsupported: 'Inside the app',
    },
    setting: { exactAlarms: 'Exact times', hibernation: 'Reminders months away' },
    settingHint: {
      exactAlarms: 'Need “Alarms & reminders” to be allowed. The app can’t see whether it is.',
      hibernation:
        'Need “Pause app activity if unused” to be off. The app can’t see whether it is.',
    },
    // Followed by the number of reminders.
    scheduled: 'Scheduled',
    // Followed by the date through which every reminder is scheduled.
    upTo: 'Up to',
    truncated:
      'Later reminders are added each time you open the app. You’ll get a notification if they run out.',
    empty: 'Choose a reminder in an appointment or a health entry, and it appears here.',
    sendTest: 'Send a test notification',
    testSent: 'Test notification sent',
    testNotSent: 'Not sent. Allow notifications first.',
    next: 'Next reminders',
    snoozed: 'Snoozed',
  },
  // iOS shows these when it asks for each permission.
  usageDescription: {
    NSCameraUsageDescription: 'Take photos of your pets and of their documents.',
    NSPhotoLibraryUsageDescription: 'Choose photos of your pets and of their documents.',
    NSPhotoLibraryAddUsageDescription: 'Save your pets’ photos and reports to your photo library.',
  },
} as const;
