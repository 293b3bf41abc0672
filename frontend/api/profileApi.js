import { profileSchema } from '@noonring/core';
import * as v from 'valibot';
import { buildAuthorization } from './client';

export function createProfileApi(client) {
  /** Resolves to null when the account has no profile. */
  async function getProfile(token) {
    try {
      return v.parse(profileSchema, await client.get('/profile', buildAuthorization(token)));
    } catch (error) {
      if (error.status === 404) return null;
      throw error;
    }
  }

  async function putProfile(token, profile) {
    return v.parse(profileSchema, await client.put('/profile', profile, buildAuthorization(token)));
  }

  return { getProfile, putProfile };
}
