// Renders the whole app with the phone implementations of its components, which no browser test reaches.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';
import { App } from '../../../frontend/App';
import { PLUS_ENTITLEMENT } from '../../support/records';
import { startOnboardedApp, startTestApp, waitForIdle } from '../testApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let tapTimestamp = 0;

export async function tapControl(name, { role = 'button', intervalMs = 1000 } = {}) {
  const control = (await screen.findAllByRole(role, { name }, { timeout: 20_000 })).at(-1);
  tapTimestamp += intervalMs;
  fireEvent.press(control, {
    currentTarget: control,
    nativeEvent: { timestamp: tapTimestamp, pageX: 0, pageY: 0 },
  });
  await act(waitForIdle);
}

export async function renderApp(app) {
  render(<App appStore={app} />);
  await screen.findAllByRole('heading', {}, { timeout: 20_000 });
  await act(waitForIdle);
  return app;
}

const getRingLabel = () => screen.getByTestId('protection-ring').props['aria-label'];

export function definePhoneAppTests() {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error');
  });
  afterEach(() => {
    // Animations finish on real timers, outside `act`.
    expect(
      consoleError.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act')),
    ).toEqual([]);
    consoleError.mockRestore();
  });

  test('onboarding, Apply and pull-to-refresh work with the minimal snapshot', async () => {
    const app = await renderApp(await startTestApp());
    await tapControl('Get started');
    await tapControl(/Type 3/, { role: 'radio' });
    for (const name of [
      'Continue',
      'Continue',
      /Use my location/,
      /Turn on reminders/,
      'Skip for now',
      'Apply',
      'Start',
    ]) {
      await tapControl(name);
    }
    expect(getRingLabel()).toBe('Protected, 102 minutes left, 100%');

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(app.server.listRequests('getSnapshot')).toHaveLength(2);
  });

  test('the second tap of a double tap does not reach the Undo that appears beneath it', async () => {
    const app = await renderApp(await startOnboardedApp());
    await act(() => app.applySunscreen());
    await tapControl(/Got wet/);
    await tapControl(/Towelled off/);
    await tapControl(/Undo/, { intervalMs: 150 });
    expect(getRingLabel()).toMatch(/^Not protected/);
    await tapControl(/Undo/);
    expect(getRingLabel()).toMatch(/^Protected/);
  });

  test('a deep link opens Apply above Today', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('noonring://apply');
    await renderApp(await startOnboardedApp());
    await tapControl('Close');
    expect(getRingLabel()).toBe('Not protected, UV is moderate');
  });

  test('every tab renders, and signing out from Settings returns to onboarding', async () => {
    const app = await startOnboardedApp();
    await app.actions.signInWithCode('a@example.com', '123456');
    await app.actions.saveRecords({ entitlement: PLUS_ENTITLEMENT });
    await app.applySunscreen();
    app.clock.advanceMinutes(30);
    app.actions.endSession();
    await renderApp(app);
    for (const name of ['Insights', 'History', 'Settings']) {
      await tapControl(new RegExp(name), { role: 'tab' });
      await screen.findByRole('heading', { name }, { timeout: 20_000 });
    }
    for (const name of [/Widgets and watch/, 'Back', /Sign out/, 'Sign out']) await tapControl(name);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeTruthy();
  });
}
