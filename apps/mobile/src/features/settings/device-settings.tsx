import { CLOCK_FORMATS } from '@pet-records/domain/schemas/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fromOptionalText } from '../../shared/forms/form-schemas';
import { WEIGHT_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import { useUpdateSettings } from '../../shared/settings/use-update-settings';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectSettings, updateSettings } from '../../store/settings/settings';
import { settingsSchema } from '../../store/settings/settings-schema';
import { CardRows } from '../../ui/card';
import { HStack } from '../../ui/layout';
import type { SelectionProps } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { LanguageRow } from './language-row';
import { TextSettingRow } from './text-setting-row';

const caregiverNameSchema = fromOptionalText(settingsSchema.entries.caregiverName);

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

export function DeviceSettings(): ReactNode {
  const { formatMessage } = useFormatter();
  const changeSettings = useUpdateSettings();
  const settings = useAppSelector(selectSettings);
  return (
    <CardRows>
      <TextSettingRow
        title={formatMessage('settings.caregiverName.title')}
        value={settings.caregiverName}
        schema={caregiverNameSchema}
        inputProps={{
          label: formatMessage('settings.caregiverName.label'),
          hint: formatMessage('settings.caregiverName.hint'),
          autoCapitalize: 'words',
          autoComplete: 'given-name',
        }}
        saveValue={(caregiverName) => updateSettings({ caregiverName })}
      />
      <LanguageRow />
      <SegmentedRow
        label={formatMessage('settings.clock.title')}
        options={CLOCK_FORMATS.map((value) => ({
          value,
          label: formatMessage(`settings.clock.${value}`),
        }))}
        value={settings.clock}
        onChange={(clock) => changeSettings({ clock })}
      />
      <View>
        <SegmentedRow
          label={formatMessage('settings.weightUnit.title')}
          options={WEIGHT_UNIT_OPTIONS}
          value={settings.weightUnit}
          onChange={(weightUnit) => changeSettings({ weightUnit })}
        />
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {formatMessage('settings.weightUnit.hint')}
        </Text>
      </View>
    </CardRows>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: SPACING.sm },
  hint: { paddingBottom: SPACING.md },
  control: { minWidth: 156, maxWidth: '100%' },
});
