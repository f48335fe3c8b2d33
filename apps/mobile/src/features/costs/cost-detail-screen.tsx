import { type CostItem, sortCostItems } from '@pet-records/domain/costs/cost-items';
import { groupCostsByType } from '@pet-records/domain/costs/cost-totals';
import { joinParts } from '@pet-records/domain/formatting/text';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { goBack } from '../../shared/navigation/routes';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { RecordRow } from '../../shared/records/record-row';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import { CardList } from '../../ui/card-list';
import { BackHeader, Screen } from '../../ui/screen';
import { type CostFilter, getCostTypeId, useCostItems, useCostRange } from './cost-filter';
import { CostTotal } from './cost-total';

function CostItemRow({ item, showsPet }: { item: CostItem; showsPet: boolean }): ReactNode {
  const { formatDate, formatMessage } = useFormatter();
  const petName = useAppSelector((state) => selectPet(state, item.petId)?.name);
  return (
    <RecordRow
      table={item.table}
      record={item}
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
  const { formatMessage } = useFormatter();
  const { petId, typeId } = useLocalSearchParams<CostFilter>();
  const [range, setRange] = useCostRange();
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
      <BackHeader title={typeLabel ?? formatMessage('costs.title')} onBack={goBack} />
      <CardList
        data={items}
        ListHeaderComponent={
          <CostTotal
            label={
              pet
                ? formatMessage('costs.totalForPet', { name: pet.name })
                : formatMessage('costs.totalForAllPets')
            }
            items={items}
            range={range}
            onRangeChange={setRange}
          />
        }
        renderRow={(item) => <CostItemRow item={item} showsPet={!pet} />}
      />
    </Screen>
  );
}
