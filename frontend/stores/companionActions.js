import { buildTimeline, buildWatchContext, parseWatchCommands, SECOND_MS } from '@noonring/core';
import { createMutex, createSerialTask } from './serialTask';

const MAX_ACKNOWLEDGED_IDS = 100;

/** Returns a function that runs `operation` and logs its failure instead of rejecting. */
function withFailureLog(description, operation) {
  return async (...parameters) => {
    try {
      await operation(...parameters);
    } catch (error) {
      console.warn(`Failed to ${description}.`, error);
    }
  };
}

export function createCompanionActions({ store, services, actions }) {
  const { widgets, watch, clock, lifecycle } = services;
  const runExclusively = createMutex();
  // Not stored: after a restart the watch resends, and the duplicate is acknowledged again.
  let acknowledgedIds = [];

  const updateWidgets = withFailureLog('update the widgets', (timeline) => widgets?.showTimeline(timeline));
  const updateWatch = withFailureLog('update the watch', (state, timeline) =>
    watch?.sendContext(buildWatchContext(state, timeline, acknowledgedIds)),
  );

  const publishTimeline = createSerialTask(
    withFailureLog('build the timeline', async () => {
      if (!widgets && !watch) return;
      // Lets the ring paint first. Android suspends timers in the background.
      if (lifecycle.isForeground()) await new Promise((resolve) => setTimeout(resolve, 0));
      const state = store.getState();
      if (state.loadStatus !== 'loaded') return;
      const timeline = buildTimeline(state, clock.getNow());
      await Promise.all([updateWidgets(timeline), updateWatch(state, timeline)]);
    }),
  );

  const refreshTimeline = withFailureLog('load the state for the timeline', async () => {
    await actions.loadState();
    await publishTimeline();
  });

  /** Stops at the first command that cannot be stored. The watch resends it and those after it. */
  const recordCommands = withFailureLog('record a watch command', async (commands) => {
    for (const command of commands) {
      await actions.handleCommand(command);
      acknowledgedIds = [...acknowledgedIds.filter((id) => id !== command.id), command.id].slice(
        -MAX_ACKNOWLEDGED_IDS,
      );
    }
  });

  /** A message without commands asks for the current context. */
  async function handleWatchMessage(json) {
    await runExclusively(() => recordCommands(parseWatchCommands(json)));
    await refreshTimeline();
  }

  function connectCompanions() {
    widgets?.onRedrawRequest?.(refreshTimeline);
    watch?.onMessage(handleWatchMessage);
    watch?.onConnectionChange(publishTimeline);
  }

  return {
    connectCompanions,
    publishTimeline,
    /** Calls `listener(now)` every second until the returned function is called. */
    onEverySecond: (listener) => clock.startInterval(() => listener(clock.getNow()), SECOND_MS),
    // Undefined where an app cannot ask the launcher to add a widget.
    pinWidget: widgets?.pinWidget,
  };
}
