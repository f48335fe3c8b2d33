export default {
  event: '{{pet}}: {{title}}',
  marked: { done: '{{title}} (dose somministrata)', skipped: '{{title}} (dose saltata)' },
  canceled: 'Non più in programma',
};
