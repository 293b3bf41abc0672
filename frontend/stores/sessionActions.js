import {
  buildAppliedEvent,
  buildUvChangedEvent,
  buildWetEvent,
  CLOCK_TOLERANCE_MS,
  detectClockRollback,
  getEarliestApplicationTime,
  getNextEventTimestamp,
  SECOND_MS,
} from '@noonring/core';
import { getEventKey } from './persistence/records';
import { selectLatestSession, selectOpenSession, selectRepeatSelection } from './selectors';

const DOUBLE_TAP_WINDOW_MS = 2 * SECOND_MS;

export function createSessionActions({ store, services, repository, actions }) {
  let lastTap = null;

  function storeEvent(event) {
    const { ownerId, events } = store.getState();
    repository.writeRecord(getEventKey(ownerId, event), event);
    return [...events, event];
  }

  function appendEvent(event) {
    store.setState({ events: storeEvent(event) });
    return event.id;
  }

  /** Advances `now` to the clock's time and returns it. Records a rollback of the clock. */
  function observeClock() {
    const now = services.clock.getNow();
    const state = store.getState();
    const rollbackEvent = detectClockRollback(state, now);
    const session = selectLatestSession(state);
    const hasAdvanced =
      session && now > state.lastObservedAt && (session.endedAt ?? Infinity) > state.lastObservedAt;
    if (rollbackEvent || hasAdvanced || state.lastObservedAt - now > CLOCK_TOLERANCE_MS) {
      // One update, because each one replays the log.
      store.setState({
        now,
        lastObservedAt: now,
        events: rollbackEvent ? storeEvent(rollbackEvent) : state.events,
      });
      actions.saveRecords({ lastObservedAt: now });
    } else {
      store.setState({ now });
    }
    return now;
  }

  function getTapTimestamp() {
    const now = observeClock();
    return getNextEventTimestamp(store.getState(), now);
  }

  /** Appends the event that `buildFields(state, timestamp)` describes. Returns its id, or null with no open session. */
  function recordEvent(buildFields) {
    const timestamp = getTapTimestamp();
    const state = store.getState();
    if (!selectOpenSession(state)) return null;
    return appendEvent({ id: services.createId(), timestamp, ...buildFields(state, timestamp) });
  }

  /** Logs an Application, dated `appliedAt` if given, and returns its id. A double tap returns the first tap's id. */
  function applySunscreen({ sunscreen, activity, appliedAt }) {
    const recordedAt = getTapTimestamp();
    const state = store.getState();
    const signature = [sunscreen.id, activity, appliedAt].join();
    const isDoubleTap =
      lastTap?.signature === signature &&
      lastTap.eventCount === state.events.length &&
      recordedAt - lastTap.recordedAt < DOUBLE_TAP_WINDOW_MS;
    if (isDoubleTap) return lastTap.id;

    const earliestTime = getEarliestApplicationTime(selectLatestSession(state), recordedAt);
    const timestamp = Math.min(recordedAt, Math.max(appliedAt ?? recordedAt, earliestTime));
    const fields = buildAppliedEvent(state, { sunscreen, activity, source: 'app', recordedAt }, timestamp);
    lastTap = { id: services.createId(), signature, recordedAt, eventCount: state.events.length + 1 };
    services.haptics.notifySuccess();
    return appendEvent({ id: lastTap.id, timestamp, ...fields });
  }

  function undoEvent(targetEventId) {
    appendEvent({ type: 'reverted', id: services.createId(), timestamp: getTapTimestamp(), targetEventId });
  }

  return {
    appendEvent,
    observeClock,
    applySunscreen,
    undoEvent,
    reapplySunscreen: () => applySunscreen(selectRepeatSelection(store.getState())),
    pauseSession: () => recordEvent(() => ({ type: 'paused' })),
    resumeSession: () => recordEvent(() => ({ type: 'resumed' })),
    confirmExposure: () => recordEvent(() => ({ type: 'exposureConfirmed' })),
    endSession: () => recordEvent(() => ({ type: 'ended' })),
    recordUvChange: () => recordEvent(buildUvChangedEvent),
    recordWetSkin: (kind) => recordEvent((state, timestamp) => buildWetEvent(state, kind, timestamp)),
  };
}
