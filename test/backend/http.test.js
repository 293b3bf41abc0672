import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { assertError, LISBON_PATH, setUpTestFile } from './support/fixtures.js';

const WEB_ORIGIN = 'https://app.noonring.test';
const ACCEPT_HTML = { accept: 'text/html,*/*' };
const HASHED_FILES = ['/_expo/static/js/web/index-0a1b.js', '/assets/__node_modules/@fonts/font.0a1b.ttf'];
const UNHASHED_FILES = ['/index.html', '/service-worker.js', '/manifest.webmanifest'];

// Each file contains its own path.
const staticDirectory = mkdtempSync(path.join(tmpdir(), 'noonring-static-'));
after(() => rmSync(staticDirectory, { recursive: true }));
for (const file of [...HASHED_FILES, ...UNHASHED_FILES]) {
  const filePath = path.join(staticDirectory, file);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, file);
  writeFileSync(`${filePath}.br`, brotliCompressSync(file));
  writeFileSync(`${filePath}.gz`, gzipSync(file));
}

const { startApi } = await setUpTestFile();
const api = await startApi({ after }, { staticDirectory, environment: { CORS_ORIGINS: `${WEB_ORIGIN}/` } });

const getWithHeaders = (url, headers) => api.get(url, undefined, headers);

test('serves the precompressed file that the client accepts', async () => {
  for (const [acceptedEncodings, expectedEncoding] of [
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { headers, body } = await getWithHeaders(HASHED_FILES[0], { 'accept-encoding': acceptedEncodings });
    assert.deepEqual([headers.get('content-encoding'), body], [expectedEncoding, HASHED_FILES[0]]);
    assert.match(headers.get('content-type'), /javascript/);
    assert.match(headers.get('vary'), /accept-encoding/);
  }
});

test('content-hashed files are immutable, and the others revalidate', async () => {
  for (const file of HASHED_FILES) {
    assert.equal((await api.get(file)).headers.get('cache-control'), 'public, max-age=31536000, immutable');
  }
  for (const file of ['/', ...UNHASHED_FILES]) {
    const { headers } = await api.get(file);
    assert.equal(headers.get('cache-control'), 'no-cache');
    const conditions = { 'if-none-match': headers.get('etag'), 'cache-control': 'max-age=0' };
    assert.equal((await getWithHeaders(file, conditions)).status, 304);
  }
});

test("the app's own paths get index.html, and missing files get 404", async () => {
  for (const url of ['/insights', '/history/0a1b?from=today', '/settings/sunscreens/', '/sign-in']) {
    const { status, headers, body } = await getWithHeaders(url, ACCEPT_HTML);
    assert.deepEqual([status, body, headers.get('cache-control')], [200, '/index.html', 'no-cache'], url);
  }
  assertError(await api.get('/insights'), 404, 'not_found');
  assertError(await api.post('/insights', {}, ACCEPT_HTML), 404, 'not_found');
  assertError(await getWithHeaders('/_expo/static/js/web/old.js', ACCEPT_HTML), 404, 'not_found');
});

test('serves only the API when there is no web build', async (context) => {
  const apiOnly = await startApi(context, { staticDirectory: path.join(staticDirectory, 'missing') });
  assertError(await apiOnly.get('/', undefined, ACCEPT_HTML), 404, 'not_found');
  assert.deepEqual((await apiOnly.get('/health')).body, { status: 'ok' });
});

test('security headers allow plain HTTP, inline styles and the sign-in popup', async () => {
  const { headers } = await getWithHeaders('/sign-in', ACCEPT_HTML);
  const policy = headers.get('content-security-policy');
  assert.match(policy, /default-src 'self';style-src 'self' 'unsafe-inline'/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests|script-src|https?:/);
  assert.equal(headers.get('cross-origin-opener-policy'), null);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test('CORS admits only the configured origins', async () => {
  const { headers } = await fetch(`${api.url}/profile`, {
    method: 'OPTIONS',
    headers: { origin: WEB_ORIGIN, 'access-control-request-method': 'PUT' },
  });
  assert.equal(headers.get('access-control-allow-origin'), WEB_ORIGIN);
  assert.match(headers.get('access-control-allow-methods'), /PUT, DELETE/);
  assert.equal(headers.get('access-control-expose-headers'), 'Retry-After');
  const refused = await getWithHeaders(LISBON_PATH, { origin: 'https://other.test' });
  assert.equal(refused.headers.get('access-control-allow-origin'), null);
});

test('the request limit covers the API, ignores an untrusted X-Forwarded-For and spares files', async (context) => {
  const limited = await startApi(context, { staticDirectory, environment: { RATE_LIMIT_PER_MINUTE: '2' } });
  assert.equal((await limited.get(LISBON_PATH)).status, 200);
  assert.equal((await limited.get('/profile')).status, 401);
  const response = await limited.get('/profile', undefined, { 'x-forwarded-for': '192.0.2.1' });
  assertError(response, 429, 'rate_limited');
  assert.ok(Number(response.headers.get('retry-after')) > 0);
  for (const url of ['/health', '/index.html']) assert.equal((await limited.get(url)).status, 200);
});

test('an unusable body gets an error that names the cause', async () => {
  const postBody = (body, headers) => api.post('/auth/code/request', body, headers);
  assertError(await postBody({ email: 'a'.repeat(16 * 1024) }), 413, 'body_too_large', /16 kB/);
  assertError(await postBody('{"email":'), 400, 'invalid_request', /^body: Invalid JSON/);
  assertError(await postBody(), 400, 'invalid_request', /^body: /);
  assertError(await postBody('{}', { 'content-type': 'text/plain' }), 415, 'unsupported_media_type');
});

test('publishes an OpenAPI document generated from the schemas', async () => {
  const { paths } = (await api.get('/openapi.json')).body;
  assert.equal(Object.values(paths).flatMap(Object.keys).length, 16);
  const { requestBody, security, responses } = paths['/sunscreens/{id}'].put;
  assert.deepEqual(requestBody.content['application/json'].schema.properties.spf, {
    type: 'integer',
    minimum: 15,
    maximum: 100,
  });
  assert.deepEqual([security, Object.keys(responses)], [[{ bearerToken: [] }], ['200', 'default']]);
  assert.deepEqual(
    paths['/uv'].get.parameters.map(({ name }) => name),
    ['lat', 'lon', 'city'],
  );
  assert.equal(paths['/uv'].get.security, undefined);
});
