import { showToast } from '../../components/toast';
import { useActions } from '../../stores/hooks';

/** Returns `(session) => Promise<boolean>`, which deletes the session, offers Undo and reports a failure. */
export function useDeleteSession() {
  const { deleteSession, undoDeletion } = useActions();

  function handleUndo() {
    undoDeletion().catch(() => showToast('Couldn’t undo. Free some storage first.', { onUndo: handleUndo }));
  }

  return async (session) => {
    try {
      const deletedCount = await deleteSession(session);
      showToast(deletedCount > 1 ? `${deletedCount} sessions deleted` : 'Session deleted', {
        onUndo: handleUndo,
      });
      return true;
    } catch {
      showToast('Couldn’t delete the session. Free some storage and try again.');
      return false;
    }
  };
}
