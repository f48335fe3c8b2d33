export default {
  screen: {
    title: 'Reports',
    emptyTitle: 'No reports yet',
    emptyMessage: 'Add a pet, then print or share its records for a vet or a sitter.',
    addPet: 'Add pet',
    preview: 'Preview report',
    allCostsHint: 'Totals by type and by pet',
  },
  // `label` is on a tile of half the screen's width, `hint` is below the tiles, and `title` is
  // printed at the top of the report. A sitter looks after the pets while their owner is away.
  sections: {
    vetSummary: {
      label: 'Vet summary',
      title: 'Vet summary',
      hint: 'Treatments, readings, vaccinations, weight and recent history.',
    },
    sitterSheet: {
      label: 'Sitter sheet',
      title: 'Sitter sheet',
      hint: 'Care instructions and a checkbox for each dose.',
    },
    vaccinationRecord: {
      label: 'Vaccinations',
      title: 'Vaccination record',
      hint: 'Each vaccine with its dates, to hand to a kennel.',
    },
    observations: {
      label: 'Observations',
      title: 'Observations report',
      hint: 'Readings, symptoms and seizures, with the treatment changes marked.',
    },
    events: {
      label: 'Events',
      title: 'Events report',
      hint: 'Every event, with its details and cost.',
    },
    appointments: {
      label: 'Appointments',
      title: 'Appointments report',
      hint: 'Every appointment, with its location and cost.',
    },
    health: {
      label: 'Health',
      title: 'Health report',
      hint: 'Every health entry, and how many doses were given at each amount.',
    },
    training: {
      label: 'Training',
      title: 'Training report',
      hint: 'Ratings, scores and comments.',
    },
    weights: {
      label: 'Weights',
      title: 'Weights report',
      hint: 'The chart, and every weight with its change.',
    },
    costs: { label: 'Costs', title: 'Costs report', hint: 'Totals by type, and every cost.' },
  },
  form: {
    section: 'Report',
    archivedPet: '{{name}} (archived)',
    allTypes: 'All types',
    period: 'Dates',
    // The fourth of four short choices, after "All time", "12 months" and "This year".
    customPeriod: 'Custom',
    startDate: 'First day',
    endDate: 'Last day',
    listDoses: 'List every dose',
    language: 'Report language',
    languageHint: 'What you typed yourself isn’t translated.',
    invalidDate: 'Choose a valid date between 1800 and 2199.',
    endBeforeStart: 'Choose a date on or after the first day.',
    sitterLimit_one: 'A sitter sheet covers up to {{count}} day.',
    sitterLimit_other: 'A sitter sheet covers up to {{count}} days.',
  },
  preview: {
    title: 'Print preview',
    options: 'Report options',
    update: 'Update preview',
    creating: 'Making the report…',
    preparing: 'Preparing the pages…',
    failedTitle: 'Couldn’t make this report',
    failed: 'Try again, or choose fewer dates in the report options.',
    languageFailed: 'Couldn’t load this language. Check your connection, then try again.',
    // Buttons.
    print: 'Print',
    sharePdf: 'Share PDF',
    savePdf: 'Save PDF',
    sharePage: 'Share page {{number}} as an image',
    // "Save as PDF" is the name of a choice in the browser's print dialog.
    savePdfHint: 'Choose “Save as PDF” as the printer.',
    // A file name. `name` is that of the report.
    imageName: '{{name}} page {{number}}',
    errors: {
      print: 'Couldn’t print this report. Try again.',
      pdf: 'Couldn’t make the PDF. Check that this device has free storage, then try again.',
      image: 'Couldn’t make the image. Try again.',
    },
  },
  // Everything below is printed, for a vet, a sitter or a kennel.
  page: {
    number: 'Page {{number}} of {{total}}',
    created: 'Created {{date}}',
    continued: '{{heading}} (continued)',
    // A table that lists only the newest of its rows.
    truncated: '{{heading}} (latest {{number}} of {{total}})',
    emptyHeading: 'Nothing recorded',
    empty: 'There are no records for these dates.',
  },
  dates: {
    range: '{{start}} – {{end}}',
    from: 'From {{date}}',
    since: 'Since {{date}}',
    until: 'Until {{date}}',
    asOf: 'As of {{date}}',
  },
  identity: {
    born: 'Born',
    bornEstimated: 'Born (estimated)',
    microchip: 'Microchip',
    weight: 'Latest weight',
    weightOnDate: '{{weight}} on {{date}}',
  },
  // Headers of narrow table columns.
  columns: {
    start: 'Start',
    dates: 'Dates',
    treatment: 'Treatment',
    // How much of a medicine, and how often.
    schedule: 'Amount and schedule',
    doses: 'Doses',
    lastGiven: 'Last given',
    nextDue: 'Next due',
    due: 'Due',
    status: 'Status',
    statusAndNotes: 'Status and notes',
    vaccine: 'Vaccine',
    // Of a training session.
    result: 'Result',
    // Since the previous weight.
    change: 'Change',
    // A type's part of all costs, drawn as a bar.
    share: 'Share',
    // What a cost was for.
    purpose: 'For',
    duration: 'Duration',
    // Above "9 h after Insulin".
    afterDose: 'Time since a dose',
  },
  treatments: {
    // "Medication: Insulin"
    name: '{{type}}: {{details}}',
    current: 'Current treatments',
    // One row for each amount or schedule that a treatment has had.
    history: 'Treatment history',
    // `plan` is an amount and a schedule, or "Paused".
    earlier: 'Before ({{dates}}): {{plan}}',
    planned: 'Planned ({{dates}}): {{plan}}',
    firstStarted: 'First started {{date}}',
    notRecorded: 'Not recorded',
    dateWithoutTime: '{{date}} (time not recorded)',
    // `count` doses were due.
    adherence: {
      days_one: '{{givenCount}} of {{count}} dose given in the last 14 days',
      days_other: '{{givenCount}} of {{count}} doses given in the last 14 days',
      months_one: '{{givenCount}} of {{count}} dose given in the last 12 months',
      months_other: '{{givenCount}} of {{count}} doses given in the last 12 months',
    },
    // Of a medicine that is given as needed.
    recentUse_one: '{{count}} dose given in the last 14 days',
    recentUse_other: '{{count}} doses given in the last 14 days',
    // Doses given in addition to the schedule.
    extra_one: '{{count}} extra dose',
    extra_other: '{{count}} extra doses',
    // Counts doses.
    otherAmount_one: '{{count}} with a different amount',
    otherAmount_other: '{{count}} with a different amount',
    // The dates that a count of doses covers.
    counted: 'Counted: {{dates}}',
  },
  health: {
    entries: 'Health entries',
    doses: 'Dose history',
    totalHeading: 'Total health costs',
    // Both are amounts of money.
    total: '{{total}}, of which {{doseTotal}} was entered with doses',
  },
  vet: {
    surgeries: 'Surgeries',
    vaccinationVisits: 'Vaccination appointments',
    history: 'Recent history',
    observations: 'Recent observations',
    doseNotes: 'Skipped doses and dose notes',
    events: 'Recent events',
    // `dose` is a medicine and its amount.
    doseOutcome: { done: '{{dose}}: given', skipped: '{{dose}}: skipped' },
  },
  // `type` is, for example, "Glucose" or "Seizure". These state figures, and never judge them.
  trends: {
    withUnit: '{{type}} ({{unit}})',
    counts: { week: '{{type}}: number per week', month: '{{type}}: number per month' },
    comparison: '{{type}}: before and after treatment changes',
    summary: '{{type}}: summary',
    list: '{{type}}: all records',
    // Column headers. Each row is the time from one treatment change to the next.
    change: 'After this change',
    readingCount: 'Readings',
    dayCount: 'Days',
    count: 'Number',
    rate: 'Per 30 days',
    // Names the first row, which is the time before the treatment changes in the rows below it.
    beforeChanges: 'Before the changes below',
  },
  sitter: {
    pets: 'Pets on this sheet',
    petTreatments: 'Treatments on these dates',
    // `name` is a pet's.
    doses: 'Doses for {{name}}, {{dates}}',
    noDoses: 'No doses are scheduled on these dates.',
    // `when` is a date and a time.
    overdue: 'Overdue when this sheet was made ({{when}})',
    overdueHint: 'Ask the owner whether anything here is still to be given.',
    // Keep the ✕, which marks these doses in the table above.
    skipped: '✕ Skipped: do not give',
    asNeeded: 'Only when needed',
    // The header of an empty column that the sitter fills in by hand.
    givenAt: 'Given (date and time)',
    lastGiven: 'Last given: {{when}}',
    unscheduled: 'Treatments with no set times',
    paused: 'Paused: do not give',
    appointments: 'Appointments for {{name}}',
  },
  vaccinations: {
    earlierDates: 'Earlier: {{dates}}',
    // `titles` are those of certificates that are stored in the app.
    documents: 'Documents: {{titles}}',
    empty: 'No vaccinations are recorded.',
    sourceHeading: 'About this record',
    source: 'It is kept by the pet’s owner, and doesn’t replace a certificate signed by a vet.',
  },
  training: { rating: '{{rating}} of 5 stars' },
  weights: {
    chart: 'Weight over time',
    changes: 'Treatment changes since the previous weight',
  },
  costs: { byType: 'Costs by type', all: 'All costs' },
} as const;
