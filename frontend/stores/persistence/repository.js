import * as v from 'valibot';
import { createSerialTask } from '../serialTask';
import { KEY_PREFIX } from './records';

/** Returns the output of `schema` for the JSON `text`, or undefined when `text` is unreadable. */
export function parseRecord(schema, text) {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Wraps the storage service with an ordered write queue. A write that fails stays queued, visible to
 * reads, and is retried by the next flush. `onFlush` receives whether any write is still unsaved.
 */
export function createRepository({ storage, clock }, { onFlush, onQuarantine }) {
  const pendingWrites = new Map();
  const parsedRecords = new Map();
  let writeCount = 0;

  const flushWrites = createSerialTask(async () => {
    let hasFailed = false;
    for (const [key, text] of [...pendingWrites]) {
      try {
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
        if (pendingWrites.get(key) === text) pendingWrites.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    onFlush(hasFailed);
    return !hasFailed;
  });

  /** Queues `value`, or a removal for null. Resolves to true when every queued write is stored. */
  function writeRecord(key, value) {
    const text = value === null ? null : JSON.stringify(value);
    writeCount += 1;
    pendingWrites.delete(key);
    pendingWrites.set(key, text);
    if (text === null) parsedRecords.delete(key);
    else parsedRecords.set(key, { text, value });
    return flushWrites();
  }

  /** Keeps unreadable `text` in the scope of `key`, so that deleting an account also deletes it. */
  function quarantineText(key, text) {
    const scopeEnd = key.indexOf(':', KEY_PREFIX.length + 1);
    onQuarantine();
    return writeRecord(`${key.slice(0, scopeEnd)}:quarantine:${clock.getNow()}${key.slice(scopeEnd)}`, text);
  }

  async function listKeys(prefix) {
    const keys = new Set([...(await storage.getAllKeys()), ...pendingWrites.keys()]);
    return [...keys].filter((key) => key.startsWith(prefix) && pendingWrites.get(key) !== null).sort();
  }

  /** Returns null for a missing or unreadable record. Unchanged text yields the same object. */
  async function readRecord(key, schema) {
    const text = pendingWrites.has(key) ? pendingWrites.get(key) : await storage.getItem(key);
    if (text === null) return null;
    if (parsedRecords.get(key)?.text !== text)
      parsedRecords.set(key, { text, value: parseRecord(schema, text) });
    return parsedRecords.get(key).value ?? null;
  }

  function isUnreadable(key) {
    return parsedRecords.has(key) && parsedRecords.get(key).value === undefined;
  }

  /** Moves every record that `readRecord` could not parse into quarantine. */
  async function quarantineUnreadableRecords() {
    for (const [key, { text }] of [...parsedRecords].filter(([recordKey]) => isUnreadable(recordKey))) {
      parsedRecords.delete(key);
      if ((await quarantineText(key, text)) && !parsedRecords.has(key)) await writeRecord(key, null);
    }
  }

  function removeRecords(keys) {
    for (const key of keys) writeRecord(key, null);
    return flushWrites();
  }

  return {
    flushWrites,
    getWriteCount: () => writeCount,
    isUnreadable,
    listKeys,
    quarantineText,
    quarantineUnreadableRecords,
    readRecord,
    removeRecords,
    writeRecord,
  };
}
