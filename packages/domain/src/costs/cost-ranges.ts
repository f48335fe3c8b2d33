import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getYear,
  UNBOUNDED_RANGE,
} from '../calendar/calendar-date';

export const COST_RANGE_OPTIONS = [
  { value: 'allTime', label: 'All time' },
  { value: 'twelveMonths', label: '12 months' },
  { value: 'thisYear', label: 'This year' },
] as const;

export type CostRange = (typeof COST_RANGE_OPTIONS)[number]['value'];

export function getCostDateRange(costRange: CostRange, today: CalendarDate): DateRange {
  switch (costRange) {
    case 'allTime':
      return UNBOUNDED_RANGE;
    case 'twelveMonths':
      return { startDate: addDays(addMonths(today, -12), 1), endDate: today };
    case 'thisYear':
      return { startDate: `${getYear(today)}-01-01`, endDate: `${getYear(today)}-12-31` };
  }
}
