import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../styles/theme';

/**
 * Returns a screen whose code loads on first use, which keeps it out of the web app's first download.
 * Unlike React.lazy it retries after a failed download, and it avoids Suspense's 300 ms reveal throttle.
 */
export function createLazyScreen(importModule, exportName) {
  let loadedScreen = null;

  return function LazyScreen(props) {
    const theme = useTheme();
    const [{ Screen, error }, setResult] = useState({ Screen: loadedScreen });

    useEffect(() => {
      if (Screen) return;
      importModule().then(
        (module) => {
          loadedScreen = module[exportName];
          setResult({ Screen: loadedScreen });
        },
        (loadError) => setResult({ error: loadError }),
      );
    }, [Screen]);

    if (error) throw error;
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
