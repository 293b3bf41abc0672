import * as v from 'valibot';
import { dateTimeSchema, utcOffsetSchema } from './fields.js';

export const MAX_UV = 25;

export const uvSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_UV));

export const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

const weatherEntries = { cloudCover: v.nullish(v.number(), null), tempC: v.nullish(v.number(), null) };

const dailyForecastSchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  utcOffsetMinutes: utcOffsetSchema,
  sunrise: v.nullable(dateTimeSchema),
  sunset: v.nullable(dateTimeSchema),
  polarState: v.nullable(v.picklist(['day', 'night'])),
  uvMax: v.nullable(uvSchema),
});

/** A UvSnapshot. Only the coordinates, `uvNow` and `source` are required. */
export const snapshotSchema = v.object({
  ...coordinatesSchema.entries,
  uvNow: uvSchema,
  source: v.string(),
  fetchedAt: v.optional(dateTimeSchema),
  ...weatherEntries,
  sunset: v.nullish(dateTimeSchema, null),
  uvMaxToday: v.nullish(uvSchema, null),
  hourlyUv: v.optional(v.array(v.object({ time: dateTimeSchema, uv: v.nullable(uvSchema) })), []),
  hourlyWeather: v.optional(v.array(v.object({ time: dateTimeSchema, ...weatherEntries })), []),
  dailyForecasts: v.optional(v.array(dailyForecastSchema), []),
  locationName: v.nullish(v.string(), null),
  timeZone: v.nullish(v.string(), null),
  isClearSky: v.optional(v.boolean(), false),
});

/** One result of `GET /cities`. */
export const citySchema = v.object({
  id: v.number(),
  name: v.string(),
  region: v.nullable(v.string()),
  country: v.string(),
  ...coordinatesSchema.entries,
});
