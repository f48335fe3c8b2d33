import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useAction } from '../../shared/actions/use-action';
import { DoseFields } from '../../shared/doses/dose-fields';
import { createDoseSchema, getInitialDoseValues } from '../../shared/doses/dose-form';
import { type ResolvedDose, resolveDose } from '../../shared/doses/resolve-dose';
import { useDoseCommands } from '../../shared/doses/use-dose-commands';
import { EditorLayout } from '../../shared/forms/editor-layout';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useAppSelector, useAppStore, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectRow } from '../../store/tables/row-selectors';
import { Button } from '../../ui/button';

function DoseEditor({
  log,
  resolvedDose,
}: {
  log: HealthLog;
  resolvedDose: ResolvedDose;
}): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { correctLog, removeLog } = useDoseCommands();
  const { runAction } = useAction();
  const { dose, name, petName } = resolvedDose;
  const form = useEditorForm({
    schema: createDoseSchema(time, log, formatter),
    initialValues: getInitialDoseValues(resolvedDose, log, time, formatter),
    async onSave(statement) {
      if (!(await correctLog(log, statement)))
        throw new UserFacingError(createMessage('doses.notSaved'));
    },
  });
  return (
    <EditorLayout
      title={name}
      subtitle={joinParts(petName, dose && formatDayAndTime(dose.start, time.today, formatter))}
      form={form}
    >
      <DoseFields control={form.control} target={{ ...log, log }} resolvedDose={resolvedDose} />
      <Button
        variant="destructive"
        label={formatter.formatMessage('doses.sheet.unmark')}
        onPress={() => runAction(() => removeLog(log).then(() => form.closeEditor()))}
      />
    </EditorLayout>
  );
}

/** The editor of one dose log, which a cost or a search result opens. */
export function DoseScreen(): ReactNode {
  const { petId, recordId } = useLocalSearchParams<{ petId: string; recordId: string }>();
  const store = useAppStore();
  // Read once, so that a change which sync delivers cannot replace or discard the user's input.
  const snapshot = useMemo(() => {
    const state = store.getState();
    const log = selectRow(state, 'healthLogs', { id: recordId, petId });
    if (!log) return null;
    // The log of a symptom marks no dose, and can still have a cost.
    const resolvedDose =
      resolveDose(state, { ...log, log }) ?? resolveDose(state, { ...log, occurrenceStart: null });
    return resolvedDose && { log, resolvedDose };
  }, [store, petId, recordId]);
  return snapshot ? <DoseEditor key={recordId} {...snapshot} /> : <NotFoundScreen />;
}
