export default {
  title: '設定',
  sections: { device: 'この端末', household: '家族で共通', lists: 'リスト', records: '記録の管理' },
  links: {
    backup: 'バックアップと復元',
    export: 'エクスポート',
    import: 'インポート',
    reminders: 'リマインダー',
  },
  backup: { none: 'バックアップはまだありません', last: '前回：{{date}}' },
  plan: { free: '無料プラン', subscribed: '有料プラン' },
  reminders: {
    failed: '一部を設定できませんでした',
    none: '設定なし',
    off: '通知がオフです',
    scheduled_other: '{{count}}件設定済み',
  },
  caregiverName: {
    title: 'あなたの名前',
    label: '名前',
    hint: 'この端末で記録した投薬と一緒に保存され、誰が投薬したかをほかの人も確認できます。',
  },
  language: {
    title: '言語',
    device: '端末と同じ（{{language}}）',
    loadFailed: '{{language}}を読み込めませんでした。接続を確認してください。',
  },
  clock: { title: '時刻の表示', '12h': '12時間制', '24h': '24時間制' },
  weightUnit: {
    title: '体重の単位',
    hint: '最初の体重の記録に使います。その後はペットごとの単位を引き継ぎます。',
  },
  currency: {
    title: '通貨記号',
    label: '記号',
    hint: 'この端末と同期中の端末で、記号だけが変わります。金額は換算されません。',
  },
};
