import { ListRow } from './ListRow';
import { Text } from './Text';
import { TimeInput } from './TimeInput';

/** `start` and `end` are `{ value, onChange }`. */
export function QuietHoursRows({ start, end }) {
  return (
    <>
      <Text variant="caption" tone="textSecondary">
        {start.value === end.value
          ? 'Quiet hours are off, because both times are the same.'
          : 'No reminders or UV alerts are sent between these times.'}
      </Text>
      <ListRow icon="moon-outline" label="From">
        <TimeInput label="Quiet hours start" {...start} />
      </ListRow>
      <ListRow icon="sunny-outline" label="Until">
        <TimeInput label="Quiet hours end" {...end} />
      </ListRow>
    </>
  );
}
