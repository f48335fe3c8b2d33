import { type CalendarDate, countDaysBetween, countMonthsBetween } from '../calendar/calendar-date';
import type { MessageFormatter } from '../messages/message-formatter';

/** Below this age in months, owners and vets count in weeks. */
const WEEK_DISPLAY_LIMIT_MONTHS = 3;

type AgeUnit = 'days' | 'weeks' | 'months' | 'years';

/** An estimated age is given in its largest unit only, as in "about 2 years". */
export function formatAge(
  birthDate: CalendarDate,
  today: CalendarDate,
  formatMessage: MessageFormatter,
  isEstimated = false,
): string {
  // A birth date entered in a time zone further east can be tomorrow here.
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  const monthCount = Math.max(0, countMonthsBetween(birthDate, today));
  const counts: Record<AgeUnit, number> = {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    weeks: Math.floor(dayCount / 7),
    days: dayCount,
  };
  const formatUnit = (unit: AgeUnit): string =>
    formatMessage(`time.duration.${unit}`, { count: counts[unit] });

  const unit = (['years', 'months', 'weeks'] as const).find((name) => counts[name] > 0) ?? 'days';
  if (isEstimated) return formatMessage(`pets.age.estimated.${unit}`, { count: counts[unit] });
  const larger = formatUnit(unit);
  if (unit === 'years' && counts.months > 0) {
    return formatMessage('pets.age.yearsAndMonths', {
      years: larger,
      months: formatUnit('months'),
    });
  }
  if (unit === 'months' && monthCount < WEEK_DISPLAY_LIMIT_MONTHS) {
    return formatMessage('pets.age.monthsInWeeks', { months: larger, weeks: formatUnit('weeks') });
  }
  return larger;
}
