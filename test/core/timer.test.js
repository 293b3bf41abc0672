import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ACTIVITIES,
  calculateDuration,
  explainDuration,
  getMaxDurationMin,
  SKIN_TYPES,
  WATER_RESISTANCES,
} from '@noonring/core';

for (const [uv, spf, waterResistance, activity, skinType, expected] of [
  [7, 30, 0, 'beach', 2, 20],
  [4, 50, 80, 'pool', 3, 80],
  [4, 30, 80, 'swim', 6, 80],
  [9, 30, 40, 'beach', 1, 26],
  [9, 30, 0, 'everyday', 2, 77],
  [6, 30, 80, 'hike', 3, 82],
  [4, 50, 40, 'run', 3, 102],
  [null, 30, 0, 'cycle', 3, 102],
  [0, 30, 0, 'cycle', 3, 120],
  [5.49, 30, 0, 'garden', 3, 120],
  [5.5, 30, 0, 'garden', 3, 102],
  [15.3, 49, 0, 'garden', 4, 78],
  [2, 100, 0, 'everyday', 6, 120],
]) {
  test(`UV ${uv}, SPF ${spf}, water resistance ${waterResistance}, ${activity}, type ${skinType} gives ${expected} minutes`, () => {
    assert.equal(calculateDuration({ uv, spf, waterResistance, activity, skinType }), expected);
  });
}

test('for every input the duration is within its limits, is explained exactly and never grows with UV', () => {
  const inputs = ACTIVITIES.flatMap((activity) =>
    SKIN_TYPES.flatMap((skinType) =>
      WATER_RESISTANCES.flatMap((waterResistance) =>
        [15, 50].map((spf) => ({ activity, skinType, waterResistance, spf })),
      ),
    ),
  );
  for (const input of inputs) {
    let upperLimit = getMaxDurationMin(input);
    for (let uv = 0; uv <= 16; uv += 1) {
      const { durationMin, adjustments } = explainDuration({ ...input, uv });
      assert.ok(durationMin >= 20 && durationMin <= upperLimit, JSON.stringify({ ...input, uv }));
      assert.equal(
        adjustments.reduce((total, { deltaMin }) => total + deltaMin, 120),
        durationMin,
      );
      upperLimit = durationMin;
    }
  }
});
