import * as v from 'valibot';
import {
  activitySchema,
  createIntegerSchema,
  skinTypeSchema,
  spfSchema,
  sunscreenNameSchema,
  timestampSchema,
  utcOffsetSchema,
  waterResistanceSchema,
} from './fields.js';
import { uvSchema } from './snapshot.js';

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
const durationSchema = createIntegerSchema(1, 120);
const uvFactorSchema = createIntegerSchema(1, 100);
const minuteTotalSchema = createIntegerSchema(0, 1_000_000);

const applicationEntries = {
  sunscreenId: idSchema,
  sunscreenName: sunscreenNameSchema,
  spf: spfSchema,
  waterResistance: waterResistanceSchema,
  activity: activitySchema,
  source: v.picklist(['app', 'notification', 'watch']),
  durationMin: durationSchema,
};

const observationEntries = {
  uv: v.nullable(uvSchema),
  sunset: v.nullable(timestampSchema),
  utcOffsetMinutes: utcOffsetSchema,
  forecast: v.array(v.object({ time: timestampSchema, value: uvSchema })),
};

function createEventSchema(type, entries = {}) {
  return v.object({ type: v.literal(type), id: idSchema, timestamp: timestampSchema, ...entries });
}

export const sessionEventSchema = v.variant('type', [
  // `timestamp` is when the sunscreen went on; `recordedAt` is the time of the tap.
  createEventSchema('applied', {
    ...applicationEntries,
    ...observationEntries,
    uvFactor: uvFactorSchema,
    recordedAt: timestampSchema,
  }),
  // A null `uvFactor` updates the forecast and leaves the timer unchanged.
  createEventSchema('uvChanged', { ...observationEntries, uvFactor: v.nullable(uvFactorSchema) }),
  createEventSchema('waterExposed', {
    kind: v.picklist(['swim', 'sweat']),
    skinType: skinTypeSchema,
    uvFactor: uvFactorSchema,
  }),
  createEventSchema('reverted', { targetEventId: idSchema }),
  // Expires a timer that cannot be trusted, and moves the events in `shiftedEventIds` back by `shiftMs`.
  createEventSchema('invalidated', {
    cause: v.picklist(['clock', 'storage']),
    shiftMs: timestampSchema,
    shiftedEventIds: v.array(idSchema),
  }),
  ...['paused', 'resumed', 'exposureConfirmed', 'towelDried', 'ended'].map((type) => createEventSchema(type)),
]);

export const archivedSessionSchema = v.object({
  id: idSchema,
  state: v.literal('ended'),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  endReason: v.picklist(['manual', 'noReply', 'sunset', 'timeLimit']),
  utcOffsetMinutes: utcOffsetSchema,
  uvMax: v.nullable(uvSchema),
  minutesProtected: minuteTotalSchema,
  minutesUnprotected: minuteTotalSchema,
  applications: v.pipe(
    v.array(
      v.object({
        id: idSchema,
        sessionId: idSchema,
        ...applicationEntries,
        appliedAt: timestampSchema,
        expiresAt: timestampSchema,
        uvAtApply: v.nullable(uvSchema),
      }),
    ),
    v.nonEmpty(),
  ),
  intervals: v.array(
    v.object({
      state: v.picklist(['protected', 'unprotected', 'paused']),
      start: timestampSchema,
      end: timestampSchema,
    }),
  ),
});
