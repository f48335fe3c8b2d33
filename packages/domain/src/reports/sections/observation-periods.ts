import {
  addDays,
  type DateRange,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
  pickEarlier,
  pickLater,
} from '../../calendar/calendar-date';
import type { Annotation } from '../../charts/chart-model';
import { getLookupLabel } from '../../lookups/labels';
import type { ObservationHistory } from '../../observations/observation-history';
import type { Observation } from '../../tables/tables';
import { groupByKey } from '../../utilities/group-by-key';
import type { IncrementalTask } from '../../utilities/incremental-task';
import type { ReportContext } from '../report-model';
import { collectRowsInRange } from './collect-rows';

/** A change that precedes the first observation by more is not what that observation followed. */
const MAX_LEADING_DAY_COUNT = 90;

/** A pet's observations of one type within a report's range. */
export interface ObservationGroup {
  typeLabel: string;
  isMeasured: boolean;
  /** Newest first. There is at least one. */
  observations: readonly Observation[];
  /** The dates on which this type was being recorded. Nothing is known about earlier ones. */
  range: DateRange;
}

/** The time from one treatment change to the next. */
export interface TreatmentPeriod<Item> {
  /** Those that began it. None for the time before the first. */
  changes: readonly Annotation[];
  start: LocalDateTime;
  end: LocalDateTime;
  observations: readonly Item[];
}

/** No group if `range` has no observation of the type. */
export function* collectObservationGroups(
  { typeId, isMeasured, earliest, spans }: ObservationHistory,
  { range, time, lookupIndex }: ReportContext,
): IncrementalTask<ObservationGroup[]> {
  const rows = spans.flatMap((span) => span.rows);
  const observations = yield* collectRowsInRange(rows, range, ({ start }) => start);
  const [newest, oldest] = [observations[0], observations.at(-1)];
  if (!newest || !oldest) return [];
  const lastDate = getDatePart(newest.start);
  // For a type that is counted, the days without an observation are part of the record.
  const groupRange = isMeasured
    ? { startDate: getDatePart(oldest.start), endDate: lastDate }
    : {
        startDate: pickLater(range.startDate, getDatePart(earliest)),
        endDate: pickLater(lastDate, pickEarlier(range.endDate, time.today)),
      };
  return [
    { typeLabel: getLookupLabel(lookupIndex, typeId), isMeasured, observations, range: groupRange },
  ];
}

/**
 * Splits `observations`, which are in `range` and newest first, at each of `allChanges`, which are
 * oldest first. The periods are newest first.
 */
export function splitIntoPeriods<Item extends Observation>(
  observations: readonly Item[],
  { startDate, endDate }: DateRange,
  allChanges: readonly Annotation[],
): TreatmentPeriod<Item>[] {
  const rangeStart = joinDateTime(startDate, '00:00');
  const periods: TreatmentPeriod<Item>[] = [];
  let end = joinDateTime(endDate, '23:59');
  let index = 0;

  function addPeriod(start: LocalDateTime, changes: readonly Annotation[]): void {
    const firstIndex = index;
    while ((observations[index]?.start ?? '') >= start) index += 1;
    periods.push({ changes, start, end, observations: observations.slice(firstIndex, index) });
    end = start;
  }

  const minTime = addDays(startDate, -MAX_LEADING_DAY_COUNT);
  const relevantChanges = allChanges.filter(({ time }) => time >= minTime && time <= end);
  for (const [time, changes] of [...groupByKey(relevantChanges, ({ time }) => time)].reverse()) {
    if (end > rangeStart) addPeriod(pickLater(time, rangeStart), changes);
  }
  if (end > rangeStart) addPeriod(rangeStart, []);
  return periods;
}
