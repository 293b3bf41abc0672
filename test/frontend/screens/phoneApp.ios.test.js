import { fireEvent, screen } from '@testing-library/react-native';
import { startOnboardedApp } from '../testApp';
import { definePhoneAppTests, renderApp, tapControl } from './phoneAppSuite';

definePhoneAppTests();

test('the inline picker sets quiet hours', async () => {
  const app = await renderApp(await startOnboardedApp());
  await tapControl(/Settings/, { role: 'tab' });
  const nativeEvent = { timestamp: new Date(2024, 0, 15, 22, 30).getTime() };
  fireEvent(await screen.findByLabelText('Quiet hours start'), 'change', { nativeEvent });
  expect(app.getState().profile.quietStart).toBe('22:30');
});
