// Runs inside the context that load-scenarios.ts creates.
import './polyfills';
import '../../apps/mobile/src/platform/native/intl-polyfills';

import { parseSpreadsheetImport } from '@pet-records/domain/spreadsheets/parse-import';

import { shareCalendar } from '../../apps/mobile/src/store/calendar/share-calendar';
import { ensureMediaDownloaded } from '../../apps/mobile/src/store/media/download-media';
import { shareCsvTable } from '../../apps/mobile/src/store/spreadsheets/export-files';
import { createBackupBytes, launchDevice, listTableRows, restoreBytes } from '../support/backup';
import { buildSmallHousehold, indexRowContents } from '../support/backup-household';
import { buildCompleteHousehold } from '../support/complete-household';
import { startDevice } from '../support/device';
import { describeHousehold, exportFile, importFile } from '../support/spreadsheets';
import { createTestFormatter } from '../support/test-formatter';

export { getLocaleConventions } from '@pet-records/domain/numbers/locale-conventions';

function readContents(device) {
  const { files } = device.services.mediaStorage;
  return { rows: indexRowContents(listTableRows(device)), photoFiles: files };
}

export async function transferBackup(editBytes = (bytes) => bytes) {
  const bytes = await createBackupBytes(await launchDevice(buildSmallHousehold()));
  const target = await launchDevice();
  await restoreBytes(target, editBytes(bytes));
  return readContents(target);
}

export async function syncHousehold(server, email) {
  const { rows, photoFiles } = buildSmallHousehold();
  const source = await startDevice(server, { rows });
  for (const [id, bytes] of photoFiles) await source.services.mediaStorage.writeBytes(id, bytes);
  const target = await startDevice(server);
  for (const device of [source, target]) {
    await device.signIn(email);
    await device.sync();
    device.stop();
  }
  for (const { table, row } of listTableRows(target)) {
    if (table === 'photos') await target.dispatch(ensureMediaDownloaded(row));
  }
  return readContents(target);
}

export function parsePetsCsv(bytes) {
  return parseSpreadsheetImport(Uint8Array.from(bytes), { table: 'pets', locale: 'en-US' });
}

export async function exportFiles() {
  const { store, services } = await launchDevice(buildSmallHousehold());
  await store.dispatch(shareCsvTable('pets'));
  await store.dispatch(shareCalendar());
  return services.files.sharedFiles.map(({ bytes }) => new TextDecoder().decode(bytes));
}

/** The weights make a sheet that spans many chunks. */
export async function transferWorkbook() {
  const [source, target] = [await launchDevice(buildCompleteHousehold()), await launchDevice()];
  await importFile(source, `Pet,Date,kg\n${'Hop,2020-01-01,2\n'.repeat(4000)}`);
  await importFile(target, await exportFile(source));
  return [source, target].map(describeHousehold);
}

export async function launchWithReminders() {
  const { services } = await launchDevice(buildSmallHousehold());
  // Cancels the debounced run of the launch through an `AbortController`.
  services.device.emitForeground();
  return services.notifications;
}

export function selectPluralForms(language, counts) {
  const forms = ['one', 'few', 'many', 'other'].map((category) => [`form_${category}`, category]);
  const { formatMessage } = createTestFormatter({
    catalog: { language, messages: Object.fromEntries(forms) },
  });
  return counts.map((count) => formatMessage('form', { count }));
}

export function formatDate(locale, date) {
  return createTestFormatter({ locale }).formatDate(date);
}
