import { getDeviceUtcOffset, getSessionDate, isSessionScored } from '@noonring/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatDate, formatSessionPeriod } from '../../components/dateFormats';
import { EmptyState } from '../../components/EmptyState';
import { Gradient } from '../../components/Gradient';
import { SessionTotals } from '../../components/SessionTotals';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useHistory } from '../../components/useHistory';
import { openTab } from '../../navigation/tabs';
import { selectAllSessions } from '../../stores/historySelectors';
import { useAppState, useFeature, useTimeFormatter } from '../../stores/hooks';
import { radii } from '../../styles/theme';
import { LockedHistory } from '../History/LockedHistory';
import { getStatusLabel } from '../History/SessionRow';
import { useDeleteSession } from '../History/useDeleteSession';
import { ApplicationsCard } from './ApplicationsCard';
import { TimelineCard } from './TimelineCard';

function listNotes(session) {
  const { endReason, endedAt, intervals, startedAt, utcOffsetMinutes, uvMax } = session;
  return [
    (endReason === 'noReply' || intervals.at(-1)?.end < endedAt) &&
      '“Still outside?” got no answer, so the last part of this session isn’t counted.',
    !isSessionScored(session) &&
      `UV was ${uvMax === null ? 'unknown' : 'below 3'}, so this session isn’t part of your score.`,
    utcOffsetMinutes !== getDeviceUtcOffset(startedAt) && 'Times are in the time zone you were in that day.',
  ].filter(Boolean);
}

function SessionDetail({ navigation, sessionId }) {
  const formatTime = useTimeFormatter();
  const deleteSession = useDeleteSession();
  const { placeholder } = useHistory();
  const storedSession = useAppState((state) => selectAllSessions(state)?.find(({ id }) => id === sessionId));
  // Stays on screen while the screen closes.
  const [deletedSession, setDeletedSession] = useState(null);
  const session = storedSession ?? deletedSession;
  const openHistory = () => openTab(navigation, 'History');

  async function handleDelete() {
    setDeletedSession(session);
    if (await deleteSession(session)) openHistory();
    else setDeletedSession(null);
  }

  if (placeholder) return placeholder;
  if (!session) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title="Session not found"
        message="It may have been deleted, or recorded on another device."
        action={{ label: 'See my history', onPress: openHistory }}
      />
    );
  }

  const statusLabel = getStatusLabel(session);
  return (
    <>
      <Gradient style={styles.summary}>
        <Text tone="textSecondary">{formatDate(getSessionDate(session), 'EEEE d MMMM y')}</Text>
        <Text variant="title">{formatSessionPeriod(session, formatTime)}</Text>
        {statusLabel && (
          <Text variant="captionStrong" tone="primary">
            {statusLabel}
          </Text>
        )}
      </Gradient>
      <SessionTotals session={session} />
      {listNotes(session).map((note) => (
        <Banner key={note} isNeutral icon="information-circle-outline" message={note} />
      ))}
      <TimelineCard session={session} />
      <ApplicationsCard session={session} />
      {session.state === 'ended' && (
        <Button
          label="Delete session"
          icon="trash-outline"
          variant="dangerText"
          isBusy={deletedSession !== null}
          onPress={handleDelete}
        />
      )}
    </>
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const hasHistory = useFeature('history');
  return (
    <StackScreen title="Session">
      {hasHistory ? (
        <SessionDetail navigation={navigation} sessionId={route.params.sessionId} />
      ) : (
        <LockedHistory />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: 16, borderRadius: radii.card },
});
