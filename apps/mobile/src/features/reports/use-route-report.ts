import { createReport } from '@pet-records/domain/reports/create-report';
import type { Report } from '@pet-records/domain/reports/report-model';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { selectLocalTime } from '../../store/household/household-time';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import {
  getDateRange,
  parseReportRequest,
  type ReportParameters,
  type ReportRequest,
} from './report-request';

/** The report that the route describes. `report` is `null` if none of its pets exists. */
export function useRouteReport(): { request: ReportRequest; report: Report | null } {
  const { petId, petIds, section, period, startDate, endDate } =
    useLocalSearchParams<ReportParameters>();
  const today = useAppSelector(selectToday);
  const request = useMemo(
    () => parseReportRequest({ petId, petIds, section, period, startDate, endDate }, today),
    [petId, petIds, section, period, startDate, endDate, today],
  );
  // Only the vet summary reads the time of day, so a long report is not rebuilt every minute.
  const time = useAppSelector(selectLocalTime, (previous, next) =>
    request.section === 'vetSummary' ? previous === next : previous.today === next.today,
  );
  const pets = useAppSelector(
    (state) => request.petIds.flatMap((id) => selectRecordsByPetId(state, id) ?? []),
    shallowEqual,
  );
  const lookupIndex = useAppSelector(selectLookupIndex);
  const formatter = useFormatter();
  const report = useMemo(() => {
    const context = { lookupIndex, formatter, time, range: getDateRange(request, time.today) };
    return pets.length > 0 ? createReport(request.section, pets, context) : null;
  }, [request, pets, lookupIndex, formatter, time]);
  return { request, report };
}
