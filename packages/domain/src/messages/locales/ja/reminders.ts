export default {
  title: 'リマインダー',
  openAppNotice: 'ブラウザでは、アプリを開いている間だけリマインダーが届きます。',
  requestFailed: 'うまくいきませんでした。設定でこのアプリの通知を確認してください。',
  offset: {
    none: 'なし',
    atTime: '予定時刻',
    minutes_other: '{{count}}分前',
    hours_other: '{{count}}時間前',
    days_other: '{{count}}日前',
    weeks_other: '{{count}}週間前',
  },
  notification: {
    title: '{{pets}}：{{subject}}',
    sharedTitle_other: '投薬{{count}}件：{{names}}',
    dayAtTime: '{{day}} {{time}}',
    followUp: '未記録のままです',
    tooSoon: '投薬前に確認してください。{{lastGiven}}',
    tooSoonAt: '投薬前に確認してください。{{lastGiven}}、{{time}}',
    runOut: '残量は{{when}}（{{date}}）になくなります。',
    capacityTitle: 'この先もペットの予定があります',
    capacityBody: 'アプリを開くと予定を確認でき、リマインダーも引き続き届きます。',
    testTitle: 'リマインダーは正常に届いています',
    testBody: 'ペットのリマインダーはこのように表示されます。',
  },
  channelDescription: '予約、投薬、その他のお世話の予定',
  action: { done: '投薬済み', skipped: 'スキップ', snooze: 'スヌーズ' },
  response: {
    snoozed_other: '{{count}}分後にもう一度お知らせします',
    notSnoozed: '対象の予定がないため、スヌーズしませんでした',
    alreadyMarked: 'この投薬はすでに記録されています：{{state}}',
    removed: 'この投薬は移動または削除されているため、記録しませんでした',
    changed:
      'まだ記録していません。リマインダーの後に投薬内容が変更されました。実際に与えた内容を確認してください。',
    interrupted: 'まだ記録していません。アプリが中断されたため、この投薬を確認してください。',
  },
  doses: {
    title: 'リマインダー',
    emptyTitle: 'この投薬は予定からなくなりました',
    emptyMessage: 'リマインダーの送信後に、治療が変更または削除されました。',
    openUpcoming: 'すべての予定を見る',
  },
  inApp: { title_other: 'リマインダー', close: 'OK' },
  prompt: {
    title: 'リマインダーを時間どおりに受け取る',
    message:
      'Androidでは、リマインダーが最大1時間遅れることがあります。遅れを防ぐには、次の画面で「アラームとリマインダー」を許可してください。',
    confirm: '続ける',
  },
  problem: {
    prompt: '通知を許可するまで、リマインダーは届きません。',
    denied: '通知がオフのため、リマインダーは届きません。',
    blocked:
      '通知がブロックされています。リマインダーを受け取るには、ブラウザのサイトの設定で許可してください。',
    failed: '一部のリマインダーを設定できませんでした。',
    inexact:
      '「アラームとリマインダー」を許可するまで、リマインダーが最大1時間遅れることがあります。',
    late: 'リマインダーが遅れて届きました。「アラームとリマインダー」が許可されているか確認してください。',
    hibernation:
      '数か月先のリマインダーがあります。Androidは使われていないアプリのリマインダーを取り消します。取り消されないようにするには、「使用していないアプリを一時停止する」をオフにしてください。',
  },
  remedy: {
    prompt: '通知を許可',
    denied: '設定を開く',
    blocked: '再確認',
    failed: '再試行',
    inexact: '正確な時刻の通知を許可',
    late: '設定を確認',
    hibernation: 'アプリの設定を開く',
  },
  status: {
    notifications: '通知',
    permission: {
      granted: '許可済み',
      prompt: '未許可',
      denied: 'オフ',
      unsupported: 'アプリ内のみ',
    },
    setting: { exactAlarms: '正確な時刻の通知', hibernation: '数か月先のリマインダー' },
    settingHint: {
      exactAlarms:
        '「アラームとリマインダー」の許可が必要です。アプリからは設定の状態を確認できません。',
      hibernation:
        '「使用していないアプリを一時停止する」をオフにする必要があります。アプリからは設定の状態を確認できません。',
    },
    scheduled: '設定済み',
    upTo: '設定済みの最終日',
    truncated:
      'それ以降のリマインダーは、アプリを開くたびに追加されます。設定済みの分がなくなると通知でお知らせします。',
    empty: '予約や健康記録でリマインダーを選ぶと、ここに表示されます。',
    sendTest: 'テスト通知を送信',
    testSent: 'テスト通知を送信しました',
    testNotSent: '送信できませんでした。先に通知を許可してください。',
    next: '次のリマインダー',
    snoozed: 'スヌーズ中',
  },
  usageDescription: {
    NSCameraUsageDescription: 'ペットや書類の写真を撮影するために使用します。',
    NSPhotoLibraryUsageDescription: 'ペットや書類の写真を選択するために使用します。',
    NSPhotoLibraryAddUsageDescription:
      'ペットの写真やレポートを写真ライブラリに保存するために使用します。',
  },
};
