import { formatCount, getReliableUv } from '@noonring/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet, useOpenSheetTitle } from '../../components/Sheet';
import { useUndoToast } from '../../components/useUndoToast';
import { useActions, useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { selectOpenSession } from '../../stores/selectors';
import { describeUvLevel } from './messages';

const TITLE = 'Still outside?';

function selectDuePrompt(state) {
  const { isPromptDue, promptAt, minutesLeft, expiresAt } = selectOpenSession(state)?.timer ?? {};
  return isPromptDue ? { promptAt, minutesLeft, expiresAt, uv: getReliableUv(state, state.now) } : null;
}

/** Opens while a prompt is due. Closing it is not an answer. */
export function StillOutsideSheet({ isSuppressed }) {
  const actions = useActions();
  const formatTime = useTimeFormatter();
  const showUndoToast = useUndoToast();
  const prompt = useDerivedState(selectDuePrompt);
  const isOtherSheetOpen = useOpenSheetTitle((title) => title !== null && title !== TITLE);
  const [dismissedPromptAt, setDismissedPromptAt] = useState(null);
  if (!prompt || isSuppressed || isOtherSheetOpen || prompt.promptAt === dismissedPromptAt) return null;

  const { promptAt, minutesLeft, expiresAt, uv } = prompt;
  const timerText =
    minutesLeft > 0
      ? `has about ${formatCount(minutesLeft, 'minute')} left`
      : `ran out at ${formatTime(expiresAt)}`;
  const uvText = uv === null ? '' : `, and UV is ${uv}, ${describeUvLevel(uv)}`;
  return (
    <Sheet
      title={TITLE}
      message={`Your sunscreen ${timerText}${uvText}.`}
      onClose={() => setDismissedPromptAt(promptAt)}
    >
      <Button label="Reapply now" onPress={() => showUndoToast('Reapplied', actions.reapplySunscreen())} />
      <Button label="Yes" variant="outline" onPress={actions.confirmExposure} />
      <Button label="I’m inside" variant="outline" onPress={actions.pauseSession} />
    </Sheet>
  );
}
