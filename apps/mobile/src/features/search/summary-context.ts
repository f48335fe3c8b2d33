import type { SummaryContext } from '@pet-records/domain/records/record-mappers';
import { createSelector } from '@reduxjs/toolkit';

import { selectTimeZone } from '../../store/environment/environment-slice';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectFormatter } from '../../store/settings/settings';

/** The search index is valid for as long as this keeps its identity. */
export const selectSummaryContext = createSelector(
  [selectLookupIndex, selectFormatter, selectTimeZone],
  (lookupIndex, formatter, timeZone): SummaryContext => ({ lookupIndex, formatter, timeZone }),
);
