import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatDoseTitle } from '@pet-records/domain/treatments/dose-text';
import { type Dose, getDoseKey } from '@pet-records/domain/treatments/doses';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import { getDoseReference } from '../../shared/doses/dose-actions-context';
import { useDoseCommands } from '../../shared/doses/use-dose-commands';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/inputs/checkbox';
import { FieldRow } from '../../ui/inputs/field-row';
import { VStack } from '../../ui/layout';
import { ListSheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { toggleKey } from './toggle-key';

/** Marks several unmarked doses at once. None is selected at first, so none is marked by default. */
export function ReviewSheet({
  doses,
  onClose,
}: {
  doses: readonly Dose[];
  onClose: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const today = useAppSelector(selectToday);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const { recordDoses } = useDoseCommands();
  const action = useAction({ showsErrorInline: true });
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());
  const selectedDoses = doses.filter((dose) => selectedKeys.has(getDoseKey(dose)));
  const areAllSelected = selectedDoses.length === doses.length;
  const isDisabled = selectedDoses.length === 0;

  function markSelectedDoses(status: HealthLog['status']): void {
    action.runAction(async ({ reportProgressAndYield }) => {
      const isRecorded = await recordDoses(
        selectedDoses.map((dose) => ({ ...getDoseReference(dose), status, givenAt: null })),
        reportProgressAndYield,
      );
      if (isRecorded && areAllSelected) onClose();
    });
  }

  function renderDose({ item: dose }: { item: Dose }): ReactElement {
    const key = getDoseKey(dose);
    return (
      <View style={styles.row}>
        <Checkbox
          label={formatDoseTitle(dose, lookupIndex, formatter)}
          description={joinParts(
            formatDayAndTime(dose.start, today, formatter),
            dose.treatment.pet.name,
          )}
          isChecked={selectedKeys.has(key)}
          onChange={() => setSelectedKeys((keys) => toggleKey(keys, key))}
        />
      </View>
    );
  }

  return (
    <ListSheet
      title={formatMessage('upcoming.review.title')}
      onClose={onClose}
      footer={
        <>
          <ActionStatus action={action} />
          <FieldRow>
            <Button
              variant="tonal"
              label={formatMessage('upcoming.review.markSkipped')}
              isDisabled={isDisabled}
              onPress={() => markSelectedDoses('skipped')}
            />
            <Button
              label={formatMessage('upcoming.review.markGiven')}
              isDisabled={isDisabled}
              onPress={() => markSelectedDoses('done')}
            />
          </FieldRow>
        </>
      }
      data={doses}
      keyExtractor={getDoseKey}
      renderItem={renderDose}
      ListHeaderComponent={
        <VStack gap="md" style={styles.row}>
          <Text color="textMuted">{formatMessage('upcoming.review.explanation')}</Text>
          {doses.length > 1 && (
            <Checkbox
              label={formatMessage('upcoming.review.selectAll')}
              isChecked={areAllSelected}
              onChange={(isChecked) =>
                setSelectedKeys(new Set(isChecked ? doses.map(getDoseKey) : []))
              }
            />
          )}
        </VStack>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.xs } });
