import { formatCount, formatDuration, getUvBand, MISSING_VALUE } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { SessionBar } from '../../components/charts/SessionBar';
import { formatSessionPeriod } from '../../components/dateFormats';
import { END_REASON_LABELS } from '../../components/SessionTotals';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTimeFormatter } from '../../stores/hooks';
import { uvBandColors } from '../../styles/palette';
import { useTheme } from '../../styles/theme';
import { useLayout } from '../../styles/useLayout';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteSession } from './useDeleteSession';

/** Returns "In progress", why the session ended by itself, or undefined. */
export function getStatusLabel({ state, endReason }) {
  return state === 'ended' ? END_REASON_LABELS[endReason] : 'In progress';
}

function UvTile({ uv }) {
  const theme = useTheme();
  const { background, text } = uvBandColors[getUvBand(uv)?.id] ?? {
    background: theme.subtle,
    text: theme.text,
  };
  return (
    <View style={[styles.uvTile, { backgroundColor: background }]}>
      <Text variant="small" color={text}>
        UV
      </Text>
      <Text variant="heading" color={text} style={styles.uvValue}>
        {uv ?? MISSING_VALUE}
      </Text>
    </View>
  );
}

export const SessionRow = memo(function SessionRow({ session }) {
  const navigation = useNavigation();
  const { hasLargeText, isWide } = useLayout();
  const deleteSession = useDeleteSession();
  const period = formatSessionPeriod(session, useTimeFormatter());
  const { id, state, uvMax, applications, minutesUnprotected } = session;
  const statusLabel = getStatusLabel(session);
  const applicationsText = formatCount(applications.length, 'application');
  const unprotectedText = `${formatDuration(minutesUnprotected)} unprotected`;
  const isStacked = hasLargeText && !isWide;
  const handleDelete = () => deleteSession(session);

  const card = (
    <Card style={styles.card}>
      <Touchable
        testID="session-row"
        aria-label={[
          period,
          statusLabel,
          `highest UV ${uvMax ?? 'unknown'}`,
          applicationsText,
          unprotectedText,
        ]
          .filter(Boolean)
          .join(', ')}
        style={[styles.content, !isStacked && styles.row]}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
      >
        <UvTile uv={uvMax} />
        <View style={[styles.details, !isStacked && styles.rowDetails]}>
          <View style={[styles.line, !isStacked && styles.firstLine]}>
            <Text variant="button" style={styles.phrase}>
              {period}
            </Text>
            {statusLabel && (
              <Text
                variant="small"
                tone={state === 'ended' ? 'textSecondary' : 'primary'}
                style={styles.phrase}
              >
                {statusLabel}
              </Text>
            )}
          </View>
          <View style={[styles.line, styles.lastLine]}>
            <Text variant="caption" tone="textSecondary">
              {applicationsText}
            </Text>
            <Text
              variant={minutesUnprotected > 0 ? 'captionStrong' : 'caption'}
              tone={minutesUnprotected > 0 ? 'warning' : 'textSecondary'}
              style={styles.phrase}
            >
              {unprotectedText}
            </Text>
          </View>
          <SessionBar session={session} height={6} />
        </View>
      </Touchable>
      {state === 'ended' && (
        <IconButton
          label={`Delete session ${period}`}
          icon="trash-outline"
          size={19}
          tone="textSecondary"
          style={styles.deleteButton}
          onPress={handleDelete}
        />
      )}
    </Card>
  );
  return state === 'ended' ? <SwipeToDelete onDelete={handleDelete}>{card}</SwipeToDelete> : card;
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { alignItems: 'flex-start', columnGap: 12, rowGap: 6, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  uvTile: {
    minWidth: 52,
    minHeight: 56,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  uvValue: { marginTop: -3 },
  details: { alignSelf: 'stretch', justifyContent: 'center', gap: 2 },
  rowDetails: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  firstLine: { paddingRight: 26 },
  lastLine: { marginBottom: 4 },
  phrase: { flexShrink: 1 },
  deleteButton: { position: 'absolute', top: 1, right: 0 },
});
