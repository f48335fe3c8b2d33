export default {
  heading: '同期',
  syncNow: '今すぐ同期',
  summary: {
    signedOut: '未ログイン',
    sessionExpired: '同期には再ログインが必要です',
    paymentOverdue: '支払い期限超過',
    off: '同期はオフです',
    syncing: '同期中…',
    offline: 'オフライン',
    needsAttention: '確認が必要です',
    aboutToSync: 'まもなく同期します',
    upToDate: '同期済み',
  },
  lastSynced: '前回の同期：{{time}}',
  neverSynced: '前回の同期：なし',
  pending: {
    none: '同期待ち：なし',
    changes_other: '同期待ち：変更{{count}}件',
    files_other: 'アップロード待ち：ファイル{{count}}件',
  },
  progress: {
    pull: '変更を受信中：{{completed}}件完了',
    push: '変更を送信中：{{completed}} / {{total}}',
    upload: 'ファイルをアップロード中：{{completed}} / {{total}}',
  },
  needsSubscription:
    '同期にはサブスクリプションが必要です。登録するまで、この端末の記録はアカウントに送信されません。',
  seePlans: 'プランを見る',
  offline: 'オフラインです。オンラインに戻ると変更が同期されます。',
  failure: {
    unreachable:
      'サーバーに接続できません。変更はこの端末に保存されており、同期は自動で再試行されます。',
    server:
      'サーバーで問題が発生しています。変更はこの端末に保存されており、同期は自動で再試行されます。',
    storage: '同期した内容をこの端末に保存できませんでした。空き容量を確認してください。',
    denied:
      'サーバーがこのアカウントの同期をオフにしました。変更はこの端末に保存されています。サブスクリプションを確認して、「今すぐ同期」を選んでください。',
    appOutdated:
      'サーバーがこのアプリより新しいため、ほかの端末の記録が一部表示されないことがあります。アプリを更新してください。',
    serverOutdated:
      'サーバーがこのアプリより古く、同期すると記録の一部が失われます。サーバーが更新されるまで、変更はこの端末に保存されます。',
  },
  rejected: {
    heading: '未同期',
    reason: {
      invalidRow: 'サーバーに受け付けられませんでした。',
      invalidFile: 'ファイルが破損しているか、大きすぎます。',
      quotaExceeded: 'アカウントの写真と書類の保存容量がいっぱいです。',
    },
    withReason: 'サーバーに受け付けられませんでした。{{reason}}',
    more_other: 'ほか{{count}}件',
    hint: 'これらはこの端末に残ります。再試行するには、編集するか「今すぐ同期」を選んでください。',
  },
  conflict: {
    heading: '2台の端末で変更されました',
    notice_other: '記録{{count}}件が2台の端末で変更されました。どちらの内容も残っています。',
    review: '内容を比較',
    title: {
      careInstructions: 'お世話の方法が2台の端末で変更されました',
      medicalAlerts: '医療上の注意が2台の端末で変更されました',
      notes: 'メモが2台の端末で変更されました',
      text: 'このテキストが2台の端末で変更されました',
      vetContact: '獣医師の連絡先が2台の端末で変更されました',
    },
    savedText: '保存されている内容',
    otherText: 'もう一方の内容',
    emptyText: '（空欄）',
    keep: '両方を残す',
    discard: 'もう一方を破棄',
    tooLong: '両方を合わせると長すぎます。必要な部分をコピーしてから、もう一方を破棄してください。',
  },
  outOfContactSince:
    '前回の同期は{{time}}です。それ以降にほかの端末で記録した投薬は、ここに反映されていません。',
  openDetails: '同期の詳細',
  openSubscription: 'サブスクリプションを開く',
  notice: {
    accountDeleted: 'アカウントが削除されたため、この端末は同期されません。',
    connecting: '同期中です。ほかの端末で記録した投薬が反映されていない可能性があります。',
    rejectedChanges: '一部の変更を同期できなかったため、ほかの端末には反映されていません。',
    serverOutdated:
      'サーバーの更新が必要です。それまでは、ここで記録した投薬がほかの端末に表示されません。',
    subscriptionEnded:
      'サブスクリプションが終了したため、同期はオフです。ほかの端末で記録した投薬はここに表示されません。',
    appOutdated:
      'アプリを更新してください。それまでは、ほかの端末の投薬や記録が最新でない可能性があります。',
    outOfContact:
      'まだ同期していません。ほかの端末で記録した投薬が反映されていない可能性があります。',
    paymentOverdue:
      'サブスクリプションの支払い期限を過ぎたため、同期はオフです。ほかの端末で記録した投薬はここに表示されません。',
    sessionExpired:
      'ログアウトされたため、同期はオフです。ほかの端末で記録した投薬はここに表示されません。',
  },
  erasing: '記録を削除中…',
  updatingRecords: '記録を更新中…',
};
