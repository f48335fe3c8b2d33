export default {
  amountRequired: 'Enter a weight, such as {{example}}.',
  // `name` is a pet's. Each weight has its unit.
  unlikely: {
    title: 'Check the number and the unit',
    higher: '{{name}} weighed {{lastWeight}} on {{date}}. {{weight}} is more than twice that.',
    lower: '{{name}} weighed {{lastWeight}} on {{date}}. {{weight}} is less than half of that.',
    confirm: 'Save anyway',
  },
} as const;
