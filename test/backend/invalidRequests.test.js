import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAppleState } from '@noonring/core';
import fc from 'fast-check';
import { respondWith, startLoopbackServer } from '../support/loopbackServer.js';
import { createProfile, createSunscreen, setUpTestFile } from './support/fixtures.js';

const { signIn, startApi } = await setUpTestFile();
const jwksServer = await startLoopbackServer(respondWith({ keys: [] }));
after(jwksServer.stop);
const options = {
  staticDirectory: `${import.meta.dirname}/support`,
  environment: { APPLE_CLIENT_IDS: 'client', APPLE_JWKS_URL: jwksServer.url },
};
const api = await startApi({ after }, options);

// Routes ignore unknown fields, so this body is valid for all of them until a field is replaced.
const VALID_BODY = {
  ...createProfile(),
  ...createSunscreen(),
  email: 'generated@example.com',
  code: '123456',
  provider: 'apple',
  idToken: 'a.b.c',
  nonce: 'nonce',
  state: createAppleState('state', 'noonring://sign-in'),
  id_token: 'a.b.c',
};

const text = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '\0',
    '\ud800',
    '%',
    '\r\n',
    'a'.repeat(3000),
    'a '.repeat(49),
    'ﷺ'.repeat(100),
    '0000-01-01T00:00:00Z',
    '2026-06-15T12:00:00+23',
    '~noonring:é \ud800',
  ),
);
const urlComponent = fc.oneof(
  text.map((value) => encodeURIComponent(value.toWellFormed())),
  fc.constantFrom('%', '%ff', '%c0%80'),
);
const queryString = fc
  .array(fc.tuple(fc.constantFrom('lat', 'lon', 'city', 'query', '__proto__'), urlComponent), {
    maxLength: 2,
  })
  .map((pairs) => pairs.map((pair) => pair.join('=')).join('&'));
const mutatedBody = fc
  .dictionary(fc.constantFrom(...Object.keys(VALID_BODY)), fc.oneof(text, fc.jsonValue()), { maxKeys: 4 })
  .map((changes) => ({ ...VALID_BODY, ...changes }));
const body = fc.oneof(
  { arbitrary: mutatedBody, weight: 6 },
  fc.json(),
  text,
  fc.constant('{"__proto__":{}}'),
);
const contentType = fc.oneof(
  { arbitrary: fc.constant('application/json'), weight: 8 },
  fc.constantFrom('application/x-www-form-urlencoded', 'text/html', ';', ''),
);

function assertNoServerError({ status, body: responseBody }) {
  assert.ok(status < 500, `${status} ${JSON.stringify(responseBody)}`);
  if (status >= 400) assert.deepEqual(Object.keys(responseBody), ['code', 'message']);
}

for (const [route, operations] of Object.entries((await api.get('/openapi.json')).body.paths)) {
  for (const method of Object.keys(operations)) {
    test(`generated requests to ${method.toUpperCase()} ${route} cause no server error`, async (context) => {
      const account = await signIn((await startApi(context, options)).url);
      const id = fc.oneof({ arbitrary: fc.constant(VALID_BODY.id), weight: 4 }, urlComponent);
      const request = fc.record({ id, queryString, body, contentType });
      const property = fc.asyncProperty(request, async (values) => {
        const url = `${route.replace('{id}', values.id)}?${values.queryString}`;
        const requestBody = method === 'get' ? undefined : values.body;
        assertNoServerError(await account[method](url, requestBody, { 'content-type': values.contentType }));
      });
      await fc.assert(property, { seed: 1, numRuns: 150 });
    });
  }
}

test('generated file paths and city names cause no server error', async () => {
  const prefix = fc.constantFrom('/', '/assets/', '/cities?query=', '/uv?city=');
  const property = fc.asyncProperty(prefix, urlComponent, async (start, end) =>
    assertNoServerError(await api.get(start + end)),
  );
  await fc.assert(property, { seed: 1, numRuns: 600 });
});
