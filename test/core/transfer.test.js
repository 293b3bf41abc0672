import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkImportSize,
  listSessions,
  parseExport,
  planImport,
  serializeExport,
  toIsoString,
} from '@noonring/core';
import fc from 'fast-check';
import { readExportFixture } from '../support/history.js';
import { buildProfile, buildSunscreen, PLUS_ENTITLEMENT, START_TIME } from '../support/records.js';
import { createScenario, toTimestamp } from './scenario.js';

const FIXTURE_TEXT = readExportFixture();
const NOW_ISO = toIsoString(START_TIME);
const EMPTY_DATA = { profile: buildProfile(), sunscreens: [], sessions: [] };

function editFixture(applyEdit) {
  const document = JSON.parse(FIXTURE_TEXT);
  applyEdit(document);
  return JSON.stringify(document);
}

test('a format 1 file opens, also with a byte order mark and CRLF line ends', () => {
  const { format, ...expected } = JSON.parse(FIXTURE_TEXT);
  assert.deepEqual(
    expected.sessions.map(({ endReason }) => endReason),
    ['manual', 'noReply'],
  );
  assert.deepEqual(parseExport(FIXTURE_TEXT), expected);
  assert.deepEqual(parseExport(`\ufeff${FIXTURE_TEXT.replaceAll('\n', '\r\n')}`), expected);
});

test('every session that the rules produce survives an export and an import', () => {
  const steps = [
    (scenario, minute) => scenario.applySunscreen(minute),
    (scenario, minute) => scenario.applySunscreen(minute - 0.5, { activity: 'hike', recordedMinute: minute }),
    ...[null, 1, 12].map((uv) => (scenario, minute) => scenario.refreshUv(minute, uv)),
    ...['swim', 'towel'].map((kind) => (scenario, minute) => scenario.recordWetSkin(minute, kind)),
    ...['paused', 'resumed', 'exposureConfirmed', 'ended'].map(
      (type) => (scenario, minute) => scenario.addEvent(minute, type),
    ),
  ];
  const scripts = fc.array(fc.tuple(fc.constantFrom(...steps), fc.integer({ min: 60, max: 9000 })), {
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(scripts, (script) => {
      const scenario = createScenario({ entitlement: PLUS_ENTITLEMENT });
      let minute = 0;
      scenario.applySunscreen(minute);
      for (const [runStep, delaySeconds] of script) runStep(scenario, (minute += delaySeconds / 60));
      const sessions = listSessions(scenario.state, toTimestamp(minute + 2000));
      assert.deepEqual(
        parseExport(serializeExport({ ...EMPTY_DATA, sessions }, START_TIME)).sessions,
        sessions,
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('an unusable file is refused with the code of its cause', () => {
  const textsByCode = {
    empty_file: ['', ' \n'],
    wrong_format: ['%PDF-1.4', 'null', '[]', '42', '{"version":1,"sessions":[]}'],
    newer_format: [editFixture((document) => Object.assign(document, { version: 2, sessions: {} }))],
    too_many_sunscreens: [
      editFixture((document) => (document.sunscreens = Array(1001).fill(buildSunscreen()))),
    ],
    damaged_file: [
      FIXTURE_TEXT.slice(0, -20),
      editFixture((document) => (document.version = '1')),
      editFixture((document) => delete document.sessions),
      editFixture(({ profile }) => (profile.skinType = 7)),
      editFixture(({ sunscreens }) => (sunscreens[0].spf = 5)),
      editFixture(({ sessions }) => sessions.push(null)),
      editFixture(({ sessions }) => (sessions[1].minutesUnprotected = -1)),
      editFixture(({ sessions }) => (sessions[1].endedAt = sessions[1].startedAt - 1)),
    ],
  };
  for (const [code, texts] of Object.entries(textsByCode)) {
    for (const text of texts) assert.throws(() => parseExport(text), { code });
  }
  checkImportSize(20_000_000);
  assert.throws(() => checkImportSize(20_000_001), { code: 'file_too_large' });
});

test('an import adds each unknown session once and keeps known ones', () => {
  const [knownSession, newSession] = parseExport(FIXTURE_TEXT).sessions;
  const plan = planImport(
    { ...EMPTY_DATA, sessions: [knownSession] },
    { ...EMPTY_DATA, sessions: [{ ...knownSession, minutesProtected: 1 }, newSession, newSession] },
  );
  assert.deepEqual(plan, { sessions: [newSession], sunscreens: [], profileChanges: null });
});

test('an import takes new and newer sunscreens, and neither deletes nor undoes a later edit', () => {
  const localSunscreens = [
    { number: 1 },
    { number: 2 },
    { number: 3, deleted: true, updatedAt: NOW_ISO },
    { number: 4 },
  ];
  const importedSunscreens = [
    { number: 1, name: 'Tie' },
    { number: 2, name: 'Newer', updatedAt: NOW_ISO },
    { number: 3, name: 'Older' },
    { number: 4, name: 'Deleted', deleted: true, updatedAt: NOW_ISO },
    { number: 5, name: 'New' },
  ];
  const plan = planImport(
    { ...EMPTY_DATA, sunscreens: localSunscreens.map(buildSunscreen) },
    { ...EMPTY_DATA, sunscreens: importedSunscreens.map(buildSunscreen) },
  );
  assert.deepEqual(
    plan.sunscreens.map(({ name }) => name),
    ['Newer', 'New'],
  );
});

test('the newer profile wins, and a fresh one takes only the settings that onboarding does not ask for', () => {
  const importedData = parseExport(FIXTURE_TEXT);
  const getChanges = (overrides) =>
    planImport({ ...EMPTY_DATA, profile: buildProfile(overrides) }, importedData).profileChanges;
  assert.deepEqual(getChanges({}), { skinType: 2, uvAlertThreshold: 4 });
  assert.deepEqual(getChanges({ updatedAt: NOW_ISO, onboardedAt: NOW_ISO }), { uvAlertThreshold: 4 });
  assert.equal(getChanges({ updatedAt: NOW_ISO }), null);
  assert.equal(getChanges({ updatedAt: importedData.profile.updatedAt }), null);
});
