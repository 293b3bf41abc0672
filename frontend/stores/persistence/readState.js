import { GUEST_ID, sessionEventSchema, sunscreenSchema } from '@noonring/core';
import {
  DEVICE_RECORDS,
  DEVICE_SCOPE,
  getEventKey,
  getEventKeyPrefix,
  getRecordKey,
  getSunscreenKey,
  OWNER_RECORDS,
} from './records';

async function readNamedRecords(repository, scope, records) {
  const entries = Object.entries(records).map(async ([name, { schema, defaultValue }]) => [
    name,
    (await repository.readRecord(getRecordKey(scope, name), schema)) ?? defaultValue,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function readRecords(repository, keys, schema) {
  return (await Promise.all(keys.map((key) => repository.readRecord(key, schema)))).filter(Boolean);
}

/** An unreadable event may have shortened the timer, so an `invalidated` event replaces it. */
async function readEvents(repository, ownerId, keys) {
  const events = await readRecords(repository, keys, sessionEventSchema);
  for (const key of keys.filter(repository.isUnreadable)) {
    const timestamp = Number.parseInt(key.slice(getEventKeyPrefix(ownerId).length), 10);
    const id = `storage-${timestamp}`;
    if (Number.isNaN(timestamp) || events.some((event) => event.id === id)) continue;
    const event = { type: 'invalidated', id, timestamp, cause: 'storage', shiftMs: 0, shiftedEventIds: [] };
    repository.writeRecord(getEventKey(ownerId, event), event);
    events.push(event);
  }
  return events;
}

export async function readOwnerState(repository, ownerId) {
  const keys = await repository.listKeys(getRecordKey(ownerId, ''));
  const filterKeys = (prefix) => keys.filter((key) => key.startsWith(prefix));
  const [records, sunscreens, storedEvents] = await Promise.all([
    readNamedRecords(repository, ownerId, OWNER_RECORDS),
    readRecords(repository, filterKeys(getSunscreenKey(ownerId, '')), sunscreenSchema),
    readEvents(repository, ownerId, filterKeys(getEventKeyPrefix(ownerId))),
  ]);
  // Archived events remain only when the process ended before it removed them.
  const isArchived = ({ id }) => records.archivedEventIds.includes(id);
  for (const event of storedEvents.filter(isArchived))
    repository.writeRecord(getEventKey(ownerId, event), null);
  return { ...records, ownerId, sunscreens, events: storedEvents.filter((event) => !isArchived(event)) };
}

/** Reads the device's records and those of the account that is signed in, or of the guest. */
export async function readState(repository) {
  const deviceState = await readNamedRecords(repository, DEVICE_SCOPE, DEVICE_RECORDS);
  return { ...deviceState, ...(await readOwnerState(repository, deviceState.account?.userId ?? GUEST_ID)) };
}
