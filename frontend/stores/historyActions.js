import { createMutex } from './serialTask';

export function createHistoryActions({ store, archive, actions }) {
  // Without it, one deletion could archive again the session that another has just removed.
  const runExclusively = createMutex();

  /** Runs `updateArchive` unless the account has changed from `ownerId`. */
  function changeHistory(ownerId, updateArchive) {
    return runExclusively(async () => {
      if (ownerId !== store.getState().ownerId) return;
      await updateArchive();
      await actions.reloadArchive();
    });
  }

  /** Deletes an ended session and resolves to a function that restores it. Both reject if storage refuses. */
  async function deleteSession(session) {
    const { ownerId } = store.getState();
    await changeHistory(ownerId, async () => {
      if (store.getState().events.some(({ id }) => id === session.id))
        await actions.archiveEndedSessions(session.startedAt);
      await archive.removeSessions(ownerId, [session]);
    });
    return () => changeHistory(ownerId, () => archive.saveSessions(ownerId, [session]));
  }

  return { deleteSession };
}
