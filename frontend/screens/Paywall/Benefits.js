import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { radii } from '../../styles/theme';
import { useLayout } from '../../styles/useLayout';

const BENEFITS = [
  { icon: 'pulse-outline', label: 'Live UV', description: 'A timer that follows the sun' },
  { icon: 'stats-chart-outline', label: 'Insights', description: 'Weekly score and yearly trend' },
  { icon: 'time-outline', label: 'History', description: 'Every session and application' },
  {
    icon: 'flask-outline',
    label: 'Unlimited sunscreens',
    description: 'Face, sport, beach and more',
  },
  { icon: 'watch-outline', label: 'Timer widgets and watch', description: 'On your phone and Apple Watch' },
];

export function Benefits({ headline }) {
  const { hasLargeText } = useLayout();
  return (
    <Gradient style={styles.card}>
      <View style={[styles.header, !hasLargeText && styles.row]}>
        <Logo size={52} />
        <Text variant="subtitle" headingLevel={2} style={styles.headline}>
          {headline}
        </Text>
      </View>
      <View role="list" style={hasLargeText && styles.spacedList}>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.label} accessible role="listitem" {...benefit} />
        ))}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18, paddingBottom: 14, borderRadius: radii.hero },
  header: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spacedList: { gap: 12 },
  headline: { flexShrink: 1 },
});
