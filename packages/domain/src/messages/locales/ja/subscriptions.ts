export default {
  title: 'サブスクリプション',
  petLimit:
    '無料プランは、アーカイブを含めて{{limit}}匹までです。さらに追加するにはサブスクリプションに登録してください。',
  benefits: {
    heading: 'すべての有料プランの特典',
    pets: 'ペットを無制限に登録',
    devices: 'どの端末でも記録と写真を利用',
    cloudCopy: '端末の紛失に備えてクラウドに保存',
  },
  plan: { none: '無料', monthly: '月額', sixMonthly: '6か月', yearly: '年額' },
  planList: 'プラン',
  loadingPlans: 'プランを読み込み中',
  monthlyPrice: '月あたり{{price}}',
  saving: '{{percent}}%お得',
  terms: {
    monthly: '解約するまで毎月{{price}}が請求されます。',
    sixMonthly: '解約するまで6か月ごとに{{price}}が請求されます。',
    yearly: '解約するまで毎年{{price}}が請求されます。',
  },
  startsLater: '支払い済みの期間が終わると開始します。',
  keepsPaidTime: '解約しても、支払い済みの期間は利用できます。',
  buy: '購入',
  finishCheckout: '決済ページで支払いを完了してください。ページを閉じるとキャンセルできます。',
  manage: 'サブスクリプションを管理',
  restore: '購入を復元',
  yourPlan: '現在のプラン',
  badge: {
    active: '有効',
    canceled: '解約済み',
    expired: '期限切れ',
    overdue: '支払い期限超過',
    processing: '支払い処理中',
  },
  status: {
    free: '{{limit}}匹まで登録でき、この端末とそのバックアップに保存されます。',
    renews: '{{date}}に更新されます。',
    canceled: '{{date}}まで有効です。',
    awaitingRenewal: '{{date}}まで支払い済みです。更新を確認しています。',
    unverified:
      '{{date}}まで支払い済みです。更新済みの場合は、オンラインで「購入を復元」を選んでください。',
    overdue:
      '{{date}}まで支払い済みです。「サブスクリプションを管理」で支払い方法を更新してください。',
    ended:
      'サブスクリプションは{{date}}に終了しました。すべてのペットを引き続き表示・編集できます。',
    renewalProcessing: '銀行で支払いを処理しています。その間もサブスクリプションは有効です。',
    purchaseProcessing:
      '銀行で支払いを処理しています。数日かかることがあります。入金されると、ペットの無制限登録と同期が有効になります。',
  },
  result: {
    purchased: 'ありがとうございます。ペットの無制限登録と同期が有効になりました。',
    notPurchased: '購入は完了しませんでした。プランは変更されていません。',
    restored: 'サブスクリプションを復元しました。',
    notRestored: 'このアカウントに有効なサブスクリプションはありません。',
  },
  error: {
    alreadySubscribed:
      'このアカウントにはすでにサブスクリプションか処理中の支払いがあるため、新たな請求は行っていません。',
    pageBlocked:
      'ページを開けませんでした。ブラウザでポップアップが許可されているか確認して、もう一度お試しください。',
    signedOut: 'ログアウトされました。ログインして、もう一度お試しください。',
    unreachable:
      '現在サブスクリプションの情報を取得できません。接続を確認して、もう一度お試しください。',
  },
};
