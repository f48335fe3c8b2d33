import { iterateSearchSteps, type SearchResults } from '@pet-records/domain/search/search';
import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { runInTimeSlices } from './run-in-time-slices';
import { selectSummaryContext } from '../../store/records/summary-context';

/** The results of the latest completed search, which can be for an earlier `query`. */
export function useSearchResults(query: string): SearchResults {
  const allRecords = useAppSelector(selectAllPetRecords);
  const context = useAppSelector(selectSummaryContext);
  const [results, setResults] = useState<SearchResults>({ query: '', pets: [], records: [] });
  useFocusEffect(
    useCallback(
      () =>
        runInTimeSlices(iterateSearchSteps(allRecords, query, context), (nextResults) =>
          // A keystroke can interrupt the render of a transition.
          startTransition(() => setResults(nextResults)),
        ),
      [allRecords, query, context],
    ),
  );
  return results;
}
