import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildMonthlyTrend,
  buildWeekInsights,
  calculateTotals,
  groupSessionsByDay,
  mergeSessions,
} from '@noonring/core';
import { buildHistory, buildSession } from '../support/history.js';
import { buildSunscreen, START_TIME } from '../support/records.js';
import { createScenario } from './scenario.js';

function buildTotalsSession(minutesProtected, minutesUnprotected, options) {
  return { ...buildSession(options), minutesProtected, minutesUnprotected };
}

function buildWeek(sessions, now = START_TIME, weeksAgo = 0) {
  return buildWeekInsights(groupSessionsByDay(sessions), now, weeksAgo);
}

test('the score is the protected share of the minutes, rounded half up', () => {
  // 100 × 29 ÷ 200 is 14.499999999999998 when the division comes first.
  const cases = [
    [29, 171, 15],
    [1, 7, 13],
    [120, 0, 100],
    [0, 30, 0],
    [0, 0, null],
  ];
  for (const [minutesProtected, minutesUnprotected, expected] of cases) {
    assert.equal(calculateTotals([buildTotalsSession(minutesProtected, minutesUnprotected)]).score, expected);
  }
  assert.equal(calculateTotals([buildTotalsSession(300, 0), buildTotalsSession(20, 80)]).score, 80);
  assert.equal(calculateTotals([]).score, null);
});

test('only sessions whose UV reached 3 are scored', () => {
  const unscoredSessions = [2, null].map((uv) => buildTotalsSession(10, 90, { uv }));
  assert.equal(calculateTotals(unscoredSessions).score, null);
  const { score, minutesUnscored, sessionCount, uvMax } = calculateTotals([
    ...unscoredSessions,
    buildTotalsSession(90, 10, { uv: 3 }),
  ]);
  assert.deepEqual(
    { score, minutesUnscored, sessionCount, uvMax },
    { score: 90, minutesUnscored: 200, sessionCount: 3, uvMax: 3 },
  );
});

test('a reapplication is on time up to the expiry, and one that was needed but not made counts as missed', () => {
  const countOutcomes = (delaysMin) => {
    const { onTimeCount, reapplicationCount } = calculateTotals([buildSession({ delaysMin })]);
    return [onTimeCount, reapplicationCount];
  };
  assert.deepEqual(countOutcomes([-5, 0, 1, -10]), [2, 3]);
  assert.deepEqual(countOutcomes([20]), [0, 1]);
  assert.deepEqual(countOutcomes([null]), [0, 0]);
});

test('a session belongs to the day and week in which it started at its own UTC offset', () => {
  const startedAt = Date.parse('2026-06-14T22:30:00Z');
  const [lisbonSession, sydneySession] = [60, 600].map((utcOffsetMinutes) =>
    buildSession({ startedAt, utcOffsetMinutes }),
  );
  assert.deepEqual(
    groupSessionsByDay([lisbonSession, sydneySession]).map(({ date }) => date),
    ['2026-06-15', '2026-06-14'],
  );
  assert.equal(buildWeek([lisbonSession]).score, null);
  assert.equal(buildWeek([lisbonSession], START_TIME, 1).days[6].minutesProtected, 120);
  assert.equal(buildWeek([sydneySession]).days[0].minutesProtected, 120);
});

test('weeks run from Monday to Sunday in local time, across clock changes and years', () => {
  for (const [time, weeksAgo, expected] of [
    ['2026-06-14T22:59:00Z', 0, '2026-06-08 2026-06-14'],
    ['2026-06-14T23:00:00Z', 0, '2026-06-15 2026-06-21'],
    ['2026-03-29T23:30:00Z', 1, '2026-03-23 2026-03-29'],
    ['2026-10-25T23:30:00Z', 0, '2026-10-19 2026-10-25'],
    ['2027-01-01T12:00:00Z', 0, '2026-12-28 2027-01-03'],
  ]) {
    const { weekStart, weekEnd } = buildWeek([], Date.parse(time), weeksAgo);
    assert.equal(`${weekStart} ${weekEnd}`, expected);
  }
});

test('the change needs a score in the week directly before', () => {
  const thisWeekSession = buildTotalsSession(92, 8);
  assert.equal(buildWeek([thisWeekSession, buildTotalsSession(88, 12, { daysAgo: 7 })]).scoreChange, 4);
  const { scoreChange, hasEarlierSessions } = buildWeek([thisWeekSession, buildSession({ daysAgo: 8 })]);
  assert.deepEqual([scoreChange, hasEarlierSessions], [null, true]);
});

test('the open session counts, without its paused minutes, and replaces an archived copy', () => {
  const scenario = createScenario();
  scenario.applySunscreen(0);
  scenario.addEvent(30, 'paused');
  scenario.addEvent(50, 'resumed');
  const openSession = scenario.getStatus(120);
  const week = buildWeek(mergeSessions([{ ...buildSession(), id: openSession.id }], [openSession]));
  assert.deepEqual([week.minutesProtected, week.minutesUnprotected, week.score], [80, 20, 80]);
});

test('the trend has 12 distinct months, and a month without data has no score', () => {
  const sessions = [buildTotalsSession(0, 60), buildSession({ daysAgo: 60 }), buildSession({ daysAgo: 330 })];
  const months = buildMonthlyTrend(groupSessionsByDay(sessions), Date.parse('2026-07-31T12:00:00Z'));
  assert.deepEqual([months[0].date, new Set(months.map(({ date }) => date)).size], ['2025-08-01', 12]);
  assert.deepEqual(
    months.map(({ score }) => score),
    [...Array(8).fill(null), 100, null, 0, null],
  );
});

test('every session of a long history is in exactly one week and one month', () => {
  const historyDays = groupSessionsByDay(buildHistory({ sessionCount: 500, dayCount: 340 }));
  const weeks = Array.from({ length: 52 }, (_, weeksAgo) =>
    buildWeekInsights(historyDays, START_TIME, weeksAgo),
  );
  for (const periods of [
    weeks,
    weeks.flatMap(({ days }) => days),
    buildMonthlyTrend(historyDays, START_TIME),
  ]) {
    assert.equal(
      periods.reduce((count, { sessionCount }) => count + sessionCount, 0),
      500,
    );
  }
});

test('sunscreens are ranked by their applications', () => {
  const sessions = [
    buildSession({ sunscreen: buildSunscreen({ name: 'Rare' }) }),
    buildSession({ sunscreen: buildSunscreen({ name: 'Usual', spf: 50 }), delaysMin: [0, 0] }),
  ];
  assert.deepEqual(buildWeek(sessions).sunscreenUsage, [
    { name: 'Usual', spf: 50, applicationCount: 2 },
    { name: 'Rare', spf: 30, applicationCount: 1 },
  ]);
});
