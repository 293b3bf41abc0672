import { useActions } from '../stores/hooks';
import { showToast } from './toast';

/** Returns `(message, eventId) => void`, which confirms a session event and offers to undo it. */
export function useUndoToast() {
  const { undoEvent } = useActions();
  return (message, eventId) => eventId && showToast(message, { onUndo: () => undoEvent(eventId) });
}
