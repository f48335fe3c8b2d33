import type { Formatter } from '../formatting/formatter';
import { joinParts } from '../formatting/text';
import type { DoseCounts } from './dose-counts';

/** "33 of 35 doses given", and "1 skipped · 1 not marked". */
export function formatDoseCounts(
  { dueCount, givenCount, skippedCount, unmarkedCount, unscheduledCount }: DoseCounts,
  { formatMessage }: Formatter,
): { summary: string; breakdown: string } {
  if (dueCount === 0) {
    const summary =
      unscheduledCount === 0
        ? formatMessage('treatments.doses.none')
        : formatMessage('treatments.doses.givenUnscheduled', { count: unscheduledCount });
    return { summary, breakdown: '' };
  }
  return {
    summary: formatMessage('treatments.doses.given', { givenCount, count: dueCount }),
    breakdown: joinParts(
      skippedCount > 0 && formatMessage('treatments.doses.skipped', { count: skippedCount }),
      unmarkedCount > 0 && formatMessage('treatments.doses.unmarked', { count: unmarkedCount }),
      unscheduledCount > 0 &&
        formatMessage('treatments.doses.unscheduled', { count: unscheduledCount }),
    ),
  };
}
