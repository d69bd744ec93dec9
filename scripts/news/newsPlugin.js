import { newsAddress } from './newsAddress.cjs';

/**
 * Gives the browser app its feed, and lets the page connect to that origin.
 * @param {string | undefined} setting NEWS_URL.
 * @returns {import('vite').Plugin}
 */
export function newsPlugin(setting) {
  const address = newsAddress(setting);
  return {
    name: 'news',
    config: () => ({ define: { 'process.env.NEWS_URL': JSON.stringify(address) } }),
    transformIndexHtml: (html) =>
      address
        ? html.replace(/connect-src [^;"]*/, (rule) => `${rule} ${new URL(address).origin}`)
        : html,
  };
}
