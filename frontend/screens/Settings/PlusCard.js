import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { useAppState } from '../../stores/hooks';
import { selectSubscriptionText } from '../Paywall/subscription';
import { useBilling } from '../Paywall/useBilling';

export function PlusCard() {
  const { navigate } = useNavigation();
  const subscriptionText = useAppState(selectSubscriptionText);
  const { error, pendingRequest, restorePurchases } = useBilling();
  return (
    <Card title="Noonring Plus">
      <ListRow
        icon="sparkles-outline"
        label="Manage subscription"
        description={subscriptionText}
        onPress={() => navigate('Paywall')}
      />
      <ListRow
        icon="cloud-download-outline"
        label={pendingRequest ? 'Restoring…' : 'Restore purchases'}
        disabled={pendingRequest !== null}
        onPress={restorePurchases}
      />
      <ErrorText message={error} />
    </Card>
  );
}
