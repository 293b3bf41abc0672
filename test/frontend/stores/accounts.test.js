import { selectOnboardingStep } from '../../../frontend/stores/selectors';
import { createFakeClock } from '../../fakes/clock';
import { buildSunscreen, START_TIME } from '../../support/records';
import { startOnboardedApp, startTestApp, waitForIdle } from '../testApp';

const EMAIL = 'a@example.com';
const OTHER_EMAIL = 'b@example.com';

async function signIn(app, email = EMAIL) {
  await app.actions.signInWithCode(email, '123456');
  await waitForIdle();
  return app;
}

async function startTwoDevices() {
  const first = await signIn(await startOnboardedApp());
  const second = await signIn(await startTestApp({ clock: first.clock, server: first.server }));
  return { first, second, clock: first.clock, server: first.server };
}

async function editOffline({ server, clock }, ...edits) {
  server.update({ failure: 'network' });
  for (const applyEdit of edits) {
    clock.advanceMinutes(1);
    applyEdit();
  }
  await waitForIdle();
  server.update({ failure: null });
}

async function syncInOrder(...apps) {
  for (const app of apps) await app.actions.syncAccount();
}

/** Runs `handleRequest` once, while the response to the request `name` is in flight. */
function interceptOnce(server, name, handleRequest) {
  server.update({
    async beforeResponse(requestName) {
      if (requestName !== name) return;
      server.update({ beforeResponse: null });
      await handleRequest();
    },
  });
}

test('a guest’s data, timer and delivered notification move into the account', async () => {
  const app = await startOnboardedApp();
  await app.applySunscreen();
  const [prompt] = app.push.getPending();
  app.clock.advanceMinutes(71);
  await signIn(app);
  await app.push.fireAction(prompt, 'pause');

  expect(app.getSession().state).toBe('paused');
  expect(app.server.accounts.get(EMAIL).profile.skinType).toBe(3);
  expect([...app.storage.entries.keys()].filter((key) => key.includes(':guest:'))).toEqual([]);
});

test('a new device gets the profile and sunscreens, and asks only for permissions', async () => {
  const { first, second } = await startTwoDevices();
  expect(second.getState()).toMatchObject({
    profile: first.getState().profile,
    sunscreens: [buildSunscreen()],
  });
  expect(selectOnboardingStep(second.getState())).toBe('location');
});

test('two devices that edit offline converge on the newer edit', async () => {
  const { first, second } = await startTwoDevices();
  await editOffline(
    first,
    () => first.actions.updateProfile({ skinType: 1 }),
    () => second.actions.saveSunscreen(buildSunscreen({ name: 'Older' })),
    () => second.actions.updateProfile({ skinType: 5 }),
    () => first.actions.saveSunscreen(buildSunscreen({ name: 'Newer' })),
  );
  expect(first.getState()).toMatchObject({ syncStatus: 'failed', profile: { skinType: 1 } });

  await syncInOrder(first, second, first);
  for (const app of [first, second]) {
    expect(app.getState()).toMatchObject({
      syncStatus: 'synced',
      profile: { skinType: 5 },
      sunscreens: [{ name: 'Newer' }],
    });
  }
});

test('a deletion is not undone by an older copy', async () => {
  const { first, second } = await startTwoDevices();
  await editOffline(
    first,
    () => second.actions.saveSunscreen(buildSunscreen({ spf: 50 })),
    () => first.actions.deleteSunscreen(buildSunscreen().id),
  );
  await syncInOrder(first, second, first);
  for (const app of [first, second]) expect(app.getState().sunscreens).toMatchObject([{ deleted: true }]);
});

test('a failed sync is repeated on reconnect and at launch', async () => {
  const { first, server } = await startTwoDevices();
  await editOffline(first, () => first.actions.updateProfile({ skinType: 1 }));
  await first.device.setOnline(false);
  await first.device.setOnline(true);
  expect(server.accounts.get(EMAIL).profile.skinType).toBe(1);
  await editOffline(first, () => first.actions.updateProfile({ skinType: 2 }));
  await first.restartApp();
  expect(server.accounts.get(EMAIL).profile.skinType).toBe(2);
});

