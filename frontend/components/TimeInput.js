import { formatTimeOfDay, getClockFormat } from '@noonring/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { Platform } from 'react-native';
import { useAppState } from '../stores/hooks';
import { Button } from './Button';

/** Edits `value` ("HH:mm") with the system's picker: inline on iOS, a dialog on Android. */
export function TimeInput({ label, value, onChange }) {
  const clockFormat = useAppState(getClockFormat);
  const pickerProps = {
    mode: 'time',
    // A fixed date on which no time zone changes its offset.
    value: new Date(2024, 0, 15, ...value.split(':').map(Number)),
    onValueChange: (_event, date) => onChange(lightFormat(date, 'HH:mm')),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;

  const time = formatTimeOfDay(value, clockFormat);
  return (
    <Button
      isSmall
      variant="secondary"
      icon="time-outline"
      label={time}
      aria-label={`${label}, ${time}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: clockFormat === '24h' })}
    />
  );
}
