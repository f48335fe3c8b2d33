import type { SummaryContext } from '@pet-records/domain/records/record-summaries';
import { createSelector } from '@reduxjs/toolkit';

import { selectTimeZone } from '../household/household-settings';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { selectFormatter } from '../settings/settings';

/** The search index is valid for as long as this keeps its identity. */
export const selectSummaryContext = createSelector(
  [selectLookupIndex, selectFormatter, selectTimeZone],
  (lookupIndex, formatter, timeZone): SummaryContext => ({ lookupIndex, formatter, timeZone }),
);
