import assert from 'node:assert/strict';
import { toIsoString } from '@noonring/core';
import { createSunscreen, runConcurrently, waitUntil } from './fixtures.js';

const WRITER_COUNT = 6;

/** Starts writers that each keep saving newer versions of one sunscreen, until `stop` or the end of the test. */
export function startWriteLoad(context, account) {
  const acknowledgedVersions = new Map();
  const statuses = new Set();
  let acknowledgedCount = 0;
  let isRunning = true;

  const writers = runConcurrently(WRITER_COUNT, async () => {
    const sunscreen = createSunscreen();
    for (let version = 1; isRunning; version++) {
      const { status } = await account
        .putSunscreen({ ...sunscreen, updatedAt: toIsoString(version) })
        .catch(() => ({ status: 'network error' }));
      statuses.add(status);
      if (status !== 200) continue;
      acknowledgedVersions.set(sunscreen.id, version);
      acknowledgedCount += 1;
    }
  });

  /** Resolves to the set of response statuses. */
  async function stopWriters() {
    isRunning = false;
    await writers;
    return statuses;
  }
  context.after(stopWriters);

  return {
    stop: stopWriters,
    waitForWrites(count) {
      const targetCount = acknowledgedCount + count;
      return waitUntil(() => acknowledgedCount >= targetCount);
    },
    async assertWritesStored(client) {
      const { body: sunscreens } = await client.get('/sunscreens');
      for (const [id, version] of acknowledgedVersions) {
        assert.ok(Date.parse(sunscreens.find((sunscreen) => sunscreen.id === id).updatedAt) >= version);
      }
    },
  };
}
