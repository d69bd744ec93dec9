import { logError } from './log.js';

/**
 * Makes the page behind the app, its scroll bars and the browser's own bar follow the theme.
 * @param {{ choice: 'system' | 'light' | 'dark', dark: boolean, background: string }} appearance
 */
export function applyAppearance({ choice, dark, background }) {
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.documentElement.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
  try {
    // For index.html, which cannot wait for the settings before its first paint.
    localStorage.setItem('theme', choice);
  } catch (error) {
    logError('keeping the theme for the next start', error);
  }
}
