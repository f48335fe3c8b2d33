import ICAL from 'ical.js';

import {
  getYear,
  type LocalDateTime,
  MINUTES_PER_DAY,
  pickEarlier,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toInstant } from '../calendar/time-zone';
import type { Household } from '../records/household';
import {
  concatTasks,
  type IncrementalTask,
  mapIncrementally,
  nestTask,
} from '../utilities/incremental-task';
import { type CalendarEvent, collectPetEvents, type EventContext } from './calendar-events';
import { type Component, createTextProperty, type Property } from './jcal';
import { createZoneComponent } from './zone-component';

// eslint-disable-next-line project/no-literal-text -- Only programs read it.
const PRODUCT_ID = '-//Pet Record Manager//Calendar export//EN';
/** Keeps SEQUENCE, which counts seconds, within the 32 bits of RFC 5545 until 2088. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0);
const ZONE_YEARS_AHEAD = 10;
const MAX_ZONE_YEARS_BACK = 30;

/** The start of each exported event that repeated or lay ahead, by UID. */
type ExportedStarts = Record<string, LocalDateTime>;

interface ExportOptions extends Omit<EventContext, 'lookupIndex'> {
  /** The result of the previous export. Its events that no longer exist are canceled. */
  exportedStarts: ExportedStarts;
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

function createEventComponent(event: CalendarEvent, { nowMs, timeZone }: LocalTime): Component {
  const {
    uid,
    summary,
    start,
    end,
    description,
    location,
    rule,
    excludedStarts = [],
    alarmOffsetMin = null,
  } = event;
  const createTimeProperty = (name: string, dateTime: LocalDateTime): Property => [
    name,
    { tzid: timeZone },
    'date-time',
    `${dateTime}:00`,
  ];
  const properties: Property[] = [
    createTextProperty('uid', uid),
    ['dtstamp', {}, 'date-time', `${toInstant(nowMs).slice(0, 19)}Z`],
    // A calendar replaces an event only if SEQUENCE has grown. An event depends on rows that can
    // be deleted, such as logs and phases, so no row's timestamp would grow with every change.
    ['sequence', {}, 'integer', Math.max(0, Math.floor((nowMs - SEQUENCE_EPOCH_MS) / 1000))],
    createTextProperty('summary', summary),
    createTimeProperty('dtstart', start),
  ];
  if (end) properties.push(createTimeProperty('dtend', end));
  if (rule) properties.push(['rrule', {}, 'recur', rule]);
  properties.push(...excludedStarts.map((dateTime) => createTimeProperty('exdate', dateTime)));
  if (location) properties.push(createTextProperty('location', location));
  if (description) properties.push(createTextProperty('description', description));
  if (event.isCanceled) properties.push(createTextProperty('status', 'CANCELLED'));
  return [
    'vevent',
    properties,
    alarmOffsetMin === null ? [] : [createAlarm(alarmOffsetMin, summary)],
  ];
}

/** An import keeps the events that a file omits, so one that is gone is replaced, without its rule and alarm. */
function listCanceledEvents(
  events: readonly CalendarEvent[],
  { exportedStarts, formatter }: ExportOptions,
): CalendarEvent[] {
  const uids = new Set(events.map(({ uid }) => uid));
  const summary = formatter.formatMessage('calendar.canceled');
  return Object.entries(exportedStarts)
    .filter(([uid]) => !uids.has(uid))
    .map(([uid, start]) => ({ uid, start, summary, isCanceled: true }));
}

/** `text` is an .ics file with the appointments and health entries of `pets`, to be saved as UTF-8. */
export function* exportCalendar(
  { pets, lookupIndex }: Household,
  options: ExportOptions,
): IncrementalTask<{ text: string; exportedStarts: ExportedStarts }> {
  const { time } = options;
  const petTasks = pets.map((records) => collectPetEvents(records, { ...options, lookupIndex }));
  const events = yield* nestTask(concatTasks(petTasks), 0, 3);
  const year = getYear(time.today);
  const firstYear = getYear(
    events.reduce((earliest, { start }) => pickEarlier(earliest, start), time.now),
  );
  const zoneTask = createZoneComponent(
    time.timeZone,
    Math.max(firstYear, year - MAX_ZONE_YEARS_BACK),
    year + ZONE_YEARS_AHEAD,
  );
  const zone = yield* nestTask(zoneTask, 1, 3);
  const componentTask = mapIncrementally(
    [...events, ...listCanceledEvents(events, options)],
    (event) => createEventComponent(event, time),
  );
  const components = yield* nestTask(componentTask, 2, 3);
  const properties = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', PRODUCT_ID),
  ];
  const pendingEvents = events.filter(({ rule, start }) => rule ?? start >= time.now);
  return {
    text: ICAL.stringify(['vcalendar', properties, [zone, ...components]]),
    // Canceled events stay, because the user may never import this file.
    exportedStarts: {
      ...options.exportedStarts,
      ...Object.fromEntries(pendingEvents.map(({ uid, start }) => [uid, start])),
    },
  };
}
