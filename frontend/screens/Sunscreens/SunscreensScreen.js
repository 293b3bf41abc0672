import { ActiveSunscreenNotice } from '../../components/ActiveSunscreenNotice';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { SunscreenCard } from '../../components/SunscreenCard';
import { useOpenNewSunscreen } from '../../navigation/useOpenNewSunscreen';
import { useDerivedState } from '../../stores/hooks';
import { selectSunscreens } from '../../stores/selectors';

export function SunscreensScreen({ navigation }) {
  const sunscreens = useDerivedState(selectSunscreens);
  const openNewSunscreen = useOpenNewSunscreen();
  return (
    <StackScreen
      title="Sunscreens"
      footer={<Button label="New sunscreen" icon="add" onPress={openNewSunscreen} />}
    >
      <ActiveSunscreenNotice />
      {sunscreens.map((sunscreen) => (
        <SunscreenCard
          key={sunscreen.id}
          sunscreen={sunscreen}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('SunscreenEditor', { sunscreenId: sunscreen.id })}
        />
      ))}
      {sunscreens.length === 0 && (
        <EmptyState
          icon="flask-outline"
          title="No sunscreens yet"
          message="Save the one you use, and starting a timer takes two taps."
        />
      )}
    </StackScreen>
  );
}
