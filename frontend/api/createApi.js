import { createAuthApi } from './authApi';
import { createProfileApi } from './profileApi';
import { createSunscreenApi } from './sunscreenApi';
import { createUvApi } from './uvApi';

export function createApi(client) {
  return {
    auth: createAuthApi(client),
    profile: createProfileApi(client),
    sunscreens: createSunscreenApi(client),
    uv: createUvApi(client),
  };
}
