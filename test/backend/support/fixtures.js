import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS, PROFILE_DEFAULTS, toIsoString } from '@noonring/core';
import { startBackend } from '../../support/backend.js';
import { createTestDatabase } from '../../support/database.js';
import { startSmtpServer } from '../../support/smtpServer.js';

export const NOW = Date.parse('2026-06-15T12:00:00Z');
export const LISBON_PATH = '/uv?lat=38.72&lon=-9.14';

const WAIT_TIMEOUT_MS = 30_000;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createProfile(overrides) {
  const time = toIsoString(NOW - HOUR_MS);
  return { ...PROFILE_DEFAULTS, skinType: 2, onboardedAt: time, updatedAt: time, ...overrides };
}

export function createSunscreen(overrides) {
  const time = toIsoString(NOW - HOUR_MS);
  const fields = {
    name: 'Daily lotion',
    spf: 30,
    waterResistance: 40,
    defaultActivity: 'run',
    deleted: false,
  };
  return { id: randomUUID(), ...fields, createdAt: time, updatedAt: time, ...overrides };
}

export function runConcurrently(count, createTask) {
  return Promise.all(Array.from({ length: count }, (value, index) => createTask(index)));
}

export async function waitUntil(isDone) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await isDone())) await delay(10, null, { signal });
}

export function assertError(response, status, code, messagePattern = /./) {
  assert.deepEqual({ status: response.status, code: response.body?.code }, { status, code });
  assert.deepEqual(Object.keys(response.body), ['code', 'message']);
  assert.match(response.body.message, messagePattern);
}

/** Each method resolves to `{ status, headers, body }`. A string body is sent as is. */
export function createApiClient(url, token) {
  const createMethod = (method) => async (path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  };
  const put = createMethod('PUT');
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put,
    delete: createMethod('DELETE'),
    putSunscreen: (sunscreen) => put(`/sunscreens/${sunscreen.id}`, sunscreen),
  };
}

/** Creates the database and SMTP server that the tests of one file share, and removes them afterwards. */
export async function setUpTestFile(databaseOptions) {
  const database = await createTestDatabase(databaseOptions);
  const smtpServer = await startSmtpServer();
  after(() => Promise.all([database.drop(), smtpServer.stop()]));

  async function requestCode(url, email) {
    assert.equal((await createApiClient(url).post('/auth/code/request', { email })).status, 204);
    return smtpServer.getLatestCode(email);
  }

  /** Returns an API client with the new account's `token`, `userId` and `email`. */
  async function signIn(url, email = createEmail()) {
    const code = await requestCode(url, email);
    const { status, body } = await createApiClient(url).post('/auth/code/verify', { email, code });
    assert.equal(status, 200);
    return { ...createApiClient(url, body.token), ...body };
  }

  /** Starts a backend for the test `context`. Its clock is frozen at `clock.now`, which tests assign. */
  async function startApi(context, { now = NOW, environment, ...options } = {}) {
    const clock = { now, getNow: () => clock.now };
    const backend = await startBackend({
      databaseUrl: database.url,
      clock,
      environment: { SMTP_URL: smtpServer.url, RATE_LIMIT_PER_MINUTE: '1000000', ...environment },
      ...options,
    });
    context.after(backend.stop);
    return { ...backend, ...createApiClient(backend.url), clock };
  }

  return { database, smtpServer, requestCode, signIn, startApi };
}
