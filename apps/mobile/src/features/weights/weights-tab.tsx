import type { Row } from '@pet-records/domain/tables/tables';
import { formatWeightChange } from '@pet-records/domain/weights/weight-change';
import type { ReactNode } from 'react';

import { openRecord } from '../../shared/navigation/routes';
import { createRecordTab, EmptyTab } from '../../shared/records/pet-tab';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import { Weight } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { WeightSummary } from './weight-summary';

interface WeightRowProps {
  weight: Row<'weights'>;
  previousWeight: Row<'weights'> | undefined;
}

function WeightRow({ weight, previousWeight }: WeightRowProps): ReactNode {
  const formatter = useFormatter();
  const unit = useAppSelector((state) => selectPet(state, weight.petId)?.weightUnit);
  return (
    <ListRow
      title={formatter.formatWeight(weight.valueKg, unit)}
      subtitle={formatter.formatDate(weight.date)}
      value={previousWeight && formatWeightChange(weight, previousWeight, formatter, unit)}
      onPress={() => openRecord('weights', weight)}
    />
  );
}

export const weightsTab = createRecordTab({
  table: 'weights',
  addLabelKey: 'weights.add',
  Summary: WeightSummary,
  minSummaryHeight: 300,
  emptyState: <EmptyTab icon={Weight} messageKey="weights.empty" />,
  renderRow: (weight, previousWeight) => (
    <WeightRow weight={weight} previousWeight={previousWeight} />
  ),
});
