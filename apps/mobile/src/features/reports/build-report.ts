import { createLookupIndex } from '@pet-records/domain/lookups/labels';
import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import type { Language } from '@pet-records/domain/messages/languages';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import type { Catalog } from '@pet-records/domain/messages/message-types';
import { createReport } from '@pet-records/domain/reports/create-report';
import { choosePaper } from '@pet-records/domain/reports/layout/paper';
import { createReportFormatter } from '@pet-records/domain/reports/report-formatter';
import type { Report } from '@pet-records/domain/reports/report-model';
import type { PetRecords } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../../store/create-store';
import { selectLocalTime } from '../../store/household/household-time';
import { selectStoredLookupItems } from '../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectFormatter } from '../../store/settings/settings';
import { ignoreProgress, runIncrementalTask } from '../../store/tasks/time-slicer';
import { getDateRange, type ReportRequest } from './report-request';

export function selectRequestedPets(state: RootState, { petIds }: ReportRequest): PetRecords[] {
  return petIds.flatMap((id) => selectRecordsByPetId(state, id) ?? []);
}

async function loadReportCatalog(language: Language): Promise<Catalog> {
  try {
    return await loadCatalog(language);
  } catch (error) {
    throw new UserFacingError(createMessage('reports.preview.languageFailed'), { cause: error });
  }
}

export function buildReport(
  request: ReportRequest,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<Report>> {
  return async (_dispatch, getState) => {
    const { section, typeId, listsDoses, language } = request;
    const catalog = language ? await loadReportCatalog(language) : getState().catalog;
    const state = getState();
    const { options } = selectFormatter(state);
    const formatter = createReportFormatter(options, catalog);
    const time = selectLocalTime(state);
    const task = createReport(section, selectRequestedPets(state, request), {
      formatter,
      lookupIndex: createLookupIndex(selectStoredLookupItems(state), formatter.formatMessage),
      time,
      range: getDateRange(request, time.today),
      paper: choosePaper(options.locale),
      typeId,
      listsDoses,
    });
    return runIncrementalTask(task, 'reports.preview.creating', reportProgressAndYield);
  };
}
