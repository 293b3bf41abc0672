import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, getLocalDate, HOUR_MS, toIsoString } from '@noonring/core';
import { buildSampleHistory, buildSampleSession } from '../../dev/sampleHistory.js';
import { PLUS_ENTITLEMENT, START_TIME } from './records.js';

const LISBON_SUMMER_UTC_OFFSET = 60;

export const TRIAL_ENTITLEMENT = {
  ...PLUS_ENTITLEMENT,
  trial: true,
  expiresAt: toIsoString(START_TIME + 7 * DAY_MS),
  hasUsedTrial: true,
};

/** Returns a session that started in Lisbon `daysAgo` days before START_TIME. Each timer runs 120 minutes by default. */
export function buildSession({ daysAgo = 0, hoursAgo = 0, ...options } = {}) {
  const startedAt = START_TIME - daysAgo * DAY_MS - hoursAgo * HOUR_MS;
  return buildSampleSession({ startedAt, utcOffsetMinutes: LISBON_SUMMER_UTC_OFFSET, ...options });
}

export function buildHistory(options) {
  return buildSampleHistory({ now: START_TIME, utcOffsetMinutes: LISBON_SUMMER_UTC_OFFSET, ...options });
}

/** Returns the guest's archive of `sessions`, as `records` for `launchOnboarded`. */
export function buildArchiveRecords(sessions) {
  const records = {};
  for (const session of sessions) {
    const key = `guest:history:${getLocalDate(session.startedAt, 0).slice(0, 7)}`;
    records[key] = [records[key], JSON.stringify(session)].filter(Boolean).join('\n');
  }
  return records;
}

/** Returns the text of a format 1 export. Never regenerate it: every later release must still read it. */
export function readExportFixture() {
  return readFileSync(path.resolve('test/fixtures/export-v1.json'), 'utf8');
}

/** Taps Import in Settings and chooses a file that holds `content`. */
export async function chooseImportFile(app, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton('Import from a file');
  await (
    await fileChooser
  ).setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}
