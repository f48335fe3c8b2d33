export default {
  event: '{{pet}}: {{title}}',
  marked: { done: '{{title}} (podano)', skipped: '{{title}} (pominięto)' },
  canceled: 'Termin nieaktualny',
};
