import { createContext, useContext, useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { applyAppearance } from '../../platform/appearance';
import { textZoom } from '../../platform/host';
import { useAppSelector } from '../store/storeHooks.js';
import { DARK, LIGHT } from './theme.js';

/** From this enlargement on, things that stand side by side are stacked. */
const LARGE_TEXT = 1.4;

/** A window lower than this and wider is a phone on its side. */
const SHORT_WINDOW = 520;

/** A window lower than this is a small phone, where a page must be tight to fit between its bars. */
const LOW_WINDOW = 720;

const ThemeContext = createContext({
  ...LIGHT,
  textZoom,
  textScale: textZoom,
  largeText: false,
  isShort: false,
  isLow: false,
});

export const useTheme = () => useContext(ThemeContext);

/** @param {{ children: React.ReactNode }} props */
export function ThemeProvider({ children }) {
  const choice = useAppSelector((state) => state.settings.values.theme);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const { fontScale, width, height } = useWindowDimensions();
  const textScale = fontScale * textZoom;
  const isShort = height < SHORT_WINDOW && width > SHORT_WINDOW;
  const isLow = height < LOW_WINDOW;
  const theme = useMemo(
    () => ({
      ...(dark ? DARK : LIGHT),
      textZoom,
      textScale,
      largeText: textScale >= LARGE_TEXT,
      isShort,
      isLow,
    }),
    [dark, textScale, isShort, isLow],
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
