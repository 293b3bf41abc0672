import AsyncStorage from '@react-native-async-storage/async-storage';

export function createStorage() {
  // The browser fires `storage` in every other tab of the origin.
  return { ...AsyncStorage, onExternalChange: (listener) => window.addEventListener('storage', listener) };
}
