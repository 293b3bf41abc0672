import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatAge,
  formatDuration,
  formatTemperature,
  formatTime,
  HOUR_MS,
  roundCoordinates,
} from '@noonring/core';

const normalizeSpaces = (text) => text.replaceAll('\u00a0', ' ');

test('times follow the clock format and the UTC offset', () => {
  const timestamp = Date.parse('2026-06-15T12:05:59Z');
  const texts = [
    ['24h', 345],
    ['24h', -720],
    ['12h', 0],
    ['12h', -720],
  ].map((parameters) => formatTime(timestamp, ...parameters));
  assert.deepEqual(texts.map(normalizeSpaces), ['17:50', '0:05', '12:05 pm', '12:05 am']);
});

test('temperatures never show a negative zero', () => {
  assert.deepEqual(
    [-0.4, -3.2, null].map((tempC) => formatTemperature(tempC, 'celsius')),
    ['0°C', '−3°C', '—'],
  );
  assert.deepEqual(
    [24, -17.9].map((tempC) => formatTemperature(tempC, 'fahrenheit')),
    ['75°F', '0°F'],
  );
});

test('durations and ages use the largest fitting unit', () => {
  assert.deepEqual([0, 60, 65].map(formatDuration).map(normalizeSpaces), ['0 min', '1 h', '1 h 5 min']);
  assert.deepEqual(
    [0.5, 1, 47, 72].map((hours) => formatAge(hours * HOUR_MS)),
    ['30 minutes', '1 hour', '47 hours', '3 days'],
  );
});

test('coordinates are rounded to 2 decimals', () => {
  assert.deepEqual(roundCoordinates({ lat: 51.507351, lon: -0.001 }), { lat: 51.51, lon: 0 });
});
