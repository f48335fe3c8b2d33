export default {
  event: '{{pet}}: {{title}}',
  marked: { done: '{{title}} (gegeben)', skipped: '{{title}} (ausgelassen)' },
  canceled: 'Nicht mehr geplant',
};
