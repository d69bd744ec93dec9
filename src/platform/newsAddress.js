/* global process */

/** The feed's address, or '' with none. Babel and Vite write NEWS_URL in as the app is built. */
export const newsAddress = () =>
  // @ts-ignore Only some of the projects that check this file know Node's globals.
  /** @type {string} */ (process.env.NEWS_URL ?? '');
