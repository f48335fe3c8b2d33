import { getDatePart, getTimePart, type LocalDateTime } from '../calendar/calendar-date';
import { createLocalTime, type LocalTime } from '../calendar/local-time';
import { toEpochMs, toLocalDateTime } from '../calendar/time-zone';
import type { Formatter } from '../formatting/formatter';
import { formatDayHeading, formatRelativeDay } from '../formatting/relative-time';
import { getFirstLine, isolateDirection, joinParts, truncateText } from '../formatting/text';
import { getLookupLabel, type LookupIndex } from '../lookups/labels';
import type { Pet } from '../tables/tables';
import { formatDoseAmount } from '../treatments/dose-amounts';
import { getLogEpochMs } from '../treatments/dose-logs';
import { formatLastGiven } from '../treatments/dose-text';
import { findRecentDose } from '../treatments/dose-warnings';
import { type Dose, getDoseAmount } from '../treatments/doses';
import { findPhaseAt } from '../treatments/phases';
import { getTreatmentName } from '../treatments/prescription-text';
import { getZoneCity } from '../upcoming/zone-change';
import { groupByKey } from '../utilities/group-by-key';
import { MAX_DETAILS_LENGTH, type ReminderGroup, toReminderData } from './reminder';
import { getReminderKey, type PlannedNotification } from './reminder-data';

const MAX_NAME_LENGTH = 60;
const MAX_LISTED_NAME_COUNT = 4;

export interface NotificationContext {
  lookupIndex: LookupIndex;
  formatter: Formatter;
  /** The household's zone, in which the records' times are. */
  timeZone: string;
  deviceTimeZone: string;
}

/** Text is worded for the time of delivery, so that it is the same in every plan. */
type TextContext = NotificationContext & { deliveryTime: LocalTime };
type NotificationText = Pick<PlannedNotification, 'title' | 'body'>;

/** "8:00 AM", or "8:00 AM New York time" if the device's clock differs at that time. */
function formatHouseholdTime(dateTime: LocalDateTime, context: TextContext): string {
  const { formatter, timeZone, deviceTimeZone } = context;
  const time = formatter.formatTime(getTimePart(dateTime));
  const isDeviceTime =
    timeZone === deviceTimeZone ||
    toEpochMs(dateTime, timeZone) === toEpochMs(dateTime, deviceTimeZone);
  if (isDeviceTime) return time;
  return formatter.formatMessage('doses.timeInZone', { time, city: getZoneCity(timeZone) });
}

function formatDueTime(start: LocalDateTime, context: TextContext): string {
  const { formatter, deliveryTime } = context;
  return formatter.formatMessage('reminders.notification.dayAtTime', {
    day: formatDayHeading(getDatePart(start), deliveryTime.today, formatter),
    time: formatHouseholdTime(start, context),
  });
}

function formatTitle(pets: readonly Pet[], subject: string, { formatter }: TextContext): string {
  const names = [...new Set(pets)].map(({ name }) => isolateDirection(name));
  return formatter.formatMessage('reminders.notification.title', {
    pets: formatter.formatList(names, MAX_LISTED_NAME_COUNT),
    subject,
  });
}

function getName(
  { treatment, phase }: Pick<Dose, 'treatment' | 'phase'>,
  context: TextContext,
): string {
  return truncateText(getTreatmentName(treatment, phase, context.lookupIndex), MAX_NAME_LENGTH);
}

function formatTooSoonWarning(dose: Dose, givenAtMs: number, context: TextContext): string | null {
  const { formatter, timeZone, deliveryTime } = context;
  const log = findRecentDose(dose.treatment, dose, givenAtMs, timeZone)?.log;
  if (!log) return null;
  const lastGiven = formatLastGiven(log, deliveryTime, formatter);
  if (log.completedLocalDateTime === null) {
    return formatter.formatMessage('reminders.notification.tooSoon', { lastGiven });
  }
  const time = formatHouseholdTime(
    toLocalDateTime(getLogEpochMs(log, timeZone), timeZone),
    context,
  );
  return formatter.formatMessage('reminders.notification.tooSoonAt', { lastGiven, time });
}

