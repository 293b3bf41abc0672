import { createContext, useContext } from 'react';
import { palette } from './palette';

const lightTheme = {
  isDark: false,
  page: '#f1f8e9',
  card: palette.white,
  border: '#d5e3d0',
  controlBorder: '#7d9484',
  text: palette.navy,
  textSecondary: '#4b6355',
  primary: palette.forest,
  onPrimary: palette.white,
  subtle: '#e3efdb',
  danger: '#b3261e',
  onDanger: palette.white,
  warning: '#7a4b00',
  warningBackground: '#fff1cf',
  chartProtected: '#2e7d32',
  chartUnprotected: '#e56f00',
  chartFill: 'rgba(119, 243, 187, 0.3)',
  scrim: 'rgba(6, 14, 22, 0.5)',
  shadow: '0 1px 3px rgba(20, 36, 59, 0.14)',
};

const darkTheme = {
  isDark: true,
  page: '#0a141d',
  card: '#152631',
  border: '#2a4049',
  controlBorder: '#628088',
  text: '#f1f8f4',
  textSecondary: '#a9c4b8',
  primary: palette.mint,
  onPrimary: palette.navy,
  subtle: '#213944',
  danger: '#ffa69a',
  onDanger: palette.navy,
  warning: palette.amber,
  warningBackground: '#372d14',
  chartProtected: '#5fd6a1',
  chartUnprotected: '#ffa143',
  chartFill: 'rgba(119, 243, 187, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
};

/** For content drawn directly on a gradient, in either colour scheme. */
export const gradientTheme = {
  ...darkTheme,
  text: palette.white,
  textSecondary: palette.paleMint,
  subtle: 'rgba(255, 255, 255, 0.14)',
  border: 'rgba(255, 255, 255, 0.22)',
};

export const radii = { card: 16, hero: 28, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const CONTENT_MAX_WIDTH = 640;

export function getSchemeTheme(colorScheme) {
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}

/** The theme of the system's colour scheme. */
export const SchemeThemeContext = createContext(lightTheme);
/** Overrides the scheme's theme inside a gradient. Cards reset it to null. */
export const SurfaceThemeContext = createContext(null);

export function useSchemeTheme() {
  return useContext(SchemeThemeContext);
}

/** Returns the colours for the surface that the component is drawn on. */
export function useTheme() {
  const schemeTheme = useSchemeTheme();
  return useContext(SurfaceThemeContext) ?? schemeTheme;
}
