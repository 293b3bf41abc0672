import { MINUTE_MS } from '@noonring/core';
import { createWidget } from 'expo-widgets';
import { buildTimerProps, TimerLayout } from '../widgets/ios/TimerLayout';
import { buildUvProps, UvLayout } from '../widgets/ios/UvLayout';

// expo-widgets uses the `atEnd` policy, under which a timeline that has ended is reloaded repeatedly. That
// consumes the daily reload budget, which an update from a background launch needs.
const TIMELINE_END_AT = Date.UTC(2100, 0);

/** Returns a function that replaces the widget's timeline. WidgetKit limits reloads, so it skips a repeat. */
function createTimelineUpdater(widget, buildProps) {
  let previousSignature = null;
  return (entries, builtAt) => {
    const widgetEntries = [...entries, { ...entries.at(-1), startsAt: TIMELINE_END_AT }].map((entry) => ({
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
