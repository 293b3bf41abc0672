import { createFakeClock } from '../../fakes/clock';
import { createFakeServer } from '../../fakes/server';
import { createFakeStorage } from '../../fakes/storage';
import storedEntries from '../../fixtures/storage-v1.json';
import { startTestApp } from '../testApp';

test('storage written in format 1 opens whole', async () => {
  const clock = createFakeClock(Date.parse('2026-06-15T10:44:00Z'));
  const server = createFakeServer({ clock });
  server.update({ failure: 'network' });
  const app = await startTestApp({
    clock,
    server,
    storage: createFakeStorage(new Map(Object.entries(storedEntries))),
  });
  await app.actions.loadArchive();

  expect(app.getState()).toMatchObject({
    hasQuarantinedRecords: false,
    account: { email: 'a@example.com' },
    onboarding: { step: 'done' },
    preferences: { clockFormat: '12h' },
    profile: { skinType: 2 },
    entitlement: { plus: true },
    sunscreens: [{ name: 'Crème 🌞', deleted: false }, { deleted: true }],
    snapshot: { uvNow: 9, locationName: 'Lisbon' },
    archivedSessions: [{ minutesProtected: 5, applications: [{ activity: 'beach' }] }],
  });
  expect(app.getSession()).toMatchObject({
    minutesProtected: 26,
    minutesUnprotected: 5,
    uvMax: 9,
    timer: { minutesLeft: 50 },
  });
});
