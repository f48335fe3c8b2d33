// `name` is always a pet's name.
export default {
  unarchive: {
    // A button that moves a pet out of the archive.
    action: 'Bring back',
    actionForPet: 'Bring back {{name}}',
    coursesTitle: 'How should treatment go on?',
    coursesMessage:
      '{{name}} was archived during a course of treatment. Its remaining days can start now, or it can keep its dates and leave out the days in the archive.',
    shift: 'Continue where it left off',
    keepDates: 'Keep the original dates',
    done: '{{name}} is back with your pets',
  },
  picker: {
    title: 'Choose pets',
    all: 'All pets',
    confirm_one: 'Choose {{count}} pet',
    confirm_other: 'Choose {{count}} pets',
  },
} as const;
