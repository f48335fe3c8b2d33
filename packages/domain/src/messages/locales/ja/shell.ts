export default {
  tabs: { index: 'ペット', upcoming: '予定', reports: 'レポート', settings: '設定' },
  controls: {
    clear: 'クリア',
    clearField: '{{label}}をクリア',
    clearSearch: '検索をクリア',
    done: '完了',
    loading: '読み込み中',
    zoomIn: '拡大',
    zoomOut: '縮小',
    stars_other: '星{{count}}つ',
    suggestions: '候補：{{label}}',
  },
  notFound: {
    header: '見つかりません',
    title: '表示するものがありません',
    message: '削除されたか、リンクが間違っている可能性があります。',
    action: 'ペットの一覧へ',
  },
  recovery: {
    header: '問題が発生しました',
    title: '保存済みの記録は無事です',
    message:
      'この画面を表示できませんでした。再試行しても繰り返す場合は、バックアップを作成してください。',
    details: '技術情報：{{details}}',
  },
  storage: {
    blocked: {
      title: '別のタブで開いています',
      message:
        '記録は一度に1つのタブでしか開けません。ここで続けるには、もう一方のタブを閉じてください。',
    },
    newerFormat: {
      title: 'アプリを更新してください',
      message: '記録は新しいバージョンで保存されています。データは無事で、更新すると開けます。',
    },
    failed: {
      title: '記録を開けませんでした',
      message: '何も削除されていません。端末の空き容量を確認して、もう一度お試しください。',
    },
  },
};
