import { WATER_RESISTANCES } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from './ChipGroup';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextField } from './TextField';

const WATER_RESISTANCE_OPTIONS = WATER_RESISTANCES.map((value) => ({
  value,
  label: value ? `${value} min` : 'None',
}));

/** The values printed on a bottle. `form` comes from `useForm(sunscreenFormSchema, …)`. */
export function SunscreenFields({ form, isReadOnly = false }) {
  const [nameProps, spfProps] = ['name', 'spf'].map((name) => ({
    ...form.getInputProps(name),
    editable: !isReadOnly,
    isErrorExternal: true,
  }));
  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <TextField
          label="Name"
          placeholder="Beach bottle"

          style={styles.name}
          {...nameProps}
        />
        <TextField
          label="SPF"
          inputMode="numeric"
          selectTextOnFocus

          style={styles.spf}
          {...spfProps}
        />
      </View>
      <ErrorText message={nameProps.error} />
      <ErrorText message={spfProps.error} />
      <Text style={styles.label} variant="captionStrong" tone="textSecondary">
        Water resistance on the label
      </Text>
      <ChipGroup
        label="Water resistance"
        options={WATER_RESISTANCE_OPTIONS}
        disabled={isReadOnly}
        {...form.getChoiceProps('waterResistance')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
  row: { flexDirection: 'row', gap: 10 },
  label: { marginTop: 6 },
  name: { flex: 5 },
  spf: { flex: 3 },
});
