import { Card } from '../../components/Card';
import { ExternalLink } from '../../components/ExternalLink';
import { Text } from '../../components/Text';
import { useAppState } from '../../stores/hooks';
import { selectSubscriptionText } from './subscription';

// Keyed by the Entitlement's `platform`.
const STORE_LINKS = {
  ios: { label: 'Change or cancel in the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  android: {
    label: 'Change or cancel in Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
  },
};

export function SubscriptionCard() {
  const storeLink = STORE_LINKS[useAppState(({ entitlement }) => entitlement.platform)];
  return (
    <Card title={useAppState(selectSubscriptionText)}>
      <Text variant="caption" tone="textSecondary">
        {!storeLink && 'You aren’t being charged, so there’s nothing to cancel. '}
        If Plus ends, your history and sunscreens are kept.
      </Text>
      {storeLink && <ExternalLink {...storeLink} />}
    </Card>
  );
}
