import { addMinutes, getTimePart, type LocalDateTime, MAX_DATE } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine, joinParts } from '../formatting/text';
import { getPlainLabel, type LookupIndex } from '../lookups/labels';
import type { Appointment, HealthEntry, PetRecords } from '../tables/tables';
import { formatDoseAmount } from '../treatments/dose-amounts';
import { collectDoseHistory } from '../treatments/dose-history';
import { type Dose, findDose, getDoseAmount } from '../treatments/doses';
import type { Phase } from '../treatments/phases';
import { getScheduledAmount } from '../treatments/prescriptions';
import { getTreatment, isHistoryOnly, type Treatment } from '../treatments/treatment';
import { concatTasks, type IncrementalTask, mapIncrementally } from '../utilities/incremental-task';
import { listSeries, type RecurrenceRule } from './series';

export interface EventContext {
  lookupIndex: LookupIndex;
  formatter: Formatter;
  time: LocalTime;
}

/** The content of one VEVENT. Its times are in the household's zone. */
export interface CalendarEvent {
  uid: string;
  summary: string;
  start: LocalDateTime;
  end?: LocalDateTime | null;
  description?: string | null;
  location?: string | null;
  rule?: RecurrenceRule | null;
  excludedStarts?: LocalDateTime[];
  alarmOffsetMin?: number | null;
  isCanceled?: boolean;
}

function createAppointmentEvent(
  { id, typeId, start, durationMin, details, location, reminderOffsetMin }: Appointment,
  { lookupIndex }: EventContext,
): CalendarEvent {
  return {
    uid: id,
    summary: getPlainLabel(lookupIndex, typeId),
    start,
    // DTEND must be later than DTSTART. Without it, an event takes no time.
    end: durationMin > 0 ? addMinutes(start, durationMin) : null,
    description: details,
    location,
    alarmOffsetMin: reminderOffsetMin,
  };
}

function formatPhaseTitle(
  { entry }: Treatment,
  { prescription }: Phase,
  { lookupIndex }: EventContext,
): string {
  return joinParts(getPlainLabel(lookupIndex, entry.typeId), getFirstLine(prescription.details));
}

/** A dose that is marked ahead of its time leaves its series, since an alarm belongs to all of a series. */
function listPhaseEvents(
  treatment: Treatment,
  phase: Phase,
  earlyDoses: readonly Dose[],
  context: EventContext,
): CalendarEvent[] {
  const { formatter, time } = context;
  const { prescription } = phase;
  return listSeries(phase, time.timeZone).map(({ start, rule, hasOccurrence }, index) => {
    const singleDose = rule ? null : findDose(treatment, start, time);
    const status = singleDose?.logs[0]?.status;
    const value = getScheduledAmount(prescription, getTimePart(start));
    const amount = singleDose
      ? getDoseAmount(singleDose)
      : value !== null && { value, unit: prescription.doseUnit };
    const title = joinParts(
      formatPhaseTitle(treatment, phase, context),
      amount && formatDoseAmount(amount, formatter),
    );
    return {
      uid: index === 0 ? phase.id : `${phase.id}-${index}`,
      summary: status ? formatter.formatMessage(`calendar.marked.${status}`, { title }) : title,
      start,
      description: prescription.details,
      rule,
      excludedStarts: earlyDoses
        .filter((dose) => rule && dose.phase === phase && hasOccurrence(dose.start))
        .map((dose) => dose.start),
      alarmOffsetMin: status ? null : treatment.entry.reminderOffsetMin,
    };
  });
}

function* collectEntryEvents(
  records: PetRecords,
  entry: HealthEntry,
  context: EventContext,
): IncrementalTask<CalendarEvent[]> {
  const { time } = context;
  const treatment = getTreatment(records, entry);
  if (isHistoryOnly(treatment, time.timeZone)) {
    const summary = formatPhaseTitle(treatment, treatment.phases[0], context);
    return [{ uid: entry.id, summary, start: entry.start, description: entry.details }];
  }
  const doses = yield* collectDoseHistory(
    treatment,
    { startDate: time.today, endDate: MAX_DATE },
    time,
  );
  const earlyDoses = doses.filter(({ start, isScheduled }) => isScheduled && start >= time.now);
  return treatment.phases.flatMap((phase) =>
    listPhaseEvents(treatment, phase, earlyDoses, context),
  );
}

export function* collectPetEvents(
  records: PetRecords,
  context: EventContext,
): IncrementalTask<CalendarEvent[]> {
  const events = yield* concatTasks([
    mapIncrementally(records.appointments, (appointment) =>
      createAppointmentEvent(appointment, context),
    ),
    ...records.healthEntries.map((entry) => collectEntryEvents(records, entry, context)),
  ]);
  return events.map((event) => ({
    ...event,
    summary: context.formatter.formatMessage('calendar.event', {
      pet: records.pet.name,
      title: event.summary,
    }),
  }));
}
