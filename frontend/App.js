import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Dimensions, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StorageNotice } from './components/StorageNotice';
import { ToastHost } from './components/toast';
import { AppNavigator } from './navigation/AppNavigator';
import { AppSwitcherCover, LaunchScreen } from './screens/Launch/LaunchScreen';
import { AppStoreContext, useActions, useAppState } from './stores/hooks';
import { getSchemeTheme, SchemeThemeContext } from './styles/theme';

const AFTER_PAINT_MS = 100;
const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold, ...Ionicons.font };
// Browsers report no initial metrics. Without any, the first render is empty and blanks the HTML shell.
const INITIAL_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

SplashScreen.preventAutoHideAsync();
// Loads the fonts in parallel with the stored state. `useFonts` reports a failure.
loadAsync(FONTS).catch(() => {});

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const loadStatus = useAppState((state) => state.loadStatus);
  const isForeground = useAppState((state) => state.isForeground);
  const { refreshDeviceFormat } = useActions();
  const [hasRecovered, setHasRecovered] = useState(false);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (isLoading) return;
    SplashScreen.hide();
    if (!isForeground) return;
    const timeoutId = setTimeout(refreshDeviceFormat, AFTER_PAINT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoading, isForeground, refreshDeviceFormat]);

  if (isLoading || loadStatus === 'failed') return <LaunchScreen />;

  return (
    <ErrorBoundary onRecover={() => setHasRecovered(true)}>
      <AppNavigator ignoresInitialUrl={hasRecovered} />
      <StorageNotice />
      <ToastHost />
      <AppSwitcherCover />
    </ErrorBoundary>
  );
}

/** `appStore` comes from `createAppStore`. `children` render below the app, inside its providers. */
export function App({ appStore, children }) {
  const theme = getSchemeTheme(useColorScheme());
  return (
    <AppStoreContext value={appStore}>
      <SchemeThemeContext value={theme}>
        <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
          <AppContent />
          {children}
        </SafeAreaProvider>
      </SchemeThemeContext>
    </AppStoreContext>
  );
}
