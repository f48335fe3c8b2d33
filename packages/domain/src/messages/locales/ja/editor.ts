export default {
  copyTitle: '{{title}}（コピー）',
  forPet: '{{name}}の記録',
  forPets: '対象のペット',
  savedForPets_other: '{{count}}匹分を保存しました',
  invalidFields: 'まだ保存されていません。エラーのある項目を確認してください。',
  futureDate: '未来の日付は指定できません。',
  duplicate: '複製',
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容は保存されていません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
};
