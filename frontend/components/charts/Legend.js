import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { Text } from '../Text';

/** The label and theme colour of each kind of time: the interval states, and time in unscored sessions. */
export const TIME_KINDS = {
  protected: { label: 'Protected', tone: 'chartProtected' },
  unprotected: { label: 'Unprotected', tone: 'chartUnprotected' },
  paused: { label: 'Inside', tone: 'controlBorder' },
  unscored: { label: 'Not scored', tone: 'controlBorder' },
};

export function LegendItem({ kind, style }) {
  const theme = useTheme();
  const { label, tone } = TIME_KINDS[kind];
  return (
    <View style={[styles.item, style]}>
      <View style={[styles.swatch, { backgroundColor: theme[tone] }]} />
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function Legend({ kinds }) {
  return (
    <View aria-hidden style={styles.legend}>
      {kinds.map((kind) => (
        <LegendItem key={kind} kind={kind} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: 14 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: 5 },
});
