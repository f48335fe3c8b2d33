export default {
  event: '{{pet}}\u00A0: {{title}}',
  marked: { done: '{{title}} (prise donnée)', skipped: '{{title}} (prise sautée)' },
  canceled: 'N’est plus prévu',
};
