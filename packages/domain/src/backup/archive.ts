// One entry point for `import()`: Metro moves a library that two chunks share into the first load.
export { readBackup } from './read-backup';
export { writeBackup } from './write-backup';
