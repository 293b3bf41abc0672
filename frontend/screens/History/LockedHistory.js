import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState';

/** `next` is passed to the Paywall. */
export function LockedHistory({ next }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="See every session"
      message="Your sessions are kept on this device. Plus shows each one with its timeline."
      action={{ label: 'Upgrade', onPress: () => navigation.navigate('Paywall', { next }) }}
    />
  );
}
