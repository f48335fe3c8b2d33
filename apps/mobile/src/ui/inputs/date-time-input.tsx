import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from '../button';
import { Sheet } from '../overlays/sheet';
import { useColors, useThemeName } from '../theme';
import { useUiTexts } from '../ui-texts';
import { type DateTimeInputProps, ICONS_BY_MODE } from './date-time-props';
import { PickerButton } from './picker-button';

// The picker runs in UTC, where every wall-clock value exists and no offset can shift it.
const PICKER_TIME_ZONE = 'UTC';

type Mode = DateTimeInputProps['mode'];

function toPickerDate(value: string, mode: Mode): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromPickerDate(date: Date, mode: Mode): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function DateTimeInput({
  mode,
  value,
  initialPickerValue,
  onChange,
  isClearable,
  is24Hour,
  ...buttonProps
}: DateTimeInputProps): ReactNode {
  const texts = useUiTexts();
  const colors = useColors();
  const themeName = useThemeName();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  // iOS has no 24-hour option: its time picker follows the locale.
  const timeLocale = is24Hour ? 'en-GB' : 'en-US';

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(fromPickerDate(date, mode));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const date = toPickerDate(value ?? initialPickerValue, mode);
    if (Platform.OS !== 'android') return setDraftDate(date);
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: date,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, pickedDate) => commitDate(pickedDate),
    });
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        placeholder={texts.none}
        icon={ICONS_BY_MODE[mode]}
        onPress={openPicker}
        onClear={isClearable && value !== null ? () => onChange(null) : undefined}
      />
      {draftDate && (
        <Sheet title={buttonProps.label} onClose={() => setDraftDate(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={mode === 'time' ? timeLocale : undefined}
            value={draftDate}
            timeZoneName={PICKER_TIME_ZONE}
            accentColor={colors.primary}
            themeVariant={themeName}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
          />
          <Button label={texts.done} onPress={() => commitDate(draftDate)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
