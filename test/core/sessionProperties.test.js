import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ACTIVITIES,
  archivedSessionSchema,
  getMaxDurationMin,
  getSessionStatus,
  listEventIdsBefore,
  listSessions,
  MINUTE_MS,
  sessionEventSchema,
  WATER_RESISTANCES,
} from '@noonring/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { PLUS_ENTITLEMENT } from '../support/records.js';
import { createScenario, toTimestamp } from './scenario.js';

const gapArbitrary = fc
  .oneof({ weight: 6, arbitrary: fc.integer({ min: 1, max: 2400 }) }, fc.integer({ min: 1, max: 18_000 }))
  .map((seconds) => seconds / 60);

const stepArbitrary = fc.record({
  gapMin: gapArbitrary,
  action: fc.constantFrom(
    'apply',
    'apply',
    'backdate',
    'refresh',
    'refresh',
    'wet',
    'undo',
    'paused',
    'resumed',
    'exposureConfirmed',
    'ended',
  ),
  options: fc.record({
    activity: fc.constantFrom(...ACTIVITIES),
    waterResistance: fc.constantFrom(...WATER_RESISTANCES),
    spf: fc.constantFrom(30, 50),
  }),
  uv: fc.option(fc.integer({ min: 0, max: 13 })),
  wetKind: fc.constantFrom('swim', 'sweat', 'towel'),
  backdateMin: fc.integer({ min: 1, max: 120 }),
});

function runSteps([steps, finalGapMin]) {
  const scenario = createScenario({ entitlement: PLUS_ENTITLEMENT });
  let minute = 0;
  let appliedMinute = 0;
  scenario.applySunscreen(0, steps[0].options);
  for (const { gapMin, action, options, uv, wetKind, backdateMin } of steps) {
    minute += gapMin;
    if (action === 'apply' || action === 'backdate') {
      appliedMinute = action === 'apply' ? minute : Math.max(appliedMinute + 0.001, minute - backdateMin);
      scenario.applySunscreen(appliedMinute, { ...options, recordedMinute: minute });
    } else if (action === 'refresh') scenario.refreshUv(minute, uv);
    else if (action === 'wet') scenario.recordWetSkin(minute, wetKind);
    else if (action === 'undo')
      scenario.addEvent(minute, { type: 'reverted', targetEventId: scenario.state.events.at(-1).id });
    else scenario.addEvent(minute, action);
  }
  const { events } = scenario.state;
  const now = toTimestamp(minute + finalGapMin);
  return { events, now, sessions: listSessions({ events }, now) };
}

function testProperty(name, assertProperty) {
  const logArbitrary = fc
    .tuple(fc.array(stepArbitrary, { minLength: 1, maxLength: 16 }), gapArbitrary)
    .map(runSteps);
  test(name, () => fc.assert(fc.property(logArbitrary, assertProperty), { seed: 20270107, numRuns: 400 }));
}

function sumMs(intervals, start = -Infinity, end = Infinity) {
  return intervals.reduce(
    (total, interval) => total + Math.max(0, Math.min(interval.end, end) - Math.max(interval.start, start)),
    0,
  );
}

const filterIntervals = (session, ...states) =>
  session.intervals.filter(({ state }) => states.includes(state));

testProperty(
  'remaining time is never negative or above the duration, and only a running timer is active',
  ({ sessions, now }) => {
    for (const { state, timer } of sessions.filter((session) => session.timer)) {
      assert.ok(timer.minutesLeft >= 0 && timer.minutesLeft <= timer.durationMin + 1);
      assert.equal(state === 'active', state !== 'paused' && timer.expiresAt > now);
    }
    assert.ok(sessions.slice(0, -1).every(({ state }) => state === 'ended'));
  },
);

testProperty('no timer outlasts its running limit or 120 minutes', ({ sessions }) => {
  for (const session of sessions) {
    session.applications.forEach((application, index) => {
      const protectedMs = sumMs(
        filterIntervals(session, 'protected'),
        application.appliedAt,
        session.applications[index + 1]?.appliedAt,
      );
      assert.ok(protectedMs <= getMaxDurationMin(application) * MINUTE_MS);
      assert.ok(application.expiresAt <= application.appliedAt + 120 * MINUTE_MS);
    });
  }
});

testProperty('intervals are contiguous and the minute totals add up', ({ sessions, now }) => {
  for (const session of sessions) {
    const end = session.intervals.reduce((cursor, interval) => {
      assert.equal(interval.start, cursor);
      return interval.end;
    }, session.startedAt);
    assert.ok(session.timer ? end === now : end <= session.endedAt);
    const outdoorMs = sumMs(filterIntervals(session, 'protected', 'unprotected'));
    assert.equal(session.minutesProtected + session.minutesUnprotected, Math.round(outdoorMs / MINUTE_MS));
  }
});

testProperty('repeated and reordered events change nothing', ({ events, sessions, now }) => {
  assert.deepEqual(listSessions({ events: [...events, ...events].reverse() }, now), sessions);
});

testProperty('every event and every ended session survives its storage schema', ({ events, sessions }) => {
  for (const event of events) assert.deepEqual(v.parse(sessionEventSchema, event), event);
  for (const session of sessions.filter(({ timer }) => !timer))
    assert.deepEqual(v.parse(archivedSessionSchema, session), session);
});

testProperty(
  'removing the events of earlier sessions leaves the latest one unchanged',
  ({ events, sessions, now }) => {
    const archivedIds = listEventIdsBefore({ events }, sessions.at(-1)?.startedAt ?? Infinity);
    assert.deepEqual(
      listSessions({ events: events.filter(({ id }) => !archivedIds.includes(id)) }, now),
      sessions.slice(-1),
    );
  },
);

testProperty('a clock that moves back never shows protection', ({ events, now }) => {
  for (const rollbackMin of [2, 60, 600]) {
    assert.notEqual(
      getSessionStatus({ events, lastObservedAt: now }, now - rollbackMin * MINUTE_MS)?.state,
      'active',
    );
  }
});

testProperty('at the tap that logs it, no timer ends later than Apply said', ({ events }) => {
  events.forEach((event, index) => {
    if (event.type !== 'applied') return;
    const { timer } = getSessionStatus({ events: events.slice(0, index + 1) }, event.recordedAt);
    assert.ok(timer.expiresAt <= event.timestamp + event.durationMin * MINUTE_MS);
  });
});
