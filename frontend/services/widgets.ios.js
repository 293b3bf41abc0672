import { MINUTE_MS } from '@noonring/core';
import { createWidget } from 'expo-widgets';
import { buildTimerProps, TimerLayout } from '../widgets/ios/TimerLayout';
import { buildUvProps, UvLayout } from '../widgets/ios/UvLayout';

/** Returns a function that replaces the widget's timeline. WidgetKit limits reloads, so it skips a repeat. */
function createTimelineUpdater(widget, buildProps) {
  let previousSignature = null;
  return (entries, builtAt) => {
    const widgetEntries = entries.map((entry) => ({
      date: new Date(entry.startsAt),
      props: buildProps(entry),
    }));
    const signature = JSON.stringify(widgetEntries.map(({ date, props }) => [date > builtAt && date, props]));
    if (signature !== previousSignature) widget.updateTimeline(widgetEntries);
    previousSignature = signature;
  };
}

/** WidgetKit stores the whole timeline and advances through it without the app. */
export function createWidgets() {
  const updateUvWidget = createTimelineUpdater(createWidget('UvWidget', UvLayout), buildUvProps);
  const updateTimerWidget = createTimelineUpdater(createWidget('TimerWidget', TimerLayout), buildTimerProps);
  return {
    async showTimeline({ builtAt, uvEntries, timerEntries }) {
      // The widget gallery shows the first entry however old it is, so that entry must claim no protection.
      const galleryEntry = { ...timerEntries.at(-1), startsAt: timerEntries[0].startsAt - MINUTE_MS };
      updateTimerWidget([galleryEntry, ...timerEntries], builtAt);
      updateUvWidget(uvEntries, builtAt);
    },
  };
}
