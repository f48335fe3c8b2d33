export default {
  event: '{{pet}}: {{title}}',
  marked: { done: '{{title}} (gegeven)', skipped: '{{title}} (overgeslagen)' },
  canceled: 'Niet meer gepland',
};
