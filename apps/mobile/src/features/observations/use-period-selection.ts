import {
  type CalendarDate,
  type DateRange,
  getDatePart,
} from '@pet-records/domain/calendar/calendar-date';
import type { ObservationHistory } from '@pet-records/domain/observations/observation-history';
import { useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { chooseInitialPeriod, getPeriodRange, type Period } from './history-periods';

export interface PeriodSelection {
  period: Period;
  range: DateRange;
  selectPeriod: (period: Period) => void;
  /** Sets the date that the period `day` shows. */
  selectDate: (date: CalendarDate) => void;
}

/** The part of `history` that is shown and printed, or `undefined` without a history. */
export function usePeriodSelection(
  history: ObservationHistory | undefined,
): PeriodSelection | undefined {
  const today = useAppSelector(selectToday);
  const [selectedPeriod, selectPeriod] = useState<Period>();
  const [selectedDate, selectDate] = useState<CalendarDate>();
  if (!history) return undefined;

  const period = selectedPeriod ?? chooseInitialPeriod(history, today);
  const date = selectedDate ?? getDatePart(history.latest);
  const range =
    period === 'day' ? { startDate: date, endDate: date } : getPeriodRange(period, history, today);
  return { period, range, selectPeriod, selectDate };
}
