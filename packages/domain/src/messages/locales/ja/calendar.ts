export default {
  event: '{{pet}}：{{title}}',
  marked: { done: '{{title}}（投薬済み）', skipped: '{{title}}（スキップ）' },
  canceled: '取り消された予定',
};
