import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { STANDALONE_TABLE_NAMES } from '@pet-records/domain/records/recent-records';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../../shared/actions/use-action';
import { openNewRecord } from '../../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../../shared/navigation/table-presentations';
import type { PetTabProps } from '../../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { startTimer } from '../../../store/observations/observation-timers';
import { selectRow } from '../../../store/tables/row-selectors';
import { Button, FloatingButton } from '../../../ui/button';
import { IconRow } from '../../../ui/icon-row';
import { Plus, Timer } from '../../../ui/icons';
import { Sheet } from '../../../ui/overlays/sheet';
import { useFontScale } from '../../../ui/use-font-scale';
import { openTimerEditor } from '../../observations/observation-routes';

const MIN_COLUMN_WIDTH = 170;

/** Offers every table that has records of its own, so a new table appears here by being defined. */
export function AddRecordButton({ petId }: PetTabProps): ReactNode {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const flexBasis = MIN_COLUMN_WIDTH * useFontScale();
  const [isOpen, setIsOpen] = useState(false);
  const seizureType = useAppSelector((state) =>
    selectRow(state, 'lookupItems', { id: getDefaultItemId('observationType', 'Seizure') }),
  );

  function startTiming(typeId: string): void {
    setIsOpen(false);
    runAction(({ dispatch }) => dispatch(startTimer(petId, typeId)).then(openTimerEditor));
  }

  return (
    <>
      <FloatingButton
        icon={Plus}
        label={formatMessage('common.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={formatMessage('overview.addTitle')} onClose={() => setIsOpen(false)}>
          <View style={styles.grid}>
            {STANDALONE_TABLE_NAMES.map((table) => (
              <View key={table} style={[styles.cell, { flexBasis }]}>
                <IconRow
                  icon={TABLE_PRESENTATIONS[table].icon}
                  title={formatMessage(`tables.${table}.noun`)}
                  onPress={() => {
                    setIsOpen(false);
                    openNewRecord(table, petId);
                  }}
                />
              </View>
            ))}
          </View>
          {/* A pet's first seizure has no chip yet, and cannot wait for a form. */}
          {seizureType && (
            <Button
              variant="tonal"
              icon={Timer}
              label={formatMessage('observations.timer.startSeizure')}
              onPress={() => startTiming(seizureType.id)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
