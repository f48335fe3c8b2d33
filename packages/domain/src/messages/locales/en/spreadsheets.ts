export default {
  progress: {
    comparing: 'Looking for duplicates',
    reading: 'Reading the file',
    checking: 'Checking each row',
    saving: 'Saving',
  },
} as const;
