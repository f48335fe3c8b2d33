import {
  fromWallClockMs,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toWallClockMs,
} from '../calendar/calendar-date';
import { toLocalDateTime } from '../calendar/time-zone';
import type { IncrementalTask } from '../utilities/incremental-task';
import { type Component, createTextProperty } from './jcal';

/** Shorter than any offset lasts, Morocco's during Ramadan included. */
const SCAN_STEP_MINUTES = 21 * MINUTES_PER_DAY;
/** The first observance begins before any date that a record can have. */
const FIRST_OBSERVANCE_MINUTE = Date.UTC(1601, 0, 2) / MS_PER_MINUTE;

function formatOffset(offsetMin: number): string {
  return (
    (offsetMin < 0 ? '-' : '+') + fromWallClockMs(Math.abs(offsetMin) * MS_PER_MINUTE).slice(11)
  );
}

function createObservance(
  epochMinute: number,
  fromOffsetMin: number,
  toOffsetMin: number,
): Component {
  const start = fromWallClockMs((epochMinute + fromOffsetMin) * MS_PER_MINUTE);
  return [
    toOffsetMin > fromOffsetMin ? 'daylight' : 'standard',
    [
      ['dtstart', {}, 'date-time', `${start}:00`],
      ['tzoffsetfrom', {}, 'utc-offset', formatOffset(fromOffsetMin)],
      ['tzoffsetto', {}, 'utc-offset', formatOffset(toOffsetMin)],
    ],
    [],
  ];
}

/**
 * The VTIMEZONE of `timeZone`, with its transitions in the years [`startYear`, `endYear`]. They come
 * from the conversion that schedules the app's reminders, so that the two agree.
 */
export function* createZoneComponent(
  timeZone: string,
  startYear: number,
  endYear: number,
): IncrementalTask<Component> {
  const getOffsetMin = (epochMinute: number): number =>
    toWallClockMs(toLocalDateTime(epochMinute * MS_PER_MINUTE, timeZone)) / MS_PER_MINUTE -
    epochMinute;
  const startMinute = Date.UTC(startYear, 0) / MS_PER_MINUTE;
  const endMinute = Date.UTC(endYear + 1, 0) / MS_PER_MINUTE;
  let offsetMin = getOffsetMin(startMinute);
  const observances = [createObservance(FIRST_OBSERVANCE_MINUTE, offsetMin, offsetMin)];
  for (let minute = startMinute; minute < endMinute; minute += SCAN_STEP_MINUTES) {
    yield (minute - startMinute) / (endMinute - startMinute);
    let [low, high] = [minute, minute + SCAN_STEP_MINUTES];
    const nextOffsetMin = getOffsetMin(high);
    if (nextOffsetMin === offsetMin) continue;
    while (high - low > 1) {
      const middle = Math.floor((low + high) / 2);
      if (getOffsetMin(middle) === offsetMin) low = middle;
      else high = middle;
    }
    observances.push(createObservance(high, offsetMin, nextOffsetMin));
    offsetMin = nextOffsetMin;
  }
  return ['vtimezone', [createTextProperty('tzid', timeZone)], observances];
}
