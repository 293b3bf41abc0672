import { buildWetEvent, getExposureLimitMin } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useUndoToast } from '../../components/useUndoToast';
import { useActions, useAppState } from '../../stores/hooks';
import { selectOpenSession } from '../../stores/selectors';
import { radii, useSchemeTheme } from '../../styles/theme';

const OPTIONS = [
  { kind: 'swim', icon: 'water-outline', label: 'Swimming', confirmation: 'Swim logged' },
  { kind: 'sweat', icon: 'fitness-outline', label: 'Heavy sweat', confirmation: 'Heavy sweat logged' },
  { kind: 'towel', icon: 'shirt-outline', label: 'Towelled off', confirmation: 'Towelling logged' },
];

function describeEffect(state, kind) {
  const session = selectOpenSession(state);
  if (!session || kind === 'towel') return 'Ends your protection now';
  const limitMin = getExposureLimitMin(session.applications.at(-1), buildWetEvent(state, kind, state.now));
  return limitMin < session.timer.minutesLeft
    ? `Cuts your timer to ${limitMin} min`
    : 'Your timer already allows for this';
}

function WetOption({ kind, icon, label, onPress }) {
  const theme = useSchemeTheme();
  const description = useAppState((state) => describeEffect(state, kind));
  return (
    <View style={[styles.option, { backgroundColor: theme.page }]}>
      <ListRow icon={icon} label={label} description={description} onPress={onPress} />
    </View>
  );
}

export function GotWetSheet({ onClose }) {
  const { recordWetSkin } = useActions();
  const showUndoToast = useUndoToast();

  function handleSelect({ kind, confirmation }) {
    onClose();
    showUndoToast(confirmation, recordWetSkin(kind));
  }

  return (
    <Sheet title="Got wet?" message="Water, sweat and towels all take sunscreen off." onClose={onClose}>
      {OPTIONS.map((option) => (
        <WetOption key={option.kind} {...option} onPress={() => handleSelect(option)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: radii.card },
});
