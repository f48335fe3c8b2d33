import { type CostItem, sortCostItems } from '@pet-records/domain/costs/cost-items';
import { COST_RANGE_OPTIONS } from '@pet-records/domain/costs/cost-ranges';
import { groupCostsByType } from '@pet-records/domain/costs/cost-totals';
import { joinParts } from '@pet-records/domain/formatting/text';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { RecordRow } from '../../shared/records/record-row';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import { CardList } from '../../ui/card-list';
import { BackHeader, Screen } from '../../ui/screen';
import { type CostFilter, getCostTypeId, useCostItems } from './cost-filter';
import { CostTotal } from './cost-total';

function CostItemRow({ item, showsPet }: { item: CostItem; showsPet: boolean }): ReactNode {
  const { formatDate, formatMessage } = useFormatter();
  const petName = useAppSelector((state) => selectPet(state, item.petId)?.name);
  return (
    <RecordRow
      table={item.table === 'healthLogs' ? 'healthEntries' : item.table}
      record={{ ...item, id: item.parentId ?? item.id }}
      title={item.title}
      subtitle={joinParts(
        showsPet && petName,
        formatMessage(`tables.${item.table}.noun`),
        formatDate(item.date),
      )}
    />
  );
}

/** Lists the costs behind one bar: those of a type, of a pet, or of one pet's type. */
export function CostDetailScreen(): ReactNode {
  const { petId, typeId, range: rangeParameter } = useLocalSearchParams<CostFilter>();
  const range =
    COST_RANGE_OPTIONS.find(({ value }) => value === rangeParameter)?.value ?? 'allTime';
  const pet = useRoutePet();
  const allTimeItems = useCostItems('allTime', petId);
  const itemsInRange = useCostItems(range, petId);
  const type = useMemo(
    () => groupCostsByType(allTimeItems).find((group) => getCostTypeId(group) === typeId),
    [allTimeItems, typeId],
  );
  const items = useMemo(
    () => sortCostItems(itemsInRange.filter((item) => !typeId || item.typeKey === type?.key)),
    [itemsInRange, type, typeId],
  );
  // The screen outlives the deletion of the type's last cost, which can be undone.
  const [initialLabel] = useState(type?.label);
  const typeLabel = type?.label ?? initialLabel;
  if ((petId && !pet) || (typeId && !typeLabel)) return <NotFoundScreen />;

  return (
    <Screen>
      <BackHeader title={typeLabel ?? 'Costs'} onBack={goBack} />
      <CardList
        data={items}
        ListHeaderComponent={
          <CostTotal
            label={`Total for ${pet?.name ?? 'all pets'}`}
            items={items}
            range={range}
            onRangeChange={(value) => router.setParams({ range: value })}
          />
        }
        renderRow={(item) => <CostItemRow item={item} showsPet={!pet} />}
      />
    </Screen>
  );
}
