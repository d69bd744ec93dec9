const DEFAULT_FONT_SIZE = 16;

/** react-native-web sets type in pixels, which ignore the browser's text size setting. */
export const textZoom =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const pagePath = /** @type {string | null} */ (location.pathname);

export const swipeableStyle = /** @type {{}} */ ({ touchAction: 'pan-y pinch-zoom' });
