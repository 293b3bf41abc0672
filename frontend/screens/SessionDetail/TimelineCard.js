import { formatDuration, MINUTE_MS } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/charts/Legend';
import { getSessionEnd, getSessionPercent, SessionBar } from '../../components/charts/SessionBar';
import { Text } from '../../components/Text';
import { useTimeFormatter } from '../../stores/hooks';
import { useTheme } from '../../styles/theme';
import { ApplicationMarker, MARKER_SIZE } from './ApplicationMarker';

function formatLength({ start, end }) {
  const minutes = Math.round((end - start) / MINUTE_MS);
  return minutes === 0 ? `Under ${formatDuration(1)}` : formatDuration(minutes);
}

export function TimelineCard({ session }) {
  const theme = useTheme();
  const formatTime = useTimeFormatter();
  const formatSessionTime = (timestamp) => formatTime(timestamp, session.utcOffsetMinutes);
  return (
    <Card title="Timeline" role="group" aria-label="Timeline">
      <View aria-hidden style={styles.drawing}>
        <View style={styles.markers}>
          {session.applications.map(({ appliedAt }, index) => (
            <ApplicationMarker
              key={index}
              index={index}
              style={[styles.marker, { left: `${getSessionPercent(session, appliedAt)}%` }]}
            />
          ))}
        </View>
        <SessionBar session={session} height={16} />
        <View style={styles.axis}>
          {[session.startedAt, getSessionEnd(session)].map((timestamp, index) => (
            <Text key={index} variant="small" tone="textSecondary">
              {formatSessionTime(timestamp)}
            </Text>
          ))}
        </View>
      </View>
      {session.intervals.length > 0 && (
        <View role="list">
          {session.intervals.map((interval, index) => (
            <View
              key={index}
              accessible
              role="listitem"
              style={[styles.interval, { borderColor: theme.border }]}
            >
              <LegendItem kind={interval.state} style={styles.kind} />
              <Text variant="caption" style={styles.period}>
                {formatSessionTime(interval.start)}–{formatSessionTime(interval.end)}
              </Text>
              <Text variant="captionStrong">{formatLength(interval)}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { gap: 4, marginVertical: 4, paddingHorizontal: MARKER_SIZE / 2 },
  markers: { height: MARKER_SIZE },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  interval: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingVertical: 8, borderTopWidth: 1 },
  kind: { minWidth: 96 },
  period: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
});
