import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatLogStatus } from '@pet-records/domain/treatments/dose-text';
import { type ReactNode, useState } from 'react';

import { useAppSelector, useAppStore, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { IconButton } from '../../ui/button';
import { Trash } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { ActionStatus } from '../actions/action-status';
import { useAction } from '../actions/use-action';
import { FormSheet } from '../forms/form-sheet';
import { useValidatedForm } from '../forms/use-validated-form';
import type { DoseTarget } from './dose-actions-context';
import { DoseFields } from './dose-fields';
import { createDoseSchema, getInitialDoseValues } from './dose-form';
import { LastGivenText } from './last-given-text';
import { type ResolvedDose, resolveDose } from './resolve-dose';
import { useDoseCommands } from './use-dose-commands';
import { useZoneSuffix } from './use-zone-suffix';

interface DoseSheetProps {
  target: DoseTarget;
  onClose: () => void;
}

function ResolvedDoseSheet({
  target,
  resolvedDose,
  onClose,
}: DoseSheetProps & { resolvedDose: ResolvedDose }): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const time = useAppSelector(selectLocalTime);
  const appendZone = useZoneSuffix();
  const { recordDoses, correctLog, removeLog } = useDoseCommands();
  const removal = useAction({ showsErrorInline: true });
  const { log } = target;
  const { treatment, dose, name, petName } = resolvedDose;

  const form = useValidatedForm({
    schema: createDoseSchema(time, log, formatter),
    initialValues: getInitialDoseValues(resolvedDose, log, time, formatter),
    async onSubmit(statement) {
      if (await (log ? correctLog(log, statement) : recordDoses([{ ...target, ...statement }])))
        onClose();
    },
  });
  const unmarkDose = (removedLog: HealthLog): void =>
    removal.runAction(() => removeLog(removedLog).then(onClose));

  return (
    <FormSheet
      title={name}
      form={form}
      saveLabel={formatMessage('doses.sheet.save')}
      secondaryAction={
        log && { label: formatMessage('doses.sheet.unmark'), onPress: () => unmarkDose(log) }
      }
      onClose={onClose}
    >
      <ActionStatus action={removal} />
      <Text color="textMuted">
        {joinParts(
          petName,
          dose && appendZone(formatDayAndTime(dose.start, time.today, formatter)),
          log?.caregiverName,
        )}
        {!log && <LastGivenText treatment={treatment} dose={dose} />}
      </Text>
      {dose?.logs
        .filter(({ id }) => id !== log?.id)
        .map((otherLog) => {
          const statement = formatLogStatus(otherLog, formatter);
          return (
            <ListRow
              key={otherLog.id}
              title={formatMessage('doses.sheet.otherMarks')}
              subtitle={joinParts(statement, otherLog.notes)}
              trailing={
                <IconButton
                  icon={Trash}
                  label={formatMessage('doses.sheet.removeMark', { statement })}
                  onPress={() => unmarkDose(otherLog)}
                />
              }
            />
          );
        })}
      <DoseFields control={form.control} target={target} resolvedDose={resolvedDose} />
    </FormSheet>
  );
}

/** Marks a dose with its details, corrects them, or unmarks it. */
export function DoseSheet(props: DoseSheetProps): ReactNode {
  const store = useAppStore();
  // Read once, so that sync cannot discard the input. Saving checks the dose as it is by then.
  const [resolvedDose] = useState(() => resolveDose(store.getState(), props.target));
  return resolvedDose && <ResolvedDoseSheet {...props} resolvedDose={resolvedDose} />;
}
