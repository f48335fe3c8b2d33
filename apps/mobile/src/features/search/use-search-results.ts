import { iterateSearchSteps, type SearchResults } from '@pet-records/domain/search/search';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { selectSummaryContext } from '../../store/records/summary-context';
import { createTimeSlicer, runIncrementalTask } from '../../store/tasks/time-slicer';

/** Longer than the default, since the user waits for each search, and each pause costs a frame. */
const SEARCH_SLICE_MS = 32;

/** The results of the latest completed search, which can be for an earlier `query`. */
export function useSearchResults(query: string): SearchResults {
  const allRecords = useAppSelector(selectAllPetRecords);
  const context = useAppSelector(selectSummaryContext);
  const [results, setResults] = useState<SearchResults>({ query: '', pets: [], records: [] });
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const task = iterateSearchSteps(allRecords, query, context);
      const slicer = createTimeSlicer(controller.signal, undefined, SEARCH_SLICE_MS);
      runIncrementalTask(task, 'search.searching', slicer).then(
        setResults,
        (error: unknown) => controller.signal.aborted || console.warn('A search failed', error),
      );
      return () => controller.abort();
    }, [allRecords, query, context]),
  );
  return results;
}
