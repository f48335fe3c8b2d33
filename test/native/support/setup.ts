import { NativeModules } from 'react-native';

// React captures a stack for each element in development, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The Android date and time dialogs require their native modules at import.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// The library picks its code at import. Beside Node's Buffer, which Hermes lacks, it would take
// Expo's UTF-8-only TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer, HermesInternal } = globalThis;
  Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  Object.assign(globalThis, { Buffer, HermesInternal });
  return library;
});
