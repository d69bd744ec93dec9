import { Appearance } from 'react-native';

/**
 * Makes what the system draws (keyboard, bars, dialogs, the window behind the app) follow the theme.
 * The phone projects hold both backgrounds, so only the choice is needed here.
 * @param {{ choice: 'system' | 'light' | 'dark', dark: boolean, background: string }} appearance
 */
export function applyAppearance({ choice }) {
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
}
