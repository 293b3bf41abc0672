import { HOUR_MS } from '@noonring/core';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { END_REASON_LABELS, SessionTotals } from '../../components/SessionTotals';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useActions, useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { selectLatestSession } from '../../stores/selectors';

const SUMMARY_RETENTION_MS = 12 * HOUR_MS;

function useEndedSession() {
  const formatTime = useTimeFormatter();
  const session = useDerivedState((state) => {
    const latestSession = selectLatestSession(state);
    return latestSession?.state === 'ended' && state.now - latestSession.endedAt < SUMMARY_RETENTION_MS
      ? latestSession
      : null;
  });
  return { session, period: session && `${formatTime(session.startedAt)}–${formatTime(session.endedAt)}` };
}

export function SessionSummarySheet({ endEventId, onClose }) {
  const { undoEvent } = useActions();
  const { session, period } = useEndedSession();
  if (!session) return null;

  function handleUndo() {
    onClose();
    undoEvent(endEventId);
  }

  return (
    <Sheet title="Session ended" message={`${period}. Reminders have stopped.`} onClose={onClose}>
      <SessionTotals session={session} isInset />
      <Button label="Done" onPress={onClose} />
      <Button label="Undo" icon="arrow-undo-outline" variant="outline" onPress={handleUndo} />
    </Sheet>
  );
}

export function LastSessionCard() {
  const { session, period } = useEndedSession();
  if (!session) return null;
  return (
    <Card
      title="Last session"
      accessory={
        <Text variant="caption" tone="textSecondary">
          {[period, END_REASON_LABELS[session.endReason]].filter(Boolean).join(' · ')}
        </Text>
      }
    >
      <SessionTotals session={session} isInset />
    </Card>
  );
}
