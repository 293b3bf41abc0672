import { StyleSheet, View } from 'react-native';
import { useLayout } from '../styles/useLayout';
import { Icon } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a card. `children` is its control; without one, a row with `onPress` shows a chevron. */
export function ListRow({ icon, label, description, value, tone, onPress, children, ...props }) {
  const { hasLargeText } = useLayout();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...(onPress && { onPress })} {...props}>
      {icon && <Icon name={icon} tone={tone ?? 'primary'} />}
      <View style={styles.content}>
        <View style={[styles.labels, description && !hasLargeText && styles.wrappingLabels]}>
          <Text variant="label" tone={tone}>
            {label}
          </Text>
          {description && (
            <Text variant="caption" tone="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value && (
          <Text tone="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {children}
      </View>
      {onPress && !children && <Icon name="chevron-forward" size={18} tone="textSecondary" />}
    </Container>
  );
}

export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator value={value} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  wrappingLabels: { flexBasis: 100 },
  value: { flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
