import { getActivityLabel, getReliableUv, getRingDisplay, getSunOutlook } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { ProtectionRing } from '../../components/ProtectionRing';
import { TabHeader } from '../../components/TabScreen';
import { Text } from '../../components/Text';
import { useAppState, useDerivedState, useTimeFormatter } from '../../stores/hooks';
import { selectOpenSession } from '../../stores/selectors';
import { useLayout } from '../../styles/useLayout';
import { LocationBar } from './LocationBar';
import { describeOutlook, describeTimerChange, describeUvLevel } from './messages';
import { SessionButtons } from './SessionButtons';

function getStatusText(session, outlookText, formatTime) {
  if (!session) return { headline: outlookText };
  const { expiresAt, minutesLeft, canResume, wallLimitAt, lastChange } = session.timer;
  const note = describeTimerChange(lastChange);
  if (session.state === 'active') {
    const { sunscreenName, activity } = session.applications.at(-1);
    return {
      headline: `Reapply at ${formatTime(expiresAt)}`,
      detail: ` · ${sunscreenName} · ${getActivityLabel(activity)}`,
      note,
    };
  }
  if (session.state === 'expired') return { headline: outlookText, note };
  if (canResume && minutesLeft > 0) {
    return { headline: 'You’re inside', detail: ` · Reapply if you go out after ${formatTime(wallLimitAt)}` };
  }
  return {
    headline: 'Reapply before you go back out',
    note: canResume ? note : 'It’s been over 2 hours since you applied.',
  };
}

export function TimerHero() {
  const { hasTwoColumns, hasLargeText, isWide, height } = useLayout();
  const formatTime = useTimeFormatter();
  const session = useDerivedState((state) => {
    const openSession = selectOpenSession(state);
    return (
      openSession && {
        state: openSession.state,
        timer: openSession.timer,
        applications: openSession.applications,
      }
    );
  });
  const outlook = useDerivedState((state) => getSunOutlook(state, state.now));
  const uvLevel = useAppState((state) => describeUvLevel(getReliableUv(state, state.now)));
  const { headline, detail, note } = getStatusText(session, describeOutlook(outlook, formatTime), formatTime);

  return (
    <TabHeader
      style={[
        styles.hero,
        isWide && styles.wideHero,
        hasTwoColumns && { minHeight: Math.min(height - 48, 820) },
      ]}
    >
      <LocationBar />
      <View style={[styles.status, hasTwoColumns && styles.wideStatus]}>
        <ProtectionRing
          ring={getRingDisplay(session)}
          caption={session ? `Ran out at ${formatTime(session.timer.expiresAt)}` : `UV is ${uvLevel}`}
          size={hasTwoColumns ? 314 : hasLargeText ? 280 : 200}
        />
        <View aria-live="polite">
          <Text variant="label" align="center">
            {headline}
            {detail && (
              <Text variant="caption" tone="textSecondary">
                {detail}
              </Text>
            )}
          </Text>
          {note && (
            <Text variant="caption" tone="textSecondary" align="center">
              {note}
            </Text>
          )}
        </View>
      </View>
      <SessionButtons session={session} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingTop: 8 },
  wideHero: { paddingTop: 12 },
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 9, paddingBottom: 10 },
  wideStatus: { gap: 22, paddingVertical: 20 },
});
