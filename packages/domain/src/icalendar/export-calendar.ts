import ICAL from 'ical.js';

import { addMinutes, type LocalDateTime, MINUTES_PER_DAY } from '../calendar/calendar-date';
import { getFirstLine, joinParts } from '../formatting/text';
import type { Household } from '../records/household';
import { getPlainLabel } from '../lookups/labels';
import type { Appointment, HealthEntry } from '../tables/tables';
import { listSeries, type Series } from './series';

// Components and properties are in jCal form (RFC 7265). ical.js escapes and folds them.
type Property = [name: string, parameters: object, type: string, value: unknown];
type Component = [name: string, properties: Property[], components: Component[]];

const PRODUCT_ID = '-//Pet Record Manager//Calendar export//EN';

/** RFC 5545 text allows no control character but the tab and the escaped line feed. */
function createTextProperty(name: string, text: string): Property {
  // eslint-disable-next-line no-control-regex -- These are the characters to remove.
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n').replace(/[\0-\x08\x0B-\x1F\x7F]/g, '')];
}

/** A value without a zone is floating: it keeps its clock time in every time zone. */
function createFloatingProperty(name: string, dateTime: LocalDateTime): Property {
  return [name, {}, 'date-time', `${dateTime}:00`];
}

function createAlarm(offsetMin: number, summary: string): Component {
  // Whole days are calendar days, as in the app's own reminders.
  const isWholeDays = offsetMin > 0 && offsetMin % MINUTES_PER_DAY === 0;
  const trigger = isWholeDays ? `-P${offsetMin / MINUTES_PER_DAY}D` : `-PT${offsetMin}M`;
  const properties: Property[] = [
    createTextProperty('action', 'DISPLAY'),
    createTextProperty('description', summary),
    ['trigger', {}, 'duration', trigger],
  ];
  return ['valarm', properties, []];
}

function listAppointmentProperties({ start, durationMin, location }: Appointment): Property[] {
  const properties = location ? [createTextProperty('location', location)] : [];
  // DTEND must be later than DTSTART. Without it, an event takes no time.
  if (durationMin > 0) {
    properties.push(createFloatingProperty('dtend', addMinutes(start, durationMin)));
  }
  return properties;
}

function createEvent(
  record: Appointment | HealthEntry,
  summary: string,
  { start, rule }: Series,
  seriesIndex: number,
): Component {
  const { id, createdAt, updatedAt, details, reminderOffsetMin } = record;
  // A calendar replaces an event that it already has only if SEQUENCE has grown.
  const sequence = Math.max(0, Math.ceil((Date.parse(updatedAt) - Date.parse(createdAt)) / 1000));
  const properties: Property[] = [
    createTextProperty('uid', seriesIndex === 0 ? id : `${id}-${seriesIndex}`),
    ['dtstamp', {}, 'date-time', `${updatedAt.slice(0, 19)}Z`],
    ['sequence', {}, 'integer', sequence],
    createTextProperty('summary', summary),
    createFloatingProperty('dtstart', start),
  ];
  if ('durationMin' in record) properties.push(...listAppointmentProperties(record));
  if (rule) properties.push(['rrule', {}, 'recur', rule]);
  if (details) properties.push(createTextProperty('description', details));
  return [
    'vevent',
    properties,
    reminderOffsetMin === null ? [] : [createAlarm(reminderOffsetMin, summary)],
  ];
}

/** The text of an .ics file with the appointments and health entries of `pets`, to be saved as UTF-8. */
export function exportCalendar({ pets, lookupIndex }: Household): string {
  const events = pets.flatMap(({ pet, appointments, healthEntries }) => {
    const getTitle = (typeId: string): string =>
      `${pet.name}: ${getPlainLabel(lookupIndex, typeId)}`;
    return [
      ...appointments.map((row) =>
        createEvent(row, getTitle(row.typeId), { start: row.start, rule: null }, 0),
      ),
      ...healthEntries.flatMap((row) => {
        const summary = joinParts(getTitle(row.typeId), getFirstLine(row.details));
        return listSeries(row).map((series, index) => createEvent(row, summary, series, index));
      }),
    ];
  });
  const properties = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', PRODUCT_ID),
  ];
  return ICAL.stringify(['vcalendar', properties, events]);
}
