import { buildAppliedEvent, getRepeatSelection } from './events.js';
import { getNextEventTimestamp, listSessions } from './status.js';

export const GUEST_ID = 'guest';

const EVENT_TYPES = { pause: 'paused', confirm: 'exposureConfirmed' };

/** A tap cannot lie in the future, and one that ties with the latest event follows it. */
function getCommandTimestamp(state, { timestamp }, now) {
  const followingTimestamp = getNextEventTimestamp(state, 0);
  if (timestamp >= now) return Math.max(now, followingTimestamp);
  return timestamp === followingTimestamp - 1 ? followingTimestamp : Math.round(timestamp);
}

/**
 * Returns the session event for a notification action or watch command, or null when it is a duplicate,
 * outdated or issued for another account.
 *
 * `command` is `{ id, type, timestamp, source, ownerId, applicationId? }`; `type` is reapply, pause or confirm.
 */
export function buildCommandEvent(state, command, now) {
  const { id, type, source, ownerId, applicationId } = command;
  const sessions = listSessions(state, now);
  const hasTargetApplication = (session) =>
    session.applications.some((application) => application.id === applicationId);
  const isDuplicate = state.archivedEventIds.includes(id) || state.events.some((event) => event.id === id);
  // A guest's session moves into the account at sign-in, and its delivered notifications stay valid.
  const isOwner = ownerId === state.ownerId || (ownerId === GUEST_ID && sessions.some(hasTargetApplication));
  if (isDuplicate || !isOwner || !state.profile) return null;

  const timestamp = getCommandTimestamp(state, command, now);
  const session = sessions.findLast(({ startedAt }) => startedAt <= timestamp);
  if (type === 'reapply') {
    const application = session?.applications.findLast(({ appliedAt }) => appliedAt <= timestamp);
    const selection = getRepeatSelection(state, application, timestamp);
    return selection && { id, timestamp, ...buildAppliedEvent(state, { ...selection, source }, timestamp) };
  }
  const isOutdated = Boolean(applicationId) && !(session && hasTargetApplication(session));
  return Object.hasOwn(EVENT_TYPES, type) && !isOutdated ? { id, timestamp, type: EVENT_TYPES[type] } : null;
}
