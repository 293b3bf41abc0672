import { signInResponseSchema } from '@noonring/core';
import * as v from 'valibot';
import { buildAuthorization } from './client';

export function createAuthApi(client) {
  const requestAccount = async (...request) => v.parse(signInResponseSchema, await client.post(...request));
  return {
    requestCode: (email) => client.post('/auth/code/request', { email }),
    verifyCode: (email, code) => requestAccount('/auth/code/verify', { email, code }),
    verifyIdToken: (credential) => requestAccount('/auth/oauth', credential),
    refreshToken: (token) => requestAccount('/auth/refresh', {}, buildAuthorization(token)),
    revokeToken: (token) => client.post('/auth/logout', {}, buildAuthorization(token)),
    deleteAccount: (token) => client.delete('/account', buildAuthorization(token)),
  };
}
