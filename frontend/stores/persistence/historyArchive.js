// Ended sessions, one key per month and one JSON line per session, so that damage costs only the lines it touches.
import { archivedSessionSchema, getLocalDate } from '@noonring/core';
import { createMutex } from '../serialTask';
import { getHistoryKey } from './records';
import { parseRecord } from './repository';

function serializeMonth(sessions) {
  return sessions.length > 0 ? sessions.map((session) => JSON.stringify(session)).join('\n') : null;
}

export function createHistoryArchive({ storage }, repository) {
  const runExclusively = createMutex();

  function storeText(key, text) {
    return text === null ? storage.removeItem(key) : storage.setItem(key, text);
  }

  async function readMonth(key) {
    const lines = (await storage.getItem(key))?.split('\n') ?? [];
    const results = lines.map((line) => parseRecord(archivedSessionSchema, line));
    const sessions = results.filter(Boolean);
    const unreadableLines = lines.filter((_, index) => !results[index]);
    if (unreadableLines.length > 0 && (await repository.quarantineText(key, unreadableLines.join('\n')))) {
      await storeText(key, serializeMonth(sessions));
    }
    return sessions;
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
