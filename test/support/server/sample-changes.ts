import { randomBytes, randomUUID } from 'node:crypto';

import { TABLE_NAMES, type TableName } from '@pet-records/domain/tables/tables';

const petId = '11111111-1111-4111-8111-111111111111';
const typeId = '22222222-2222-4222-8222-222222222222';
const scheduledFields = { petId, typeId, start: '2027-03-28T02:30', reminderOffsetMin: 60 };

/** Every field has a value other than its default, so that a field that is lost fails a comparison. */
const SAMPLE_FIELDS = {
  lookupItems: { kind: 'species', label: 'Axolotl', sortIndex: 2048 },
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
  },
  events: { petId, typeId, date: '2026-12-31', details: 'Claws trimmed', cost: 20.1 },
  appointments: {
    ...scheduledFields,
    durationMin: 45,
    location: 'Riverside Vets',
    details: 'Check-up',
    cost: 65,
  },
  healthEntries: {
    ...scheduledFields,
    end: '2027-12-31',
    repeat: 'weekly',
    repeatInterval: 12,
    additionalTimes: ['08:00', '20:00'],
    recurrenceStart: '2027-04-02T02:30',
    details: 'Insulin, 2 units',
    cost: 93.5,
  },
  healthLogs: {
    petId,
    healthEntryId: typeId,
    occurrenceStart: '2027-03-28T08:00',
    status: 'done',
    completedLocalDateTime: '2027-03-28T08:05',
    notes: 'After breakfast',
    cost: 0,
  },
  trainingEntries: {
    petId,
    date: '2027-01-02',
    type: 'Recall',
    rating: 4,
    score: 87.5,
    comments: 'Indoors',
    cost: 12.99,
  },
  weights: { petId, date: '2027-01-07', valueKg: 12.020212 },
  photos: {
    petId,
    remoteKey: 'user/photo.jpg',
    caption: 'First snow',
    takenAt: '2026-12-24T23:59:59.999Z',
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
export function editChange({ table, row }, fields = {}, offsetMs = 1) {
  const updatedAt = new Date(Date.parse(row.updatedAt) + offsetMs).toISOString();
  return createChange(table, { ...row, updatedAt, ...fields });
}

/** Cycles through all tables. */
export function createChanges(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createChange(TABLE_NAMES[index % TABLE_NAMES.length]),
  );
}

/** Random bytes after a JPEG signature. */
export function createJpegBytes(byteCount = 1000) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}
