import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { StillOutsideSheet } from '../screens/Today/StillOutsideSheet';
import { useActions, useAppState } from '../stores/hooks';
import { useLayout } from '../styles/useLayout';
import { usePreloadedScreens } from './lazyScreen';
import { Sidebar } from './Sidebar';
import { isTab, openTab } from './tabs';

/** Opens Sign-in when a 401 drops the token. It stays skippable, and a later launch does not reopen it. */
function useSignInOnExpiry(navigation) {
  const { acknowledgeSignInDue } = useActions();
  const isSignInDue = useAppState((state) => state.isSignInDue);
  useEffect(() => {
    if (!isSignInDue) return;
    // On the first render the navigator stores its initial state after this effect has run.
    const timeoutId = setTimeout(() => {
      acknowledgeSignInDue();
      navigation.navigate('SignIn');
    });
    return () => clearTimeout(timeoutId);
  }, [acknowledgeSignInDue, isSignInDue, navigation]);
}

/** iOS cannot present a sheet over the system's share sheet or pickers, which the other tabs open. */
function canShowPrompt(routeName) {
  return Platform.OS === 'ios' ? routeName === 'Today' : isTab(routeName);
}

/** Surrounds the stack once onboarding is done. */
export function MainLayout({ state, navigation, children }) {
  const { isWide } = useLayout();
  const { onNotificationOpen } = useActions();
  const routeNames = state.routes.slice(0, state.index + 1).map(({ name }) => name);

  usePreloadedScreens();
  useSignInOnExpiry(navigation);
  useEffect(() => onNotificationOpen(() => openTab(navigation, 'Today')), [navigation, onNotificationOpen]);

  return (
    <View style={styles.layout}>
      {isWide && routeNames.at(-1) !== 'SignIn' && (
        <Sidebar navigation={navigation} selectedTab={routeNames.findLast(isTab)} />
      )}
      <View style={styles.stack}>{children}</View>
      <StillOutsideSheet isSuppressed={!canShowPrompt(routeNames.at(-1))} />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
