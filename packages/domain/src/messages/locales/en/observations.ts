export default {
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
    change: '{{label}} ({{date}})',
    changes: 'Treatment changes: {{changes}}.',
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
