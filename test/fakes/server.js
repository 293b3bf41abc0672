import { DAY_MS, selectNewerRecord, snapshotSchema, toIsoString } from '@noonring/core';
import * as v from 'valibot';
import { MINIMAL_SNAPSHOT } from '../support/records.js';

function createApiError(code, status = null) {
  return Object.assign(new Error(code), { code, status });
}

/** In-memory backend with the interface of `createApi`. It accepts any sign-in code. */
export function createFakeServer({ clock }) {
  const accounts = new Map();
  const accountsByToken = new Map();
  const controls = { snapshot: MINIMAL_SNAPSHOT, failure: null, beforeResponse: null };
  const requests = [];
  let tokenCount = 0;

  function issueToken(account) {
    const claims = { exp: (clock.getNow() + 90 * DAY_MS) / 1000, jti: ++tokenCount };
    const token = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
    accountsByToken.set(token, account);
    return { token, userId: account.userId, email: account.email };
  }

  function getAccount(token) {
    const account = accountsByToken.get(token);
    if (!account || accounts.get(account.email) !== account) throw createApiError('unauthorized', 401);
    return account;
  }

  function resolveWrite(record, storedRecord) {
    const updatedAt = toIsoString(Math.min(Date.parse(record.updatedAt), clock.getNow()));
    return selectNewerRecord({ ...record, updatedAt }, storedRecord);
  }

  const handlers = {
    auth: {
      verifyCode(email) {
        if (!accounts.has(email))
          accounts.set(email, {
            userId: `user-${++tokenCount}`,
            email,
            profile: null,
            sunscreens: new Map(),
          });
        return issueToken(accounts.get(email));
      },
      refreshToken: (token) => issueToken(getAccount(token)),
      revokeToken: (token) => accountsByToken.delete(token),
      deleteAccount: (token) => accounts.delete(getAccount(token).email),
    },
    profile: {
      getProfile: (token) => getAccount(token).profile,
      putProfile(token, profile) {
        const account = getAccount(token);
        return (account.profile = resolveWrite({ ...profile, userId: account.userId }, account.profile));
      },
    },
    sunscreens: {
      listSunscreens: (token) => [...getAccount(token).sunscreens.values()],
      putSunscreen(token, sunscreen) {
        const { sunscreens } = getAccount(token);
        return sunscreens
          .set(sunscreen.id, resolveWrite(sunscreen, sunscreens.get(sunscreen.id)))
          .get(sunscreen.id);
      },
    },
    uv: { getSnapshot: () => v.parse(snapshotSchema, controls.snapshot) },
  };

  function wrapHandler([name, handleRequest]) {
    async function sendRequest(...parameters) {
      requests.push({ name, parameters });
      if (controls.failure) throw createApiError(controls.failure);
      const responseText = JSON.stringify(handleRequest(...parameters));
      await controls.beforeResponse?.(name);
      return JSON.parse(responseText);
    }
    return [name, sendRequest];
  }

  const wrapResource = ([name, resource]) => [
    name,
    Object.fromEntries(Object.entries(resource).map(wrapHandler)),
  ];
  return {
    api: Object.fromEntries(Object.entries(handlers).map(wrapResource)),
    accounts,
    listRequests: (name) => requests.filter((request) => request.name === name),
    /** Sets `snapshot`, `failure` (an error code) or `beforeResponse(name)`, which delays responses. */
    update: (changes) => Object.assign(controls, changes),
    revokeAllTokens: () => accountsByToken.clear(),
  };
}
