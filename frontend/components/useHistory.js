import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { selectHistoryDays } from '../stores/historySelectors';
import { useActions, useAppState } from '../stores/hooks';
import { useTheme } from '../styles/theme';
import { EmptyState } from './EmptyState';

/** Loads the archive. Until that succeeds `historyDays` is null, and `placeholder` is the state to render. */
export function useHistory() {
  const theme = useTheme();
  const { loadArchive } = useActions();
  const ownerId = useAppState((state) => state.ownerId);
  const historyDays = useAppState(selectHistoryDays);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = historyDays !== null;

  useEffect(() => {
    if (!isLoaded && !hasFailed) loadArchive().catch(() => setHasFailed(true));
  }, [isLoaded, hasFailed, loadArchive, ownerId]);

  const placeholder = hasFailed ? (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t read your history"
      message="This device’s storage didn’t respond. Nothing has been deleted."
      action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
    />
  ) : (
    <ActivityIndicator aria-label="Loading" color={theme.primary} style={styles.indicator} />
  );
  return { historyDays, placeholder: isLoaded ? null : placeholder };
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1 },
});
