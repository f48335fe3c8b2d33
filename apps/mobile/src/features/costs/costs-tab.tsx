import { layoutBars } from '@pet-records/domain/charts/bar-chart';
import { groupCostsByType } from '@pet-records/domain/costs/cost-totals';
import { type ReactNode, useMemo } from 'react';

import type { PetTab, PetTabProps } from '../../shared/records/pet-tab';
import { CardRows } from '../../ui/card';
import { useViewportRowsFirst } from '../../ui/viewport-rows';
import { CostBarRow } from './cost-bar-row';
import { getCostTypeId, openCostDetail, useCostItems, useCostRange } from './cost-filter';
import { CostTotal } from './cost-total';

function PetCosts({ petId }: PetTabProps): ReactNode {
  const [range, setRange] = useCostRange();
  const items = useCostItems(range, petId);
  const bars = useMemo(() => layoutBars(groupCostsByType(items)), [items]);
  const mountedBars = useViewportRowsFirst(bars, range);
  return (
    <>
      <CostTotal items={items} range={range} onRangeChange={setRange} />
      <CardRows>
        {mountedBars.map((bar) => (
          <CostBarRow
            key={bar.key}
            bar={bar}
            onPress={() => openCostDetail({ range, petId, typeId: getCostTypeId(bar) })}
          />
        ))}
      </CardRows>
    </>
  );
}

export const costsTab: PetTab = { name: 'costs', labelKey: 'costs.title', Summary: PetCosts };
