// The code that needs zip.js. The app loads it through this module, so that it forms one lazy chunk.
export { readBackup } from './read-backup';
export { writeBackup } from './write-backup';
