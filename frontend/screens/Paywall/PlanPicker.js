import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../styles/theme';
import { useLayout } from '../../styles/useLayout';

const MONTHS_PER_YEAR = 12;

export function formatPrice(amount, currency) {
  return amount.toLocaleString('en-GB', { style: 'currency', currency });
}

function listPlans({ monthly, yearly }) {
  const savingPercent = Math.floor(100 - (100 * yearly) / (monthly * MONTHS_PER_YEAR));
  return [
    {
      plan: 'yearly',
      label: 'Yearly',
      note: savingPercent > 0 ? `a year · save ${savingPercent}%` : 'a year',
    },
    { plan: 'monthly', label: 'Monthly', note: 'a month' },
  ];
}

export function PlanPicker({ prices, value, onChange }) {
  const theme = useTheme();
  const { hasLargeText } = useLayout();
  return (
    <View role="radiogroup" aria-label="Plan" style={[styles.plans, !hasLargeText && styles.row]}>
      {listPlans(prices).map(({ plan, label, note }) => {
        const isSelected = plan === value;
        return (
          <Card
            key={plan}
            Container={Touchable}
            role="radio"
            aria-checked={isSelected}
            style={[
              styles.plan,
              !hasLargeText && styles.half,
              isSelected && { boxShadow: `0 0 0 2.5px ${theme.primary}` },
            ]}
            onPress={() => onChange(plan)}
          >
            <View style={[styles.row, styles.header]}>
              <Text variant="label">{label}</Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? 'primary' : 'controlBorder'}
              />
            </View>
            <Text variant="subtitle">{formatPrice(prices[plan], prices.currency)}</Text>
            <Text variant="caption" tone="textSecondary">
              {note}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 10 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  plan: { gap: 0, padding: 12 },
  header: { alignItems: 'center', justifyContent: 'space-between' },
});
