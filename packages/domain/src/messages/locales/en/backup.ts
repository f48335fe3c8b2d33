export default {
  progress: {
    downloading: 'Downloading photos',
    writing: 'Making your backup',
    checking: 'Checking the backup',
    restoringFiles: 'Restoring photos',
    comparing: 'Comparing records',
    restoringRecords: 'Restoring records',
  },
} as const;
