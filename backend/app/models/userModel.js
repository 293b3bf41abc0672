/** Returns the `{ userId, email }` that owns `email`, creating it if needed. A null `email` always creates one. */
export async function upsertUser(database, email, now) {
  const { rows } = await database.query(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id AS "userId", email`,
    [email, new Date(now)],
  );
  return rows[0];
}

/** Serializes the transactions that call this function for `userId`. */
export async function lockUser(transaction, userId) {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

/** Returns the identity's user, if any. Concurrent sign-ins of that identity wait until the transaction ends. */
export async function lockIdentity(transaction, { provider, subject }) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [provider, subject]);
  const { rows } = await transaction.query(
    `SELECT user_id AS "userId", email FROM identities JOIN users ON users.id = user_id
     WHERE provider = $1 AND subject = $2`,
    [provider, subject],
  );
  return rows[0];
}

export async function insertIdentity(database, { provider, subject }, userId) {
  await database.query('INSERT INTO identities (provider, subject, user_id) VALUES ($1, $2, $3)', [
    provider,
    subject,
    userId,
  ]);
}
