import { formatCount } from '@noonring/core';
import { useState } from 'react';
import { SwitchRow } from '../../frontend/components/ListRow';
import { Text } from '../../frontend/components/Text';
import { selectSubscriptionText } from '../../frontend/screens/Paywall/subscription';
import { useActions, useAppState } from '../../frontend/stores/hooks';
import { useFakeStore } from '../fakes/billing';
import { buildSampleHistory, SAMPLE_SUNSCREENS } from '../sampleHistory';
import { Section } from './Section';

export function PlusSection({ services: { billing, clock } }) {
  const actions = useActions();
  const profile = useAppState((state) => state.profile);
  const subscriptionText = useAppState(selectSubscriptionText);
  const isRefusing = useFakeStore((state) => state.isRefusing);
  const [importText, setImportText] = useState('');

  const createHandler = (updateStore) => () => {
    updateStore();
    actions.refreshEntitlement();
  };

  async function loadSampleHistory() {
    if (!profile) return setImportText('Finish setup before loading history.');
    const sessions = buildSampleHistory({ now: clock.getNow() });
    const plan = await actions.importData({ profile, sunscreens: SAMPLE_SUNSCREENS, sessions });
    setImportText(`Added ${formatCount(plan.sessions.length, 'session')}.`);
  }

  return (
    <Section
      title="Plus"
      buttons={{
        'Grant Plus': createHandler(() => billing.grantPlan('yearly')),
        'Grant trial': createHandler(() => billing.grantPlan('trial')),
        Expire: createHandler(billing.expirePlan),
        'Never subscribed': createHandler(billing.clearPurchases),
        'Load a year of history': loadSampleHistory,
      }}
    >
      <Text variant="caption" tone="textSecondary">
        {subscriptionText}. {importText}
      </Text>
      <SwitchRow
        label="Refuse purchases"
        value={isRefusing}
        onChange={(value) => useFakeStore.setState({ isRefusing: value })}
      />
    </Section>
  );
}
