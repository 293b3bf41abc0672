import { FREE_ENTITLEMENT, hasFeature } from '@noonring/core';
import { createBilling } from '../../../frontend/services/billing';
import { TRIAL_ENTITLEMENT } from '../../support/history';
import { buildSnapshot, LISBON, PLUS_ENTITLEMENT } from '../../support/records';
import { startOnboardedApp, waitForIdle } from '../testApp';

/** Starts a signed-in app on the production Billing adapter, whose HTTP `client` is a mock. */
async function startBillingApp() {
  const client = { get: jest.fn(async () => FREE_ENTITLEMENT), post: jest.fn(async () => TRIAL_ENTITLEMENT) };
  const app = await startOnboardedApp({ billing: createBilling({ client }) });
  await app.actions.signInWithCode('a@example.com', '123456');
  return { ...app, client };
}

function hasPlus(app) {
  return hasFeature(app.getState(), 'insights', app.clock.getNow());
}

/** Makes the next call of `mock` wait, and returns the function that resolves it. */
function deferResponse(mock) {
  let resolveResponse;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return resolveResponse;
}

test('offline, the stored Entitlement survives a restart and applies until it expires', async () => {
  const app = await startBillingApp();
  await app.actions.purchasePlan('trial');
  app.client.get.mockRejectedValue({ code: 'network' });
  const restartedApp = await app.restartApp();
  await app.clock.setTime(Date.parse(TRIAL_ENTITLEMENT.expiresAt) - 1);
  expect(hasPlus(restartedApp)).toBe(true);
  await app.clock.setTime(TRIAL_ENTITLEMENT.expiresAt);
  expect(hasPlus(restartedApp)).toBe(false);
});

test('a paid plan is refused without a request and changes nothing', async () => {
  const app = await startBillingApp();
  await expect(app.actions.purchasePlan('yearly')).rejects.toMatchObject({ code: 'payments_unavailable' });
  expect(app.client.post).not.toHaveBeenCalled();
  expect(app.getState().entitlement).toEqual(FREE_ENTITLEMENT);
});

test('a grant or a revocation arrives on resume, and a malformed response changes nothing', async () => {
  const app = await startBillingApp();
  for (const [response, expected] of [
    [PLUS_ENTITLEMENT, true],
    ['<html>', true],
    [FREE_ENTITLEMENT, false],
  ]) {
    app.client.get.mockResolvedValue(response);
    await app.device.setForeground(true);
    expect(hasPlus(app)).toBe(expected);
  }
});

test('a slow refresh does not undo a trial that started meanwhile', async () => {
  const app = await startBillingApp();
  const resolveResponse = deferResponse(app.client.get);
  const refresh = app.actions.refreshEntitlement();
  await app.actions.purchasePlan('trial');
  resolveResponse(FREE_ENTITLEMENT);
  await refresh;
  expect(hasPlus(app)).toBe(true);
});

test('a trial that another device started is adopted when this one asks for it', async () => {
  const app = await startBillingApp();
  app.client.post.mockRejectedValue({ code: 'trial_already_used' });
  app.client.get.mockResolvedValue(TRIAL_ENTITLEMENT);
  await expect(app.actions.purchasePlan('trial')).rejects.toMatchObject({ code: 'trial_already_used' });
  expect(hasPlus(app)).toBe(true);
});

test('a trial that is confirmed after sign-out does not reach the guest', async () => {
  const app = await startBillingApp();
  const resolveResponse = deferResponse(app.client.post);
  const purchase = app.actions.purchasePlan('trial');
  await app.actions.signOut();
  resolveResponse(TRIAL_ENTITLEMENT);
  await expect(purchase).rejects.toThrow('ownerId');
  await expect(app.actions.restorePurchases()).rejects.toMatchObject({ code: 'sign_in_required' });
  expect(hasPlus(app)).toBe(false);
});

describe('live UV', () => {
  async function startSubscriber(uv) {
    const app = await startOnboardedApp({ uv, entitlement: TRIAL_ENTITLEMENT });
    const initialCount = app.server.listRequests('getSnapshot').length;
    return {
      ...app,
      countRefreshes: () => app.server.listRequests('getSnapshot').length - initialCount,
      async advanceMinutes(minutes) {
        await app.clock.advanceMinutes(minutes);
        await waitForIdle();
      },
    };
  }

  test('refreshes at 30 minutes, and stops when Plus lapses', async () => {
    const app = await startSubscriber();
    await app.advanceMinutes(29);
    expect(app.countRefreshes()).toBe(0);
    await app.advanceMinutes(1);
    expect(app.countRefreshes()).toBe(1);
    await app.advanceMinutes(7 * 24 * 60);
    await app.advanceMinutes(60);
    expect(app.countRefreshes()).toBe(2);
  });

  test('refreshes after a move of more than 10 km', async () => {
    const app = await startSubscriber();
    await app.device.setPosition({ ...LISBON, lat: LISBON.lat + 0.08 });
    expect(app.countRefreshes()).toBe(0);
    await app.device.setPosition({ ...LISBON, lat: LISBON.lat + 0.1 });
    expect(app.countRefreshes()).toBe(1);
  });

  test('UV falling from 6 to 5 does not extend a pool timer past its 80-minute label', async () => {
    const app = await startSubscriber(6);
    app.actions.saveSunscreen({ ...app.getState().sunscreens[0], spf: 50 });
    await app.applySunscreen('pool');
    expect(app.getSession().timer.minutesLeft).toBe(74);
    app.server.update({ snapshot: buildSnapshot({ uv: 5 }) });
    await app.advanceMinutes(30);
    // Rescaling alone would turn the remaining 44 minutes into 52.
    expect(app.getSession().timer).toMatchObject({ minutesLeft: 50, durationMin: 80 });
  });
});
