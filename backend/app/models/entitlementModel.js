const COLUMNS = 'is_granted AS "isGranted", trial_expires_at AS "trialExpiresAt"';

export async function findEntitlement(database, userId) {
  const { rows } = await database.query(`SELECT ${COLUMNS} FROM entitlements WHERE user_id = $1`, [userId]);
  return rows[0];
}

/** Returns the updated row, or undefined if the account has already had a trial. */
export async function insertTrial(database, userId, expiresAt) {
  const { rows } = await database.query(
    `INSERT INTO entitlements AS stored (user_id, trial_expires_at) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET trial_expires_at = $2 WHERE stored.trial_expires_at IS NULL
     RETURNING ${COLUMNS}`,
    [userId, new Date(expiresAt)],
  );
  return rows[0];
}

/** Revoking also ends a running trial. Returns whether an account has `email`. */
export async function updateGrant(database, { email, isGranted, now }) {
  const { rowCount } = await database.query(
    `INSERT INTO entitlements AS stored (user_id, is_granted) SELECT id, $2 FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE SET
       is_granted = $2,
       trial_expires_at = CASE WHEN NOT $2 AND stored.trial_expires_at > $3 THEN $3 ELSE stored.trial_expires_at END`,
    [email, isGranted, new Date(now)],
  );
  return rowCount > 0;
}
