import { createSyncedTable } from './syncedTable.js';

const { selection, mergeRecord } = createSyncedTable({
  table: 'sunscreens',
  keyFields: ['id'],
  dataFields: ['name', 'spf', 'waterResistance', 'defaultActivity', 'deleted', 'createdAt'],
});

export const mergeSunscreen = mergeRecord;

export async function findSunscreens(database, userId) {
  const { rows } = await database.query(
    `SELECT ${selection} FROM sunscreens WHERE user_id = $1 ORDER BY created_at, id`,
    [userId],
  );
  return rows;
}

export async function countOtherSunscreens(database, userId, sunscreenId) {
  const { rows } = await database.query(
    'SELECT count(*)::int FROM sunscreens WHERE user_id = $1 AND id <> $2',
    [userId, sunscreenId],
  );
  return rows[0].count;
}
