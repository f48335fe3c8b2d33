export default {
  event: '{{pet}}: {{title}}',
  marked: { done: '{{title}} (dose administrada)', skipped: '{{title}} (dose pulada)' },
  canceled: 'Não está mais agendado',
};
