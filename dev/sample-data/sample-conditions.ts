import type { SampleRecords } from './sample-records';

/** In mg/dL, every second day, ending today. */
const MORNING_GLUCOSE = [
  412, 398, 420, 385, 371, 356, 332, 372, 341, 320, 348, 326, 338, 311, 334, 284, 262, 240, 251,
  214, 190,
];
/** In mg/dL, by time of day. */
const GLUCOSE_CURVE = { '10:00': 212, '12:00': 168, '14:00': 141, '16:00': 163, '18:00': 205 };

/** Insulin with one dose change and a supply, glucose readings, and an as-needed medicine. */
export function addDiabetesRecords(records: SampleRecords): void {
  const { addHealthEntry, addObservation, addPhase, getDateTime, markDoses } = records;
  const insulin = addHealthEntry(-60, '08:00', 'Medication', {
    details: 'Insulin',
    repeat: 'daily',
    additionalTimes: ['20:00'],
    doseUnit: 'unit',
    doseAmounts: { '08:00': 2, '20:00': 2 },
    supplyAmount: 300,
    supplyCountedAt: `${getDateTime(-10, '00:00')}:00.000Z`,
    reminderOffsetMin: 0,
    cost: 62,
  });
  const increase = addPhase(insulin, 'change', {
    start: getDateTime(-10, '08:00'),
    doseAmounts: { '08:00': 3, '20:00': 3 },
  });
  markDoses(insulin, -60, -11);
  markDoses(insulin, -10, 0, increase);
  addHealthEntry(-40, '12:00', 'Medication', {
    details: 'Cerenia',
    repeat: 'asNeeded',
    minIntervalHours: 24,
    doseUnit: 'mg',
    doseAmounts: { '12:00': 4 },
  });

  MORNING_GLUCOSE.forEach((value, index) => {
    addObservation(2 * (index + 1 - MORNING_GLUCOSE.length), '07:50', 'Glucose', {
      value,
      unit: 'mg/dL',
    });
  });
  for (const [time, value] of Object.entries(GLUCOSE_CURVE)) {
    addObservation(-4, time, 'Glucose', { value, unit: 'mg/dL' });
  }
  addObservation(-41, '06:30', 'Vomiting', { notes: 'Before breakfast' });
  addObservation(-17, '22:10', 'Vomiting');
}

/** Timed seizures before and after the start of a medicine, and a taper in its second step. */
export function addEpilepsyRecords(records: SampleRecords): void {
  const { addHealthEntry, addObservation, addPhase, getDateTime, markDoses } = records;
  const seizures = [
    [-212, '05:40', 95],
    [-171, '23:15', 130],
    [-149, '04:20', 110],
    [-128, '06:05', 185],
    [-124, '02:50', 150],
    [-76, '05:10', 70],
    [-23, '22:45', 45],
  ] as const;
  for (const [dayOffset, time, durationSec] of seizures) {
    addObservation(dayOffset, time, 'Seizure', { durationSec });
  }
  const phenobarbital = addHealthEntry(-120, '07:30', 'Medication', {
    details: 'Phenobarbital',
    repeat: 'daily',
    additionalTimes: ['19:30'],
    doseUnit: 'mg',
    doseAmounts: { '07:30': 60, '19:30': 60 },
  });
  markDoses(phenobarbital, -120);

  const taper = addHealthEntry(-6, '18:00', 'Medication', {
    details: 'Prednisone',
    repeat: 'daily',
    doseUnit: 'mg',
    doseAmounts: { '18:00': 20 },
  });
  const doseAmounts = { '18:00': 10 };
  const secondStep = addPhase(taper, 'step', { start: getDateTime(-1, '18:00'), doseAmounts });
  addPhase(taper, 'step', {
    start: getDateTime(4, '18:00'),
    end: records.getDate(9),
    repeatInterval: 2,
    doseAmounts,
  });
  markDoses(taper, -6, -2);
  markDoses(taper, -1, 0, secondStep);
}
