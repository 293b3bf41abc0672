// One lazily loaded chunk for every screen that a launch does not need.
export { ArticleScreen } from '../screens/Article/ArticleScreen';
export { HistoryScreen } from '../screens/History/HistoryScreen';
export { InsightsScreen } from '../screens/Insights/InsightsScreen';
export { LocationScreen } from '../screens/Location/LocationScreen';
export { PaywallScreen } from '../screens/Paywall/PaywallScreen';
export { ProfileScreen } from '../screens/Profile/ProfileScreen';
export { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
export { SettingsScreen } from '../screens/Settings/SettingsScreen';
export { SunscreenEditorScreen } from '../screens/SunscreenEditor/SunscreenEditorScreen';
export { SunscreensScreen } from '../screens/Sunscreens/SunscreensScreen';
export { WidgetsScreen } from '../screens/Widgets/WidgetsScreen';
