// The report is one SVG that scales to the paper's width, so its content never adds a second page.
import { MISSING_VALUE } from '@noonring/core';
import { TIME_KINDS } from '../../components/charts/Legend';
import { formatWeekRange } from '../../components/dateFormats';
import { palette, ringColors } from '../../styles/palette';
import { getSchemeTheme } from '../../styles/theme';
import { buildTrendLayout, buildWeekLayout, PLOT_LEFT } from './chartLayout';
import {
  describeScoreChange,
  describeTotals,
  describeUsage,
  getScoreColor,
  listWeekTiles,
  listWeekTimeKinds,
  SCORE_EXPLANATION,
} from './messages';

// The aspect ratio fits both A4 and US Letter.
const PAGE = { width: 720, height: 960 };
const CHART_SIZE = { width: PAGE.width, height: 190 };
const MAX_SUNSCREEN_ROW_COUNT = 4;
const TILE_GAP = 12;
const RING_RADIUS = 52;
const theme = getSchemeTheme('light');

function escapeText(text) {
  return String(text).replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `children` is markup. Text goes through `renderText`. */
function renderElement(name, attributes, ...children) {
  const attributeText = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeText(value)}"`);
  return `<${name}${attributeText.join('')}>${children.flat(Infinity).join('')}</${name}>`;
}

function renderText(
  text,
  x,
  y,
  { size = 12, isBold, fill = isBold ? theme.text : theme.textSecondary, anchor = 'start' } = {},
) {
  return renderElement(
    'text',
    { x, y, fill, 'font-size': size, 'font-weight': isBold ? 700 : 400, 'text-anchor': anchor },
    escapeText(text),
  );
}

function renderSection(title, y, ...children) {
  return renderElement(
    'g',
    { transform: `translate(0 ${y})` },
    renderText(title, 0, -14, { size: 17, isBold: true }),
    children,
  );
}

function renderScoreRing({ score }) {
  const circle = { r: RING_RADIUS, fill: 'none', 'stroke-width': 10 };
  const circumference = 2 * Math.PI * RING_RADIUS;
  return renderElement(
    'g',
    { transform: `translate(${PAGE.width - 90} 85)` },
    renderElement('circle', { ...circle, stroke: ringColors.track }),
    renderElement('circle', {
      ...circle,
      stroke: score > 0 ? getScoreColor(score) : 'none',
      'stroke-linecap': 'round',
      'stroke-dasharray': `${(circumference * score) / 100} ${circumference}`,
      transform: 'rotate(-90)',
    }),
    renderText(score ?? MISSING_VALUE, 0, 8, {
      size: 36,
      isBold: true,
      fill: palette.white,
      anchor: 'middle',
    }),
    renderText('of 100', 0, 26, { fill: palette.paleMint, anchor: 'middle' }),
  );
}

function renderHeader(week) {
  return [
    renderElement(
      'linearGradient',
      { id: 'header', x2: 0, y2: 1 },
      [palette.navy, palette.teal].map((color, offset) =>
        renderElement('stop', { offset, 'stop-color': color }),
      ),
    ),
    renderElement('rect', { width: PAGE.width, height: 170, rx: 24, fill: 'url(#header)' }),
    renderText('Noonring sun protection report', 28, 42, { size: 14, isBold: true, fill: palette.mint }),
    renderText(formatWeekRange(week), 28, 82, { size: 32, isBold: true, fill: palette.white }),
    renderText(describeTotals(week), 28, 116, { size: 15, fill: palette.paleMint }),
    renderText(describeScoreChange(week, 'the week before') ?? '', 28, 140, {
      size: 15,
      isBold: true,
      fill: palette.white,
    }),
    renderScoreRing(week),
  ];
}

