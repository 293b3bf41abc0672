// Factors are whole percentages, so that every product is an exact integer.
import { isSweatActivity, isWetActivity } from './activities.js';
import { getUvBand } from './uv/bands.js';

export const BASE_DURATION_MIN = 120;
export const MIN_DURATION_MIN = 20;
export const UNKNOWN_UV_FACTOR = 85;
export const UV_FACTORS = { low: 100, moderate: 100, high: 85, veryHigh: 75, extreme: 65 };
export const SKIN_FACTORS = { 1: 85, 2: 85, 3: 100, 4: 100, 5: 110, 6: 110 };
export const SWEAT_FACTOR = 80;
export const HIGH_SPF = 50;
export const HIGH_SPF_BONUS_MIN = 6;

export function getUvFactor(uv) {
  return uv == null ? UNKNOWN_UV_FACTOR : UV_FACTORS[getUvBand(uv).id];
}

/** Returns how many minutes a sunscreen lasts on wet skin. */
function getWetLimitMin(waterResistance) {
  return waterResistance || MIN_DURATION_MIN;
}

export function getMaxDurationMin({ activity, waterResistance }) {
  return isWetActivity(activity) ? getWetLimitMin(waterResistance) : BASE_DURATION_MIN;
}

/**
 * Returns `durationMin` and the non-zero `adjustments` (`{ cause, deltaMin }`) that lead to it from
 * BASE_DURATION_MIN. `uvFactor` overrides the factor of `uv` when the reading is old or distant.
 */
export function explainDuration({
  spf,
  waterResistance,
  activity,
  skinType,
  uv,
  uvFactor = getUvFactor(uv),
}) {
  const maxDurationMin = getMaxDurationMin({ activity, waterResistance });
  const activityMin = isSweatActivity(activity) ? (BASE_DURATION_MIN * SWEAT_FACTOR) / 100 : maxDurationMin;
  const scaleBySkin = (skinFactor) => Math.floor((activityMin * uvFactor * skinFactor + 5000) / 10000);
  const skinMin = scaleBySkin(SKIN_FACTORS[skinType]);
  const spfMin = skinMin + (spf >= HIGH_SPF ? HIGH_SPF_BONUS_MIN : 0);
  const limitedMin = Math.min(spfMin, maxDurationMin);
  const durationMin = Math.max(limitedMin, MIN_DURATION_MIN);

  const subtotals = [
    ['activity', activityMin],
    ['uv', scaleBySkin(100)],
    ['skin', skinMin],
    ['spf', spfMin],
    ['maximum', limitedMin],
    ['minimum', durationMin],
  ];
  const adjustments = subtotals
    .map(([cause, subtotalMin], index) => ({
      cause,
      deltaMin: subtotalMin - (subtotals[index - 1]?.[1] ?? BASE_DURATION_MIN),
    }))
    .filter(({ deltaMin }) => deltaMin !== 0);
  return { durationMin, adjustments };
}

/** Returns the timer's minutes for `{ spf, waterResistance, activity, skinType, uv }`. */
export function calculateDuration(parameters) {
  return explainDuration(parameters).durationMin;
}

/** Returns the most minutes that can remain of `{ spf, waterResistance }` after a `waterExposed` event. */
export function getExposureLimitMin({ spf, waterResistance }, { kind, skinType, uvFactor }) {
  return kind === 'sweat'
    ? getWetLimitMin(waterResistance)
    : calculateDuration({ spf, waterResistance, activity: 'swim', skinType, uvFactor });
}
