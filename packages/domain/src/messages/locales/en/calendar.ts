// Titles of the events in an exported calendar file.
export default {
  // `title` names an appointment or a dose, as in "Medication · Insulin · 3 units".
  event: '{{pet}}: {{title}}',
  // A single dose that has been marked.
  marked: { done: '{{title}} (given)', skipped: '{{title}} (skipped)' },
  // Replaces an event of an earlier export that no longer exists in the app.
  canceled: 'No longer scheduled',
} as const;
