import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../stores/hooks';
import { useLayout } from '../../styles/useLayout';
import { Benefits } from './Benefits';
import { formatPrice, PlanPicker } from './PlanPicker';
import { selectCanStartTrial, selectSubscriptionLevel, SUBSCRIPTION_LEVELS } from './subscription';
import { SubscriptionCard } from './SubscriptionCard';
import { useBilling } from './useBilling';

// The keys are the only values that the `next` route parameter, which can come from a URL, may have.
const HEADLINES_BY_NEXT_ROUTE = new Map([
  ['SunscreenEditor', 'Keep more than one sunscreen'],
  ['Insights', 'See how well you cover up'],
  ['History', 'Look back on every session'],
  ['Widgets', 'Your timer, at a glance'],
]);
const DEFAULT_HEADLINE = 'More from every day in the sun';

function leavePaywall(navigation, next) {
  if (HEADLINES_BY_NEXT_ROUTE.has(next)) navigation.popTo(next);
  else navigation.goBack();
}

/** Leaves after a purchase, a restore, or signing in to an account that has Plus. */
function useLeaveOnUpgrade(navigation, next, level) {
  const isFocused = useIsFocused();
  const [initialLevel] = useState(level);
  useEffect(() => {
    if (isFocused && level > initialLevel) leavePaywall(navigation, next);
  }, [isFocused, level, initialLevel, navigation, next]);
}

function useOffer() {
  const { getPlusOffer } = useActions();
  const [offer, setOffer] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) getPlusOffer().then(setOffer, () => setHasFailed(true));
  }, [hasFailed, getPlusOffer]);
  return {
    offer,
    failureBanner: hasFailed && (
      <Banner
        message="Couldn’t load the plans."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    ),
  };
}

export function PaywallScreen({ navigation, route }) {
  const next = route.params?.next;
  const { hasLargeText } = useLayout();
  const level = useAppState(selectSubscriptionLevel);
  const canStartTrial = useAppState(selectCanStartTrial);
  const isSignedIn = useAppState(({ account }) => Boolean(account?.token));
  const { offer, failureBanner } = useOffer();
  const { error, pendingRequest, purchasePlan, restorePurchases } = useBilling();
  const [plan, setPlan] = useState('yearly');
  const isFree = level === SUBSCRIPTION_LEVELS.free;
  const canSubscribe = offer !== null && level < SUBSCRIPTION_LEVELS.plus;
  const isSubscribeMain = canSubscribe && offer.acceptsPayments && !canStartTrial;
  useLeaveOnUpgrade(navigation, next, level);

  const getRequestProps = (name) => ({ isBusy: pendingRequest === name, disabled: pendingRequest !== null });
  const subscribeButton = canSubscribe && (
    <Button
      label={`Subscribe ${plan}, ${formatPrice(offer.prices[plan], offer.prices.currency)}`}
      variant={isSubscribeMain ? 'primary' : 'outline'}
      {...getRequestProps(plan)}
      onPress={() => purchasePlan(plan)}
    />
  );
  const trialButton = offer && (
    <>
      <Button
        label={
          offer.requiresAccount && !isSignedIn ? 'Sign in for a 7-day free trial' : 'Start 7-day free trial'
        }
        {...getRequestProps('trial')}
        onPress={() => purchasePlan('trial')}
      />
      <Text variant="small" tone="textSecondary" align="center">
        No card needed. The trial ends by itself.
      </Text>
    </>
  );
  const mainAction = (
    <>
      <ErrorText message={error} />
      {canStartTrial && trialButton}
      {isSubscribeMain && subscribeButton}
      {!canStartTrial && !isSubscribeMain && (
        <Button
          label={isFree ? 'Stay on the free plan' : 'Done'}
          onPress={() => leavePaywall(navigation, isFree ? null : next)}
        />
      )}
    </>
  );

  // With large text a fixed footer would cover most of a small screen.
  return (
    <StackScreen isModal title="Noonring Plus" footer={!hasLargeText && mainAction}>
      {!isFree && <SubscriptionCard />}
      <Benefits
        headline={
          isFree ? (HEADLINES_BY_NEXT_ROUTE.get(next) ?? DEFAULT_HEADLINE) : 'All of this is unlocked'
        }
      />
      {failureBanner}
      {canSubscribe && !offer.acceptsPayments && (
        <Banner
          isNeutral
          icon="card-outline"
          message={`Payments aren’t available yet, so these plans can’t be bought.${canStartTrial ? ' The trial is open.' : ''}`}
        />
      )}
      {canSubscribe && <PlanPicker prices={offer.prices} value={plan} onChange={setPlan} />}
      {!isSubscribeMain && subscribeButton}
      {hasLargeText && mainAction}
      <Button
        isSmall
        variant="text"
        label="Restore purchases"
        {...getRequestProps('restore')}
        onPress={restorePurchases}
      />
    </StackScreen>
  );
}
