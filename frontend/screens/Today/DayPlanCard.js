import { APPLICATION_VOLUME_ML, buildDayPlan, formatCount } from '@noonring/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { UvBandBadge } from '../../components/UvBandBadge';
import { useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { selectDefaultSunscreen, selectOpenSession, selectRepeatSelection } from '../../stores/selectors';

const COLLAPSED_ROW_COUNT = 6;

function selectPlan(state) {
  const session = selectOpenSession(state);
  const defaultSunscreen = selectDefaultSunscreen(state);
  const selection = session
    ? selectRepeatSelection(state)
    : { sunscreen: defaultSunscreen, activity: defaultSunscreen.defaultActivity };
  const protectedUntil = session?.state === 'active' ? session.timer.expiresAt : 0;
  const plan = buildDayPlan(state, { ...selection, protectedUntil }, state.now);
  return (
    plan && {
      ...plan,
      isFirstApplication: !session || plan.day === 'tomorrow',
      isDueNow: plan.applications[0]?.time === state.now,
      isPeakOver: plan.peakHours?.end <= state.now,
    }
  );
}

function describePlan({ day, peakHours, applications, volumeMl, isPeakOver }) {
  if (!peakHours) return `UV stays below 3 ${day}, so there’s nothing to plan.`;
  if (isPeakOver) return 'UV has dropped below 3. No more applications today.';
  if (applications.length === 0)
    return 'Your timer runs until UV drops below 3. Reapply only if you get wet.';
  return `${formatCount(applications.length, 'application')}. Pack about ${volumeMl} mL, at ${APPLICATION_VOLUME_ML} mL for an adult’s whole body.`;
}

export function DayPlanCard() {
  const formatTime = useTimeFormatter();
  const plan = useDerivedState(selectPlan);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!plan) return null;

  const { applications, isDueNow, isFirstApplication } = plan;
  const isCollapsible = applications.length > COLLAPSED_ROW_COUNT + 1;
  const rows = isCollapsible && !isExpanded ? applications.slice(0, COLLAPSED_ROW_COUNT) : applications;
  return (
    <Card title={`Plan for ${plan.day}`} role="group" aria-label="Plan">
      {rows.length > 0 && (
        <View role="list">
          {rows.map(({ time, uv }, index) => (
            <View key={index} accessible role="listitem" style={styles.row}>
              <Icon
                name={index === 0 && isFirstApplication ? 'sunny-outline' : 'refresh-outline'}
                size={19}
                tone="chartProtected"
              />
              <Text style={styles.step}>
                <Text variant="label">{index === 0 && isDueNow ? 'Now' : formatTime(time)}</Text>
                {'  '}
                {index === 0 && isFirstApplication ? 'Apply' : 'Reapply'}
              </Text>
              {uv !== null && <UvBandBadge uv={uv} label={`UV ${uv}`} />}
            </View>
          ))}
        </View>
      )}
      {isCollapsible && (
        <Button
          isSmall
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${applications.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Text variant="caption" tone="textSecondary">
        {describePlan(plan)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 34 },
  step: { flex: 1, fontVariant: ['tabular-nums'] },
});
