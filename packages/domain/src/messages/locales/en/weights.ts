export default {
  amountRequired: 'Enter a weight, such as {{example}}.',
  // `name` is a pet's. Each weight has its unit.
  unlikely: {
    title: 'Check the number and the unit',
    higher: '{{name}} weighed {{lastWeight}} on {{date}}. {{weight}} is more than twice that.',
    lower: '{{name}} weighed {{lastWeight}} on {{date}}. {{weight}} is less than half of that.',
    confirm: 'Save anyway',
  },
  noChange: 'No change',
  // `amount` has its unit. `on` compares two weights of one day.
  change: {
    since: {
      up: 'Up {{amount}} since {{date}}',
      down: 'Down {{amount}} since {{date}}',
      unchanged: 'No change since {{date}}',
    },
    on: {
      up: 'Up {{amount}} on {{date}}',
      down: 'Down {{amount}} on {{date}}',
      unchanged: 'No change on {{date}}',
    },
  },
  add: 'Add weight',
  empty: 'Add weights over time to see the trend on a chart.',
  addAnother: 'Add another weight to see the change.',
  unit: 'Unit',
  last: 'Last: {{weight}} on {{date}}',
  group: {
    // `group` is the user's name for a group of pets, such as a litter.
    open: 'Weigh all in {{group}}',
    firstUnit: 'Unit for pets with no weight yet',
    noWeights: 'Enter a weight for at least one pet.',
  },
} as const;
