export default {
  reimbursed: '払い戻し',
  reimbursedHint: '保険金や返金の金額です。',
  addReimbursement: '払い戻しを追加',
  amountRequired: '金額を入力してください（例：{{example}}）。',
  title: '費用',
  allPetsTitle: 'すべてのペットの費用',
  total: '合計',
  totalForPet: '{{name}}の合計',
  totalForAllPets: 'すべてのペットの合計',
  reimbursedAmount: '払い戻し {{amount}}',
  remainder: '自己負担',
  surplus: '支出を上回る額',
  period: '期間',
  ranges: { allTime: '全期間', twelveMonths: '12か月', thisYear: '今年' },
  breakdown: '内訳',
  byType: '種類別',
  byPet: 'ペット別',
  empty: {
    allTime: {
      title: 'まだ記録がありません',
      message: 'イベント、予約、健康、しつけに入力した費用がここに集計されます。',
    },
    period: {
      title: 'この期間の費用はありません',
      message: '「全期間」を選ぶと、すべての費用を表示できます。',
    },
  },
};