function describeDoses(
  group: ReminderGroup,
  start: LocalDateTime,
  context: TextContext,
): NotificationText {
  const { formatter, timeZone, deliveryTime } = context;
  const { formatMessage, formatList } = formatter;
  const givenAtMs = Math.max(deliveryTime.nowMs, toEpochMs(start, timeZone));
  const items = group.flatMap(({ subject }) => {
    if (subject.type !== 'dose') return [];
    const name = getName(subject.dose, context);
    const amount = getDoseAmount(subject.dose);
    const label = joinParts(name, amount && formatDoseAmount(amount, formatter));
    const warning = formatTooSoonWarning(subject.dose, givenAtMs, context);
    return { pet: subject.treatment.pet, name, label, warning };
  });
  // The same dose for several pets is one line. Warnings come first, since a long body is cut off.
  const lines = [...groupByKey(items, ({ label, warning }) => joinParts(label, warning)).values()]
    .map((lineItems) => ({
      title: formatTitle(
        lineItems.map(({ pet }) => pet),
        lineItems[0].label,
        context,
      ),
      warning: lineItems[0].warning,
    }))
    .sort((first, second) => Number(!first.warning) - Number(!second.warning));
  const status = joinParts(
    group[0].kind === 'followUp' && formatMessage('reminders.notification.followUp'),
    formatDueTime(start, context),
  );

  const [line] = lines;
  if (line && lines.length === 1)
    return { title: line.title, body: joinParts(line.warning, status) };
  return {
    title: formatMessage('reminders.notification.sharedTitle', {
      count: items.length,
      names: formatList([...new Set(items.map(({ name }) => name))], MAX_LISTED_NAME_COUNT),
    }),
    body: [status, ...lines.map(({ title, warning }) => joinParts(title, warning))].join('\n'),
  };
}

function describeGroup(group: ReminderGroup, context: TextContext): NotificationText {
  const { formatter, lookupIndex, deliveryTime } = context;
  const [{ subject }] = group;
  if (subject.type === 'dose') return describeDoses(group, subject.dose.start, context);
  if (subject.type === 'appointment') {
    const { typeId, start, details, location } = subject.appointment;
    return {
      title: formatTitle([subject.pet], getLookupLabel(lookupIndex, typeId), context),
      body: joinParts(
        formatDueTime(start, context),
        truncateText(getFirstLine(details) ?? '', MAX_DETAILS_LENGTH),
        location,
      ),
    };
  }
  const { treatment, runOutDate } = subject;
  const name = getName(
    { treatment, phase: findPhaseAt(treatment.phases, deliveryTime.now) },
    context,
  );
  return {
    title: formatTitle([treatment.pet], name, context),
    body: formatter.formatMessage('reminders.notification.runOut', {
      when: formatRelativeDay(runOutDate, deliveryTime.today, formatter),
      date: formatter.formatShortDate(runOutDate, deliveryTime.today),
    }),
  };
}

export function createReminderNotification(
  group: ReminderGroup,
  triggerMs: number,
  context: NotificationContext,
): PlannedNotification {
  const deliveryTime = createLocalTime(triggerMs, context.timeZone);
  return {
    identifier: getReminderKey(toReminderData(group[0])),
    triggerMs,
    ...describeGroup(group, { ...context, deliveryTime }),
    reminders: group.map(toReminderData),
  };
}

export function createCapacityNotice(
  triggerMs: number,
  { formatMessage }: Formatter,
): PlannedNotification {
  return {
    identifier: 'capacity-notice',
    triggerMs,
    title: formatMessage('reminders.notification.capacityTitle'),
    body: formatMessage('reminders.notification.capacityBody'),
    reminders: [],
  };
}
