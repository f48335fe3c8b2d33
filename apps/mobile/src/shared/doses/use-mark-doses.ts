import { isOvertaken } from '@pet-records/domain/treatments/dose-warnings';

import { refreshStaleMinute } from '../../store/environment/track-environment';
import { useAppStore, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import type { DoseReference } from '../../store/treatments/mark-doses';
import { useConfirm } from '../../ui/overlays/confirm';
import { useAction } from '../actions/use-action';
import { useDoseActions } from './dose-actions-context';
import { requireDose } from './resolve-dose';
import { useDoseCommands } from './use-dose-commands';

/**
 * Returns a function that marks doses as given, at the current time. For a dose that a later one
 * has overtaken, it asks instead. Requires a `DoseActionsProvider` ancestor.
 */
export function useMarkDoses(): (references: readonly DoseReference[]) => void {
  const store = useAppStore();
  const { formatMessage } = useFormatter();
  const { runAction } = useAction({ ignoresRunningState: true });
  const { openSheet, markQueue } = useDoseActions();
  const { recordDoses } = useDoseCommands();
  const requestConfirmation = useConfirm();

  async function checkAndRecordDoses(references: readonly DoseReference[]): Promise<void> {
    store.dispatch(refreshStaleMinute());
    const state = store.getState();
    const marks = references.map((reference) => {
      const { dose } = requireDose(state, reference);
      const needsTime = dose !== null && isOvertaken(dose, selectLocalTime(state));
      return { ...reference, status: 'done' as const, givenAt: needsTime ? null : undefined };
    });
    if (marks.some(({ givenAt }) => givenAt === null)) {
      if (references.length === 1 && references[0]) return openSheet(references[0]);
      const isConfirmed = await requestConfirmation({
        title: formatMessage('doses.overtaken.title'),
        message: formatMessage('doses.overtaken.message'),
        confirmLabel: formatMessage('doses.warning.confirm'),
      });
      if (!isConfirmed) return;
    }
    await recordDoses(marks);
  }

  return (references) => runAction(() => markQueue(checkAndRecordDoses, references));
}
