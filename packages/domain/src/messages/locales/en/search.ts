export default {
  title: 'Search',
  placeholder: 'Search pets and records',
  searching: 'Searching…',
  results_one: '{{count}} result',
  results_other: '{{count}} results',
  // The heading above the results that are not pets.
  records: 'Records',
  archivedPet: 'In your archive',
  microchip: 'Microchip {{number}}',
  prompt: {
    title: 'Find anything',
    message: 'Type a name, a breed, part of a microchip number, or words from any record.',
  },
  noResults: { title: 'Nothing found', message: 'Check the spelling, or try fewer words.' },
} as const;
