import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../components/useReducedMotion';
import { useAppState } from '../stores/hooks';
import { selectOnboardingStep } from '../stores/selectors';
import { useTheme } from '../styles/theme';
import { MainLayout } from './MainLayout';
import { MAIN_ROUTES, ONBOARDING_ROUTES } from './routes';
import { isTab } from './tabs';

const Stack = createStackNavigator();

function buildLinking(routes) {
  return {
    prefixes: ['noonring://'],
    filter: (url) => !url.includes('oauthredirect'),
    // With no action a link resets the stack, instead of pushing a second Today onto it.
    ...(Platform.OS !== 'web' && { getActionFromState: () => undefined }),
    config: {
      initialRouteName: routes[0].name,
      screens: Object.fromEntries(routes.map(({ name, path }) => [name, path])),
    },
  };
}

function getAnimation({ name, isModal }, isMotionReduced) {
  if (isMotionReduced || Platform.OS === 'web' || isTab(name)) return 'none';
  return isModal ? 'slide_from_bottom' : 'default';
}

function renderMainLayout(props) {
  return <MainLayout {...props} />;
}

/** With `ignoresInitialUrl` the stack starts at its first route, whatever address opened the app. */
export function AppNavigator({ ignoresInitialUrl }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useAppState((state) => selectOnboardingStep(state) === 'done');
  const routes = isOnboarded ? MAIN_ROUTES : ONBOARDING_ROUTES;

  return (
    <NavigationContainer
      linking={buildLinking(routes)}
      initialState={ignoresInitialUrl ? { routes: [{ name: routes[0].name }] } : undefined}
      theme={{
        ...DefaultTheme,
        dark: theme.isDark,
        colors: { ...DefaultTheme.colors, background: theme.page },
      }}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Noonring` : 'Noonring'),
      }}
    >
      <Stack.Navigator
        layout={isOnboarded ? renderMainLayout : undefined}
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
      >
        <Stack.Group navigationKey={routes[0].name}>
          {routes.map((route) => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              component={route.component}
              options={{ title: route.title, animation: getAnimation(route, isMotionReduced) }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
