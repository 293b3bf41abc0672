import { buildTimeline, buildWatchContext } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useAppState, useFeature, useTimeFormatter } from '../../stores/hooks';
import { createSelector } from '../../stores/selectors';
import { useLayout } from '../../styles/useLayout';
import { GUIDES } from './guides';
import { HomeScreenPreview } from './HomeScreenPreview';
import { LockScreenPreview } from './LockScreenPreview';
import { PinButtons } from './PinButtons';
import { PreviewCard } from './PreviewCard';
import { WatchPreview } from './WatchPreview';

const IS_WEB = Platform.OS === 'web';
const PLATFORM_OPTIONS = [
  { value: 'ios', label: 'iPhone', icon: 'logo-apple' },
  { value: 'android', label: 'Android', icon: 'logo-android' },
];
// The card width at which previews have their real size.
const REFERENCE_WIDTH = 358;
const MAX_SCALE = 1.25;

const selectPreviews = createSelector(
  (state) => [state],
  (state) => {
    const timeline = buildTimeline(state, state.now);
    const [{ caption, actions }] = buildWatchContext(state, timeline, []).timerEntries;
    return { timeline, watchEntry: { ...timeline.watchEntries[0], caption, actions } };
  },
);

export function WidgetsScreen() {
  const navigation = useNavigation();
  const { width } = useLayout();
  const formatTime = useTimeFormatter();
  const hasTimerWidget = useFeature('timerWidget');
  const { timeline, watchEntry } = useAppState(selectPreviews);
  const [platform, setPlatform] = useState(IS_WEB ? 'ios' : Platform.OS);

  const guides = GUIDES[platform];
  const scale = Math.min(MAX_SCALE, (width - 32) / REFERENCE_WIDTH);
  const [clockText] = formatTime(timeline.builtAt).split(/\s/);

  return (
    <StackScreen title={Platform.OS === 'android' ? 'Widgets' : 'Widgets and watch'}>
      <Text tone="textSecondary">
        {IS_WEB && 'These come with the Noonring phone app. '}Each preview shows what you’d see right now.
      </Text>
      {IS_WEB && (
        <ChipGroup label="Phone" options={PLATFORM_OPTIONS} value={platform} onChange={setPlatform} />
      )}
      {!hasTimerWidget && (
        <Banner
          isNeutral
          icon="lock-closed-outline"
          message={`The UV widget is free. Plus adds the timer widget${guides.watch ? ' and the watch app' : ''}.`}
          action={{ label: 'Upgrade', onPress: () => navigation.navigate('Paywall', { next: 'Widgets' }) }}
        />
      )}
      <PreviewCard
        {...guides.homeScreen}
        preview={<HomeScreenPreview timeline={timeline} platform={platform} scale={scale} />}
      >
        <PinButtons />
      </PreviewCard>
      <PreviewCard
        {...guides.lockScreen}
        preview={
          platform === 'ios' && <LockScreenPreview timeline={timeline} clockText={clockText} scale={scale} />
        }
      />
      {guides.watch && (
        <PreviewCard
          {...guides.watch}
          preview={<WatchPreview entry={watchEntry} clockText={clockText} scale={scale} />}
        />
      )}
    </StackScreen>
  );
}
