export default {
  amountRequired: '体重を入力してください（例：{{example}}）。',
  unlikely: {
    title: '数値と単位を確認してください',
    higher: '{{name}}の{{date}}の体重は{{lastWeight}}でした。{{weight}}はその2倍を超えています。',
    lower: '{{name}}の{{date}}の体重は{{lastWeight}}でした。{{weight}}はその半分未満です。',
    confirm: 'このまま保存',
  },
  noChange: '変化なし',
  change: {
    since: {
      up: '{{date}}から{{amount}}増加',
      down: '{{date}}から{{amount}}減少',
      unchanged: '{{date}}から変化なし',
    },
    on: {
      up: '{{date}}に{{amount}}増加',
      down: '{{date}}に{{amount}}減少',
      unchanged: '{{date}}は変化なし',
    },
  },
  add: '体重を記録',
  empty: 'ときどき体重を記録すると、推移をグラフで確認できます。',
  addAnother: 'もう一度体重を記録すると、増減を確認できます。',
  unit: '単位',
  last: '前回：{{weight}}（{{date}}）',
  group: {
    open: '{{group}}の体重をまとめて記録',
    firstUnit: '体重の記録がないペットの単位',
    noWeights: '少なくとも1匹の体重を入力してください。',
  },
};
