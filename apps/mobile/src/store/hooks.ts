import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { createContext, use } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore } from './create-store';
import type { RootState } from './root-reducer';
import { type InstantFormatter, selectInstantFormatter } from './settings/instant-formatter';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Nearly every component reads the formatter, and a context costs far less than a subscription. */
export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterContext ancestor');
  return formatter;
}

export function useInstantFormatter(): InstantFormatter {
  return useAppSelector(selectInstantFormatter);
}
