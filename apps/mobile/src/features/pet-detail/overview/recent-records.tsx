import { formatShortDay } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { listRecentRecords } from '@pet-records/domain/records/recent-records';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getTypeIcon } from '../../../shared/lookups/type-icons';
import { openRecord } from '../../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../../shared/navigation/table-presentations';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { selectSummaryContext } from '../../../store/records/summary-context';
import { CardRows } from '../../../ui/card';
import { IconRow } from '../../../ui/icon-row';
import { SectionHeading } from '../../../ui/section-heading';

export const RecentRecords = memo(function RecentRecords({
  records,
}: {
  records: PetRecords;
}): ReactNode {
  const time = useAppSelector(selectLocalTime);
  const context = useAppSelector(selectSummaryContext);
  const { formatter } = context;
  const summaries = listRecentRecords(records, time, context);
  if (summaries.length === 0) return null;
  return (
    <View>
      <SectionHeading title={formatter.formatMessage('overview.recent')} />
      <CardRows>
        {summaries.map(({ table, id, petId, title, typeId, typeLabel, date }) => {
          const type = context.lookupIndex.get(typeId ?? '');
          return (
            <IconRow
              key={id}
              icon={type ? getTypeIcon(type.kind, type.id) : TABLE_PRESENTATIONS[table].icon}
              tone="neutral"
              title={title}
              subtitle={joinParts(
                title !== typeLabel && typeLabel,
                formatShortDay(date, time.today, formatter),
              )}
              onPress={() => openRecord(table, { id, petId })}
            />
          );
        })}
      </CardRows>
    </View>
  );
});
