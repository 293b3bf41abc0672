import { SECOND_MS } from '@noonring/core';
import { createMutex } from './serialTask';

// Deletions this close together share one Undo, because each one's toast replaces the previous one.
const BATCH_WINDOW_MS = 3 * SECOND_MS;

export function createHistoryActions({ store, services, archive, actions }) {
  // Without it, one deletion could archive again the session that another has just removed.
  const runExclusively = createMutex();
  let lastDeletion = null;

  /** Deletes an ended session. Resolves to the number of sessions that `undoDeletion` would restore. */
  async function deleteSession(session) {
    const { ownerId, events } = store.getState();
    if (events.some(({ id }) => id === session.id)) await actions.archiveEndedSessions(session.startedAt);
    await archive.removeSessions(ownerId, [session]);

    const deletedAt = services.clock.getNow();
    const isSameBatch =
      lastDeletion?.ownerId === ownerId && deletedAt - lastDeletion.deletedAt < BATCH_WINDOW_MS;
    const earlierSessions = isSameBatch ? lastDeletion.sessions.filter(({ id }) => id !== session.id) : [];
    lastDeletion = { ownerId, deletedAt, sessions: [...earlierSessions, session] };
    await actions.reloadArchive();
    return lastDeletion.sessions.length;
  }

  async function undoDeletion() {
    if (lastDeletion?.ownerId !== store.getState().ownerId) return;
    await archive.saveSessions(lastDeletion.ownerId, lastDeletion.sessions);
    lastDeletion = null;
    await actions.reloadArchive();
  }

  // Both reject when storage refuses a write.
  return {
    deleteSession: (session) => runExclusively(() => deleteSession(session)),
    undoDeletion: () => runExclusively(undoDeletion),
  };
}
