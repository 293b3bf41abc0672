import { formatAge, getClockErrorMs, isSnapshotDistant } from '@noonring/core';
import { useActions, useAppState } from '../stores/hooks';
import { Banner } from './Banner';

function selectMessage(state) {
  const { snapshot, devicePosition } = state;
  if (devicePosition && isSnapshotDistant(state)) {
    return `You’ve moved. This UV is for ${snapshot.locationName ?? 'your last location'}.`;
  }
  const errorMs = getClockErrorMs(snapshot);
  return errorMs === 0
    ? null
    : `Your device’s clock is about ${formatAge(errorMs)} out, so this UV may be wrong. Set the time automatically.`;
}

/** Says when the UV on screen may not be the UV around the user. */
export function UvReliabilityNotice() {
  const { refreshUv } = useActions();
  const isRefreshing = useAppState(({ isRefreshingUv }) => isRefreshingUv);
  const message = useAppState(selectMessage);
  return (
    message && (
      <Banner message={message} action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshUv }} />
    )
  );
}
