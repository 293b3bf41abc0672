import { DAY_MS, listEventIdsBefore } from '@noonring/core';
import { getEventKey } from './persistence/records';
import { selectRecentSessions } from './selectors';

// Ended sessions stay in the event log for this long, so that Undo and late commands can still change them.
const LOG_RETENTION_MS = 2 * DAY_MS;
const MAX_PREVIOUS_EVENT_IDS = 100;

export function createArchiveActions({ store, repository, archive, actions }) {
  /** Reads the archive into `archivedSessions`. Launch does not call this, so its cost does not grow with history. */
  async function loadArchive() {
    const { ownerId } = store.getState();
    const archivedSessions = await archive.readSessions(ownerId);
    if (ownerId === store.getState().ownerId) store.setState({ archivedSessions });
  }

  async function reloadArchive() {
    if (store.getState().archivedSessions) await loadArchive();
  }

  /**
   * Archives the sessions before the first one that `isRetained`. The order of the writes makes an
   * interruption harmless: the archive, then the ids of the archived events, then their removal.
   */
  async function archiveSessionsUntil(isRetained) {
    const state = store.getState();
    const sessions = selectRecentSessions(state);
    const cutoff = sessions.find(isRetained)?.startedAt ?? Infinity;
    const eventIds = listEventIdsBefore(state, cutoff);
    if (eventIds.length === 0) return;

    await archive.saveSessions(
      state.ownerId,
      sessions.filter(({ startedAt }) => startedAt < cutoff),
    );
    await reloadArchive();
    if (state.ownerId !== store.getState().ownerId) return;
    const archivedEventIds = [...state.archivedEventIds.slice(-MAX_PREVIOUS_EVENT_IDS), ...eventIds];
    if (!(await actions.saveRecords({ archivedEventIds })))
      throw new Error('Failed to store archivedEventIds.');

    const { events } = store.getState();
    const isArchived = ({ id }) => eventIds.includes(id);
    for (const event of events.filter(isArchived))
      repository.writeRecord(getEventKey(state.ownerId, event), null);
    store.setState({ events: events.filter((event) => !isArchived(event)) });
    await repository.flushWrites();
  }

  /** Keeps the latest session in the log, because it names the last-used sunscreen. */
  function archiveOldSessions() {
    const { now } = store.getState();
    return archiveSessionsUntil(
      ({ endedAt }, index, sessions) => index === sessions.length - 1 || now - endedAt < LOG_RETENTION_MS,
    );
  }

  /** Archives the ended sessions that started at or before `maxStartedAt`. */
  function archiveEndedSessions(maxStartedAt = Infinity) {
    return archiveSessionsUntil(({ state, startedAt }) => state !== 'ended' || startedAt > maxStartedAt);
  }

  return { loadArchive, reloadArchive, archiveOldSessions, archiveEndedSessions };
}
