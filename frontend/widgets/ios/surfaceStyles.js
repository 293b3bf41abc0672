import { WIDGET_COLORS } from '../content';

/** SwiftUI shape styles. They travel in each entry's props, because a layout cannot import them. */
export const SURFACE_STYLES = {
  ...WIDGET_COLORS,
  background: {
    type: 'linearGradient',
    colors: WIDGET_COLORS.background,
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  },
};
