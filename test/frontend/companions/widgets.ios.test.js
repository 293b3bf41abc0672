import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { buildTimeline, DAY_MS, MINUTE_MS } from '@noonring/core';
import { ringColors } from '../../../frontend/styles/palette';
import { START_TIME } from '../../support/records';
import { TIMER_STATES, UV_STATES } from '../../support/timelineStates';
import { createExpoModule, startProcess } from '../push/nativeModules';
import { getTextContent, listNodes } from './widgetTree';

const FAMILIES = ['systemSmall', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const IOS_17_ENVIRONMENT = { widgetRenderingMode: 'fullColor', widgetContentMargins: { top: 16 } };

const nativeWidgets = {};
let runtime, widgets, currentTime;

/** Bundles the JavaScript runtime of expo-widgets' extension, as its Xcode build phase does. */
function buildRuntimeSource() {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'noonring-widgets-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const flags = ['--platform', 'ios', '--dev', 'false', '--skip-server', '--max-workers', '1'];
  const paths = [
    '--entry-file',
    path.join(packageDirectory, 'bundle/index.ts'),
    '--bundle-output',
    bundlePath,
  ];
  try {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...flags, ...paths], {
      cwd: path.join(__dirname, '../../../frontend'),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: path.join(packageDirectory, 'metro.config.js'),
      },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function getCurrentProps(name) {
  return nativeWidgets[name].entries.findLast(({ timestamp }) => timestamp <= currentTime).props;
}

function renderWidget(
  name,
  widgetFamily,
  { props = getCurrentProps(name), environment = IOS_17_ENVIRONMENT } = {},
) {
  vm.runInContext(`globalThis.__expoWidgetLayout = (${nativeWidgets[name].layout})`, runtime);
  return runtime.__expoWidgetRender(props, { widgetFamily, ...environment });
}

function findModifier(tree, type) {
  return listNodes(tree)
    .flatMap(({ props }) => props.modifiers ?? [])
    .find(({ $type }) => $type === type);
}

function showState({ state, now }) {
  currentTime = now;
  return widgets.showTimeline(buildTimeline(state, now));
}

beforeAll(() => {
  runtime = vm.createContext({});
  vm.runInContext(buildRuntimeSource(), runtime);
}, 300_000);

beforeEach(() => {
  function Widget(name, layout) {
    const updateTimeline = jest.fn((entries) => (nativeWidgets[name].entries = entries));
    return (nativeWidgets[name] = { layout, updateTimeline });
  }
  startProcess({ expoModules: { ExpoWidgets: createExpoModule({ Widget }) } });
  widgets = require('../../../frontend/services/widgets').createWidgets();
});

test.each([
  ['setup', 'Noonring | UV — | Unknown | Tap to set up', 'UV | — | Unknown', 'UV unknown'],
  ['unknown', 'Noonring | UV — | Unknown | Tap to refresh', 'UV | — | Unknown', 'UV unknown'],
  ['zero', 'Lisbon | UV 0 | Low | Reading at', 'UV | 0 | Low', 'UV 0 · Low'],
  ['extreme', 'Lisbon | UV 12 | Extreme | Reading at', 'UV | 12 | Extreme', 'UV 12 · Extreme'],
  ['forecast', 'Lisbon | UV 4 | Moderate | Forecast', 'UV | 4 | Moderate', 'UV 4 · Moderate'],
  ['stale', 'Lisbon | UV 4 | Moderate | Stale forecast', 'UV | 4 | Stale', 'UV 4 · Stale'],
  ['moved', 'Lisbon | UV 4 | Moderate | You’ve moved', 'UV | 4 | Moved', 'UV 4 · Moved'],
])('the UV widget renders the %s state in every family', async (name, homeText, circularText, inlineText) => {
  await showState(UV_STATES[name]);
  const trees = FAMILIES.map((family) => renderWidget('UvWidget', family));
  expect(trees.map(getTextContent)).toEqual([
    expect.stringContaining(homeText),
    circularText,
    expect.stringContaining(homeText.split(' | ').at(-1)),
    inlineText,
  ]);
  for (const tree of trees) expect(findModifier(tree, 'widgetURL').url).toBe('noonring://');
});

test.each([
  ['setup', 'Noonring | Tap to set up', 'sparkles', 'noonring://'],
  ['locked', 'Noonring Plus | Tap to unlock', 'lock.fill', 'noonring://plus'],
  ['idle', 'Not protected | Tap to apply', 'sun.max', 'noonring://apply'],
  ['expired', 'Not protected | Ran out at', 'exclamationmark.triangle', 'noonring://'],
  ['paused', 'Paused | You’re inside', 'pause.fill', 'noonring://'],
  ['pausedPastLimit', 'Paused | Reapply to go out', 'pause.fill', 'noonring://'],
  ['pausedAfterExpiry', 'Not protected | Reapply to go out', 'exclamationmark.triangle', 'noonring://'],
])('the timer widget renders the %s state with no countdown', async (name, text, symbolName, url) => {
  await showState(TIMER_STATES[name]);
  const trees = FAMILIES.map((family) => renderWidget('TimerWidget', family));
  const expectedText = expect.stringContaining(text);
  expect(trees.map(getTextContent)).toEqual([expectedText, '', expectedText, text.split(' | ')[0]]);
  expect(listNodes(trees[1]).at(-1).props.systemName).toBe(symbolName);
  expect(trees.flatMap(listNodes).filter(({ props }) => props.timerInterval)).toEqual([]);
  for (const tree of trees) expect(findModifier(tree, 'widgetURL').url).toBe(url);
});

test.each([
  ['green', 'Protected'],
  ['amber', 'Running low'],
  ['red', 'Almost out'],
])('the %s timer counts down through timerInterval', async (level, label) => {
  await showState(TIMER_STATES[level]);
  const [home, circular, rectangular, inline] = FAMILIES.map((family) => renderWidget('TimerWidget', family));
  for (const tree of [home, circular, rectangular]) {
    expect(listNodes(tree).find(({ props }) => props.timerInterval).props).toMatchObject({
      countsDown: true,
      timerInterval: { lower: START_TIME, upper: START_TIME + 80 * MINUTE_MS },
    });
  }
  expect(getTextContent(inline)).toMatch(/^Reapply at \d+:\d\d$/);
  expect(getTextContent(home)).toBe(`${label} | ${getTextContent(inline)}`);
  expect(findModifier(home, 'tint').tint.color).toBe(ringColors[level]);
});

test('WidgetKit receives every future entry, with props that a property list can hold', async () => {
  await showState(TIMER_STATES.green);
  expect(
    nativeWidgets.TimerWidget.entries
      .slice(0, -1)
      .map(({ timestamp, props }) => [(timestamp - START_TIME) / MINUTE_MS, props.label]),
  ).toEqual([
    // The entry that the widget gallery shows.
    [9, 'Not protected'],
    [10, 'Protected'],
    [56, 'Running low'],
    [73, 'Almost out'],
    [80, 'Not protected'],
    [140, 'Not protected'],
  ]);
  expect(nativeWidgets.UvWidget.entries.at(-1).props.summary).toBe('UV unknown');

  for (const testCase of [...Object.values(UV_STATES), ...Object.values(TIMER_STATES)]) {
    await showState(testCase);
    const entries = Object.values(nativeWidgets).flatMap((widget) => widget.entries);
    expect(JSON.stringify(entries, (key, value) => value ?? null)).not.toContain('null');
    expect(entries.every(({ timestamp }) => Number.isInteger(timestamp))).toBe(true);
  }
});

test('each timeline repeats its last entry far in the future, so that WidgetKit never reaches its end', async () => {
  for (const testCase of [UV_STATES.unknown, TIMER_STATES.idle, TIMER_STATES.green]) {
    await showState(testCase);
    for (const { entries } of Object.values(nativeWidgets)) {
      expect(entries.at(-1).timestamp).toBeGreaterThan(testCase.now + 365 * DAY_MS);
      expect(entries.at(-1).props).toEqual(entries.at(-2).props);
    }
  }
});

test('an unchanged timeline causes no reload', async () => {
  const { state, now } = TIMER_STATES.green;
  await showState({ state, now });
  await showState({ state, now: now + 5 * MINUTE_MS });
  for (const { updateTimeline } of Object.values(nativeWidgets))
    expect(updateTimeline).toHaveBeenCalledTimes(1);
});

test.each(['UvWidget', 'TimerWidget'])(
  '%s has a placeholder, and its own background on iOS 16',
  async (name) => {
    await showState(TIMER_STATES.green);
    expect(getTextContent(renderWidget(name, 'systemSmall', { props: {} }))).toBe('Noonring');
    const tree = renderWidget(name, 'systemSmall', { environment: {} });
    expect(findModifier(tree, 'background').style.type).toBe('linearGradient');
  },
);
