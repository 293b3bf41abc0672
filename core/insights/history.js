import { getLocalDate } from '../time.js';

/** Returns each session once, newest first. A session in the event log replaces its archived copy. */
export function mergeSessions(archivedSessions, recentSessions) {
  const sessionsById = new Map(
    [...archivedSessions, ...recentSessions].map((session) => [session.id, session]),
  );
  return [...sessionsById.values()].sort((left, right) => right.startedAt - left.startedAt);
}

/** Returns the calendar date on which `session` started, at the UTC offset stored with it. */
export function getSessionDate({ startedAt, utcOffsetMinutes }) {
  return getLocalDate(startedAt, utcOffsetMinutes);
}

/** Returns `{ date, sessions }` for each date that has a session, newest first. */
export function groupSessionsByDay(sessions) {
  const daysByDate = new Map();
  for (const session of sessions) {
    const date = getSessionDate(session);
    if (!daysByDate.has(date)) daysByDate.set(date, { date, sessions: [] });
    daysByDate.get(date).sessions.push(session);
  }
  return [...daysByDate.values()].sort((left, right) => (left.date < right.date ? 1 : -1));
}
