// The device storage format. docs/storage.md describes it.
import {
  citySchema,
  coordinatesSchema,
  entitlementSchema,
  FREE_ENTITLEMENT,
  profileSchema,
  skinTypeSchema,
  snapshotSchema,
  storedAccountSchema,
  timestampSchema,
} from '@noonring/core';
import * as v from 'valibot';

export const KEY_PREFIX = 'noonring:v1';
export const DEVICE_SCOPE = 'device';
export const ONBOARDING_STEPS = [
  'welcome',
  'skinType',
  'routine',
  'location',
  'notifications',
  'signIn',
  'done',
];

const clockFormatSchema = v.picklist(['12h', '24h']);
const temperatureUnitSchema = v.picklist(['celsius', 'fahrenheit']);

/** Each name is both a storage key suffix and a field of the app state. */
export const DEVICE_RECORDS = {
  account: { schema: storedAccountSchema, defaultValue: null },
  codeRequest: { schema: v.object({ email: v.string(), sentAt: timestampSchema }), defaultValue: null },
  onboarding: {
    schema: v.object({ step: v.picklist(ONBOARDING_STEPS), skinType: v.nullable(skinTypeSchema) }),
    defaultValue: { step: 'welcome', skinType: null },
  },
  // Stored because reading it loads the system's locale data, which would delay the first screen.
  deviceFormat: {
    schema: v.object({ clockFormat: clockFormatSchema, temperatureUnit: temperatureUnitSchema }),
    defaultValue: { clockFormat: '24h', temperatureUnit: 'celsius' },
  },
  preferences: {
    // Null means that the device decides.
    schema: v.object({
      clockFormat: v.nullable(clockFormatSchema),
      temperatureUnit: v.nullable(temperatureUnitSchema),
      city: v.nullable(citySchema),
    }),
    defaultValue: { clockFormat: null, temperatureUnit: null, city: null },
  },
  snapshot: {
    schema: v.object({
      ...snapshotSchema.entries,
      origin: v.picklist(['device', 'city']),
      receivedAt: timestampSchema,
    }),
    defaultValue: null,
  },
  devicePosition: { schema: coordinatesSchema, defaultValue: null },
  notificationLog: { schema: v.record(v.string(), timestampSchema), defaultValue: {} },
};

export const OWNER_RECORDS = {
  profile: { schema: profileSchema, defaultValue: null },
  entitlement: { schema: entitlementSchema, defaultValue: FREE_ENTITLEMENT },
  activeSunscreenId: { schema: v.string(), defaultValue: null },
  lastObservedAt: { schema: timestampSchema, defaultValue: null },
  archivedEventIds: { schema: v.array(v.string()), defaultValue: [] },
};

export function getRecordKey(scope, name) {
  return `${KEY_PREFIX}:${scope}:${name}`;
}

export function getSunscreenKey(ownerId, sunscreenId) {
  return getRecordKey(ownerId, `sunscreen:${sunscreenId}`);
}

export function getEventKeyPrefix(ownerId) {
  return getRecordKey(ownerId, 'event:');
}

/** The key repeats the timestamp, so that the position of an unreadable event is still known. */
export function getEventKey(ownerId, { timestamp, id }) {
  return `${getEventKeyPrefix(ownerId)}${timestamp}:${id}`;
}

export function getHistoryKey(ownerId, month) {
  return getRecordKey(ownerId, `history:${month}`);
}
