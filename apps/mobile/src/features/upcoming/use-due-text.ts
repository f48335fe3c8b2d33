import {
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import type { SectionName } from '@pet-records/domain/upcoming/sections';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';

/** The time of `start`, with its date unless the section's heading says it. */
export function useDueText(start: LocalDateTime, section: SectionName): string {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  if (start < today) return formatDayAndTime(start, today, formatter);
  const time = formatter.formatTime(getTimePart(start));
  if (section !== 'later') return time;
  const date = formatter.formatDateAs(getDatePart(start), 'shortWeekdayMonthDay');
  return formatter.formatMessage('time.dateAndTime', { date, time });
}
