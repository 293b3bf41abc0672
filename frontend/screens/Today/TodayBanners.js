import { isSnapshotDistant } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { UvReliabilityNotice } from '../../components/UvReliabilityNotice';
import { ReminderNotice } from '../../components/ReminderNotice';
import { useActions, useAppState } from '../../stores/hooks';
import { selectHasLocation, selectOpenSession } from '../../stores/selectors';

function selectUvProblem(state) {
  if (!selectHasLocation(state)) return 'noLocation';
  return state.isOnline ? state.uvError : 'offline';
}

function UvProblemBanner() {
  const navigation = useNavigation();
  const { refreshUv } = useActions();
  const problem = useAppState(selectUvProblem);
  const hasSnapshot = useAppState((state) => state.snapshot !== null && !isSnapshotDistant(state));
  if (!problem) return null;

  const consequence = hasSnapshot ? 'Showing the saved forecast.' : 'The timer still works.';
  const locationAction = { label: 'Set location', onPress: () => navigation.navigate('Location') };
  const fetchFailure = {
    message: `Couldn’t update the UV. ${consequence}`,
    action: { label: 'Try again', onPress: refreshUv },
  };
  const banners = {
    noLocation: {
      icon: 'location-outline',
      message: 'Choose a city or turn on location to get the UV.',
      action: locationAction,
    },
    position: {
      icon: 'location-outline',
      message: 'Couldn’t find where you are now.',
      action: locationAction,
    },
    offline: { icon: 'cloud-offline-outline', isNeutral: true, message: `You’re offline. ${consequence}` },
    network: fetchFailure,
    server: fetchFailure,
  };
  return <Banner {...banners[problem]} />;
}

function selectRunningExpiry(state) {
  const session = selectOpenSession(state);
  return session?.state === 'active' ? session.timer.expiresAt : undefined;
}

export function TodayBanners() {
  const { dismissQuarantineNotice } = useActions();
  const hasQuarantinedRecords = useAppState((state) => state.hasQuarantinedRecords);
  const expiresAt = useAppState(selectRunningExpiry);
  return (
    <>
      {hasQuarantinedRecords && (
        <Banner
          message="Some saved data was damaged and has been set aside. The rest is intact."
          action={{ label: 'OK', onPress: dismissQuarantineNotice }}
        />
      )}
      <UvProblemBanner />
      <UvReliabilityNotice />
      <ReminderNotice
        fireAt={expiresAt}
        hiddenKinds={expiresAt ? ['openTab'] : ['openTab', 'unavailable', 'undetermined', 'inexactAlarms']}
      />
    </>
  );
}
