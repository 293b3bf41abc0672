import { CommonActions } from '@react-navigation/native';

export const TABS = [
  { name: 'Today', icon: 'sunny-outline' },
  { name: 'Insights', icon: 'stats-chart-outline' },
  { name: 'History', icon: 'time-outline' },
  { name: 'Settings', icon: 'settings-outline' },
];

export function isTab(routeName) {
  return TABS.some(({ name }) => name === routeName);
}

/** Today stays at the bottom of the stack and any other tab sits directly above it, so Back leads to Today. */
export function openTab(navigation, name) {
  navigation.dispatch((state) => {
    const getRoute = (routeName) =>
      state.routes.find((route) => route.name === routeName) ?? { name: routeName };
    const routes = [...new Set(['Today', name])].map(getRoute);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
