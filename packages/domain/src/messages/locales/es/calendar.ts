export default {
  event: '{{pet}}: {{title}}',
  marked: { done: '{{title}} (dosis administrada)', skipped: '{{title}} (dosis omitida)' },
  canceled: 'Ya no está programado',
};
