import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS, toIsoString } from '@noonring/core';
import {
  assertError,
  createProfile,
  createSunscreen,
  NOW,
  runConcurrently,
  setUpTestFile,
} from './support/fixtures.js';

const { database, signIn, startApi } = await setUpTestFile();
const { url } = await startApi({ after });

test("stores the profile under the token's user", async () => {
  const [account, otherAccount] = await runConcurrently(2, () => signIn(url));
  const profile = createProfile({ userId: otherAccount.userId, skinType: 4 });
  const expected = { ...profile, userId: account.userId };
  assert.deepEqual((await account.put('/profile', profile)).body, expected);
  assert.deepEqual((await account.get('/profile')).body, expected);
  assertError(await otherAccount.get('/profile'), 404, 'profile_not_found');
});

const sunscreenId = randomUUID();
for (const [recordName, path, createRecord, field] of [
  ['profile', '/profile', createProfile, 'everydaySpf'],
  [
    'sunscreen',
    `/sunscreens/${sunscreenId}`,
    (fields) => createSunscreen({ id: sunscreenId, ...fields }),
    'spf',
  ],
]) {
  /** Returns a function that writes `value` at `updatedAt` and returns the stored `[value, updatedAt]`. */
  async function createWriter() {
    const account = await signIn(url);
    return async (value, updatedAt) => {
      const { body } = await account.put(
        path,
        createRecord({ [field]: value, updatedAt: toIsoString(updatedAt) }),
      );
      return [body[field], Date.parse(body.updatedAt)];
    };
  }

  test(`${recordName}: the newer updatedAt wins, and the server wins ties`, async () => {
    const writeValue = await createWriter();
    const time = NOW - HOUR_MS;
    assert.deepEqual(await writeValue(20, time), [20, time]);
    assert.deepEqual(await writeValue(30, time - 1), [20, time]);
    assert.deepEqual(await writeValue(40, time), [20, time]);
    assert.deepEqual(await writeValue(50, time + 1), [50, time + 1]);
  });

  test(`${recordName}: a future updatedAt is clamped, and clamping loses no edit`, async () => {
    const writeValue = await createWriter();
    assert.deepEqual(await writeValue(20, NOW + 365 * DAY_MS), [20, NOW]);
    assert.deepEqual(await writeValue(30, NOW + HOUR_MS), [30, NOW + 1]);
  });

  test(`${recordName}: concurrent writes converge on the newest`, async () => {
    const writeValue = await createWriter();
    await runConcurrently(31, (index) => {
      const age = (index * 7 + 9) % 31;
      return writeValue(100 - age, NOW - age);
    });
    assert.deepEqual(await writeValue(15, 0), [100, NOW]);
  });
}

test('a deletion is listed, and an older copy does not undo it', async () => {
  const account = await signIn(url);
  const sunscreen = createSunscreen();
  const deletion = { ...sunscreen, deleted: true, updatedAt: toIsoString(NOW) };
  await account.putSunscreen(deletion);
  assert.deepEqual((await account.putSunscreen(sunscreen)).body, deletion);
  assert.deepEqual((await account.get('/sunscreens')).body, [deletion]);
});

test("one user can neither read nor overwrite another's sunscreen", async () => {
  const [owner, otherAccount] = await runConcurrently(2, () => signIn(url));
  const sunscreen = createSunscreen();
  await owner.putSunscreen(sunscreen);
  assert.deepEqual((await otherAccount.get('/sunscreens')).body, []);
  for (const updatedAt of [toIsoString(0), toIsoString(NOW)]) {
    const copy = { ...sunscreen, name: 'Other', updatedAt };
    assert.deepEqual((await otherAccount.putSunscreen({ ...copy, userId: owner.userId })).body, copy);
  }
  assert.deepEqual((await owner.get('/sunscreens')).body, [sunscreen]);
});

test('names are trimmed and otherwise kept as typed', async () => {
  const account = await signIn(url);
  for (const name of ['🧴'.repeat(40), `<b>L'Été "50%"</b>; --`]) {
    assert.equal((await account.putSunscreen(createSunscreen({ name: ` ${name} ` }))).body.name, name);
  }
});

test('an invalid field gets a 400 that names it, and stores nothing', async () => {
  const account = await signIn(url);
  async function assertRejected(path, createRecord, invalidValues) {
    for (const [field, values] of Object.entries(invalidValues)) {
      for (const value of values) {
        const response = await account.put(path, createRecord({ id: sunscreenId, [field]: value }));
        assertError(response, 400, 'invalid_request', new RegExp(`^${field}: `));
      }
    }
  }
  await assertRejected('/profile', createProfile, {
    skinType: [0, 7, '2', undefined],
    everydaySpf: [14, 101, 30.5],
    quietStart: ['24:00', '9:00'],
    uvAlertThreshold: [0, 12],
    remindersOn: ['true', null],
    updatedAt: ['2026-02-30T00:00:00Z', '2026-06-15', NOW],
  });
  await assertRejected(`/sunscreens/${sunscreenId}`, createSunscreen, {
    id: ['1', randomUUID()],
    name: ['', '  ', 'a'.repeat(41), 'a\0b', 'a\nb', '\ud800'],
    waterResistance: [60],
    defaultActivity: ['ski'],
  });
  assertError(await account.put('/sunscreens/1', createSunscreen()), 400, 'invalid_request', /^id: /);
  assert.equal((await account.get('/profile')).status, 404);
  assert.deepEqual((await account.get('/sunscreens')).body, []);
});

test('an account holds 1,000 sunscreens, also under concurrent requests, and can still edit them', async () => {
  const account = await signIn(url);
  await database.query(
    `INSERT INTO sunscreens
     SELECT $1, gen_random_uuid(), 'Lotion', 30, 0, 'run', false, now(), now() FROM generate_series(1, 997)`,
    [account.userId],
  );
  const responses = await runConcurrently(10, () => account.putSunscreen(createSunscreen()));
  const accepted = responses.filter(({ status }) => status === 200);
  assert.equal(accepted.length, 3);
  assertError(await account.putSunscreen(createSunscreen()), 409, 'sunscreen_limit_reached', /1000/);
  const edit = { ...accepted[0].body, spf: 50, updatedAt: toIsoString(NOW) };
  assert.deepEqual((await account.putSunscreen(edit)).body, edit);
  assert.equal((await account.get('/sunscreens')).body.length, 1000);
});
