import { addDays } from '@pet-records/domain/calendar/calendar-date';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatDoseAmount } from '@pet-records/domain/treatments/dose-amounts';
import {
  findRunOutDate,
  getSupply,
  RUN_OUT_NOTICE_DAY_COUNT,
  type Supply,
} from '@pet-records/domain/treatments/supply';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { useIsStackedLayout } from '../../../ui/breakpoints';
import { Button } from '../../../ui/button';
import { CardRows } from '../../../ui/card';
import { RowIcon } from '../../../ui/icon-circle';
import { Package } from '../../../ui/icons';
import { ListRow } from '../../../ui/list-row';
import { SectionHeading } from '../../../ui/section-heading';
import { SupplySheet } from './supply-sheet';

function formatSupply(supply: Supply, formatter: Formatter): string {
  const { formatMessage } = formatter;
  if (supply.needsRecount) return formatMessage('treatments.supply.recount');
  return supply.unit === null
    ? formatMessage('treatments.supply.dosesLeft', { count: supply.value })
    : formatMessage('treatments.supply.left', { amount: formatDoseAmount(supply, formatter) });
}

/** The route's `sheet=refill` opens the sheet. */
export function SupplySection({ treatment }: { treatment: Treatment }): ReactNode {
  const formatter = useFormatter();
  const { formatMessage, formatShortDate } = formatter;
  const time = useAppSelector(selectLocalTime);
  const isStacked = useIsStackedLayout();
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const [isSheetOpen, setIsSheetOpen] = useState(sheet === 'refill');
  const supply = getSupply(treatment, time);
  const runOutDate = findRunOutDate(treatment, time);
  const isLow = runOutDate !== null && runOutDate <= addDays(time.today, RUN_OUT_NOTICE_DAY_COUNT);
  const openSheet = (): void => setIsSheetOpen(true);

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (sheet) router.setParams({ sheet: undefined });
  }

  const icon = <RowIcon icon={Package} tone={isLow ? 'warning' : 'info'} />;
  const refillButton = (
    <Button variant="text" label={formatMessage('treatments.supply.refill')} onPress={openSheet} />
  );
  return (
    <View>
      <SectionHeading title={formatMessage('treatments.supply.title')} />
      <CardRows>
        {supply ? (
          <ListRow
            leading={icon}
            title={formatSupply(supply, formatter)}
            subtitle={
              supply.needsRecount
                ? formatMessage('treatments.supply.recountHint')
                : runOutDate &&
                  formatMessage('treatments.supply.runsOut', {
                    date: formatShortDate(runOutDate, time.today),
                  })
            }
            trailing={!isStacked && refillButton}
          />
        ) : (
          <ListRow
            leading={icon}
            title={formatMessage('treatments.supply.track')}
            subtitle={formatMessage('treatments.supply.trackHint')}
            hasChevron
            onPress={openSheet}
          />
        )}
        {supply && isStacked && refillButton}
      </CardRows>
      {isSheetOpen && <SupplySheet treatment={treatment} onClose={closeSheet} />}
    </View>
  );
}
