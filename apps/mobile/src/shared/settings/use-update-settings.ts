import { updateSettings } from '../../store/settings/settings';
import type { Settings } from '../../store/settings/settings-schema';
import { useAction } from '../actions/use-action';

/** Returns a function that stores changes to the device's settings, and reports a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  // Cancelable, so that a choice made while the previous one is being stored is not ignored.
  const { runAction } = useAction({ isCancelable: true });
  return (changes) => runAction(({ dispatch }) => dispatch(updateSettings(changes)));
}
