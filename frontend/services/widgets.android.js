import { MINUTE_MS } from '@noonring/core';
import { requireNativeModule } from 'expo';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { TimerWidget } from '../widgets/android/TimerWidget';
import { UvWidget } from '../widgets/android/UvWidget';

const REDRAW_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns when the bitmap of the first entry needs redrawing, and when it must be hidden if that has not happened. */
function getDeadlines([entry, nextEntry]) {
  if (!nextEntry) return null;
  const isRunning = entry.state === 'active';
  const redrawAt = Math.min(nextEntry.startsAt, isRunning ? entry.startsAt + MINUTE_MS : Infinity);
  return { redrawAt, hideAt: Math.min(redrawAt + REDRAW_TIMEOUT_MS, isRunning ? entry.expiresAt : Infinity) };
}

/** An Android widget is a bitmap of the current entry. An alarm starts a headless task that draws the next. */
export function createWidgets() {
  const widgetAlarms = requireNativeModule('WidgetAlarms');

  async function drawWidget(widgetName, Widget, entries, builtAtText) {
    const deadlines = getDeadlines(entries);
    // The alarm is set first, so that a bitmap is never on screen without one.
    if (deadlines) await widgetAlarms.scheduleRedraw(widgetName, deadlines.redrawAt, deadlines.hideAt);
    await requestWidgetUpdate({
      widgetName,
      renderWidget: ({ width, height }) => (
        <Widget entry={entries[0]} builtAtText={builtAtText} size={Math.min(width, height)} />
      ),
    });
    if (!deadlines) await widgetAlarms.cancelRedraw(widgetName);
  }

  return {
    showTimeline: ({ builtAtText, uvEntries, timerEntries }) =>
      Promise.all([
        drawWidget('TimerWidget', TimerWidget, timerEntries, builtAtText),
        drawWidget('UvWidget', UvWidget, uvEntries, builtAtText),
      ]),
    /** Call while the entry file loads. The task runs when a widget is added or resized, and at each alarm. */
    onRedrawRequest: (listener) => registerWidgetTaskHandler(() => listener()),
    /** Resolves to false when the launcher does not support it. */
    pinWidget: (widgetName) => requestPinWidget({ widgetName }),
  };
}
