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
  sex: { male: 'Male', female: 'Female', unknown: 'Unknown' },
  neutered: { male: 'Neutered male', female: 'Spayed female', unknown: 'Neutered' },
  noGroup: 'No group',
  // A pet's age, which stands alone, as in "Cat · 2 years".
  age: {
    estimated: {
      days_one: 'about {{count}} day',
      days_other: 'about {{count}} days',
      weeks_one: 'about {{count}} week',
      weeks_other: 'about {{count}} weeks',
      months_one: 'about {{count}} month',
      months_other: 'about {{count}} months',
      years_one: 'about {{count}} year',
      years_other: 'about {{count}} years',
    },
    yearsAndMonths: '{{years}} {{months}}',
    // The same age in two units.
    monthsInWeeks: '{{months}} ({{weeks}})',
  },
  list: {
    add: 'Add pet',
    // A switch that arranges the list by group.
    group: 'Group pets',
    groupFilter: 'Filter by group',
    // The filter that shows all pets.
    allGroups: 'All',
    sort: 'Sort by',
    currentSort: 'Sort by: {{mode}}',
    sortModes: {
      dateAdded: 'Date added',
      name: 'Name',
      species: 'Species',
      sex: 'Sex',
      age: 'Age',
      custom: 'Custom',
    },
    dragHint: 'Hold and drag a card, or use its arrows.',
    moveUp: 'Move up: {{name}}',
    moveDown: 'Move down: {{name}}',
    // Announced to a screen reader after a move.
    position: '{{name}}, {{position}} of {{total}}',
    archiveLink: 'Archive ({{petCount}})',
    unreadableRecords:
      'Some saved records couldn’t be read, so they aren’t shown. They have been left untouched, and everything else works as usual.',
    addFromFile: 'Add from a backup or a shared file',
    restoreBackup: 'Restore a backup',
    empty: {
      group: {
        title: 'No pets in this group',
        message: 'Add one, or choose this group when you edit a pet.',
      },
      archived: {
        title: 'No pets here right now',
        message: 'Your archive keeps every record and photo.',
      },
      first: {
        title: 'No pets yet – add your first pet',
        message: 'Keep their health, appointments, weights, photos and costs in one place.',
      },
    },
  },
  editor: {
    newTitle: 'New pet',
    editTitle: 'Edit pet',
    name: 'Name',
    species: 'Species',
    breed: 'Breed',
    sex: 'Sex',
    neutered: 'Neutered or spayed',
    birthDate: 'Date of birth',
    birthDateEstimated: 'Estimated date',
    futureBirthDate: 'The date of birth can’t be in the future.',
    group: 'Group',
    microchip: 'Microchip number',
    // A button that shows the next three fields.
    careFields: 'Alerts, vet and care',
    medicalAlerts: 'Medical alerts',
    medicalAlertsHint: 'Conditions and allergies. Shown under the name.',
    vetContact: 'Vet contact',
    careInstructions: 'Care instructions',
    careInstructionsHint: 'What a sitter needs to know. Printed on the sitter sheet.',
    avatar: 'Avatar',
    // `limit` is 4.
    limitReached: 'Keeping more than {{limit}} pets needs a subscription.',
    seePlans: 'See plans',
  },
  // For screen readers.
  avatars: {
    paw: 'paw avatar',
    dog: 'dog avatar',
    cat: 'cat avatar',
    bird: 'bird avatar',
    rabbit: 'rabbit avatar',
    fish: 'fish avatar',
    rodent: 'rodent avatar',
    squirrel: 'squirrel avatar',
    horse: 'horse avatar',
    turtle: 'turtle avatar',
    snake: 'snake avatar',
    insect: 'insect avatar',
  },
  // Not shown. Each lists, with commas, the names of the species that get this avatar when a user adds one.
  avatarSpecies: {
    dog: 'dog, puppy',
    cat: 'cat, kitten',
    bird: 'bird, budgie, canary, chicken, cockatiel, duck, parakeet, parrot',
    rabbit: 'rabbit, bunny',
    fish: 'fish, goldfish, koi',
    rodent: 'rodent, degu, gerbil, guinea pig, hamster, mouse, rat',
    squirrel: 'squirrel, chinchilla',
    horse: 'horse, donkey, pony',
    turtle: 'turtle, reptile, tortoise',
    snake: 'snake, python',
    insect: 'insect, spider, tarantula',
  },
  archive: {
    // The place where former pets are kept.
    title: 'Archive',
    // The button that moves a pet there.
    action: 'Archive',
    description:
      'Pets who have passed away or found a new home have a place here, with all their records and photos.',
    empty: 'No one in the archive',
    since: 'Since {{date}}',
    confirmTitle: 'Archive {{name}}?',
    confirmMessage:
      'For a pet who has passed away or found a new home. Every record and photo is kept, and reminders stop. You can visit them in the archive, or bring them back, whenever you like.',
    confirm: 'Move to archive',
    done: '{{name}} is now in your archive',
  },
  delete: {
    title: 'Delete {{name}}?',
    // The first of `items`. The others are counts, such as "3 weights".
    profile: 'the profile',
    message: 'This deletes {{items}}. It can’t be undone. To keep the history, archive instead.',
    archivedMessage: 'This deletes {{items}}. It can’t be undone.',
    confirm: 'Delete permanently',
    done: '{{name}} was deleted',
  },
} as const;
