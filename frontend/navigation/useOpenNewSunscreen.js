import { canAddSunscreen } from '@noonring/core';
import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../stores/hooks';

/** Returns a function that opens the editor for a new sunscreen, by way of the Paywall at the free limit. */
export function useOpenNewSunscreen() {
  const navigation = useNavigation();
  const canAdd = useAppState((state) => canAddSunscreen(state, state.now));
  return () =>
    canAdd
      ? navigation.navigate('SunscreenEditor')
      : navigation.navigate('Paywall', { next: 'SunscreenEditor' });
}
