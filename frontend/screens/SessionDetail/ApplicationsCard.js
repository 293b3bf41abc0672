import { formatDuration, getActivityLabel } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { UvBandBadge } from '../../components/UvBandBadge';
import { useTimeFormatter } from '../../stores/hooks';
import { useTheme } from '../../styles/theme';
import { ApplicationMarker } from './ApplicationMarker';

const SOURCES = {
  app: { icon: 'phone-portrait-outline', label: 'Logged in the app' },
  notification: { icon: 'notifications-outline', label: 'Logged from a notification' },
  watch: { icon: 'watch-outline', label: 'Logged from the watch' },
};

export function ApplicationsCard({ session: { applications, utcOffsetMinutes } }) {
  const theme = useTheme();
  const formatTime = useTimeFormatter();
  return (
    <Card title="Applications">
      <View role="list" aria-label="Applications">
        {applications.map(
          ({ appliedAt, sunscreenName, spf, activity, durationMin, uvAtApply, source }, index) => (
            <View
              key={index}
              accessible
              role="listitem"
              style={[styles.application, index > 0 && [styles.divider, { borderColor: theme.border }]]}
            >
              <ApplicationMarker index={index} />
              <View style={styles.details}>
                <View style={styles.heading}>
                  <Text variant="button">{formatTime(appliedAt, utcOffsetMinutes)}</Text>
                  {uvAtApply !== null && <UvBandBadge uv={uvAtApply} label={`UV ${uvAtApply}`} />}
                </View>
                <Text variant="captionStrong">{sunscreenName}</Text>
                <Text variant="caption" tone="textSecondary">
                  SPF {spf} · {getActivityLabel(activity)} · {formatDuration(durationMin)} timer
                </Text>
                <View style={styles.source}>
                  <Icon name={SOURCES[source].icon} size={15} tone="textSecondary" />
                  <Text variant="caption" tone="textSecondary" style={styles.details}>
                    {SOURCES[source].label}
                  </Text>
                </View>
              </View>
            </View>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  application: { flexDirection: 'row', gap: 10, paddingTop: 4 },
  divider: { marginTop: 10, paddingTop: 10, borderTopWidth: 1 },
  details: { flex: 1, gap: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  source: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
