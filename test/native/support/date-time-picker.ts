import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { pressControl } from './render-app';

/** Picks `instant` in the platform's picker, and resolves to the props that it opened with. */
export async function pickDateTime(buttonName, instant) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await pressControl(buttonName);
  const pickerProps =
    Platform.OS === 'android'
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => pickerProps.onValueChange({}, new Date(instant)));
  if (Platform.OS === 'ios') await pressControl('Done');
  return pickerProps;
}
