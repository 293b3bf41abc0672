export async function pingDatabase(database) {
  await database.query('SELECT 1');
}

export async function deleteExpiredRows(database, now) {
  await database.query('DELETE FROM tokens WHERE expires_at < $1', [new Date(now)]);
  await database.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [new Date(now)]);
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [now]);
}
