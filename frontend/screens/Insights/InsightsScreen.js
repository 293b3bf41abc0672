import { buildMonthlyTrend, buildWeekInsights } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { TabBody, TabScreen, TabScrollView } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useHistory } from '../../components/useHistory';
import { useAppState, useFeature } from '../../stores/hooks';
import { InsightCards } from './InsightCards';
import { LockedInsights } from './LockedInsights';
import { describeScoreChange, describeTotals, getScoreTitle } from './messages';
import { ReportCard } from './ReportCard';
import { ScoreHeader } from './ScoreHeader';
import { WeekStepper } from './WeekStepper';

// Keyed by the sign of the change.
const CHANGE_STYLES = {
  [-1]: { icon: 'trending-down', tone: 'warning' },
  0: { icon: 'remove', tone: 'textSecondary' },
  1: { icon: 'trending-up', tone: 'primary' },
};

function WeekSummary({ week }) {
  const { icon, tone } = CHANGE_STYLES[Math.sign(week.scoreChange)];
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <Text variant="heading" headingLevel={2}>
        {getScoreTitle(week)}
      </Text>
      <Text variant="caption" tone="textSecondary">
        {describeTotals(week)}
      </Text>
      {week.scoreChange !== null && (
        <View style={styles.change}>
          <Icon name={icon} size={18} tone={tone} />
          <Text variant="badge" tone={tone} style={styles.changeText}>
            {describeScoreChange(week, week.weeksAgo === 0 ? 'last week' : 'the week before')}
          </Text>
        </View>
      )}
    </View>
  );
}

function Insights() {
  const navigation = useNavigation();
  const { historyDays, placeholder } = useHistory();
  const now = useAppState((state) => state.now);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = buildWeekInsights(historyDays ?? [], now, weeksAgo);
  const months = useMemo(() => buildMonthlyTrend(historyDays ?? [], now), [historyDays, now]);

  return (
    <>
      <ScoreHeader
        score={week.score}
        accessory={
          (week.hasEarlierSessions || weeksAgo > 0) && <WeekStepper week={week} onChange={setWeeksAgo} />
        }
      >
        {historyDays && <WeekSummary week={week} />}
      </ScoreHeader>
      {placeholder ?? (
        <TabBody>
          {weeksAgo === 0 && week.sessionCount === 0 && (
            <Banner
              isNeutral
              icon="sunny-outline"
              message="Start a timer when you next go out, and your score appears here."
              action={{ label: 'Apply', onPress: () => navigation.navigate('Apply') }}
            />
          )}
          <InsightCards week={week} months={months} />
          <ReportCard week={week} months={months} canExport={historyDays.length > 0} />
        </TabBody>
      )}
    </>
  );
}

export function InsightsScreen() {
  const hasInsights = useFeature('insights');
  return (
    <TabScreen>
      <TabScrollView>{hasInsights ? <Insights /> : <LockedInsights />}</TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: 'stretch', gap: 3 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 3 },
  changeText: { flexShrink: 1 },
});
