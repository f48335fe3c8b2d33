import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore } from './create-store';
import type { RootState } from './root-reducer';
import { type InstantFormatter, selectInstantFormatter } from './settings/instant-formatter';
import { selectFormatter } from './settings/settings';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}

export function useInstantFormatter(): InstantFormatter {
  return useAppSelector(selectInstantFormatter);
}
