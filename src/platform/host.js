/** How much to enlarge text beyond what React Native does itself for the system's setting. */
export const textZoom = /** @type {number} */ (1);

/** The path that the app is served from, where it has an address bar to keep up to date. */
export const pagePath = /** @type {string | null} */ (null);

/** Lets a sideways drag inside a scrolling page reach the app; phones need nothing for that. */
export const swipeableStyle = {};
