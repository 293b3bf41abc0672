import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dateTimeSchema,
  getNextUpdatedAt,
  mergeProfiles,
  selectNewerRecord,
  spfInputSchema,
  sunscreenNameSchema,
} from '@noonring/core';
import * as v from 'valibot';
import { buildProfile } from '../support/records.js';

const getError = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

test('an SPF is read as people type it', () => {
  for (const text of ['50', ' 50 ', '50+', 'SPF 50', 'spf50+', '５０'])
    assert.equal(v.parse(spfInputSchema, text), 50);
  for (const text of ['', '14', '101', '30.5', '3e1', '-30', 'thirty'])
    assert.match(getError(spfInputSchema, text), /15 to 100/);
});

test('a name is trimmed and limited to 40 characters, with an emoji counted once', () => {
  assert.equal(v.parse(sunscreenNameSchema, '  Cre\u0300me  '), 'Crème');
  assert.equal(getError(sunscreenNameSchema, '🌞'.repeat(40)), undefined);
  assert.match(getError(sunscreenNameSchema, 'a'.repeat(41)), /40 characters/);
  assert.match(getError(sunscreenNameSchema, '   '), /Enter a name/);
  assert.match(getError(sunscreenNameSchema, 'a\u0000b'), /control characters/);
});

test('a date and time is normalized to UTC, and an impossible one is refused', () => {
  assert.equal(v.parse(dateTimeSchema, '2026-06-15T12:00:00+02:00'), '2026-06-15T10:00:00.000Z');
  for (const text of ['2026-02-30T00:00:00Z', '2026-06-15T12:00:00', 'today'])
    assert.match(getError(dateTimeSchema, text), /ISO 8601/);
});

test('the newer record wins and the remote one wins a tie', () => {
  const [local, remote] = [buildProfile(), buildProfile()];
  assert.equal(selectNewerRecord(local, remote), remote);
  const edited = { ...local, updatedAt: getNextUpdatedAt(local, 0) };
  assert.equal(selectNewerRecord(edited, remote), edited);
});

test('a profile fresh from onboarding keeps the remote values that onboarding does not ask for', () => {
  const updatedAt = '2026-05-01T00:00:00.000Z';
  const remote = buildProfile({ skinType: 4, uvAlertThreshold: 3, remindersOn: false });
  const local = buildProfile({ skinType: 2, onboardedAt: updatedAt, updatedAt });
  assert.deepEqual(mergeProfiles(local, remote), { ...remote, skinType: 2, updatedAt });
});
