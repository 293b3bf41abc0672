import { buildMonthlyTrend, buildWeekInsights } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TabBody } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useDerivedState } from '../../stores/hooks';
import { InsightCards } from './InsightCards';
import { ScoreHeader } from './ScoreHeader';

// Protected and unprotected minutes from Monday to Sunday.
const EXAMPLE_DAYS = [[45, 0], [70, 8], null, [60, 0], [90, 10], [200, 30], [150, 6]];
const EXAMPLE_MONTHLY_SCORES = [58, 61, 60, 68, 66, 74, 72, 79, 83, 81, 88, 92];

function buildExampleDay(date, [minutesProtected, minutesUnprotected]) {
  return {
    date,
    sessions: [{ uvMax: 7, minutesProtected, minutesUnprotected, applications: [], intervals: [] }],
  };
}

/** Uses only `now`, so none of the user's history can appear in the preview. */
function buildExample({ now }) {
  const weekDays = buildWeekInsights([], now, 1).days.flatMap(({ date }, index) =>
    EXAMPLE_DAYS[index] ? [buildExampleDay(date, EXAMPLE_DAYS[index])] : [],
  );
  const monthDays = buildMonthlyTrend([], now).map(({ date }, index) => {
    const score = EXAMPLE_MONTHLY_SCORES[index];
    return buildExampleDay(date, [score * 15, (100 - score) * 15]);
  });
  return { week: buildWeekInsights(weekDays, now, 1), months: buildMonthlyTrend(monthDays, now) };
}

export function LockedInsights() {
  const navigation = useNavigation();
  const { week, months } = useDerivedState(buildExample);
  return (
    <>
      <ScoreHeader isExample score={week.score}>
        <Text variant="heading" headingLevel={2}>
          Get your weekly score
        </Text>
        <Text variant="caption" tone="textSecondary">
          See how much of your time in the sun was covered.
        </Text>
        <Button
          label="Upgrade"
          icon="lock-open-outline"
          style={styles.upgrade}
          onPress={() => navigation.navigate('Paywall', { next: 'Insights' })}
        />
      </ScoreHeader>
      <TabBody>
        <Banner
          icon="lock-closed-outline"
          message="This is an example, not your data. Your own Insights unlock with Plus."
        />
        <InsightCards isExample week={week} months={months} />
      </TabBody>
    </>
  );
}

const styles = StyleSheet.create({
  upgrade: { minHeight: 44, marginTop: 4 },
});
