import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import type { Language } from '@pet-records/domain/messages/languages';

import { addAppListener, type AppThunk } from '../create-store';
import type { RootState } from '../root-reducer';
import { catalogFailed, catalogLoaded, catalogRequested } from './catalog-slice';

/** The language that the app should be in. `state.catalog` follows it once its chunk has loaded. */
export function selectLanguage(state: RootState): Language {
  return state.documents.settings.language ?? state.environment.language;
}

/** The language that the app should be in, if its chunk could not be loaded. */
export function selectFailedLanguage(state: RootState): Language | null {
  return state.failedLanguage === selectLanguage(state) ? state.failedLanguage : null;
}

/** Never rejects: after a failure the app stays in the language that it has. */
export function loadLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const language = selectLanguage(getState());
    if (language === getState().catalog.language) return;
    dispatch(catalogRequested());
    try {
      const catalog = await loadCatalog(language);
      if (language === selectLanguage(getState())) dispatch(catalogLoaded(catalog));
    } catch (error) {
      console.warn(`Loading the catalog of language ${language} failed`, error);
      dispatch(catalogFailed(language));
    }
  };
}

export function startLanguageTracking(): AppThunk {
  return (dispatch) => {
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          state.storage.status === 'ready' &&
          selectLanguage(state) !== selectLanguage(previousState),
        effect: () => dispatch(loadLanguage()),
      }),
    );
  };
}
