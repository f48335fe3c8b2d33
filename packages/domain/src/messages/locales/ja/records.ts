export default {
  events: { add: 'イベントを追加', empty: 'トリミング、買い物、記念日などを記録できます。' },
  appointments: {
    add: '予約を追加',
    empty: '通院やトリミングの予約を追加して、リマインダーを受け取れます。',
    location: '場所',
    duration: '所要時間',
    minutes: '分',
  },
  training: {
    add: 'しつけを記録',
    empty: '練習やレッスンを評価すると、上達の様子がわかります。',
    typePlaceholder: '呼び戻し、アジリティなど',
    rating: '評価',
    score: 'スコア',
    scoreValue: 'スコア\u00A0{{score}}',
    comments: 'コメント',
  },
};
