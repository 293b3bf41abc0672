import { isSnapshotDistant } from '@noonring/core';
import { useActions, useAppState } from '../stores/hooks';
import { Banner } from './Banner';

export function DistanceNotice() {
  const { refreshUv } = useActions();
  const isRefreshing = useAppState(({ isRefreshingUv }) => isRefreshingUv);
  const locationName = useAppState(({ snapshot }) => snapshot?.locationName ?? 'your last location');
  if (!useAppState(isSnapshotDistant)) return null;
  return (
    <Banner
      icon="navigate-outline"
      message={`You’ve moved. This UV is for ${locationName}.`}
      action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshUv }}
    />
  );
}
