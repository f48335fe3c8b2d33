import { describe, expect, it } from 'vitest';

import {
  buildEntry,
  buildEntryRecords,
  buildLocalTime,
  buildLog,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { formatDayHeading, formatRelativeDay } from '../formatting/relative-time';
import { findMostUrgentItem } from './due-items';
import { formatSchedule } from './schedule-text';
import { formatLogStatus, formatNextDue, formatUrgentItem } from './status-text';

const TODAY = '2027-01-07';

describe('care text', () => {
  it.each([
    [{ additionalTimes: ['20:00'] }, 'Daily, 8:00 AM and 8:00 PM'],
    [{ repeat: 'weekly', repeatInterval: 12 }, 'Every 12 weeks'],
    [{ repeat: 'yearly' }, 'Yearly'],
    [{ repeat: 'none' }, 'Jan 1, 2027'],
  ])('formats the schedule %j as %s', (fields, expected) => {
    expect(formatSchedule(buildEntry(fields), formatter)).toBe(expected);
  });

  it.each([
    [TODAY, 'Today', 'today', '8:00 PM'],
    ['2027-01-08', 'Tomorrow', 'tomorrow', 'Tomorrow'],
    ['2027-01-09', 'Saturday, Jan 9', 'in 2 days', 'Jan 9'],
    ['2027-01-03', 'Sunday, Jan 3', '4 days ago', 'Jan 3'],
    ['2026-10-01', 'Thursday, Oct 1, 2026', '3 months ago', 'Oct 1, 2026'],
    ['2030-01-07', 'Monday, Jan 7, 2030', 'in 3 years', 'Jan 7, 2030'],
  ])('formats the date %s', (date, heading, relativeDay, nextDue) => {
    expect(formatDayHeading(date, TODAY, formatter)).toBe(heading);
    expect(formatRelativeDay(date, TODAY)).toBe(relativeDay);
    expect(formatNextDue(`${date}T20:00`, TODAY, formatter)).toBe(nextDue);
  });

  it.each([
    ['2027-01-03T15:00', 'Medication overdue'],
    ['2027-01-08T15:00', 'Medication tomorrow, 3:00 PM'],
    ['2027-01-19T15:00', 'Medication in 12 days'],
  ])('formats an item due at %s as %s', (start, expected) => {
    const item = findMostUrgentItem(
      buildEntryRecords(buildEntry({ start, repeat: 'none' })),
      buildLocalTime(),
    );
    expect(formatUrgentItem(item, TODAY, lookupIndex, formatter)).toBe(expected);
  });

  it.each([
    [{ status: 'skipped' }, 'Skipped'],
    [{}, 'Done'],
    [{ completedLocalDateTime: '2027-01-07T08:04' }, 'Done at 8:04 AM'],
    [{ completedLocalDateTime: '2027-01-09T08:04' }, 'Done Jan 9 at 8:04 AM'],
  ])('formats the log %j as %s', (fields, expected) => {
    expect(formatLogStatus(buildLog(buildEntry(), '2027-01-07T08:00', fields), formatter)).toBe(
      expected,
    );
  });
});
