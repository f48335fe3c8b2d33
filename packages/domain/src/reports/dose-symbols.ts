import type { DoseState } from '../treatments/dose-state';

export type DoseSymbolName = 'emptyBox' | 'checkedBox' | 'cross' | 'dash';

/** How a sitter sheet draws each state. Only a dose that is still to be given has an empty box. */
export const DOSE_SYMBOLS: Record<DoseState, DoseSymbolName> = {
  upcoming: 'emptyBox',
  overdue: 'emptyBox',
  done: 'checkedBox',
  skipped: 'cross',
  unmarked: 'dash',
  untracked: 'dash',
};
