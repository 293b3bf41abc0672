function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Returns the queries of a per-user table whose rows merge by last write wins.
 * @param keyFields The record fields in the primary key after `userId`.
 * @param dataFields The other record fields, except `updatedAt`.
 */
export function createSyncedTable({ table, keyFields, dataFields }) {
  const fields = [...keyFields, ...dataFields];
  const keyColumns = ['userId', ...keyFields].map(toColumnName);
  const selection = [...fields, 'updatedAt'].map((field) => `${toColumnName(field)} AS "${field}"`).join();
  const assignments = dataFields.map(toColumnName).map((column) => `${column} = excluded.${column}`);

  // $2 is the client's updatedAt and $3 the server's time. An accepted write always advances
  // updated_at, even when clamping to $3 would leave it at or before the stored value.
  const upsertStatement = `
    INSERT INTO ${table} AS stored (user_id, updated_at, ${fields.map(toColumnName).join()})
    VALUES ($1, least($2::timestamptz, $3), ${fields.map((field, index) => `$${index + 4}`).join()})
    ON CONFLICT (${keyColumns.join()}) DO UPDATE
    SET ${assignments.join()}, updated_at = greatest(excluded.updated_at, stored.updated_at + interval '1 ms')
    WHERE stored.updated_at < $2
    RETURNING ${selection}`;
  const findStatement = `
    SELECT ${selection} FROM ${table}
    WHERE ${keyColumns.map((column, index) => `${column} = $${index + 1}`).join(' AND ')}`;

  async function findRecord(database, userId, key) {
    const { rows } = await database.query(findStatement, [userId, ...keyFields.map((field) => key[field])]);
    return rows[0];
  }

  /** Stores `record` unless the stored one is at least as new, and returns the record that won. */
  async function mergeRecord(database, userId, record, now) {
    const values = [userId, record.updatedAt, new Date(now), ...fields.map((field) => record[field])];
    const { rows } = await database.query(upsertStatement, values);
    return rows[0] ?? findRecord(database, userId, record);
  }

  return { selection, findRecord, mergeRecord };
}
