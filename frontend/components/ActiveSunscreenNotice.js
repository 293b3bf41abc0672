import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions, useDerivedState } from '../stores/hooks';
import { selectSunscreens } from '../stores/selectors';
import { Banner } from './Banner';
import { Sheet } from './Sheet';
import { SunscreenCard } from './SunscreenCard';

/** After Plus has lapsed, explains the read-only sunscreens and lets the user pick the one that stays active. */
export function ActiveSunscreenNotice() {
  const { setActiveSunscreen } = useActions();
  const sunscreens = useDerivedState(selectSunscreens);
  const [isOpen, setIsOpen] = useState(false);
  if (!sunscreens.some(({ isReadOnly }) => isReadOnly)) return null;

  function handleSelect(id) {
    setActiveSunscreen(id);
    setIsOpen(false);
  }

  return (
    <>
      <Banner
        isNeutral
        icon="lock-closed-outline"
        message="Without Plus, one sunscreen is active and the rest are kept."
        action={{ label: 'Choose', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet
          title="Which stays active?"
          message="You can change this at any time."
          onClose={() => setIsOpen(false)}
        >
          <View role="radiogroup" aria-label="Active sunscreen" style={styles.list}>
            {sunscreens.map(({ isReadOnly, ...sunscreen }) => (
              <SunscreenCard
                key={sunscreen.id}
                sunscreen={sunscreen}
                isSelected={!isReadOnly}
                onPress={() => handleSelect(sunscreen.id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
