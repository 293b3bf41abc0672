// Expo inlines EXPO_PUBLIC_ variables at build time. docs/deployment.md lists them.
import { Platform } from 'react-native';

/** Empty on the web, where the backend serves the app. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';

export const OAUTH_CLIENT_IDS = {
  apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  google: Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  }),
};
