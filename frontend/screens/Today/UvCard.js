import { formatAge, getCurrentUv, getForecastDays, getSnapshotAgeMs, roundUv } from '@noonring/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChartScrubber } from '../../components/charts/ChartScrubber';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { UvBandBadge } from '../../components/UvBandBadge';
import { useAppState, useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { useLayout } from '../../styles/useLayout';
import { UvCurve } from './UvCurve';
import {
  createTimeScale,
  describeDay,
  describeHour,
  describeTrend,
  findNearestHour,
  listChartHours,
} from './uvCurveModel';

function Footnote({ icon, tone = 'textSecondary', children }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={17} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.footnoteText}>
        {children}
      </Text>
    </View>
  );
}

function selectStaleText({ snapshot, now }) {
  if (!getCurrentUv(snapshot, now).isStale) return null;
  return `Stale: ${formatAge(getSnapshotAgeMs(snapshot, now))} ago the reading was UV ${roundUv(snapshot.uvNow)}.`;
}

export function UvCard() {
  const { hasTwoColumns, hasLargeText } = useLayout();
  const formatTime = useTimeFormatter();
  const [selectedDayKey, setSelectedDayKey] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { uv, basis } = useDerivedState(({ snapshot, now }) => getCurrentUv(snapshot, now));
  const days = useDerivedState(({ snapshot, now }) => getForecastDays(snapshot, now));
  const staleText = useAppState(selectStaleText);
  const isClearSky = useAppState(({ snapshot }) => snapshot?.isClearSky);
  const isLoading = useAppState(({ isRefreshingUv }) => isRefreshingUv && uv === null);

  const canSwitchDay = days?.today.hasForecast && days.tomorrow.hasForecast;
  const dayKey = (canSwitchDay && selectedDayKey) || days?.leadingDay;
  const isToday = dayKey === 'today';
  const day = days?.[dayKey].hasForecast ? days[dayKey] : null;
  const hours = day ? listChartHours(day) : [];
  const trendText = useAppState(({ now }) => day && describeTrend({ day, isToday, uv, now }, formatTime));
  const defaultIndex = useAppState(({ now }) => findNearestHour(hours, now));
  const selectedHour = hours[selectedIndex];
  const hourText = day && describeHour(selectedHour ?? hours[defaultIndex], day, formatTime);
  const chartHeight = hasTwoColumns ? 220 : 112;

  return (
    <Card role="group" aria-label="UV index" style={styles.card}>
      <View style={styles.header}>
        <Text variant="subtitle" headingLevel={1}>
          {isLoading ? 'Checking UV…' : `UV ${uv ?? 'unknown'}`}
        </Text>
        {uv !== null && <UvBandBadge uv={uv} />}
        <View style={styles.readout}>
          {basis === 'forecast' && (
            <Text variant="small" tone="textSecondary" style={styles.basis}>
              Forecast
            </Text>
          )}
          <Text
            variant={selectedHour ? 'captionStrong' : 'caption'}
            tone={selectedHour ? 'text' : 'textSecondary'}
            align="right"
          >
            {selectedHour ? hourText : trendText}
          </Text>
        </View>
      </View>
      {day && (
        <View>
          <ChartScrubber
            label={describeDay(day, isToday, formatTime)}
            valueText={hourText}
            height={chartHeight}
            itemCount={hours.length}
            selectedIndex={selectedHour ? selectedIndex : null}
            defaultIndex={defaultIndex}
            getIndexAt={(x, width) => findNearestHour(hours, createTimeScale(hours, width).getTime(x))}
            onSelect={setSelectedIndex}
          >
            {(width) => (
              <UvCurve
                day={day}
                hours={hours}
                selectedHour={selectedHour}
                width={width}
                height={chartHeight}
              />
            )}
          </ChartScrubber>
          {canSwitchDay && (
            <Button
              isSmall
              variant="text"
              label={isToday ? 'Tomorrow ›' : '‹ Today'}
              aria-label={isToday ? 'Show tomorrow' : 'Show today'}
              style={!hasLargeText && styles.daySwitch}
              onPress={() => {
                setSelectedDayKey(isToday ? 'tomorrow' : 'today');
                setSelectedIndex(null);
              }}
            />
          )}
        </View>
      )}
      {uv === null && !isLoading && (
        <Footnote icon="information-circle-outline">Without a reading, the timer assumes high UV.</Footnote>
      )}
      {staleText && (
        <Footnote icon="time-outline" tone="warning">
          {staleText}
        </Footnote>
      )}
      {isClearSky && uv !== null && (
        <Footnote icon="sunny-outline">This is the clear-sky UV. It ignores cloud.</Footnote>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 8, paddingBottom: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, minHeight: 34 },
  readout: { flexGrow: 1, flexBasis: 84, alignItems: 'flex-end' },
  basis: { marginBottom: -2 },
  daySwitch: { position: 'absolute', top: -2, right: -12 },
  footnote: { flexDirection: 'row', gap: 6, paddingVertical: 3 },
  footnoteText: { flex: 1 },
});
