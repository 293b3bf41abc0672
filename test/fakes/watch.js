// A model of frontend/targets/_shared/WatchState.swift, which no test can run. Change both together.
import { MINUTE_MS } from '@noonring/core';
import { buildUuid } from '../support/records.js';

const UNKNOWN_ENTRY = { startsAt: 0, level: 'setup', minutesLeft: 0, isRunning: false, actions: [] };

let commandCount = 5000;

/** Returns the entry that applies at `time`. */
export function findEntry(entries, time, toleranceMs = 0) {
  return (
    entries.findLast(({ startsAt }) => startsAt <= time) ??
    entries.find(({ startsAt }) => startsAt <= time + toleranceMs)
  );
}

function shiftEntry(entry, offsetMs) {
  return {
    ...entry,
    startsAt: entry.startsAt + offsetMs,
    expiresAt: entry.expiresAt && entry.expiresAt + offsetMs,
  };
}

function predictOutcome({ type, timestamp }, current, plan) {
  if (type === 'reapply') {
    const duration = findEntry(plan.durationEntries, timestamp) ?? plan.durationEntries.at(-1);
    const countdown = plan.countdowns.find(({ durationMin }) => durationMin === duration.durationMin);
    return countdown.entries.map((entry) => shiftEntry(entry, timestamp));
  }
  const template = type === 'pause' ? plan.pausedEntry : plan.resumingEntry;
  return current.isRunning || current.level === template.level
    ? [shiftEntry(template, timestamp)]
    : [{ ...current, actions: template.actions }];
}

export function createFakeWatch() {
  let context = null;
  let pendingCommands = [];

  function listTimerEntries() {
    if (!context?.offlinePlan) return context?.timerEntries ?? [];
    const { offlinePlan: plan, ownerId, predictableFrom, clockToleranceMs } = context;
    return pendingCommands
      .filter((command) => command.ownerId === ownerId && command.timestamp >= predictableFrom)
      .reduce((entries, command) => {
        const current = findEntry(entries, command.timestamp, clockToleranceMs) ?? UNKNOWN_ENTRY;
        const cutoffEntries = plan.cutoffEntries.filter(({ startsAt }) => startsAt > command.timestamp);
        const cutoffAt = cutoffEntries[0]?.startsAt ?? Infinity;
        const outcome = predictOutcome(command, current, plan);
        return [...outcome.filter(({ startsAt }) => startsAt < cutoffAt), ...cutoffEntries];
      }, context.timerEntries);
  }

  function getTimerEntry(time) {
    const entry = findEntry(listTimerEntries(), time, context?.clockToleranceMs) ?? UNKNOWN_ENTRY;
    const elapsedMin = entry.isRunning ? Math.floor(Math.max(0, time - entry.startsAt) / MINUTE_MS) : 0;
    return { ...entry, minutesLeft: Math.max(0, entry.minutesLeft - elapsedMin) };
  }

  return {
    getTimerEntry,
    getContext: () => context,
    getPendingCommands: () => pendingCommands,

    receiveContext(json, now) {
      const incoming = JSON.parse(json);
      if (context?.builtAt > incoming.builtAt && now + context.clockToleranceMs >= context.builtAt) return;
      context = incoming;
      pendingCommands = pendingCommands.filter(({ id }) => !incoming.acknowledgedIds.includes(id));
    },

    /** Queues a command and returns it. The test decides when it reaches the phone. */
    tapButton(type, timestamp) {
      const command = { id: buildUuid(++commandCount), type, timestamp, ownerId: context.ownerId };
      pendingCommands = [...pendingCommands, command];
      return command;
    },

    getReminderTime(time) {
      const { isRunning, expiresAt } = getTimerEntry(time);
      return isRunning && findEntry(context.offlinePlan.reminder.entries, expiresAt)?.isAllowed
        ? expiresAt
        : null;
    },
  };
}
