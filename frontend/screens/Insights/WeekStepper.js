import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { gradientTheme, radii } from '../../styles/theme';

export function WeekStepper({ week: { weeksAgo, hasEarlierSessions }, onChange }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        label="Previous week"
        icon="chevron-back"
        size={20}
        disabled={!hasEarlierSessions}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <IconButton
        label="Go to this week"
        icon="today-outline"
        size={20}
        disabled={weeksAgo === 0}
        onPress={() => onChange(0)}
      />
      <IconButton
        label="Next week"
        icon="chevron-forward"
        size={20}
        disabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    marginVertical: -6,
    borderRadius: radii.pill,
    backgroundColor: gradientTheme.subtle,
  },
});
