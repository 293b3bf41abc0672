import * as v from 'valibot';
import { createTextSchema } from './fields.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = 'Enter the six-digit code from the email.';
const APPLE_STATE_SEPARATOR = '~';

/** An email address as typed. The output is trimmed and in lower case. */
export const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.normalize('NFKC'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.maxLength(254, 'Use an email address of 254 characters or fewer.'),
  v.rfcEmail(EMAIL_MESSAGE),
  // rfcEmail accepts misplaced dots in the local part and a domain with no top-level domain.
  v.regex(/^[^.@]+(\.[^.@]+)*@.+\.[a-z][a-z\d-]+$/, EMAIL_MESSAGE),
);

/** A sign-in code as typed or pasted. Spaces, dashes and invisible formatting characters are removed. */
export const signInCodeSchema = v.pipe(
  v.string(CODE_MESSAGE),
  v.normalize('NFKC'),
  v.transform((text) => text.replace(/[\s\u200b-\u2015-]/g, '')),
  v.digits(CODE_MESSAGE),
  v.length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
);

export const oauthRequestSchema = v.object({
  provider: v.picklist(['apple', 'google'], 'Expected apple or google.'),
  idToken: createTextSchema(8192, 'Expected an ID token.'),
  nonce: createTextSchema(256, 'Expected the nonce of the authorization request.'),
});

export const signInResponseSchema = v.object({
  token: v.string(),
  userId: v.string(),
  email: v.nullable(v.string()),
});

/** The signed-in account as stored on the device. `token` is null after a 401. */
export const storedAccountSchema = v.object({
  ...signInResponseSchema.entries,
  token: v.nullable(v.string()),
});

/** Returns the OAuth `state` that makes `POST /auth/apple/callback` redirect to `returnUrl`. */
export function createAppleState(uuid, returnUrl) {
  return `${uuid}${APPLE_STATE_SEPARATOR}${returnUrl}`;
}

export function getAppleReturnUrl(state) {
  return state.slice(state.indexOf(APPLE_STATE_SEPARATOR) + 1);
}
