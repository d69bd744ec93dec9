import { createContext, useContext, useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { applyAppearance } from '../platform/appearance';
import { textZoom } from '../platform/host';
import { useAppSelector } from './storeHooks.js';
import { DARK, LIGHT } from './theme.js';

/** From this enlargement on, things that stand side by side are stacked. */
const LARGE_TEXT = 1.4;

const ThemeContext = createContext({ ...LIGHT, textZoom, textScale: textZoom, largeText: false });

export const useTheme = () => useContext(ThemeContext);

/** @param {{ children: React.ReactNode }} props */
export function ThemeProvider({ children }) {
  const choice = useAppSelector((state) => state.settings.values.theme);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const textScale = useWindowDimensions().fontScale * textZoom;
  const theme = useMemo(
    () => ({ ...(dark ? DARK : LIGHT), textZoom, textScale, largeText: textScale >= LARGE_TEXT }),
    [dark, textScale],
  );

  const { background } = theme.colors;
  useEffect(() => applyAppearance({ choice, dark, background }), [choice, dark, background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
