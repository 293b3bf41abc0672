const RING_LABELS = {
  empty: 'Not protected',
  expired: 'Not protected',
  paused: 'Paused',
  green: 'Protected',
  amber: 'Running low',
  red: 'Almost out',
};

function getRingLevel(status) {
  if (!status?.timer) return 'empty';
  const { minutesLeft, durationMin } = status.timer;
  if (minutesLeft === 0) return 'expired';
  if (status.state === 'paused') return 'paused';
  if (minutesLeft * 100 > durationMin * 30) return 'green';
  return minutesLeft * 100 >= durationMin * 10 ? 'amber' : 'red';
}

/** Returns the `level`, `label`, `minutesLeft` and `percent` that the ring shows for a session status. */
export function getRingDisplay(status) {
  const level = getRingLevel(status);
  const { minutesLeft = 0, durationMin = 1 } = status?.timer ?? {};
  const percent = Math.min(100, Math.round((minutesLeft * 100) / durationMin));
  return { level, label: RING_LABELS[level], minutesLeft, percent };
}
