import { createCodedError } from '@noonring/core';
import { createClient } from '../../frontend/api/client';
import { createClock } from '../../frontend/services/clock';
import { API_URL } from '../../frontend/services/settings';
import { createFakeBilling } from './billing';
import { devClient, sendSimulationToBackend, useSimulation } from './simulation';

function createSimulatedClient() {
  const methods = Object.entries(createClient(API_URL)).map(([method, sendRequest]) => [
    method,
    async (...parameters) => {
      if (useSimulation.getState().isNetworkFailing)
        throw createCodedError('network', 'Simulated network failure.');
      // The dev backend forgets the simulation when it restarts.
      await sendSimulationToBackend();
      return sendRequest(...parameters);
    },
  ]);
  return Object.fromEntries(methods);
}

function createFakeIdentity() {
  return {
    providers: ['apple', 'google'],
    async requestIdToken(provider) {
      const nonce = crypto.randomUUID();
      await sendSimulationToBackend();
      return { ...(await devClient.post('/id-token', { provider, nonce })), nonce };
    },
  };
}

export function createFakes() {
  const clock = { ...createClock(), getNow: () => Date.now() + useSimulation.getState().clockOffsetMs };
  return {
    billing: createFakeBilling({ clock }),
    client: createSimulatedClient(),
    clock,
    identity: createFakeIdentity(),
  };
}
