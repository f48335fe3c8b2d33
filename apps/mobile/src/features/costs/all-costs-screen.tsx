import { layoutBars } from '@pet-records/domain/charts/bar-chart';
import { groupCostsByPet, groupCostsByType } from '@pet-records/domain/costs/cost-totals';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { CardList } from '../../ui/card-list';
import { Chip, ChipRow } from '../../ui/chip';
import { BackHeader, Screen } from '../../ui/screen';
import { SPACING } from '../../ui/tokens';
import { CostBarRow } from './cost-bar-row';
import { getCostTypeId, openCostDetail, useCostItems, useCostRange } from './cost-filter';
import { CostTotal } from './cost-total';

export function AllCostsScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const [range, setRange] = useCostRange();
  const [isByPet, setIsByPet] = useState(false);
  const pets = useAppSelector(selectAllPetRecords);
  const items = useCostItems(range);
  const bars = useMemo(
    () => layoutBars(isByPet ? groupCostsByPet(items, pets) : groupCostsByType(items)),
    [isByPet, items, pets],
  );

  return (
    <Screen>
      <BackHeader title={formatMessage('costs.allPetsTitle')} onBack={goBack} />
      <CardList
        data={bars}
        ListHeaderComponent={
          <>
            <CostTotal items={items} range={range} onRangeChange={setRange} />
            {items.length > 0 && (
              <ChipRow
                role="radiogroup"
                aria-label={formatMessage('costs.breakdown')}
                style={styles.breakdown}
              >
                <Chip
                  role="radio"
                  label={formatMessage('costs.byType')}
                  isSelected={!isByPet}
                  onPress={() => setIsByPet(false)}
                />
                <Chip
                  role="radio"
                  label={formatMessage('costs.byPet')}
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
