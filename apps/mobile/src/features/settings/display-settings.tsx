import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEIGHT_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import { useRunCommand } from '../../shared/actions/use-run-command';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settings/settings';
import { CardRows } from '../../ui/card';
import { HStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import type { SelectionProps } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { CurrencySheet } from './currency-sheet';

const CLOCK_OPTIONS = [
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
] as const;

function SegmentedRow<Value>(props: SelectionProps<Value>): ReactNode {
  return (
    <HStack gap="sm" style={styles.row}>
      <Text variant="medium">{props.label}</Text>
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
    </HStack>
  );
}

export function DisplaySettings(): ReactNode {
  const runCommand = useRunCommand();
  const settings = useAppSelector(selectSettings);
  const { currency } = useFormatter().options;
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  return (
    <>
      <CardRows>
        <SegmentedRow
          label="Clock"
          options={CLOCK_OPTIONS}
          value={settings.clock}
          onChange={(clock) => runCommand(updateSettings({ clock }))}
        />
        <SegmentedRow
          label="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={settings.weightUnit}
          onChange={(weightUnit) => runCommand(updateSettings({ weightUnit }))}
        />
        <ListRow
          hasChevron
          title="Currency symbol"
          value={currency}
          onPress={() => setIsCurrencyOpen(true)}
        />
      </CardRows>
      {isCurrencyOpen && (
        <CurrencySheet currency={currency} onClose={() => setIsCurrencyOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: SPACING.sm },
  control: { minWidth: 156, maxWidth: '100%' },
});
