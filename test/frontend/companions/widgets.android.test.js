import { buildTimeline, formatTime, MINUTE_MS } from '@noonring/core';
import { ringColors } from '../../../frontend/styles/palette';
import { PLUS_ENTITLEMENT, START_TIME } from '../../support/records';
import { TIMER_STATES, UV_STATES } from '../../support/timelineStates';
import { createExpoModule, startProcess } from '../push/nativeModules';
import { startOnboardedApp, waitForIdle } from '../testApp';
import { getTextContent, listNodes } from './widgetTree';

const EXPIRES_AT = START_TIME + 80 * MINUTE_MS;
const EXPIRY_TEXT = formatTime(EXPIRES_AT, '24h');

/** Starts a process on fakes of the two native modules. `trees` holds the output of the library's buildWidgetTree. */
function startLauncher() {
  const trees = {};
  const alarms = {};
  const WidgetAlarms = createExpoModule({
    scheduleRedraw: async (widgetName, redrawAt, hideAt) => (alarms[widgetName] = { redrawAt, hideAt }),
    cancelRedraw: async (widgetName) => delete alarms[widgetName],
  });
  const AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 170, height: 200 }],
    drawWidgetById: ({ light }, widgetName) => (trees[widgetName] = light),
  };
  const { reactNative } = startProcess({
    expoModules: { WidgetAlarms },
    reactNativeModules: { AndroidWidget },
  });
  const registerTask = jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  const widgets = require('../../../frontend/services/widgets').createWidgets();
  return {
    trees,
    alarms,
    widgets,
    runHeadlessTask: () => registerTask.mock.lastCall[1]()({ widgetAction: 'WIDGET_UPDATE' }),
  };
}

async function showState({ state, now }) {
  const launcher = startLauncher();
  const timeline = buildTimeline(state, now);
  await launcher.widgets.showTimeline(timeline);
  await waitForIdle();
  return { ...launcher, builtAtText: timeline.builtAtText };
}

test.each([
  ['setup', 'Noonring | UV — | Unknown | Tap to set up'],
  ['unknown', 'Noonring | UV — | Unknown | Tap to refresh'],
  ['zero', 'Lisbon | UV 0 | Low | Reading at'],
  ['extreme', 'Lisbon | UV 12 | Extreme | Reading at'],
  ['forecast', 'Lisbon | UV 4 | Moderate | Forecast'],
  ['stale', 'Lisbon | UV 4 | Moderate | Stale forecast'],
  ['moved', 'Lisbon | UV 4 | Moderate | You’ve moved'],
])('the UV widget renders the %s state with the time of drawing', async (name, expectedText) => {
  const { trees, alarms, builtAtText } = await showState(UV_STATES[name]);
  expect(getTextContent(trees.UvWidget)).toContain(expectedText);
  expect(getTextContent(trees.UvWidget)).toContain(builtAtText);
  expect(trees.UvWidget.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'noonring://' },
  });
  expect('UvWidget' in alarms).toBe(/UV \d/.test(expectedText));
});

test.each([
  ['setup', 'Noonring | Tap to set up', 'noonring://'],
  ['locked', 'Noonring Plus | Tap to unlock', 'noonring://plus'],
  ['idle', 'Not protected | Tap to apply', 'noonring://apply'],
  ['expired', `Not protected | Ran out at ${EXPIRY_TEXT}`, 'noonring://'],
  ['pausedPastLimit', 'Paused | Reapply to go out', 'noonring://'],
  ['pausedAfterExpiry', 'Not protected | Reapply to go out', 'noonring://'],
])('the timer widget renders the %s state with an empty ring', async (name, expectedText, uri) => {
  const { trees } = await showState(TIMER_STATES[name]);
  expect(getTextContent(trees.TimerWidget)).toBe(expectedText);
  expect(trees.TimerWidget.props.clickActionData).toEqual({ uri });
  expect(JSON.stringify(trees.TimerWidget)).not.toContain('stroke-dasharray');
});

test.each([
  ['green', `70 | min left | Reapply at ${EXPIRY_TEXT}`],
  ['amber', `20 | min left | Reapply at ${EXPIRY_TEXT}`],
  ['red', `5 | min left | Reapply at ${EXPIRY_TEXT}`],
  ['paused', '50 | min left | Paused'],
])('the %s bitmap stays true if it is never redrawn', async (level, expectedText) => {
  const { trees, builtAtText } = await showState(TIMER_STATES[level]);
  expect(getTextContent(trees.TimerWidget)).toBe(`${expectedText} | ${builtAtText}`);
  expect(trees.TimerWidget.props.accessibilityLabel).toContain(builtAtText);
  expect(JSON.stringify(trees.TimerWidget)).not.toContain('Protected');
  expect(listNodes(trees.TimerWidget).find(({ type }) => type === 'SvgWidget').props.svgString).toContain(
    ringColors[level],
  );
});

test('with the app closed, alarms redraw each minute and no countdown outlasts the expiry', async () => {
  const app = await startOnboardedApp({ entitlement: PLUS_ENTITLEMENT });
  await app.applySunscreen();
  const { trees, alarms, widgets, runHeadlessTask } = startLauncher();
  await app.restartApp({ widgets, isForeground: false });

  for (let minutesLeft = 80; minutesLeft > 0; minutesLeft--) {
    expect(getTextContent(trees.TimerWidget)).toMatch(new RegExp(`^${minutesLeft} \\| min left`));
    const { redrawAt, hideAt } = alarms.TimerWidget;
    expect(hideAt).toBe(Math.min(redrawAt + 2 * MINUTE_MS, EXPIRES_AT));
    await app.clock.setTime(redrawAt);
    await runHeadlessTask();
  }
  expect(app.clock.getNow()).toBe(EXPIRES_AT);
  expect(getTextContent(trees.TimerWidget)).toBe(`Not protected | Ran out at ${EXPIRY_TEXT}`);

  await app.clock.setTime(alarms.TimerWidget.redrawAt);
  await runHeadlessTask();
  expect(getTextContent(trees.TimerWidget)).toBe('Not protected | Tap to apply');
  expect(alarms.TimerWidget).toBeUndefined();
});
