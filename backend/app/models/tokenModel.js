export async function insertToken(database, userId, expiresAt) {
  const { rows } = await database.query(
    'INSERT INTO tokens (user_id, expires_at) VALUES ($1, $2) RETURNING id',
    [userId, new Date(expiresAt)],
  );
  return rows[0].id;
}

export async function findTokenAccount(database, tokenId) {
  const { rows } = await database.query(
    `SELECT tokens.id AS "tokenId", user_id AS "userId", email
     FROM tokens JOIN users ON users.id = user_id WHERE tokens.id = $1`,
    [tokenId],
  );
  return rows[0];
}

export async function extendToken(database, tokenId, expiresAt) {
  await database.query('UPDATE tokens SET expires_at = greatest(expires_at, $2) WHERE id = $1', [
    tokenId,
    new Date(expiresAt),
  ]);
}

export async function deleteToken(database, tokenId) {
  await database.query('DELETE FROM tokens WHERE id = $1', [tokenId]);
}
