import { createAppleState } from '@noonring/core';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

const REDIRECT_PATH = 'oauthredirect';
const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const GOOGLE_DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const CANCELLATION_CODES = ['access_denied', 'user_cancelled_authorize'];

/** Resolves to the redirect's parameters, or to null when the user cancels. */
async function promptUser(request, discovery, options) {
  const result = await request.promptAsync(discovery, options);
  if (result.type === 'error' && !CANCELLATION_CODES.includes(result.error.code)) throw result.error;
  return result.type === 'success' ? result.params : null;
}

/** Google returns an ID token to web clients, and to phones only a code that PKCE protects. */
async function requestGoogleIdToken({ clientId, nonce }) {
  const isWeb = Platform.OS === 'web';
  const { ios, android } = Constants.expoConfig;
  const applicationId = Platform.select({ ios: ios?.bundleIdentifier, android: android?.package });
  const redirectUri = makeRedirectUri({ path: REDIRECT_PATH, native: `${applicationId}:/${REDIRECT_PATH}` });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    responseType: isWeb ? 'id_token' : 'code',
    usePKCE: !isWeb,
    prompt: 'select_account',
    extraParams: { nonce },
  });
  const parameters = await promptUser(request, GOOGLE_DISCOVERY);
  if (!parameters || isWeb) return parameters?.id_token;

  const exchange = {
    clientId,
    redirectUri,
    code: parameters.code,
    extraParams: { code_verifier: request.codeVerifier },
  };
  return (await exchangeCodeAsync(exchange, GOOGLE_DISCOVERY)).idToken;
}

/** Apple posts its response to the backend, which redirects to the app address named in `state`. */
async function requestAppleIdToken({ clientId, nonce, apiUrl }) {
  const redirectUri = makeRedirectUri({ path: REDIRECT_PATH, native: `noonring://${REDIRECT_PATH}` });
  const config = {
    clientId,
    scopes: ['email'],
    responseType: 'code id_token',
    usePKCE: false,
    state: createAppleState(randomUUID(), redirectUri),
    extraParams: { nonce, response_mode: 'form_post' },
  };
  const callbackUrl = `${apiUrl || new URL(redirectUri).origin}/auth/apple/callback`;
  const url = await new AuthRequest({ ...config, redirectUri: callbackUrl }).makeAuthUrlAsync(
    APPLE_DISCOVERY,
  );
  return (await promptUser(new AuthRequest({ ...config, redirectUri }), APPLE_DISCOVERY, { url }))?.id_token;
}

const TOKEN_REQUESTERS = { apple: requestAppleIdToken, google: requestGoogleIdToken };

export function createIdentity({ clientIds, apiUrl }) {
  // In a sign-in popup this hands the redirect to the window that opened it.
  maybeCompleteAuthSession();
  return {
    providers: Object.keys(TOKEN_REQUESTERS).filter((provider) => clientIds[provider]),
    /** Resolves to `{ idToken, nonce }`, or to null when the user cancels. */
    async requestIdToken(provider) {
      const nonce = randomUUID();
      const idToken = await TOKEN_REQUESTERS[provider]({ clientId: clientIds[provider], nonce, apiUrl });
      return idToken ? { idToken, nonce } : null;
    },
  };
}
