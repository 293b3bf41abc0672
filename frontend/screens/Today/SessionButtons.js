import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { hideToast } from '../../components/toast';
import { useUndoToast } from '../../components/useUndoToast';
import { useActions } from '../../stores/hooks';
import { useLayout } from '../../styles/useLayout';
import { GotWetSheet } from './GotWetSheet';
import { SessionSummarySheet } from './SessionSummary';

/** Each button keeps its position in every state, so that a double tap cannot land on another action. */
function OpenSessionButtons({ session, onApply, onEnd }) {
  const actions = useActions();
  const showUndoToast = useUndoToast();
  const { width } = useLayout();
  const [isWetSheetOpen, setIsWetSheetOpen] = useState(false);

  const { minutesLeft, canResume } = session.timer;
  const isPaused = session.state === 'paused';
  const secondaryButtons = [
    {
      label: 'Got wet',
      icon: 'water-outline',
      disabled: minutesLeft === 0,
      onPress: () => setIsWetSheetOpen(true),
    },
    isPaused
      ? { label: 'Back outside', variant: 'white', onPress: actions.resumeSession }
      : { label: 'I’m inside', icon: 'home-outline', onPress: actions.pauseSession },
    { label: 'End session', icon: 'stop-circle-outline', onPress: onEnd },
  ].slice(isPaused && !canResume ? 2 : 0);

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Button
          label="Reapply"
          icon="refresh-outline"
          style={styles.reapply}
          onPress={() => showUndoToast('Reapplied', actions.reapplySunscreen())}
        />
        <Button label="Apply" variant="secondary" style={styles.apply} onPress={onApply} />
      </View>
      <View style={[styles.row, styles.secondaryRow]}>
        {secondaryButtons.map(({ icon, ...props }, index) => (
          <Button
            key={index}
            isSmall
            isToggle
            variant="secondary"
            icon={width >= 375 ? icon : undefined}
            style={styles.secondary}
            {...props}
          />
        ))}
      </View>
      {isWetSheetOpen && <GotWetSheet onClose={() => setIsWetSheetOpen(false)} />}
    </View>
  );
}

export function SessionButtons({ session }) {
  const navigation = useNavigation();
  const { endSession } = useActions();
  const [endEventId, setEndEventId] = useState(null);

  function handleApply() {
    hideToast();
    navigation.navigate('Apply');
  }

  function handleEnd() {
    hideToast();
    setEndEventId(endSession());
  }

  if (session) return <OpenSessionButtons session={session} onApply={handleApply} onEnd={handleEnd} />;
  return (
    <>
      <Button label="Apply" onPress={handleApply} />
      {endEventId && <SessionSummarySheet endEventId={endEventId} onClose={() => setEndEventId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  secondaryRow: { columnGap: 6 },
  reapply: { flexGrow: 3 },
  apply: { flexGrow: 1 },
  secondary: { flexGrow: 1, paddingHorizontal: 6 },
});
