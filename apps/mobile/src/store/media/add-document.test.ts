import { formatEnglishMessage } from '@pet-records/domain/messages/catalogs';
import { expect, it } from 'vitest';

import { createPickedFile } from '../../../../../dev/fakes/fake-file-exchange';
import { launchDevice } from '../../../../../test/support/backup';
import {
  buildFullHousehold,
  buildSmallHousehold,
  PDF_BYTES,
} from '../../../../../test/support/backup-household';
import { addDocument, parseDocumentSource } from './add-document';
import { exportMedia } from './export-media';
import { selectRecordDocuments } from './media-selectors';

const MAX_BYTE_COUNT = 25 * 1024 ** 2;

it.each([
  ['scan.jpg', '%PDF-1.4', 'application/pdf'],
  ['scan.pdf', '\x89PNG\r\n', 'image/jpeg'],
  ['IMG_1.HEIC', '\0\0\0\x18ftypheic', 'image/jpeg'],
])('judges %s by its content', async (name, content, mediaType) => {
  const file = {
    ...createPickedFile(name, Buffer.from(content, 'latin1')),
    byteCount: MAX_BYTE_COUNT,
  };
  expect(await parseDocumentSource(file)).toMatchObject({ source: { mediaType } });
});

it.each([
  ['letter.docx', 'PK\x03\x04', 4, '“letter.docx” isn’t a PDF or a picture.'],
  ['page.pdf', '<html>%PDF-', 11, '“page.pdf” isn’t a PDF or a picture.'],
  ['empty.pdf', '', 0, '“empty.pdf” isn’t a PDF or a picture.'],
  ['scan.pdf', '%PDF-1.4', MAX_BYTE_COUNT + 1, '“scan.pdf” is larger than 25 MB.'],
])('rejects %s', async (name, content, byteCount, expectedText) => {
  const { rejection } = await parseDocumentSource({
    ...createPickedFile(name, content),
    byteCount,
  });
  expect(formatEnglishMessage(rejection)).toContain(expectedText);
});

it('adds a PDF to a record once, and opens and shares it unchanged', async () => {
  const { rows, pet, event } = buildSmallHousehold();
  const { store, services } = await launchDevice({ rows });
  const { source } = await parseDocumentSource(createPickedFile('a.pdf', PDF_BYTES));
  const draft = { id: services.generateId(), title: ' ', source };
  const target = { petId: pet.id, recordTable: 'events', recordId: event.id };
  await store.dispatch(addDocument(draft, target));
  await store.dispatch(addDocument(draft, target));

  const documents = selectRecordDocuments(store.getState(), event);
  expect(documents).toMatchObject([{ title: 'Document', date: '2026-07-01' }]);
  for (const method of ['viewFile', 'shareFile']) {
    await store.dispatch(
      exportMedia(method, { table: 'attachments', row: documents[0] }, 'T4 1/2'),
    );
  }
  const expectedFiles = [{ name: 'T4 1 2.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES }];
  expect(services.files).toMatchObject({ viewedFiles: expectedFiles, sharedFiles: expectedFiles });
});

it('dates a document today if its record repeats or is still to come', async () => {
  const { rows, addRow, pet, event, entry } = buildSmallHousehold();
  const laterEvent = addRow('events', { petId: pet.id, typeId: event.typeId, date: '2027-06-01' });
  const { store, services } = await launchDevice({ rows });
  const { source } = await parseDocumentSource(createPickedFile('a.pdf', PDF_BYTES));
  for (const [recordTable, record] of [
    ['healthEntries', entry],
    ['events', laterEvent],
  ]) {
    const draft = { id: services.generateId(), title: '', source };
    await store.dispatch(addDocument(draft, { petId: pet.id, recordTable, recordId: record.id }));
    expect(selectRecordDocuments(store.getState(), record)).toMatchObject([{ date: '2027-01-07' }]);
  }
});

it('says why a file that is not on the device cannot be opened', async () => {
  const { rows, document } = buildFullHousehold();
  const { store } = await launchDevice({ rows });
  const viewing = store.dispatch(
    exportMedia('viewFile', { table: 'attachments', row: document }, 'a'),
  );
  await expect(viewing).rejects.toMatchObject({ reason: { key: 'documents.notUploaded' } });
});
