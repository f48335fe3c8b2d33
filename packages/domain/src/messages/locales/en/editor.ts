export default {
  // `title` is the kind of record, such as "Event".
  copyTitle: '{{title}} (copy)',
  // Under an editor's title. `name` is a pet's.
  forPet: 'For {{name}}',
  // The label of the field that chooses the pets whom a new record is for.
  forPets: 'For',
  savedForPets_one: 'Saved for {{count}} pet',
  savedForPets_other: 'Saved for {{count}} pets',
  invalidFields: 'Not saved yet. Check the marked fields.',
  futureDate: 'The date can’t be in the future.',
  // A button that makes a copy.
  duplicate: 'Duplicate',
  discard: {
    title: 'Discard changes?',
    message: 'What you entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
