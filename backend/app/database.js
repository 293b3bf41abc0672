import { userInfo } from 'node:os';
import { SECOND_MS } from '@noonring/core';
import pg from 'pg';
import { ApiError, CommandError, createUnauthorizedError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;
const QUERY_TIMEOUT_MS = 5 * SECOND_MS;
// SQLSTATE prefixes: connection exception, read-only standby, authorization, missing database,
// deadlock, insufficient resources, not accepting connections, operator intervention.
const UNAVAILABLE_SQL_STATE = /^(08|25006|28|3D|40|53|55|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

// A broken connection also rejects its pending query. Its `error` event would terminate the process.
function ignoreConnectionError() {}

function translateError(error) {
  // Every foreign key references `users`, so the account was deleted during the request.
  if (error.code === FOREIGN_KEY_VIOLATION) throw createUnauthorizedError();
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQL_STATE.test(error.code)) throw error;
  throw new ApiError('database_unavailable', 'The database is unavailable.', { cause: error });
}

function getConnectionOptions(url) {
  // libpq defaults to the operating system's user name; pg reads only the USER variable.
  if (!new URL(url).username) pg.defaults.user ??= userInfo().username;
  return { connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
}

/** Runs `callback` with a dedicated client that has no query timeout. For start-up and commands. */
export async function withConnection(url, callback) {
  const client = new pg.Client(getConnectionOptions(url)).on('error', ignoreConnectionError);
  await client.connect().catch((error) => {
    throw new CommandError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function checkConnection(url) {
  await withConnection(url, (client) => client.query('SELECT 1'));
}

/** Returns the pool that serves requests. Its queries reject with `database_unavailable` during an outage. */
export function createDatabase(url) {
  const pool = new pg.Pool({
    ...getConnectionOptions(url),
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of a transaction whose connection was lost without the server noticing.
    idle_in_transaction_session_timeout: 2 * QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));

  const createExecutor = (client) => ({
    query: (statement, values) => client.query(statement, values).catch(translateError),
  });

  async function runTransaction(callback) {
    const client = await pool.connect().catch(translateError);
    const transaction = createExecutor(client);
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Destroying the connection rolls back without waiting on a server that may not answer.
      client.release(true);
      throw error;
    }
  }

  return { ...createExecutor(pool), runTransaction, close: () => pool.end() };
}
