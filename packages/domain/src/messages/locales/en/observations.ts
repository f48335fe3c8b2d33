export default {
  add: 'Add observation',
  addReading: 'Add reading',
  emptyMessage: 'Add readings, symptoms or seizures to see how they change with treatment.',
  emptyPeriod: 'Nothing recorded in this period. Choose a longer one.',
  // When something was last observed. `when` is, for example, "2 h ago" or "23 days ago".
  lastTime: 'Last: {{when}}',
  period: 'Period',
  periods: { day: 'Day', month: 'Month', year: 'Year', all: 'All' },
  pager: { previousDate: 'Previous day with records', nextDate: 'Next day with records' },
  statistics: {
    min: 'Lowest',
    mean: 'Average',
    max: 'Highest',
    // How many times something, such as a seizure, was recorded.
    count: 'Total',
    maxCount: { week: 'Most in a week', month: 'Most in a month' },
    // The longest duration.
    longest: 'Longest',
  },
  editor: {
    value: 'Value',
    unit: 'Unit',
    // The two parts of a duration.
    minutes: 'Minutes',
    seconds: 'Seconds',
    addValue: 'Add a value',
    addDuration: 'Add a duration',
    durationTooLong: 'Enter a duration of up to 7 days.',
    futureTime: 'Choose a time that isn’t in the future.',
    valueRequired: 'Enter a number, or say in the notes why there is none.',
  },
  // A stopwatch, for example for a seizure.
  timer: {
    start: 'Start timer',
    startSeizure: 'Time a seizure',
    stop: 'Stop',
    stopFirst: 'Stop the timer, then save.',
    notSaved: 'Not saved yet',
    // Opens the form in which the measured time is saved.
    review: 'Review',
    discard: 'Discard',
    discardTitle: 'Discard this timer?',
    discardMessage: 'Its time and duration won’t be recorded.',
  },
  // When a reading was taken. `name` is a medicine.
  afterDose: {
    sameTime: 'Same time as {{name}}',
    minutes: '{{minutes}} min after {{name}}',
    hours: '{{hours}} h after {{name}}',
  },
  // Short labels on a chart. `name` is a medicine.
  changes: {
    amount: '{{name}} {{amount}}',
    start: '{{name}} started',
    change: 'Changed to {{name}}',
    pause: '{{name}} paused',
    stop: '{{name}} stopped',
    end: '{{name}} ended',
  },
  // What a screen reader says in place of a chart. `type` is, for example, "Glucose" or "Seizure".
  chart: {
    // How many times something was recorded in a week or a month.
    bucket: '{{start}} to {{end}}: {{total}}',
    change: '{{label}} ({{date}})',
    changes: 'Treatment changes: {{changes}}.',
    otherChanges: 'Other treatment changes: {{changes}}.',
    singleReading: '{{type}} chart: 1 reading, {{last}} on {{lastDate}}.',
    readings_one:
      '{{type}} chart: {{count}} reading, from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
    readings_other:
      '{{type}} chart: {{count}} readings, from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
    singleWeight: 'Weight chart: 1 weight, {{last}} on {{lastDate}}.',
    weights_one:
      'Weight chart: {{count}} weight, from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
    weights_other:
      'Weight chart: {{count}} weights, from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}. Lowest {{lowest}}, highest {{highest}}.',
    counts: {
      week: '{{type}} chart: {{total}} recorded from {{firstDate}} to {{lastDate}}, and at most {{highest}} in one week.',
      month:
        '{{type}} chart: {{total}} recorded from {{firstDate}} to {{lastDate}}, and at most {{highest}} in one month.',
    },
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
} as const;
