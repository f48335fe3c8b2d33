import {
  addDays,
  addMonths,
  getDatePart,
  type LocalDateTime,
  MINUTES_PER_DAY,
} from '@pet-records/domain/calendar/calendar-date';
import type { Pet, TableRow } from '@pet-records/domain/tables/tables';

import { createHouseholdBuilder } from './household-builder';
import { addDiabetesRecords, addEpilepsyRecords } from './sample-conditions';
import { createSampleRecords, type SampleRecords } from './sample-records';

function addCatRecords(records: SampleRecords): void {
  const { addEvent, addAppointment, addHealthEntry, markDoses } = records;
  addDiabetesRecords(records);
  const fleaTreatment = addHealthEntry(-88, '09:00', 'Parasite control', {
    details: 'Flea treatment',
    repeat: 'weekly',
    repeatInterval: 12,
    reminderOffsetMin: MINUTES_PER_DAY,
    cost: 48.5,
  });
  markDoses(fleaTreatment, -88, -5);
  const rabies = { details: 'Rabies booster', repeatInterval: 3, cost: 35 };
  markDoses(addHealthEntry(-603, '10:30', 'Vaccination', { ...rabies, repeat: 'yearly' }), -603);
  markDoses(
    addHealthEntry(-676, '08:00', 'Vaccination', { details: 'FVRCP', repeat: 'yearly' }),
    -676,
  );
  // Entered late, so that its last dose is unknown.
  addHealthEntry(-250, '10:00', 'Vaccination', {
    details: 'FeLV',
    repeat: 'yearly',
    trackedFrom: records.getDateTime(-60, '12:00'),
  });
  markDoses(
    addHealthEntry(-676, '08:30', 'Surgery', { details: 'Dental cleaning', cost: 410 }),
    -676,
  );
  addAppointment(-430, '11:00', 'Check-up', { details: 'Senior exam', cost: 85 });
  addAppointment(-62, '09:30', 'Check-up', { details: 'Blood work: diabetes', cost: 215 });
  addAppointment(-30, '09:00', 'Check-up', { details: 'Glucose curve', cost: 125 });
  addEvent(-1150, 'Milestone', 'Moved to a new home and settled in within a week');
  addEvent(-190, 'Grooming', 'Summer clip', 90);
  for (const dayOffset of [-58, -31, -5]) {
    addEvent(dayOffset, 'Food', 'Diabetic wet food, 48 pouches', 54.9);
  }
  records.addWeights(48, [4.9, 4.85, 4.9, 4.8, 4.75, 4.6, 4.3, 4.15, 4.2, 4.25]);
}

function addDogRecords(records: SampleRecords): void {
  const { addEvent, addAppointment, addHealthEntry, addTraining, markDoses } = records;
  addEpilepsyRecords(records);
  const heartworm = { details: 'Heartworm tablet', reminderOffsetMin: 0, cost: 96 };
  markDoses(
    addHealthEntry(-720, '18:00', 'Parasite control', { ...heartworm, repeat: 'monthly' }),
    -720,
  );
  const booster = { details: 'Annual booster', cost: 58 };
  markDoses(addHealthEntry(-1010, '15:00', 'Vaccination', { ...booster, repeat: 'yearly' }), -1010);
  addAppointment(-880, '08:00', 'Surgery', { details: 'Neutering', durationMin: 240, cost: 320 });
  addAppointment(-364, '15:00', 'Check-up', { cost: 70 });
  addAppointment(1, '15:00', 'Check-up', { reminderOffsetMin: 60 });
  addEvent(-1095, 'Milestone', 'Came home');
  addEvent(-150, 'Boarding', 'Ten nights at Hilltop Kennels', 380);
  for (let dayOffset = -910; dayOffset < 0; dayOffset += 90) {
    addEvent(dayOffset, 'Grooming', 'Bath and trim', 55);
  }
  addTraining(-1020, { type: 'Puppy class', rating: 3, comments: 'Easily distracted', cost: 120 });
  addTraining(-400, { type: 'Recall', rating: 4, comments: 'Came back 9 times out of 10' });
  addTraining(-19, { type: 'Agility trial', rating: 5, score: 93.5, cost: 40 });
  records.addWeights(120, [4.8, 14.2, 20.5, 23.1, 24, 24.8, 25.6, 25.1, 24.6, 24.4]);
}

function addBirdRecords(records: SampleRecords): void {
  records.addAppointment(12, '10:15', 'Grooming', { details: 'Nail trim', durationMin: 15 });
  records.addEvent(-540, 'Supplies', 'Flight cage and perches', 149);
  records.addTraining(-75, { type: 'Step up', rating: 5, comments: 'No millet needed' });
  records.addWeights(30, [0.034, 0.035, 0.031, 0.033, 0.035]);
}

/** Four pets with about three years of records, dated relative to `now`. */
export function createSampleHousehold(now: LocalDateTime): {
  rows: TableRow[];
  pets: Record<'miso' | 'biscuit' | 'pip' | 'clover', Pet>;
} {
  const today = getDatePart(now);
  const builder = createHouseholdBuilder();
  const { addPet, getLookupId } = builder;
  const vetContact = 'Riverside Vets, (555) 010-0142';
  const miso = addPet('Miso', 'Cat', {
    breed: 'Siamese',
    sex: 'female',
    neutered: true,
    birthDate: addMonths(today, -136),
    microchip: '900 000 123 456 789',
    groupId: getLookupId('group', 'Indoor'),
    medicalAlerts: 'Diabetic. Allergic to penicillin.',
    careInstructions: 'One pouch before each injection. If she won’t eat, call the vet first.',
    vetContact,
  });
  const biscuit = addPet('Biscuit', 'Dog', {
    breed: 'Labrador mix',
    sex: 'male',
    neutered: true,
    birthDate: addMonths(today, -38),
    groupId: getLookupId('group', 'Garden'),
    careInstructions: 'Two walks a day. Keep him on a leash near ponds.',
    vetContact,
  });
  const pip = addPet('Pip', 'Bird', {
    breed: 'Budgie',
    birthDate: addMonths(today, -26),
    birthDateEstimated: true,
    groupId: getLookupId('group', 'Indoor'),
  });
  const clover = addPet('Clover', 'Rabbit', {
    sex: 'female',
    birthDate: addDays(today, -49),
    groupId: getLookupId('group', 'Fosters'),
  });

  addCatRecords(createSampleRecords(builder, miso, now));
  addDogRecords(createSampleRecords(builder, biscuit, now));
  addBirdRecords(createSampleRecords(builder, pip, now));
  createSampleRecords(builder, clover, now).addWeights(7, [0.31, 0.42, 0.54]);
  return { rows: builder.rows, pets: { miso, biscuit, pip, clover } };
}
