import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createClient } from '../../frontend/api/client';
import { API_URL } from '../../frontend/services/settings';

/** Calls the dev backend's own routes. The simulated network failure does not affect it. */
export const devClient = createClient(`${API_URL}/dev`);

/** What the dev panel has set. It survives a reload. */
export const useSimulation = create(
  persist(() => ({ uvOverride: null, clockOffsetMs: 0, isWeatherFailing: false, isNetworkFailing: false }), {
    name: 'dev:simulation',
  }),
);

export function sendSimulationToBackend() {
  const { isNetworkFailing, ...backendState } = useSimulation.getState();
  return devClient.put('/state', backendState);
}
