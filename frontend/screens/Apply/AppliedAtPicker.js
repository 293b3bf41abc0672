import { formatDuration, getEarliestApplicationTime, MINUTE_MS } from '@noonring/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppState, useTimeFormatter } from '../../stores/hooks';
import { selectLatestSession } from '../../stores/selectors';

const OFFSETS_MIN = [5, 10, 15, 20, 30, 45, 60, 75, 90, 105, 120];

/** `value` is a timestamp, or null for the moment of the tap on Start. */
export function AppliedAtPicker({ value, onChange }) {
  const formatTime = useTimeFormatter();
  const now = useAppState((state) => state.now);
  const earliestTime = useAppState((state) =>
    getEarliestApplicationTime(selectLatestSession(state), state.now),
  );
  const [isOpen, setIsOpen] = useState(false);
  const options = OFFSETS_MIN.map((offsetMin) => ({
    value: offsetMin,
    label: `${formatDuration(offsetMin)} ago`,
    disabled: now - offsetMin * MINUTE_MS < earliestTime,
  }));
  const limitText = options.at(-1).disabled
    ? ` It can’t be before your last application at ${formatTime(earliestTime)}.`
    : '';

  function handleChange(offsetMin) {
    onChange(offsetMin === 0 ? null : now - offsetMin * MINUTE_MS);
    setIsOpen(false);
  }

  return (
    <>
      <Card Container={Touchable} style={styles.row} onPress={() => setIsOpen(true)}>
        <Text style={styles.label}>Applied</Text>
        <Text variant="label">{value === null ? 'Just now' : `At ${formatTime(value)}`}</Text>
        <Icon name="chevron-down" size={18} />
      </Card>
      {isOpen && (
        <Sheet
          title="When did you apply?"
          message={`The timer runs from that time.${limitText}`}
          onClose={() => setIsOpen(false)}
        >
          <ChipGroup
            label="Time of application"
            options={[{ value: 0, label: 'Just now' }, ...options]}
            value={value === null ? 0 : Math.round((now - value) / MINUTE_MS)}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1 },
});
