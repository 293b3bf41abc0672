function compareEvents(left, right) {
  return left.timestamp - right.timestamp || (left.id < right.id ? -1 : Number(left.id > right.id));
}

export function sortEvents(events) {
  return [...events].sort(compareEvents);
}

/** Returns `events` in order, each id once, with the shifts of `invalidated` events applied. */
export function normalizeEvents(events) {
  const eventsById = new Map();
  for (const event of sortEvents(events)) {
    if (!eventsById.has(event.id)) eventsById.set(event.id, event);
  }
  for (const { shiftMs, shiftedEventIds = [] } of [...eventsById.values()]) {
    for (const id of shiftedEventIds.filter((eventId) => eventsById.has(eventId))) {
      const event = eventsById.get(id);
      const recordedAt = event.recordedAt && event.recordedAt - shiftMs;
      eventsById.set(id, { ...event, timestamp: event.timestamp - shiftMs, recordedAt });
    }
  }
  return sortEvents(eventsById.values());
}

/** Returns the time of the latest tap among `normalizedEvents`, or 0 when there is none. */
export function getLastRecordedAt(normalizedEvents) {
  return normalizedEvents.reduce((latest, event) => Math.max(latest, event.recordedAt ?? event.timestamp), 0);
}
