/** Brand colours that do not depend on the colour scheme. This module has no imports, so build scripts can load it. */
export const palette = {
  navy: '#14243b',
  teal: '#0d5247',
  forest: '#1b5e20',
  mint: '#77f3bb',
  paleMint: '#c9e9dc',
  amber: '#ffc24b',
  coral: '#ff8a7a',
  white: '#ffffff',
  black: '#000000',
};

export const gradients = {
  hero: [palette.navy, palette.teal],
  onboarding: [palette.navy, '#1d5a55'],
  onboardingFooter: ['#1d5a55', '#55bd96'],
  sidebar: ['#004d40', palette.forest],
};

/** Keyed by the `level` of `getRingDisplay`. */
export const ringColors = {
  green: palette.mint,
  amber: palette.amber,
  red: palette.coral,
  paused: '#b8c7d6',
  expired: palette.coral,
  empty: palette.amber,
  track: 'rgba(255, 255, 255, 0.14)',
};

/** Keyed by the `id` of `getUvBand`. */
export const uvBandColors = {
  low: { background: '#4caf50', text: palette.navy },
  moderate: { background: '#f5c518', text: palette.navy },
  high: { background: '#f57c00', text: palette.navy },
  veryHigh: { background: '#d32f2f', text: palette.white },
  extreme: { background: '#7b3fc4', text: palette.white },
};

/** Keyed by Fitzpatrick type. */
export const skinToneColors = {
  1: '#f8dfcf',
  2: '#efc5a5',
  3: '#d9a47b',
  4: '#b57b4f',
  5: '#82502e',
  6: '#4a2c1c',
};
