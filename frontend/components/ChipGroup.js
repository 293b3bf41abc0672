import { StyleSheet, View } from 'react-native';
import { radii, useSchemeTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Chip({ label, icon, isSelected, ...props }) {
  const theme = useSchemeTheme();
  const color = isSelected ? theme.onPrimary : theme.text;
  const colors = isSelected
    ? { backgroundColor: theme.primary, borderColor: theme.primary }
    : { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <Touchable role="radio" aria-checked={isSelected} style={[styles.chip, colors]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice among `options` (`{ value, label, icon?, disabled? }`). `label` names it for screen readers. */
export function ChipGroup({ label, options, value, onChange, disabled }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          disabled={disabled}
          {...option}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
