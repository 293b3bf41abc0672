import * as v from 'valibot';
import { createTextSchema } from './fields.js';

export const cityQuerySchema = createTextSchema(100, 'Enter a city.');

function createDegreesSchema(limit) {
  const message = `Expected a number from -${limit} to ${limit}.`;
  return v.pipe(
    v.string(message),
    v.decimal(message),
    v.transform(Number),
    v.minValue(-limit, message),
    v.maxValue(limit, message),
  );
}

function requireWithoutCity(key) {
  return v.forward(
    v.check(
      (query) => query.city !== undefined || query[key] !== undefined,
      'Required unless city is given.',
    ),
    [key],
  );
}

/** The query string of `GET /uv`: either `lat` and `lon`, or `city`. */
export const uvQuerySchema = v.pipe(
  v.object({
    lat: v.optional(createDegreesSchema(90)),
    lon: v.optional(createDegreesSchema(180)),
    city: v.optional(cityQuerySchema),
  }),
  requireWithoutCity('lat'),
  requireWithoutCity('lon'),
  v.forward(
    v.check(
      ({ lat, lon, city }) => city === undefined || (lat === undefined && lon === undefined),
      'Cannot be combined with lat or lon.',
    ),
    ['city'],
  ),
);
