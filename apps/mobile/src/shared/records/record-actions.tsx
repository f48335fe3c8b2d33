import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import {
  deleteRecords,
  type RecordReference,
  restoreRecords,
} from '../../store/tables/delete-records';
import { Button } from '../../ui/button';
import { Copy, Trash } from '../../ui/icons';
import { FieldRow } from '../../ui/inputs/field-row';
import { useShowToast } from '../../ui/overlays/toast';
import { useAction } from '../actions/use-action';
import { getNewRecordPath } from '../navigation/routes';

interface RecordActionsProps {
  record: RecordReference;
  onDeleted: () => void;
}

/** Duplicate, and Delete with Undo. */
export function RecordActions({ record, onDeleted }: RecordActionsProps): ReactNode {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const showToast = useShowToast();

  function deleteRecord(): void {
    runAction(async ({ dispatch }) => {
      const deletedRecords = await dispatch(deleteRecords([record]));
      onDeleted();
      showToast({
        message: formatMessage(`tables.${record.table}.deleted`),
        action: {
          label: formatMessage('common.undo'),
          onPress: () => runAction(() => dispatch(restoreRecords(deletedRecords))),
        },
      });
    });
  }

  return (
    <FieldRow>
      <Button
        variant="tonal"
        icon={Copy}
        label={formatMessage('editor.duplicate')}
        onPress={() =>
          router.replace(getNewRecordPath(record.table, record.petId, { copyOf: record.id }))
        }
      />
      <Button
        variant="destructive"
        icon={Trash}
        label={formatMessage('common.delete')}
        onPress={deleteRecord}
      />
    </FieldRow>
  );
}
