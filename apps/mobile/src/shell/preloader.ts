import { UNBOUNDED_RANGE } from '@pet-records/domain/calendar/calendar-date';
import { listCostItems } from '@pet-records/domain/costs/cost-items';
import { listObservationHistories } from '@pet-records/domain/observations/observation-history';
import { listRecentRecords } from '@pet-records/domain/records/recent-records';
import { iterateSearchSteps } from '@pet-records/domain/search/search';
import type { IncrementalTask } from '@pet-records/domain/utilities/incremental-task';
import { useDeferredValue, useEffect } from 'react';

import type { AppStore } from '../store/create-store';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectLocalTime } from '../store/household/household-time';
import { selectIsStoreLoaded } from '../store/persistence/storage-slice';
import { selectAllPetRecords } from '../store/pets/pet-selectors';
import { createTimeSlicer, runIncrementalTask } from '../store/tasks/time-slicer';
import { selectSummaryContext } from '../store/records/summary-context';

type RouteContext = ReturnType<typeof require.context>;

function* preloadScreens(routes: RouteContext, store: AppStore): IncrementalTask<void> {
  for (const path of routes.keys()) {
    yield 0;
    routes(path);
  }
  const pets = selectAllPetRecords(store.getState());
  const context = selectSummaryContext(store.getState());
  yield* iterateSearchSteps(pets, '', context);
  for (const records of pets) {
    listObservationHistories(records, context.lookupIndex);
    yield 1;
    listRecentRecords(records, selectLocalTime(store.getState()), context);
    yield 1;
    listCostItems([records], context, UNBOUNDED_RANGE);
    yield 1;
  }
}

/** After a launch, evaluates the screens' modules and builds their indexes, in time slices. */
export function Preloader({ routes }: { routes: RouteContext }): null {
  const store = useAppStore();
  // Deferred, so that the first screen paints first.
  const isStoreLoaded = useDeferredValue(useAppSelector(selectIsStoreLoaded), false);
  useEffect(() => {
    if (!isStoreLoaded) return;
    runIncrementalTask(
      preloadScreens(routes, store),
      'shell.controls.loading',
      createTimeSlicer(),
    ).catch((error: unknown) => console.warn('Preloading the screens failed', error));
  }, [isStoreLoaded, routes, store]);
  return null;
}
