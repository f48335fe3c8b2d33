import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { getTreatmentName } from '@pet-records/domain/treatments/prescription-text';
import {
  findCurrentPhase,
  getTreatmentStatus,
} from '@pet-records/domain/treatments/treatment-status';
import { listActiveTreatments } from '@pet-records/domain/upcoming/active-treatments';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useGiveDose } from '../../../shared/doses/dose-actions-context';
import { openNewRecord } from '../../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { selectLookupIndex } from '../../../store/lookups/lookup-selectors';
import { SPACING } from '../../../ui/tokens';
import { AddChip } from './add-chip';
import { listFeaturedHistories, type OverviewSectionProps } from './featured-histories';

/** One tap to what this pet logs most: its observations, its weight and its as-needed medicines. */
export function QuickAddChips({ records, histories }: OverviewSectionProps): ReactNode {
  const { formatMessage } = useFormatter();
  const giveDose = useGiveDose();
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const petId = records.pet.id;

  const [firstTypeChip, ...otherTypeChips] = listFeaturedHistories(histories, time.today)
    .filter(({ typeId }) => lookupIndex.get(typeId)?.deleted === false)
    .map(({ typeId }) => (
      <AddChip
        key={typeId}
        label={getLookupLabel(lookupIndex, typeId)}
        onPress={() => openNewRecord('observations', petId, { typeId })}
      />
    ));
  const medicineChips = listActiveTreatments(records, time).flatMap((treatment) => {
    const phase = findCurrentPhase(treatment, time);
    if (
      phase.prescription.repeat !== 'asNeeded' ||
      getTreatmentStatus(treatment, time) !== 'current'
    )
      return [];
    const name = getTreatmentName(treatment, phase, lookupIndex);
    return <AddChip key={treatment.entry.id} label={name} onPress={() => giveDose(treatment)} />;
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {firstTypeChip}
      <AddChip
        label={formatMessage('tables.weights.noun')}
        onPress={() => openNewRecord('weights', petId)}
      />
      {medicineChips}
      {otherTypeChips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
