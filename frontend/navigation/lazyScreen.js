import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useTheme } from '../styles/theme';

const PRELOAD_DELAY_MS = 1000;

const useLoadedScreens = create(() => ({ screens: null }));

async function loadSecondaryScreens() {
  const screens = await import('./secondaryScreens');
  useLoadedScreens.setState({ screens });
}

/** Loads the secondary screens once the launch has settled. A failure is reported when such a screen opens. */
export function usePreloadedScreens() {
  useEffect(() => {
    const timeoutId = setTimeout(() => loadSecondaryScreens().catch(() => {}), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}

/**
 * Returns the export `exportName` of secondaryScreens.js, which is not in the web app's first download.
 * Unlike React.lazy it retries after a failed download, and it avoids Suspense's 300 ms reveal throttle.
 */
export function createLazyScreen(exportName) {
  return function LazyScreen(props) {
    const theme = useTheme();
    const { screens } = useLoadedScreens();
    const [error, setError] = useState(null);

    useEffect(() => {
      if (!screens) loadSecondaryScreens().catch(setError);
    }, [screens]);

    if (error) throw error;
    const Screen = screens?.[exportName];
    return Screen ? (
      <Screen {...props} />
    ) : (
      <ActivityIndicator aria-label="Loading" color={theme.primary} style={styles.indicator} />
    );
  };
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
