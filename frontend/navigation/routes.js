import { ApplyScreen } from '../screens/Apply/ApplyScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { createLazyScreen } from './lazyScreen';

const SIGN_IN_ROUTE = { name: 'SignIn', path: 'sign-in', title: 'Sign in', component: SignInScreen };

export const ONBOARDING_ROUTES = [
  { name: 'Onboarding', path: 'setup/:step?', title: 'Setup', component: OnboardingScreen },
  SIGN_IN_ROUTE,
];

// A path must not begin like one of the backend's, such as /profile or /sunscreens.
export const MAIN_ROUTES = [
  { name: 'Today', path: '', title: 'Today', component: TodayScreen },
  { name: 'Apply', path: 'apply', title: 'Apply', component: ApplyScreen, isModal: true },
  SIGN_IN_ROUTE,
  ...[
    { name: 'Insights', path: 'insights', title: 'Insights' },
    { name: 'History', path: 'history', title: 'History' },
    { name: 'SessionDetail', path: 'history/:sessionId', title: 'Session' },
    { name: 'Settings', path: 'settings', title: 'Settings' },
    { name: 'Profile', path: 'settings/skin', title: 'Skin and SPF' },
    { name: 'Sunscreens', path: 'settings/sunscreens', title: 'Sunscreens' },
    { name: 'SunscreenEditor', path: 'settings/sunscreen/:sunscreenId?', title: 'Sunscreen' },
    { name: 'Widgets', path: 'settings/widgets', title: 'Widgets and watch' },
    { name: 'Location', path: 'location', title: 'Location' },
    { name: 'Article', path: 'about/:articleId', title: 'About' },
    { name: 'Paywall', path: 'plus', title: 'Plus', isModal: true },
  ].map((route) => ({ ...route, component: createLazyScreen(`${route.name}Screen`) })),
];
