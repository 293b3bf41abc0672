import { AppState } from 'react-native';

export function createLifecycle() {
  return {
    isForeground: () => AppState.currentState !== 'background',
    /** iOS reports `inactive` while the app is still visible, for example behind a system dialog. */
    onChange: (listener) =>
      AppState.addEventListener('change', (status) => status !== 'inactive' && listener(status === 'active')),
  };
}
