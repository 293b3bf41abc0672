// The text, colours and links that the iOS widgets, the Android widgets and their previews share.
import { formatCount, MISSING_VALUE } from '@noonring/core';
import { gradients, palette, ringColors, uvBandColors } from '../styles/palette';

/** The side of the square for which widget dimensions are given. */
export const WIDGET_SIZE = 158;

export const WIDGET_COLORS = {
  background: gradients.hero,
  text: palette.white,
  textSecondary: palette.paleMint,
};

/** For each level without a running countdown: its SF Symbols name and a stroked path in a 24 × 24 box. */
export const TIMER_ICONS = {
  setup: { symbolName: 'sparkles', path: 'M12 3l2.5 6.5L21 12l-6.5 2.5L12 21l-2.5-6.5L3 12l6.5-2.5z' },
  locked: { symbolName: 'lock.fill', path: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4M12 15v2' },
  empty: {
    symbolName: 'sun.max',
    path: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M19 5l-1.4 1.4M5 19l1.4-1.4M19 19l-1.4-1.4',
  },
  expired: { symbolName: 'exclamationmark.triangle', path: 'M12 2l10 18H2zM12 9v4M12 16.5v0.1' },
  paused: { symbolName: 'pause.fill', path: 'M7 5h3v14H7zM14 5h3v14h-3z' },
};

const TODAY_URL = 'noonring://';
const URLS_BY_STATE = { idle: 'noonring://apply', locked: 'noonring://plus' };
const UNKNOWN_BAND_COLORS = { background: ringColors.paused, text: palette.navy };

export function getUvContent({ uv, bandId, label, locationName, note, warning }) {
  return {
    value: String(uv ?? MISSING_VALUE),
    label,
    locationName,
    note,
    noteColor: warning ? palette.amber : WIDGET_COLORS.textSecondary,
    badgeColors: uvBandColors[bandId] ?? UNKNOWN_BAND_COLORS,
    shortLabel: warning ?? label,
    summary: bandId ? `UV ${uv} · ${label}` : 'UV unknown',
    shortSummary: bandId ? `UV ${uv} · ${warning ?? label}` : 'UV unknown',
    description: `UV ${bandId ? `${uv}, ${label}` : 'unknown'}, ${locationName}, ${note}`,
    url: TODAY_URL,
  };
}

export function getTimerContent({ state, level, label, caption, expiryText, minutesLeft }) {
  const detail = expiryText ? `${caption} ${expiryText}` : caption;
  return {
    label,
    detail,
    color: ringColors[level] ?? ringColors.paused,
    description: minutesLeft > 0 ? `${formatCount(minutesLeft, 'minute')} left, ${detail}` : detail,
    url: URLS_BY_STATE[state] ?? TODAY_URL,
  };
}

/**
 * Returns the content for a bitmap, which can stay on screen after its entry has ended. It omits the
 * present-tense label of a running timer and dates the minutes, so that it remains true.
 */
export function getTimerBitmapContent(entry, builtAtText) {
  const content = getTimerContent(entry);
  if (entry.minutesLeft === 0) return content;
  return {
    ...getTimerContent({ ...entry, caption: builtAtText, expiryText: undefined }),
    label: entry.state === 'active' ? content.detail : content.label,
  };
}
