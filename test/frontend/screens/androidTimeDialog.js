import { NativeModules } from 'react-native';

/** datetimepicker requires its native modules as it loads, so import this file before the app. */
export const timeDialog = { open: jest.fn() };

Object.assign(NativeModules, {
  RNCTimePicker: timeDialog,
  RNCDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCMaterialDatePicker: {},
});
