import { StyleSheet, View } from 'react-native';
import { useLayout } from '../styles/useLayout';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Draws `tiles` (`{ icon, label, value, note? }`) two to a row, or one to a row with large text. */
export function TileGrid({ tiles, tileStyle }) {
  const { isNarrow, hasLargeText } = useLayout();
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, label, value, note }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          style={[styles.tile, hasLargeText && styles.fullWidth, tileStyle]}
        >
          {!isNarrow && <Icon name={icon} size={24} tone="chartProtected" />}
          <View accessible style={styles.labels}>
            <Text variant="caption" tone="textSecondary">
              {label}
            </Text>
            <Text variant={String(value).length > 12 ? 'badge' : 'heading'}>{value}</Text>
            {note && (
              <Text variant="small" tone="textSecondary">
                {note}
              </Text>
            )}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingVertical: 7,
    paddingLeft: 12,
    paddingRight: 6,
  },
  fullWidth: { flexBasis: '100%' },
  labels: { flex: 1 },
});
