import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { createIntegerSchema, emailSchema } from '@noonring/core';
import * as v from 'valibot';
import { CommandError } from './errors.js';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

function hasProtocol(text, protocols) {
  return URL.canParse(text) && protocols.includes(new URL(text).protocol.slice(0, -1));
}

function isProxyRange(text) {
  const [, address, prefixLength = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return PROXY_RANGE_NAMES.includes(text) || Number(prefixLength) <= { 4: 32, 6: 128 }[isIP(address)];
}

function createUrlSchema(...protocols) {
  return v.pipe(
    v.string(),
    v.check((text) => hasProtocol(text, protocols), `must be a URL that starts with ${protocols[0]}://`),
  );
}

function createIntegerTextSchema(min, max) {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(v.string(), v.transform(Number), createIntegerSchema(min, max, message));
}

const httpUrlSchema = createUrlSchema('https', 'http');
const listSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
);

const settingsSchema = v.object(
  {
    DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
    TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    SMTP_URL: createUrlSchema('smtp', 'smtps'),
    MAIL_FROM: v.pipe(v.string(), v.regex(/^.+@.+$/, 'must contain an email address')),
    CONTACT_EMAIL: v.custom((text) => v.is(emailSchema, text), 'must be an email address'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(createIntegerTextSchema(0, 65_535), '3000'),
    OPEN_METEO_URL: v.optional(httpUrlSchema, 'https://api.open-meteo.com'),
    OPEN_METEO_API_KEY: v.optional(v.string()),
    MET_NORWAY_URL: v.optional(httpUrlSchema, 'https://api.met.no'),
    GOOGLE_CLIENT_IDS: v.optional(listSchema, ''),
    GOOGLE_JWKS_URL: v.optional(httpUrlSchema, 'https://www.googleapis.com/oauth2/v3/certs'),
    APPLE_CLIENT_IDS: v.optional(listSchema, ''),
    APPLE_JWKS_URL: v.optional(httpUrlSchema, 'https://appleid.apple.com/auth/keys'),
    CORS_ORIGINS: v.optional(
      v.pipe(
        listSchema,
        v.everyItem(
          (text) => hasProtocol(text, ['https', 'http']),
          'must list origins like https://example.com',
        ),
        v.mapItems((text) => new URL(text).origin),
      ),
      '',
    ),
    TRUST_PROXY: v.optional(
      v.pipe(
        listSchema,
        v.everyItem(isProxyRange, `must list IP addresses, CIDR ranges or ${PROXY_RANGE_NAMES.join('/')}`),
      ),
      '',
    ),
    RATE_LIMIT_PER_MINUTE: v.optional(createIntegerTextSchema(1, 1_000_000_000), '300'),
  },
  'is required',
);

/** Returns `process.env`, with unset variables filled in from `.env` in the working directory. */
export function loadEnvironment() {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Validates the settings in `names`, by default all. An empty variable counts as unset. */
export function parseSettings(environment, names = Object.keys(settingsSchema.entries)) {
  const input = Object.fromEntries(
    names.map((name) => [name, environment[name]?.trim()]).filter(([, value]) => value),
  );
  const { output, issues } = v.safeParse(v.pick(settingsSchema, names), input, { abortPipeEarly: true });
  if (!issues) return output;
  const problems = issues.map((issue) => `${issue.path[0].key} ${issue.message}`);
  throw new CommandError(`Invalid settings (see docs/deployment.md): ${problems.join('; ')}.`);
}
