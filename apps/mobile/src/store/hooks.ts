import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from './create-store';
import type { RootState } from './root-reducer';
import { selectFormatter } from './settings/settings';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
