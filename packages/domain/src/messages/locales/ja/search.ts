export default {
  title: '検索',
  placeholder: 'ペットや記録を検索',
  searching: '検索中…',
  results_other: '検索結果{{count}}件',
  records: '記録',
  archivedPet: 'アーカイブ済み',
  microchip: 'マイクロチップ {{number}}',
  prompt: {
    title: 'すべての記録から検索',
    message: '名前、品種、マイクロチップ番号の一部、記録に含まれる言葉を入力してください。',
  },
  noResults: {
    title: '見つかりませんでした',
    message: '入力内容を確認するか、キーワードを減らしてください。',
  },
};
