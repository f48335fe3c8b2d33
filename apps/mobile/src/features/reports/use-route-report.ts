import { createMessage } from '@pet-records/domain/messages/message';
import type { Report } from '@pet-records/domain/reports/report-model';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type Action, useAction } from '../../shared/actions/use-action';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNow, selectToday } from '../../store/household/household-time';
import { selectStoredLookupItems } from '../../store/lookups/lookup-selectors';
import { buildReport, selectRequestedPets } from './build-report';
import { parseReportRequest, type ReportParameters, type ReportRequest } from './report-request';

export interface RouteReport {
  request: ReportRequest;
  /** False if none of the requested pets exists. */
  hasPets: boolean;
  /** `null` until the report for `request` is made. It stays while changed records are read again. */
  report: Report | null;
  action: Action;
  retry: () => void;
}

/** Makes the report that the route describes, and again whenever its content changes. */
export function useRouteReport(): RouteReport {
  const request = parseReportRequest(
    useLocalSearchParams<ReportParameters>(),
    useAppSelector(selectToday),
  );
  const requestKey = JSON.stringify(request);
  // The other reports can be long, and say nothing that a minute makes false.
  const readsTimeOfDay = request.section === 'vetSummary' || request.section === 'sitterSheet';
  const timeKey = useAppSelector(readsTimeOfDay ? selectNow : selectToday);
  const pets = useAppSelector((state) => selectRequestedPets(state, request), shallowEqual);
  const lookupItems = useAppSelector(selectStoredLookupItems);
  const formatter = useFormatter();
  const [result, setResult] = useState<{ requestKey: string; report: Report }>();
  const action = useAction({
    describeError: () => createMessage('reports.preview.failed'),
    showsErrorInline: true,
    isCancelable: true,
  });

  function refreshReport(): void {
    action.runAction(async ({ dispatch, reportProgressAndYield }) => {
      setResult({
        requestKey,
        report: await dispatch(buildReport(request, reportProgressAndYield)),
      });
    });
  }

  const handleInputChange = useEffectEvent(refreshReport);
  useEffect(() => handleInputChange(), [requestKey, timeKey, pets, lookupItems, formatter]);

  return {
    request,
    hasPets: pets.length > 0,
    report: result?.requestKey === requestKey ? result.report : null,
    action,
    retry: refreshReport,
  };
}
