import { FREE_ENTITLEMENT } from '@noonring/core';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeleteBackground } from '../../frontend/screens/History/DeleteBackground';
import { HistoryScreen } from '../../frontend/screens/History/HistoryScreen';
import { InsightsScreen } from '../../frontend/screens/Insights/InsightsScreen';
import { PaywallScreen } from '../../frontend/screens/Paywall/PaywallScreen';
import { AppStoreContext } from '../../frontend/stores/hooks';
import { buildSession } from '../support/history';
import { PLUS_ENTITLEMENT } from '../support/records';
import { startOnboardedApp, waitForIdle } from './testApp';

const Stack = createStackNavigator();
const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function renderScreens(app, routes) {
  render(
    <AppStoreContext value={app}>
      <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
        <NavigationContainer initialState={{ routes }}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </AppStoreContext>,
  );
  await act(waitForIdle);
}

async function tapButton(name) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} });
  await act(waitForIdle);
}

test('with a store’s Billing, the Paywall retries its prices, reports a refusal and returns after a purchase', async () => {
  const prices = { currency: 'EUR', monthly: 3, yearly: 27 };
  const billing = {
    getEntitlement: async () => FREE_ENTITLEMENT,
    getOffer: jest
      .fn()
      .mockRejectedValueOnce({ code: 'network' })
      .mockResolvedValue({ prices, acceptsPayments: true }),
    purchase: jest
      .fn()
      .mockRejectedValueOnce({ code: 'purchase_refused' })
      .mockResolvedValue(PLUS_ENTITLEMENT),
  };
  const app = await startOnboardedApp({ billing });
  await renderScreens(app, [{ name: 'Insights' }]);
  await tapButton('Upgrade');
  await tapButton('Try again');
  expect(screen.getByText('a year · save 25%')).toBeOnTheScreen();

  await tapButton('Subscribe yearly, €27.00');
  expect(screen.getByText(/The purchase didn’t go through/)).toBeOnTheScreen();
  expect(app.getState().entitlement).toEqual(FREE_ENTITLEMENT);
  await tapButton('Subscribe yearly, €27.00');
  expect(billing.purchase).toHaveBeenLastCalledWith('yearly', null);
  expect(await screen.findByText('This week’s score')).toBeOnTheScreen();
});

test('History retries a failed read, and deletes a row that the phone’s swipe has opened', async () => {
  const app = await startOnboardedApp({ entitlement: PLUS_ENTITLEMENT });
  app.storage.entries.set('noonring:v1:guest:history:2026-06', JSON.stringify(buildSession({ daysAgo: 1 })));
  jest.spyOn(app.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Storage is unavailable.'));
  await renderScreens(app, [{ name: 'History' }]);
  await tapButton('Try again');
  expect(screen.getByText('1 session on this device')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(DeleteBackground), 'swipeableOpen');
  await act(waitForIdle);
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
