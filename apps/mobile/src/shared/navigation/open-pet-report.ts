import type { DateRange } from '@pet-records/domain/calendar/calendar-date';
import { router } from 'expo-router';

/**
 * `section` names the report, or a tab, which without one gets the vet summary.
 * `typeId` limits it to one type, and `period` to a range of dates.
 */
export function openPetReport(
  petId: string,
  parameters: { section: string; typeId?: string; period?: string } & Partial<DateRange>,
): void {
  router.navigate({ pathname: '/pets/[petId]/report', params: { petId, ...parameters } });
}
