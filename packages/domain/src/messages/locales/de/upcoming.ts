export default {
  title: 'Anstehend',
  exportCalendar: 'In einen Kalender exportieren',
  sections: { overdue: 'Überfällig', today: 'Heute', tomorrow: 'Morgen', later: 'Später' },
  overdueAfterTitle: 'überfällig',
  empty: {
    title: 'In den nächsten 30 Tagen ist nichts fällig',
    message:
      'Füge bei einem Tier einen Termin oder Gesundheitseintrag hinzu, dann erscheint er hier.',
    action: 'Zu deinen Tieren',
  },
  nothingLeftToday: 'Heute steht nichts mehr an',
  doneCount: '{{number}} erledigt',
  skippedCount: '{{number}} ausgelassen',
  dailyDoses_one: '{{count}} tägliche Gabe',
  dailyDoses_other: '{{count}} tägliche Gaben',
  groupProgress: '{{done}} von {{total}} erledigt',
  groupTooSoon: 'Vor dem Geben prüfen. Erst kürzlich gegeben bei {{pets}}',
  eachPet: 'Tiere einzeln: {{dose}}',
  reminderSet: 'Erinnerung aktiv',
  runsOut: 'Vorrat an {{name}} geht zu Ende',
  refill: 'Auffüllen',
  review: {
    summary_one: '{{count}} frühere Gabe nicht eingetragen',
    summary_other: '{{count}} frühere Gaben nicht eingetragen',
    open: 'Prüfen',
    title: 'Nicht eingetragene Gaben',
    explanation:
      'Wähle die Gaben, bei denen du sicher bist. Was gegeben wurde, wird ohne Uhrzeit gespeichert.',
    selectAll: 'Alle Gaben',
    markGiven: 'Als gegeben eintragen',
    markSkipped: 'Als ausgelassen eintragen',
  },
  zone: {
    title: 'Zur Ortszeit {{newCity}} wechseln?',
    explanation:
      'Die Zeitpläne deiner Tiere folgen der Ortszeit {{city}}. Wenn du wechselst, behalten Gaben und Termine ihre Uhrzeiten und folgen auf all deinen Geräten der Ortszeit {{newCity}}.',
    gap: 'Ortszeit {{city}}: nächste Gabe {{duration}} nach der vorigen',
    move: 'Zur Ortszeit {{city}} wechseln',
    stay: 'Ortszeit {{city}} behalten',
    notice: 'Die Uhrzeiten gelten in der Ortszeit {{city}}. Dort ist es jetzt {{time}}.',
    change: 'Ändern',
  },
};
