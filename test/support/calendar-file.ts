import ICAL from 'ical.js';

import { shareCalendar } from '../../apps/mobile/src/store/calendar/share-calendar';

export async function exportCalendarText({ store, services }) {
  await store.dispatch(shareCalendar());
  return new TextDecoder().decode(services.files.sharedFiles.at(-1).bytes);
}

export const parseEvents = (text) => ICAL.Component.fromString(text).getAllSubcomponents('vevent');

/** The occurrences that ical.js reads from an .ics file through `endDate`, in ascending order. */
export function expandEvents(text, endDate) {
  const occurrences = [];
  for (const component of parseEvents(text)) {
    if (component.getFirstPropertyValue('status') === 'CANCELLED') continue;
    const event = new ICAL.Event(component);
    const hasAlarm = component.getFirstSubcomponent('valarm') !== null;
    const iterator = event.iterator();
    for (
      let time = iterator.next();
      time && String(time).slice(0, 10) <= endDate;
      time = iterator.next()
    ) {
      const start = String(time).slice(0, 16);
      occurrences.push({
        start,
        epochMs: time.toUnixTime() * 1000,
        summary: event.summary,
        hasAlarm,
      });
    }
  }
  return occurrences.sort((first, second) => first.start.localeCompare(second.start));
}
