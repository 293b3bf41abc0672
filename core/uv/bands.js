/** The UV index from which sun protection is advised. */
export const PROTECTION_UV = 3;

export const UV_BANDS = [
  {
    id: 'low',
    label: 'Low',
    minUv: 0,
    advice: 'Most people need no protection. Cover up near snow or water, or if you’re out for hours.',
  },
  {
    id: 'moderate',
    label: 'Moderate',
    minUv: 3,
    advice: 'Put sunscreen on 15 minutes before you go out, and take a hat and sunglasses.',
  },
  {
    id: 'high',
    label: 'High',
    minUv: 6,
    advice: 'Wear sunscreen with a hat, sunglasses and sleeves, and look for shade around midday.',
  },
  {
    id: 'veryHigh',
    label: 'Very high',
    minUv: 8,
    advice: 'Bare skin burns fast. Use sunscreen, clothing, a hat and sunglasses, and keep to the shade.',
  },
  {
    id: 'extreme',
    label: 'Extreme',
    minUv: 11,
    advice: 'Skin can burn in minutes. Stay out of the midday sun if you can, and cover up fully if not.',
  },
];

/** Rounds half up. Null (unknown) stays null. */
export function roundUv(uv) {
  return uv == null ? null : Math.floor(uv + 0.5);
}

/** Returns the lowest unrounded value that `roundUv` maps to `roundedUv`. */
export function getUnroundedThreshold(roundedUv) {
  return roundedUv - 0.5;
}

/** Returns the entry of UV_BANDS for `uv`, or null when `uv` is unknown. */
export function getUvBand(uv) {
  return uv == null ? null : UV_BANDS.findLast(({ minUv }) => roundUv(uv) >= minUv);
}
