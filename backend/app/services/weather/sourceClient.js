import { SECOND_MS } from '@noonring/core';
import PQueue from 'p-queue';
import { createCircuitBreaker } from './circuitBreaker.js';
import { hasUv } from './forecast.js';
import { WeatherSourceError } from './sourceError.js';

// Includes the time in the queue. Two sources must fit in the app's 10 s timeout.
const SOURCE_TIMEOUT_MS = 4 * SECOND_MS;
const QUEUE_TIMEOUT_MS = 2 * SECOND_MS;
const MAX_QUEUE_SIZE = 200;

function getFailureReason(error) {
  return error instanceof WeatherSourceError ? error.code : (error.cause?.code ?? error.name);
}

/**
 * Adds the request limits, timeout and circuit breaker to a weather source:
 * `{ name, isClearSky, requestLimits?, fetchForecast({ lat, lon }, { now, signal }) }`,
 * where `requestLimits` holds p-queue options and `fetchForecast` resolves to a `createForecast` result.
 */
export function createSourceClient({ source, clock, logger }) {
  const circuitBreaker = createCircuitBreaker(clock);
  const queue = new PQueue(source.requestLimits);

  async function callSource(center, { now, period, signal }) {
    if (circuitBreaker.isOpen()) return null;
    circuitBreaker.recordAttempt();
    try {
      const forecast = await source.fetchForecast(center, { now, signal });
      if (!hasUv(forecast, period.start, period.end)) throw new WeatherSourceError('current_uv_missing');
      circuitBreaker.recordSuccess();
      return { ...forecast, source: source.name, isClearSky: source.isClearSky };
    } catch (error) {
      circuitBreaker.recordFailure(error.retryAfterMs);
      logger.warn(
        { source: source.name, reason: getFailureReason(error), isCircuitOpen: circuitBreaker.isOpen() },
        'Weather source failed',
      );
      return null;
    }
  }

  /** Resolves to a forecast that has UV throughout `period`, or to null if the source cannot supply one. */
  async function requestForecast(center, { now, period }) {
    if (circuitBreaker.isOpen()) return null;
    const signal = AbortSignal.timeout(SOURCE_TIMEOUT_MS);
    return new Promise((resolve) => {
      // A backlog is not the source's failure, so it does not count towards opening the circuit.
      let isSkipped = false;
      const skipSource = () => {
        isSkipped = true;
        logger.warn({ source: source.name }, 'Weather source skipped: request limit reached');
        resolve(null);
      };
      if (queue.size >= MAX_QUEUE_SIZE) return skipSource();
      const queueTimer = setTimeout(skipSource, QUEUE_TIMEOUT_MS);
      queue.add(async () => {
        clearTimeout(queueTimer);
        if (!isSkipped) resolve(await callSource(center, { now, period, signal }));
      });
    });
  }

  return { requestForecast };
}
