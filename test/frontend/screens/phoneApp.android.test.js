import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { startOnboardedApp } from '../testApp';
import { timeDialog } from './androidTimeDialog';
import { definePhoneAppTests, renderApp, tapControl } from './phoneAppSuite';

definePhoneAppTests();

test('the time dialog sets quiet hours, and the back button returns to Today', async () => {
  const app = await renderApp(await startOnboardedApp());
  await tapControl(/Settings/, { role: 'tab' });
  timeDialog.open.mockResolvedValue({
    action: 'timeSetAction',
    timestamp: new Date(2024, 0, 15, 6, 45).getTime(),
  });
  await tapControl('Quiet hours end, 7:00');
  expect(timeDialog.open).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: true }));
  expect(app.getState().profile.quietEnd).toBe('06:45');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.getByRole('button', { name: 'Apply' })).toBeTruthy();
});
