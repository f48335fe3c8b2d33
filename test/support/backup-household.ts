import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';

const ZIP_SIGNATURES = 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x06\x06PK\x06\x07PK\x05\x06';

/** Starts and ends like a JPEG file, with every ZIP signature in between. */
export function createPhotoBytes(label) {
  const text = `\xff\xd8\xff\xe0${label}${ZIP_SIGNATURES}${'\0'.repeat(20)}\xff\xd9`;
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** One pet with six records, two photos and two reminders. */
export function buildSmallHousehold() {
  const { rows, addRow, addPet, addDoseLog, getLookupId } = createHouseholdBuilder();
  const pet = addPet('Miso', 'Cat', { groupId: getLookupId('group', 'Indoor'), notes: '味噌 🐈' });
  const petId = pet.id;
  const event = addRow('events', {
    petId,
    date: '2026-07-01',
    typeId: getLookupId('eventType', 'Show'),
    details: 'Second prize',
    cost: 12.5,
  });
  addRow('appointments', {
    petId,
    start: '2027-01-08T15:00',
    durationMin: 30,
    typeId: getLookupId('apptType', 'Check-up'),
    reminderOffsetMin: 60,
  });
  const entry = addRow('healthEntries', {
    petId,
    start: '2027-01-07T08:00',
    end: '2027-01-08',
    repeat: 'daily',
    typeId: getLookupId('healthType', 'Medication'),
    details: 'Insulin',
    reminderOffsetMin: 0,
  });
  const log = addDoseLog(entry, entry.start);
  addRow('trainingEntries', { petId, date: '2026-03-02', type: 'Sit', rating: 4, score: 93.5 });
  addRow('weights', { petId, date: '2027-01-04', valueKg: 4.25 });
  const photos = ['Asleep', 'Awake'].map((caption) =>
    addRow('photos', { petId, caption, takenAt: '2026-12-24T10:00:00.000Z' }),
  );
  pet.photoId = photos[0].id;
  const photoFiles = new Map(photos.map(({ id, caption }) => [id, createPhotoBytes(caption)]));
  return { rows, addRow, addPet, getLookupId, pet, event, entry, log, photos, photoFiles };
}

/** Every byte value follows the signature. */
export const PDF_BYTES = Uint8Array.of(
  ...new TextEncoder().encode('%PDF-1.7\n'),
  ...Array(256).keys(),
);

/** The small household with a row in every table of a pet. `photoFiles` includes the PDF. */
export function buildFullHousehold() {
  const household = buildSmallHousehold();
  const { addRow, getLookupId, pet, event, entry, photoFiles } = household;
  const start = '2027-01-08T08:00';
  const phase = addRow('schedulePhases', {
    petId: pet.id,
    healthEntryId: entry.id,
    kind: 'step',
    effectiveFrom: start,
    firstDose: start,
    start,
    repeat: 'daily',
  });
  const typeId = getLookupId('observationType', 'Glucose');
  addRow('observations', { petId: pet.id, typeId, start: '2027-01-06T07:45', value: 190 });
  const document = addRow('attachments', {
    petId: pet.id,
    recordTable: 'events',
    recordId: event.id,
    title: 'Blood panel',
    date: '2026-12-30',
    mediaType: 'application/pdf',
  });
  photoFiles.set(document.id, PDF_BYTES);
  return { ...household, phase, document };
}

/** Indexes `{table, row}` entries by id, without the timestamps that a restore advances. */
export function indexRowContents(tableRows) {
  return Object.fromEntries(
    tableRows.map(({ table, row: { updatedAt, fieldUpdatedAt, ...row } }) => [
      `${table}/${row.id}`,
      row,
    ]),
  );
}
