export default {
  validation: {
    email: 'メールアドレスを入力してください（例：name@example.com）。',
    code: 'メールに記載された{{length}}桁のコードを入力してください。',
    rowLimit: 'アカウントの上限に達しました。保存できる記録は{{max}}件までです。',
    erasedRow: 'この記録は別の端末で削除されました。日付と種類を確認するか、削除してください。',
  },
  signInMail: {
    subject: 'Pet Record Managerのログインコード',
    code: 'ログインコードは {{code}} です。',
    lifetime_other: '{{count}}分以内にアプリに入力してください。使えるのは1回だけです。',
    unrequested: 'お心当たりがない場合は、このメールを無視してください。',
  },
  pages: {
    close: 'このページを閉じてアプリに戻ってください。',
    linkExpired: {
      title: 'このリンクは期限切れです',
      message: '新しいリンクを開くには、アプリで「サブスクリプションを管理」を選んでください。',
    },
    failure: {
      title: '処理できませんでした',
      message:
        '処理を完了できませんでした。アプリでサブスクリプションを確認し、数分後にもう一度お試しください。',
    },
    checkoutComplete: {
      title: 'ありがとうございます',
      message:
        'お支払いが確認されしだい、ペットの無制限登録と同期が有効になります。カードでは数秒、口座振替では数日かかります。',
    },
    checkoutCanceled: {
      title: '購入をキャンセルしました',
      message: '料金は請求されておらず、何も変更されていません。',
    },
  },
  subscriptionPage: {
    title: 'サブスクリプション',
    noSubscription: '{{email}} にはまだサブスクリプションがありません。アプリでプランを選べます。',
    plan: 'プラン',
    plans: { monthly: '月額', sixMonthly: '6か月', yearly: '年額' },
    status: '状態',
    paidUntil: '有効期限',
    changePaymentMethod: '支払い方法を変更',
    cancel: 'サブスクリプションを解約',
    resume: 'サブスクリプションを再開',
    states: {
      active: {
        label: '有効',
        explanation:
          '自動で更新されます。解約しても、支払い済みの期間が終わるまではすべて利用できます。',
      },
      renewing: { label: '更新中', explanation: '次回分のお支払いを処理しています。' },
      processing: {
        label: '支払い処理中',
        explanation:
          '銀行でお支払いを処理しています。最長3週間かかることがあります。ペットの無制限登録と同期は引き続き使えます。',
      },
      awaitingPayment: {
        label: '支払い待ち',
        explanation:
          '銀行でお支払いを処理しています。確認されしだい、ペットの無制限登録と同期が有効になります。',
      },
      overdue: {
        label: '支払い期限超過',
        explanation:
          '更新のお支払いを確認できていません。ペットの無制限登録と同期を続けるには、支払い方法を変更してください。',
      },
      canceled: {
        label: '解約済み',
        explanation:
          '今後の請求はありません。支払い済みの期間が終わるまでは、ペットの無制限登録と同期を使えます。',
      },
      expired: {
        label: '期限切れ',
        explanation: 'ペットと記録はすべてアプリに残っています。アプリから再登録できます。',
      },
    },
  },
};
