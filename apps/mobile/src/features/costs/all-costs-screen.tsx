import { layoutBars } from '@pet-records/domain/charts/bar-chart';
import type { CostRange } from '@pet-records/domain/costs/cost-ranges';
import { groupCostsByPet, groupCostsByType } from '@pet-records/domain/costs/cost-totals';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { CardList } from '../../ui/card-list';
import { Chip, ChipRow } from '../../ui/chip';
import { BackHeader, Screen } from '../../ui/screen';
import { SPACING } from '../../ui/tokens';
import { CostBarRow } from './cost-bar-row';
import { getCostTypeId, openCostDetail, useCostItems } from './cost-filter';
import { CostTotal } from './cost-total';

export function AllCostsScreen(): ReactNode {
  const [range, setRange] = useState<CostRange>('allTime');
  const [isByPet, setIsByPet] = useState(false);
  const pets = useAppSelector(selectAllPetRecords);
  const items = useCostItems(range);
  const bars = useMemo(
    () => layoutBars(isByPet ? groupCostsByPet(items, pets) : groupCostsByType(items)),
    [isByPet, items, pets],
  );

  return (
    <Screen>
      <BackHeader title="Costs for all pets" onBack={goBack} />
      <CardList
        data={bars}
        ListHeaderComponent={
          <>
            <CostTotal items={items} range={range} onRangeChange={setRange} />
            {items.length > 0 && (
              <ChipRow role="radiogroup" aria-label="Breakdown" style={styles.breakdown}>
                <Chip
                  role="radio"
                  label="By type"
                  isSelected={!isByPet}
                  onPress={() => setIsByPet(false)}
                />
                <Chip
                  role="radio"
                  label="By pet"
                  isSelected={isByPet}
                  onPress={() => setIsByPet(true)}
                />
              </ChipRow>
            )}
          </>
        }
        renderRow={(bar) => (
          <CostBarRow
            bar={bar}
            onPress={() =>
              openCostDetail(
                isByPet ? { range, petId: bar.key } : { range, typeId: getCostTypeId(bar) },
              )
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ breakdown: { paddingBottom: SPACING.sm } });
