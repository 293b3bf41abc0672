import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';

/** `next` is passed to the Paywall. */
export function LockedHistory({ next }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Look back on every day in the sun"
      message="Your sessions are being kept on this device. Plus shows each one with its timeline and applications."
      action={{ label: 'Upgrade', onPress: () => navigation.navigate('Paywall', { next }) }}
    />
  );
}
