import { addMonths, type CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { ObservationHistory } from '@pet-records/domain/observations/observation-history';
import type { PetRecords } from '@pet-records/domain/tables/tables';

const MAX_FEATURED_COUNT = 3;

export interface OverviewSectionProps {
  records: PetRecords;
  histories: readonly ObservationHistory[];
}

/** The most used of the types observed in the last year. Each gets a chip, and the first a trend. */
export function listFeaturedHistories(
  histories: readonly ObservationHistory[],
  today: CalendarDate,
): ObservationHistory[] {
  return histories
    .filter(({ latest }) => latest >= addMonths(today, -12))
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_FEATURED_COUNT);
}
