import type { BackupTables } from '@pet-records/domain/backup/format';
import { RECORD_TABLE_NAMES } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { LabeledValue } from '../../ui/labeled-value';
import { HStack, layoutStyles } from '../../ui/layout';

export function BackupContents({ tables }: { tables: BackupTables }): ReactNode {
  const { formatNumber } = useFormatter();
  const rowCount = RECORD_TABLE_NAMES.reduce((sum, table) => sum + tables[table].length, 0);
  const counts = {
    Pets: tables.pets.length,
    Records: rowCount - tables.photos.length,
    Photos: tables.photos.length,
  };
  return (
    <HStack gap="md" style={layoutStyles.wrap}>
      {Object.entries(counts).map(([label, count]) => (
        <View key={label} accessible style={styles.statistic}>
          <LabeledValue label={label} value={formatNumber(count)} />
        </View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
