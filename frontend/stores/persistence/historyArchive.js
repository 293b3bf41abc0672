// Ended sessions, one key per month and one JSON line per session, so that damage costs only the lines it touches.
import { archivedSessionSchema, getLocalDate } from '@noonring/core';
import { createMutex } from '../serialTask';
import { getHistoryKey } from './records';
import { parseRecord } from './repository';

function serializeMonth(sessions) {
  return sessions.length > 0 ? sessions.map((session) => JSON.stringify(session)).join('\n') : null;
}

function getChecksumKey(monthKey) {
  return monthKey.replace(':history:', ':historyChecksum:');
}

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function calculateChecksum(text) {
  let hash = 0x811c9dc5 | 0;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return String(hash);
}

export function createHistoryArchive({ storage }, repository) {
  const runExclusively = createMutex();
  const parsedMonths = new Map();

  /** A checksum that is not stored only makes the next read slower. */
  function storeChecksum(key, text) {
    return storage.setItem(getChecksumKey(key), calculateChecksum(text)).catch(() => {});
  }

  async function storeText(key, text) {
    if (text === null) {
      await storage.removeItem(getChecksumKey(key));
      await storage.removeItem(key);
    } else {
      await storage.setItem(key, text);
      await storeChecksum(key, text);
    }
  }

  /** Schema validation is the slowest part of a read, so text that matches its checksum skips it. */
  async function parseMonth(key, text) {
    const lines = text.split('\n');
    if ((await storage.getItem(getChecksumKey(key))) === calculateChecksum(text))
      return lines.map((line) => JSON.parse(line));

    const results = lines.map((line) => parseRecord(archivedSessionSchema, line));
    const sessions = results.filter(Boolean);
    const unreadableLines = lines.filter((_, index) => !results[index]);
    if (unreadableLines.length === 0) await storeChecksum(key, text);
    else if (await repository.quarantineText(key, unreadableLines.join('\n')))
      await storeText(key, serializeMonth(sessions));
    return sessions;
  }

  /** Unchanged text yields the same session objects. */
  async function readMonth(key) {
    const text = await storage.getItem(key);
    if (text === null) return [];
    if (parsedMonths.get(key)?.text !== text)
      parsedMonths.set(key, { text, sessions: await parseMonth(key, text) });
    return parsedMonths.get(key).sessions;
  }

  async function updateMonths(ownerId, sessions, isRemoval) {
    const getKey = ({ startedAt }) => getHistoryKey(ownerId, getLocalDate(startedAt, 0).slice(0, 7));
    const keys = sessions.map(getKey);
    const ids = new Set(sessions.map(({ id }) => id));
    const previousMonths = [];
    try {
      for (const key of new Set(keys)) {
        const storedSessions = await readMonth(key);
        const addedSessions = isRemoval ? [] : sessions.filter((_, index) => keys[index] === key);
        await storeText(
          key,
          serializeMonth([...storedSessions.filter(({ id }) => !ids.has(id)), ...addedSessions]),
        );
        previousMonths.unshift([key, storedSessions]);
      }
    } catch (error) {
      for (const [key, storedSessions] of previousMonths)
        await storeText(key, serializeMonth(storedSessions));
      throw error;
    }
  }

  const listMonthKeys = (ownerId) => repository.listKeys(getHistoryKey(ownerId, ''));

  return {
    readSessions: (ownerId) =>
      runExclusively(async () => (await Promise.all((await listMonthKeys(ownerId)).map(readMonth))).flat()),
    /** Adds or replaces sessions by id. Rejects, with nothing changed, when storage refuses a write. */
    saveSessions: (ownerId, sessions) => runExclusively(() => updateMonths(ownerId, sessions, false)),
    removeSessions: (ownerId, sessions) => runExclusively(() => updateMonths(ownerId, sessions, true)),
    /** Moves one month at a time, so that it needs little free storage and can resume after an interruption. */
    moveSessions: (sourceOwnerId, targetOwnerId) =>
      runExclusively(async () => {
        for (const key of await listMonthKeys(sourceOwnerId)) {
          await updateMonths(targetOwnerId, await readMonth(key), false);
          await storeText(key, null);
        }
      }),
  };
}
