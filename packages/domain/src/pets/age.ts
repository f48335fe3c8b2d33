import { formatCount } from '../formatting/text';
import { type CalendarDate, countDaysBetween, countMonthsBetween } from '../calendar/calendar-date';

/** Below this age in months, owners and vets count in weeks. */
const WEEK_DISPLAY_LIMIT_MONTHS = 3;

/** An estimated age is given in its largest unit only, as in "about 2 years". */
export function formatAge(
  birthDate: CalendarDate,
  today: CalendarDate,
  isEstimated = false,
): string {
  // A birth date entered in a time zone further east can be tomorrow here.
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  const monthCount = countMonthsBetween(birthDate, today);
  const weeks = formatCount(Math.floor(dayCount / 7), 'week');
  const months = formatCount(monthCount % 12, 'month');

  let largestUnit = months;
  let remainder = '';
  if (monthCount >= 12) {
    largestUnit = formatCount(Math.floor(monthCount / 12), 'year');
    if (monthCount % 12 > 0) remainder = ` ${months}`;
  } else if (monthCount < 1) {
    largestUnit = dayCount < 7 ? formatCount(dayCount, 'day') : weeks;
  } else if (monthCount < WEEK_DISPLAY_LIMIT_MONTHS) {
    remainder = ` (${weeks})`;
  }
  return isEstimated ? `about ${largestUnit}` : largestUnit + remainder;
}
