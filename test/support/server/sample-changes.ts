import { randomBytes, randomUUID } from 'node:crypto';

import { parseRow } from '@pet-records/domain/tables/row-schemas';
import { TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';
import { eraseIfDeleted } from '@pet-records/domain/tables/tombstones';

const petId = '11111111-1111-4111-8111-111111111111';
const typeId = '22222222-2222-4222-8222-222222222222';
const scheduledFields = { petId, typeId, start: '2027-03-28T02:30', reminderOffsetMin: 60 };
const prescriptionFields = {
  start: '2027-03-28T02:30',
  end: '2027-12-31',
  repeat: 'weekly',
  repeatInterval: 12,
  additionalTimes: ['08:00', '20:00'],
  recurrenceStart: '2027-04-02T02:30',
  details: 'Insulin, 2 units',
  weekdays: [1, 3, 7],
  minIntervalHours: 8,
  doseUnit: 'units',
  doseAmounts: { '08:00': 2, '20:00': 0.333333 },
};

/** Every field has a value other than its default, so that a field that is lost fails a comparison. */
const SAMPLE_FIELDS = {
  householdSettings: { timeZone: 'Europe/Berlin', currency: '€' },
  lookupItems: { kind: 'group', label: 'Fosters', sortIndex: 2048 },
  pets: {
    name: 'Miso 🐈',
    speciesId: typeId,
    breed: 'Maine Coon',
    sex: 'female',
    birthDate: '2020-05-07',
    birthDateEstimated: true,
    neutered: true,
    microchip: '985112003456789',
    notes: 'Says "no" to the carrier.\nHides under the sofa.',
    medicalAlerts: 'Diabetic',
    vetContact: 'Dr. Müller',
    careInstructions: 'Wet food twice a day',
    photoId: petId,
    avatar: 'cat',
    groupId: typeId,
    sortIndex: 1024,
    archivedOn: '2027-01-01',
    archivedTime: '09:30',
    weightUnit: 'lb',
  },
  events: {
    petId,
    typeId,
    date: '2026-12-31',
    details: 'Claws trimmed',
    cost: 20.1,
    reimbursedAmount: 3.125,
  },
  appointments: {
    ...scheduledFields,
    durationMin: 45,
    location: 'Riverside Vets',
    details: 'Check-up',
    cost: 65,
    reimbursedAmount: 50,
  },
  healthEntries: {
    ...scheduledFields,
    ...prescriptionFields,
    cost: 93.5,
    reimbursedAmount: 80.25,
    hasFollowUp: false,
    trackedFrom: '2027-03-27T10:00',
    supplyAmount: 399.5,
    supplyCountedAt: '2027-01-06T18:00:00.001Z',
  },
  schedulePhases: {
    petId,
    healthEntryId: typeId,
    kind: 'step',
    effectiveFrom: '2027-03-27T23:59',
    firstDose: '2027-03-29T08:00',
    ...prescriptionFields,
  },
  healthLogs: {
    petId,
    healthEntryId: typeId,
    occurrenceStart: '2027-03-28T08:00',
    status: 'skipped',
    completedLocalDateTime: '2027-03-28T08:05',
    notes: 'After breakfast',
    cost: 0,
    reimbursedAmount: 1,
    completedAt: '2027-03-28T06:05:00.000Z',
    amount: 0.5,
    doseUnit: 'tablets',
    caregiverName: 'Sam',
  },
  observations: {
    petId,
    typeId,
    start: '2027-01-06T07:45',
    value: -5.123456,
    unit: 'mmol/L',
    durationSec: 95,
    notes: 'Before food',
  },
  trainingEntries: {
    petId,
    date: '2027-01-02',
    type: 'Recall',
    rating: 4,
    score: 87.5,
    comments: 'Indoors',
    cost: 12.99,
    reimbursedAmount: 2,
  },
  weights: { petId, date: '2027-01-07', valueKg: 12.020212 },
  photos: {
    petId,
    remoteKey: 'user/photo.jpg',
    caption: 'First snow',
    takenAt: '2026-12-24T23:59:59.999Z',
  },
  attachments: {
    petId,
    recordTable: 'events',
    recordId: typeId,
    title: 'Blood panel',
    date: '2026-12-30',
    mediaType: 'application/pdf',
    remoteKey: 'user/attachment.pdf',
  },
};

const SAMPLE_UPDATED_AT = '2027-01-07T09:00:00.123Z';

/** A valid change for `POST /sync/push`, with a new id unless `fields` has one. */
export function createChange(table: TableName, fields = {}) {
  const row = {
    id: randomUUID(),
    createdAt: '2026-06-01T10:00:00.000Z',
    updatedAt: SAMPLE_UPDATED_AT,
    fieldUpdatedAt: { deleted: SAMPLE_UPDATED_AT },
    deleted: false,
    ...SAMPLE_FIELDS[table],
    ...fields,
  };
  return { table, id: row.id, row };
}

/** A version of `change` that is `offsetMs` later. */
export function editChange(
  { table, row }: ReturnType<typeof createChange>,
  fields = {},
  offsetMs = 1,
) {
  const updatedAt = new Date(Date.parse(row.updatedAt) + offsetMs).toISOString();
  return createChange(table, { ...row, updatedAt, ...fields });
}

/** Cycles through all tables. */
export function createChanges(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createChange(TABLE_NAMES[index % TABLE_NAMES.length]!),
  );
}

/** Random bytes after a JPEG signature. */
export function createJpegBytes(byteCount = 1000) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

/** Random bytes after a PDF signature. */
export function createPdfBytes(byteCount = 1000) {
  return Buffer.concat([Buffer.from('%PDF-'), randomBytes(byteCount - 5)]);
}

/** A pet whose four multi-line texts have the greatest length: 40 kB with the default `character`. */
export function createLongChange(character = 'x') {
  const notes = character.repeat(10_000);
  return createChange('pets', {
    notes,
    medicalAlerts: notes,
    vetContact: notes,
    careInstructions: notes,
  });
}

/** `change` as the server stores it, which differs for a tombstone. */
export function toStoredChange(change: ReturnType<typeof createChange>) {
  return { ...change, row: eraseIfDeleted(change.table, parseRow(change.table, change.row)) };
}