function renderTiles(week, y) {
  return listWeekTiles(week).map(({ label, value }, index, tiles) => {
    const step = (PAGE.width + TILE_GAP) / tiles.length;
    const x = index * step;
    return [
      renderElement('rect', { x, y, width: step - TILE_GAP, height: 64, rx: 14, fill: theme.page }),
      renderText(label, x + 16, y + 24, { size: 13 }),
      renderText(value, x + 16, y + 49, { size: 21, isBold: true }),
    ];
  });
}

function renderAxes({ gridYByLabel, columns, labelY, width }) {
  return [
    Object.entries(gridYByLabel).map(([label, y]) => [
      renderElement('path', {
        d: `M${PLOT_LEFT} ${y}H${width}`,
        stroke: theme.border,
        'stroke-dasharray': '3 4',
      }),
      renderText(label, 0, y + 4),
    ]),
    columns.map(({ x, label }) => renderText(label, x, labelY, { anchor: 'middle' })),
  ];
}

function renderWeekChart(week) {
  const layout = buildWeekLayout(week.days, CHART_SIZE);
  const getFill = (kind) => theme[TIME_KINDS[kind].tone];
  return [
    listWeekTimeKinds(week).map((kind, index, kinds) => {
      const x = PAGE.width - (kinds.length - index) * 96 + 12;
      return [
        renderElement('circle', { cx: x, cy: -19, r: 4.5, fill: getFill(kind) }),
        renderText(TIME_KINDS[kind].label, x + 9, -15),
      ];
    }),
    renderAxes(layout),
    layout.segments.map(({ kind, ...rectangle }) =>
      renderElement('rect', { ...rectangle, fill: getFill(kind) }),
    ),
  ];
}

function renderTrendChart(months) {
  const layout = buildTrendLayout(months, CHART_SIZE);
  return [
    renderAxes(layout),
    renderElement('path', { d: layout.areaPath, fill: theme.chartFill }),
    renderElement('path', {
      d: layout.linePath,
      fill: 'none',
      stroke: theme.chartProtected,
      'stroke-width': 2.5,
    }),
    layout.points.map(({ index, cx, cy }) => [
      renderElement('circle', { cx, cy, r: 4, fill: theme.chartProtected }),
      renderText(months[index].score, cx, cy - 9, { size: 11, isBold: true, anchor: 'middle' }),
    ]),
  ];
}

function renderSunscreens({ sunscreenUsage }) {
  if (sunscreenUsage.length === 0) return renderText('None logged in this week.', 0, 12, { size: 13 });
  return sunscreenUsage
    .slice(0, MAX_SUNSCREEN_ROW_COUNT)
    .map((usage, index) => [
      renderText(usage.name, 0, 12 + index * 22, { size: 13, fill: theme.text }),
      renderText(describeUsage(usage), PAGE.width, 12 + index * 22, { size: 13, anchor: 'end' }),
    ]);
}

/** Returns the HTML document of the report on `week` and the 12 `months`. */
export function buildReportHtml({ week, months }) {
  const drawing = renderElement(
    'svg',
    { viewBox: `0 0 ${PAGE.width} ${PAGE.height}` },
    renderHeader(week),
    renderTiles(week, 182),
    renderSection('Time outside', 296, renderWeekChart(week)),
    renderSection('Score over the last 12 months', 540, renderTrendChart(months)),
    renderSection('Most used sunscreens', 784, renderSunscreens(week)),
    renderElement('path', { d: `M0 ${PAGE.height - 46}H${PAGE.width}`, stroke: theme.border }),
    renderText(SCORE_EXPLANATION, 0, PAGE.height - 24, { size: 11 }),
    renderText('Noonring is a wellness aid, not a medical device.', 0, PAGE.height - 7, { size: 11 }),
  );
  return `<!doctype html><html lang="en-GB"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Noonring report ${formatWeekRange(week)}</title>
<style>
@page { margin: 0 }
body { margin: 0; padding: 6% 7% 0; font-family: -apple-system, Roboto, 'Segoe UI', Arial, sans-serif }
svg { display: block; width: 100% }
</style>${drawing}</html>`;
}
