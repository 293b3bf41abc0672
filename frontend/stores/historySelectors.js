import { groupSessionsByDay, mergeSessions } from '@noonring/core';
import { createSelector, selectRecentSessions } from './selectors';

/** Every session, the open one included, newest first. Null until the archive has loaded. */
export const selectAllSessions = createSelector(
  (state) => [state.archivedSessions, selectRecentSessions(state)],
  (state) => state.archivedSessions && mergeSessions(state.archivedSessions, selectRecentSessions(state)),
);

export const selectHistoryDays = createSelector(
  (state) => [selectAllSessions(state)],
  (state) => state.archivedSessions && groupSessionsByDay(selectAllSessions(state)),
);
