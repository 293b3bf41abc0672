import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { buildTimeline, buildWatchContext, watchCommandSchema } from '@noonring/core';
import { FRONTEND_DIRECTORY } from '../../scripts/expoCli.js';
import { buildSnapshot, buildSunscreen, START_TIME } from '../support/records.js';
import { TIMER_STATES, UV_STATES } from '../support/timelineStates.js';

const MAX_PAYLOAD_BYTES = 65_536;
const SCALAR_CHECKS = {
  Bool: (value) => typeof value === 'boolean',
  Double: Number.isFinite,
  // Int has 32 bits on some watches.
  Int: (value) => value === (value | 0),
  String: (value) => typeof value === 'string',
};

const source = await readFile(path.join(FRONTEND_DIRECTORY, 'targets/_shared/Messages.swift'), 'utf8');
/** Maps each struct's name to the Swift types of its properties. */
const structs = Object.fromEntries(
  [...source.matchAll(/^struct (\w+): Codable.*?{(.*?)^}/gms)].map(([, name, body]) => [
    name,
    Object.fromEntries([...body.matchAll(/(?:let|var) (\w+): (\S+)/g)].map((match) => match.slice(1))),
  ]),
);

function buildContextJson({ state, now }) {
  return JSON.stringify(buildWatchContext(state, buildTimeline(state, now), ['acknowledged']));
}

/** Asserts that Swift decodes `value` as `type` and ignores none of it. Returns the properties that had a value. */
function assertDecodable(value, type, location) {
  if (type.endsWith('?'))
    return value === undefined ? [] : assertDecodable(value, type.slice(0, -1), location);
  assert.notEqual(value, undefined, `${location} is missing`);
  if (type.startsWith('['))
    return value.flatMap((item) => assertDecodable(item, type.slice(1, -1), location));
  if (type in SCALAR_CHECKS) {
    assert.ok(SCALAR_CHECKS[type](value), `${location} must be ${type}; received ${value}`);
    return [location];
  }
  const undeclaredNames = Object.keys(value).filter((name) => !(name in structs[type]));
  assert.deepEqual(undeclaredNames, [], `${type} does not declare ${undeclaredNames}`);
  return Object.entries(structs[type])
    .flatMap(([name, propertyType]) => assertDecodable(value[name], propertyType, `${type}.${name}`))
    .concat(location);
}

test('the Swift types have exactly the fields that JavaScript sends, in every state', () => {
  const sentProperties = [...Object.values(TIMER_STATES), ...Object.values(UV_STATES)].flatMap((testCase) =>
    assertDecodable(JSON.parse(buildContextJson(testCase)), 'WatchContext', 'context'),
  );
  const { WatchMessage, WatchCommand, ...contextStructs } = structs;
  const unsentProperties = Object.entries(contextStructs)
    .flatMap(([type, properties]) => Object.keys(properties).map((name) => `${type}.${name}`))
    .filter((property) => !sentProperties.includes(property));
  assert.deepEqual(unsentProperties, []);
});

test('the Swift command has exactly the fields that JavaScript reads', () => {
  assert.deepEqual(structs.WatchMessage, { commands: '[WatchCommand]' });
  assert.deepEqual(Object.keys(structs.WatchCommand), Object.keys(watchCommandSchema.entries));
});

test('the context fits in one transfer, even for a forecast that alternates every hour', () => {
  const snapshot = buildSnapshot({ uv: (time) => (new Date(time).getUTCHours() % 2) * 25 });
  const state = {
    ...TIMER_STATES.idle.state,
    snapshot,
    sunscreens: [buildSunscreen({ name: '☀'.repeat(40) })],
  };
  const byteCount = Buffer.byteLength(buildContextJson({ state, now: START_TIME }));
  assert.ok(byteCount < MAX_PAYLOAD_BYTES, `The context has ${byteCount} bytes.`);
});
