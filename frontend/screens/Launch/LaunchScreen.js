import { Platform, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { useActions, useAppState } from '../../stores/hooks';

/** Shows the mark where the splash screen and public/index.html put it, or why the stored state did not load. */
export function LaunchScreen() {
  const { resumeApp } = useActions();
  const hasFailed = useAppState(({ loadStatus }) => loadStatus === 'failed');
  return (
    <Gradient role="main" style={styles.screen}>
      {hasFailed ? (
        <EmptyState
          icon="file-tray-outline"
          title="Couldn’t open your data"
          message="Noonring needs storage on this device. Check that it isn’t blocked or full."
          action={{ label: 'Try again', onPress: resumeApp }}
        />
      ) : (
        <Logo size={112} />
      )}
    </Gradient>
  );
}

/** iOS shows the app's last frame in its app switcher, where a ring that is hours old would still read "Protected". */
export function AppSwitcherCover() {
  const isCovered = useAppState(({ isForeground }) => Platform.OS === 'ios' && !isForeground);
  return (
    isCovered && (
      <View style={StyleSheet.absoluteFill}>
        <LaunchScreen />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
