import { addAppListener, type AppThunk } from '../create-store';
import type { RootState } from '../root-reducer';
import { selectSettings, updateSettings } from '../settings/settings';
import { selectFilterGroup } from './pet-list-selectors';

/** Clears the group filter if it hides the pet, which has just been added or brought back. */
export function revealPet(petId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectFilterGroup(getState())?.pets.every(({ id }) => id !== petId)) {
      await dispatch(updateSettings({ groupFilterId: null }));
    }
  };
}

function selectHasStaleFilter(state: RootState): boolean {
  return (
    state.storage.status === 'ready' &&
    selectSettings(state).groupFilterId !== null &&
    !selectFilterGroup(state)
  );
}

/** Forgets a filter whose group is gone, which would otherwise return with the group's name. */
export function startGroupFilterCleanup(): AppThunk {
  return (dispatch) => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectHasStaleFilter(state) && !selectHasStaleFilter(previousState),
        effect: () => dispatch(updateSettings({ groupFilterId: null })),
      }),
    );
  };
}
