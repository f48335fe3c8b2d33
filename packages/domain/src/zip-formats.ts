// The code that needs zip.js. The app loads it through this module, so that it forms one lazy chunk:
// Metro moves a library that two chunks share into the first load.
export { readBackup } from './backup/read-backup';
export { writeBackup } from './backup/write-backup';
export { readWorkbook } from './spreadsheets/files/workbook/read-workbook';
export { WORKBOOK_MEDIA_TYPE } from './spreadsheets/files/workbook/write-parts';
export { writeWorkbook } from './spreadsheets/files/workbook/write-workbook';
