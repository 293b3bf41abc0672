import { showToast } from '../../components/toast';
import { useActions } from '../../stores/hooks';

/** Returns `(session) => Promise<boolean>`, which deletes the session, offers Undo and reports a failure. */
export function useDeleteSession() {
  const { deleteSession } = useActions();
  const showFailure = (verb) => showToast(`Couldn’t ${verb} the session. This device may be out of storage.`);

  return async (session) => {
    try {
      const restoreSession = await deleteSession(session);
      showToast('Session deleted', { onUndo: () => restoreSession().catch(() => showFailure('restore')) });
      return true;
    } catch {
      showFailure('delete');
      return false;
    }
  };
}
