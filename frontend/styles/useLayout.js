import { Platform, useWindowDimensions } from 'react-native';

// react-native-web always reports a font scale of 1.
const BROWSER_FONT_SCALE =
  Platform.OS === 'web' ? Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** `isWide` has the sidebar instead of the bottom bar. `hasTwoColumns` also has room for two columns beside it. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isNarrow: width < 360,
    isShort: height < 780,
    isWide: width >= 768,
    hasTwoColumns: width >= 1080,
    hasLargeText: fontScale * BROWSER_FONT_SCALE > 1.3,
  };
}
