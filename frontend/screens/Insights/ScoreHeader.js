import { MISSING_VALUE } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../components/ProgressRing';
import { TabHeader } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useLayout } from '../../styles/useLayout';
import { getScoreColor } from './messages';

/** The title with `accessory` opposite, then the ring for `score` (null for none) with `children` beside it. */
export function ScoreHeader({ score, isExample, accessory, children }) {
  const { isNarrow, isWide, hasLargeText } = useLayout();
  const scoreLabel = score === null ? 'No score' : `${isExample ? 'Example score' : 'Score'} ${score} of 100`;
  return (
    <TabHeader>
      <View style={styles.titleRow}>
        <Text variant="title" headingLevel={1}>
          Insights
        </Text>
        {accessory}
      </View>
      <View style={[styles.summary, (isWide || !hasLargeText) && styles.row]}>
        <ProgressRing
          accessible
          role="img"
          aria-label={scoreLabel}
          testID="weekly-score"
          size={isNarrow ? 104 : 126}
          percent={score ?? 0}
          color={getScoreColor(score)}
        >
          <Text variant="display" allowFontScaling={false} style={styles.score}>
            {score ?? MISSING_VALUE}
          </Text>
          <Text variant="caption" tone="textSecondary" allowFontScaling={false} style={styles.scale}>
            {isExample ? 'example' : 'of 100'}
          </Text>
        </ProgressRing>
        <View style={styles.text}>{children}</View>
      </View>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  summary: { columnGap: 18, rowGap: 10, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  score: { fontSize: 40, lineHeight: 42, fontVariant: ['tabular-nums'] },
  scale: { fontSize: 14, lineHeight: 16 },
  text: { flexShrink: 1, alignItems: 'flex-start', gap: 4 },
});
