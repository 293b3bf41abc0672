import { SECOND_MS } from '@noonring/core';
import * as v from 'valibot';
import { WeatherSourceError } from './sourceError.js';

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfter(header, now) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return delayMs > 0 ? delayMs : undefined;
}

/** Returns the JSON body of a successful `response`, validated against `schema`. */
export async function readSourceResponse(response, schema, now) {
  const body = await response.text();
  if (!response.ok) {
    const retryAfterMs = parseRetryAfter(response.headers.get('retry-after'), now);
    throw new WeatherSourceError(`http_${response.status}`, { retryAfterMs });
  }
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), body, {
    abortEarly: true,
  });
  if (!success) throw new WeatherSourceError('invalid_body');
  return output;
}
