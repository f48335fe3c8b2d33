import { joinParts } from '@pet-records/domain/formatting/text';
import { countRecords } from '@pet-records/domain/records/count-records';
import type { Household } from '@pet-records/domain/records/household';
import { RECORD_TABLE_NAMES, type RecordTableName } from '@pet-records/domain/tables/tables';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { shareCalendar } from '../../store/calendar/share-calendar';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { shareCsvTable, shareWorkbook } from '../../store/spreadsheets/export-files';
import { selectCalendarHousehold, selectHousehold } from '../../store/spreadsheets/household';
import { CardRows } from '../../ui/card';
import { VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { ExportRow } from './export-row';

const COUNTED_TABLES = ['pets', ...RECORD_TABLE_NAMES] as const;

function ExportSection({
  title,
  hints = [],
  children,
}: PropsWithChildren<{ title: string; hints?: string[] }>): ReactNode {
  return (
    <>
      <SectionHeading title={title} />
      <VStack gap="sm">
        <CardRows>{children}</CardRows>
        {hints.map((hint) => (
          <Text key={hint} variant="caption" color="textMuted">
            {hint}
          </Text>
        ))}
      </VStack>
    </>
  );
}

export function ExportScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const household = useAppSelector(selectHousehold);
  const calendarHousehold = useAppSelector(selectCalendarHousehold);

  /** Empty if `table` has no rows. */
  function describeRows({ pets }: Household, table: 'pets' | RecordTableName): string {
    const count =
      table === 'pets'
        ? pets.length
        : pets.reduce((sum, records) => sum + countRecords(records, table), 0);
    return count === 0 ? '' : formatMessage(`tables.${table}.count`, { count });
  }

  return (
    <Screen>
      <BackHeader title={formatMessage('spreadsheets.export.title')} onBack={goBack} />
      <ScrollContent>
        <ExportSection
          title={formatMessage('spreadsheets.export.workbookHeading')}
          hints={[formatMessage('spreadsheets.export.workbookHint')]}
        >
          <ExportRow
            title={formatMessage('spreadsheets.export.workbook')}
            contents={
              household.pets.length > 0 ? formatMessage('spreadsheets.export.workbookContents') : ''
            }
            createCommand={shareWorkbook}
          />
        </ExportSection>
        <ExportSection
          title={formatMessage('spreadsheets.export.calendarHeading')}
          hints={[
            formatMessage('spreadsheets.export.calendarHint'),
            ...(Platform.OS === 'android'
              ? []
              : [formatMessage('spreadsheets.export.calendarHintIos')]),
          ]}
        >
          <ExportRow
            title={formatMessage('spreadsheets.export.calendar')}
            contents={joinParts(
              describeRows(calendarHousehold, 'appointments'),
              describeRows(calendarHousehold, 'healthEntries'),
            )}
            createCommand={shareCalendar}
          />
        </ExportSection>
        <ExportSection title={formatMessage('spreadsheets.export.csvHeading')}>
          {COUNTED_TABLES.map((table) => (
            <ExportRow
              key={table}
              title={formatMessage(`tables.${table}.title`)}
              contents={describeRows(household, table)}
              createCommand={(timeSlicer) => shareCsvTable(table, timeSlicer)}
            />
          ))}
          <ExportRow
            title={formatMessage('tables.lookupItems.title')}
            contents={formatMessage('spreadsheets.export.listsContents')}
            createCommand={(timeSlicer) => shareCsvTable('lookupItems', timeSlicer)}
          />
        </ExportSection>
      </ScrollContent>
    </Screen>
  );
}
