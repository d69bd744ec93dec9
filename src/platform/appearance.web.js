/**
 * Makes the page behind the app, its scroll bars and the browser's own bar follow the theme.
 * @param {{ choice: 'system' | 'light' | 'dark', dark: boolean, background: string }} appearance
 */
export function applyAppearance({ dark, background }) {
  document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  document.documentElement.style.backgroundColor = background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', background);
}
