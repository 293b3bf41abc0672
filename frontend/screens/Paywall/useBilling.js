import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../components/toast';
import { useRequest } from '../../components/useRequest';
import { useActions } from '../../stores/hooks';

const ERROR_MESSAGES = {
  payments_unavailable: 'We can’t take payments yet. You haven’t been charged.',
  purchase_refused: 'The purchase didn’t go through. You haven’t been charged.',
  trial_already_used: 'This account has already had its free trial.',
  nothing_to_restore: 'There’s no active trial or subscription to restore.',
};

/** Runs one Billing request at a time. `pendingRequest` is a plan, "restore" or null; `error` is text for the user. */
export function useBilling() {
  const navigation = useNavigation();
  const actions = useActions();
  const { isBusy, error, runRequest } = useRequest(ERROR_MESSAGES);
  const [lastRequest, setLastRequest] = useState(null);

  function runBillingRequest(name, sendRequest, confirmation) {
    setLastRequest(name);
    return runRequest(async () => {
      try {
        await sendRequest();
        showToast(confirmation);
      } catch (requestError) {
        if (requestError.code !== 'sign_in_required') throw requestError;
        navigation.navigate('SignIn');
      }
    });
  }

  return {
    error,
    pendingRequest: isBusy ? lastRequest : null,
    purchasePlan: (plan) =>
      runBillingRequest(
        plan,
        () => actions.purchasePlan(plan),
        plan === 'trial' ? 'Your free trial has started' : 'Welcome to Noonring Plus',
      ),
    restorePurchases: () => runBillingRequest('restore', actions.restorePurchases, 'Plus restored'),
  };
}
