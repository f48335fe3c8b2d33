export default {
  events: { add: 'Add event', empty: 'Keep track of grooming, purchases and milestones.' },
  appointments: {
    add: 'Add appointment',
    empty: 'Add vet and grooming visits, and get reminded in time.',
    location: 'Location',
    duration: 'Duration',
    // The unit after the Duration field's number.
    minutes: 'minutes',
  },
  training: {
    add: 'Add training entry',
    empty: 'Rate each lesson or class to see the progress.',
    // Examples of what a pet is taught. Recall is coming when called.
    typePlaceholder: 'Recall, agility…',
    // From 1 to 5 stars.
    rating: 'Rating',
    // Points, as in a competition.
    score: 'Score',
    scoreValue: 'Score\u00A0{{score}}',
    comments: 'Comments',
  },
} as const;
