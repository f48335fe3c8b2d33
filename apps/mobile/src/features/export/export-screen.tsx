import { joinParts } from '@pet-records/domain/formatting/text';
import type { Household } from '@pet-records/domain/records/household';
import { countRecords } from '@pet-records/domain/records/count-records';
import { RECORD_TABLE_NAMES, type RecordTableName } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectHousehold } from '../../store/spreadsheets/household';
import { CardRows } from '../../ui/card';
import { VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { selectCalendarHousehold, shareCalendar, shareCsvTable } from './export-files';
import { ExportRow } from './export-row';

const COUNTED_TABLES = ['pets', ...RECORD_TABLE_NAMES] as const;

export function ExportScreen(): ReactNode {
  const formatter = useFormatter();
  const household = useAppSelector(selectHousehold);
  const calendarHousehold = useAppSelector(selectCalendarHousehold);

  /** Empty if `table` has no rows. */
  function describeRows({ pets }: Household, table: 'pets' | RecordTableName): string {
    const count =
      table === 'pets'
        ? pets.length
        : pets.reduce((sum, records) => sum + countRecords(records, table), 0);
    return count === 0 ? '' : formatter.formatMessage(`tables.${table}.count`, { count: count });
  }

  return (
    <Screen>
      <BackHeader title="Export" onBack={goBack} />
      <ScrollContent>
        <SectionHeading title="Calendar" />
        <VStack gap="sm">
          <CardRows>
            <ExportRow
              title="Calendar file (.ics)"
              contents={joinParts(
                describeRows(calendarHousehold, 'appointments'),
                describeRows(calendarHousehold, 'healthEntries'),
              )}
              command={shareCalendar()}
            />
          </CardRows>
          <Text variant="caption" color="textMuted">
            For your calendar app, with repeats and reminders. Archived pets are left out.
          </Text>
        </VStack>
        <SectionHeading title="Spreadsheets (.csv)" />
        <CardRows>
          {COUNTED_TABLES.map((table) => (
            <ExportRow
              key={table}
              title={formatter.formatMessage(`tables.${table}.title`)}
              contents={describeRows(household, table)}
              command={shareCsvTable(table)}
            />
          ))}
          <ExportRow
            title={formatter.formatMessage('tables.lookupItems.title')}
            contents="Species, types and groups"
            command={shareCsvTable('lookupItems')}
          />
        </CardRows>
      </ScrollContent>
    </Screen>
  );
}
