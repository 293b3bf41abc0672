import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pressable card. With a boolean `isSelected` it is a radio button. */
export function OptionCard({ leading, label, description, isSelected, trailingIcon, ...props }) {
  const theme = useTheme();
  return (
    <Card
      Container={Touchable}
      {...(isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected })}
      style={[styles.card, isSelected && { boxShadow: `0 0 0 2.5px ${theme.primary}` }]}
      {...props}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="textSecondary">
          {description}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle-outline" size={28} tone="primary" />}
      {trailingIcon && <Icon name={trailingIcon} size={20} tone="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  labels: { flex: 1 },
});
