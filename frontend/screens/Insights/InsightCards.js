import { StyleSheet, View } from 'react-native';
import { TileGrid } from '../../components/TileGrid';
import { useLayout } from '../../styles/useLayout';
import { listWeekTiles } from './messages';
import { TrendCard } from './TrendCard';
import { WeekCard } from './WeekCard';

export function InsightCards({ week, months, isExample }) {
  const { hasTwoColumns, hasLargeText } = useLayout();
  const cardStyle = hasTwoColumns && styles.half;
  const weekCard = <WeekCard week={week} style={cardStyle} {...(isExample && { title: 'Example week' })} />;
  const trendCard = (
    <TrendCard months={months} style={cardStyle} {...(isExample && { title: 'Example year' })} />
  );
  const tiles = !isExample && (
    <TileGrid tiles={listWeekTiles(week)} tileStyle={hasTwoColumns && !hasLargeText && styles.quarter} />
  );
  if (!hasTwoColumns) {
    return (
      <>
        {weekCard}
        {tiles}
        {trendCard}
      </>
    );
  }
  return (
    <View style={styles.rows}>
      {tiles}
      <View style={styles.columns}>
        {weekCard}
        {trendCard}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  columns: { flexDirection: 'row', gap: 8 },
  half: { flex: 1, padding: 18 },
  quarter: { flexBasis: '20%', paddingVertical: 14, paddingLeft: 18 },
});
