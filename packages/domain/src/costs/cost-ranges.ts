import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getYear,
  UNBOUNDED_RANGE,
} from '../calendar/calendar-date';

export const COST_RANGES = ['allTime', 'twelveMonths', 'thisYear'] as const;
export type CostRange = (typeof COST_RANGES)[number];

/** The range that a route's `parameter` names, or else all time. */
export function parseCostRange(parameter: unknown): CostRange {
  return COST_RANGES.find((range) => range === parameter) ?? 'allTime';
}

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
