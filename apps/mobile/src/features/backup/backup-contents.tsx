import {
  MEDIA_TABLE_NAMES,
  RECORD_TABLE_NAMES,
  type RecordTableName,
} from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { LabeledValue } from '../../ui/labeled-value';
import { HStack, layoutStyles } from '../../ui/layout';

interface BackupContentsProps {
  /** Absent for one pet's record. */
  petCount?: number;
  /** The counts are the sums over these. */
  tableSets: readonly Record<RecordTableName, readonly unknown[]>[];
}

export function BackupContents({ petCount, tableSets }: BackupContentsProps): ReactNode {
  const { formatMessage, formatNumber } = useFormatter();
  const countRows = (...tableNames: RecordTableName[]): number =>
    tableSets
      .flatMap((tables) => tableNames.map((table) => tables[table].length))
      .reduce((sum, count) => sum + count, 0);
  const counts = [
    ['tables.pets.title', petCount],
    ['backup.records', countRows(...RECORD_TABLE_NAMES) - countRows(...MEDIA_TABLE_NAMES)],
    ...MEDIA_TABLE_NAMES.map((table) => [`tables.${table}.title`, countRows(table)] as const),
  ] as const;
  return (
    <HStack gap="md" style={layoutStyles.wrap}>
      {counts.map(
        ([labelKey, count]) =>
          count !== undefined && (
            <View key={labelKey} accessible style={styles.statistic}>
              <LabeledValue label={formatMessage(labelKey)} value={formatNumber(count)} />
            </View>
          ),
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