test.each(['getProfile', 'putProfile', 'listSunscreens', 'putSunscreen'])(
  'an edit made during %s survives',
  async (name) => {
    const { first, server, clock } = await startTwoDevices();
    const editRecords = (spf) => {
      clock.advanceMinutes(1);
      first.actions.updateProfile({ everydaySpf: spf });
      first.actions.saveSunscreen(buildSunscreen({ spf }));
    };
    interceptOnce(server, name, () => editRecords(70));
    editRecords(40);
    await waitForIdle();

    const { profile, sunscreens } = server.accounts.get(EMAIL);
    const expected = { profile: { everydaySpf: 70 }, sunscreens: [{ spf: 70 }] };
    expect(first.getState()).toMatchObject(expected);
    expect({ profile, sunscreens: [...sunscreens.values()] }).toMatchObject(expected);
  },
);

test('an edit wins on a device whose clock is a day behind', async () => {
  const { server, clock } = await startTwoDevices();
  const app = await signIn(await startTestApp({ server, clock: createFakeClock(START_TIME - 86_400_000) }));
  clock.advanceMinutes(1);
  app.actions.updateProfile({ skinType: 6 });
  await waitForIdle();
  expect(server.accounts.get(EMAIL).profile.skinType).toBe(6);
});

test('a response that arrives after sign-out is discarded', async () => {
  const { first, server } = await startTwoDevices();
  interceptOnce(server, 'getProfile', first.actions.signOut);
  await first.actions.syncAccount();
  expect((await first.restartApp()).getState()).toMatchObject({
    account: null,
    profile: null,
    sunscreens: [],
  });
});

test('sign-out ends the session and cancels its reminders, and signing in again restores the data', async () => {
  const { first } = await startTwoDevices();
  await first.applySunscreen();
  await first.actions.signOut();
  await waitForIdle();
  expect([first.getSession(), first.push.getPending()]).toEqual([null, []]);
  await signIn(first);
  expect(first.getSession()).toMatchObject({ state: 'ended', endReason: 'manual' });
});

test.each([
  ['sign-out', (app) => app.actions.signOut()],
  ['a 401', (app) => app.server.revokeAllTokens() ?? app.actions.syncAccount()],
])('after %s, a second account sees and uploads nothing of the first', async (_, leaveAccount) => {
  const { first, server } = await startTwoDevices();
  await first.applySunscreen();
  const [prompt] = first.push.getPending();
  await leaveAccount(first);
  await signIn(first, OTHER_EMAIL);
  expect(server.accounts.get(OTHER_EMAIL)).toMatchObject({ profile: null, sunscreens: new Map() });
  expect(first.getState()).toMatchObject({ profile: null, sunscreens: [], events: [] });

  first.actions.saveOnboardingProfile({ skinType: 6 });
  first.actions.storeSunscreens([buildSunscreen({ number: 2 })]);
  await first.push.fireAction(prompt, 'reapply');
  expect(first.getSession()).toBeNull();
});

test('a 401 drops the token and keeps the account’s data and timer', async () => {
  const { first, server } = await startTwoDevices();
  await first.applySunscreen();
  server.revokeAllTokens();
  const app = await first.restartApp();
  expect(app.getState()).toMatchObject({
    ownerId: server.accounts.get(EMAIL).userId,
    account: { token: null },
  });
  expect([app.getSession().state, app.push.getPending().length]).toEqual(['active', 3]);
});

test('a token is renewed only in its last 30 days', async () => {
  const { first, server, clock } = await startTwoDevices();
  const renewalCounts = [];
  for (const days of [59, 2, 1]) {
    clock.advanceMinutes(days * 24 * 60);
    await first.actions.syncAccount();
    renewalCounts.push(server.listRequests('refreshToken').length);
  }
  expect(renewalCounts).toEqual([0, 1, 1]);
});

test('deleting the account removes its local data, but only once the server has confirmed', async () => {
  const { first, server } = await startTwoDevices();
  const { ownerId } = first.getState();
  await first.applySunscreen();
  server.update({ failure: 'network' });
  await expect(first.actions.deleteAccount()).rejects.toMatchObject({ code: 'network' });
  expect(first.getSession().state).toBe('active');

  server.update({ failure: null });
  await first.actions.deleteAccount();
  expect([...first.storage.entries].flat().filter((text) => text.includes(ownerId))).toEqual([]);
  expect(server.accounts.size).toBe(0);
});

test('a tap made while the guest’s data is being moved is kept', async () => {
  const app = await startOnboardedApp();
  await app.applySunscreen();
  const { setItem } = app.storage;
  app.storage.setItem = (key, text) => {
    if (/:user-\d+:event:/.test(key)) {
      app.storage.setItem = setItem;
      app.actions.recordWetSkin('towel');
    }
    return setItem(key, text);
  };
  await signIn(app);
  expect(app.getSession().state).toBe('expired');
});
